import { batteryRole } from './roles';
import { devicesOf, numberAt } from './system';

const ROLE_POINTS = { house: 2, other: 1, starter: 0 };
const HAS_CHARGE_POINTS = 3;
const SAME_CHARGE_POINTS = 3;
// The gateway's copy may be a moment older or newer than the monitor's own.
const SAME_CHARGE_WITHIN = 1;

/**
 * The battery that the installation lives on, or undefined: the one whose
 * charge the gateway repeats, then the one named like a house battery.
 */
export function mainBattery(system) {
  const systemCharge = numberAt(system, 'system/0/Dc/Battery/Soc');
  const pointsOf = device => {
    const charge = numberAt(system, `${device.id}/Soc`);
    const points = ROLE_POINTS[batteryRole(device)];
    if (charge === null) {
      return points;
    }
    const isSame =
      systemCharge !== null &&
      Math.abs(charge - systemCharge) < SAME_CHARGE_WITHIN;
    return points + HAS_CHARGE_POINTS + (isSame ? SAME_CHARGE_POINTS : 0);
  };
  return devicesOf(system, 'battery')
    .filter(device => pointsOf(device) > 0)
    .reduce(
      (best, device) =>
        best && pointsOf(best) >= pointsOf(device) ? best : device,
      undefined,
    );
}
