import { range } from '../../config/readings/types';
import { clamp, sum } from '../arithmetic';
import { withoutDust } from '../rounding';
import { INVERTERS, devicesOf, numberAt } from './system';

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const LARGEST_SCALE = 1e12;
const HISTORY_DAYS = range(0, 30);

/** `[nominal, lowest, highest]` volts. */
const BATTERY_CLASSES = [
  [12, 8, 17],
  [24, 17, 34],
  [36, 34, 43],
  [48, 43, 68],
];
const MAINS_CLASSES = [
  [120, 80, 160],
  [230, 160, 300],
];

/** The next round number: 522 gives 600. */
export function roundUp(value) {
  const size = clamp(value, 1, LARGEST_SCALE);
  const power = 10 ** Math.floor(Math.log10(size));
  return withoutDust(power * ROUND_STEPS.find(step => step * power >= size));
}

const classOf = (volts, classes) =>
  classes.find(
    ([, lowest, highest]) => volts >= lowest && volts < highest,
  )?.[0] ?? null;

/** The class that all these readings agree on, else null. */
function sharedClass(system, ids, classes) {
  const found = new Set(
    ids.map(id => classOf(numberAt(system, id), classes)).filter(Boolean),
  );
  return found.size === 1 ? [...found][0] : null;
}

/** 12, 24, 36 or 48 for a battery's voltage, else null. */
export const batteryClass = volts => classOf(volts, BATTERY_CLASSES);

/** A device's own battery class, or else the one that the whole system shares. */
export function deviceBatteryClass(system, deviceId) {
  const own =
    numberAt(system, `${deviceId}/Dc/0/Voltage`) ??
    numberAt(system, `${deviceId}/Dc/Battery/Voltage`);
  if (own !== null) {
    return batteryClass(own);
  }
  const ids = Object.keys(system.devices).map(id => `${id}/Dc/0/Voltage`);
  return sharedClass(
    system,
    ['system/0/Dc/Battery/Voltage', ...ids],
    BATTERY_CLASSES,
  );
}

/** 120 or 230 for an AC voltage, else null. */
export const mainsClass = volts => classOf(volts, MAINS_CLASSES);

/** What the inverters put out, which tells what an unplugged input would carry. */
export function systemMainsClass(system) {
  const ids = Object.keys(system.devices).map(id => `${id}/Ac/Out/L1/V`);
  return sharedClass(system, ids, MAINS_CLASSES);
}

/** "SmartSolar MPPT 100/30" puts at most 30 A into the battery. */
function ratedSolarWatts(system, device) {
  const amps =
    /\b\d{2,3}\/(\d{2,3})\b/.exec(device.productName ?? '')?.[1] ?? 0;
  const chargeVolts = (deviceBatteryClass(system, device.id) ?? 12) * 1.2;
  return amps * chargeVolts;
}

export const bestOfMonth = (system, device, name) =>
  Math.max(
    ...HISTORY_DAYS.map(
      day => numberAt(system, `${device.id}/History/Daily/${day}/${name}`) ?? 0,
    ),
  );

/** The most that a charger's panels give, or 0 when nothing tells. */
export function solarPeak(system, device) {
  if (device.service === 'system') {
    const chargers = devicesOf(system, 'solarcharger');
    return sum(chargers.map(charger => solarPeak(system, charger)));
  }
  const best = bestOfMonth(system, device, 'MaxPower');
  // A day or two may all have been cloudy.
  const knowsAWeek =
    numberAt(system, `${device.id}/History/Daily/6/MaxPower`) !== null;
  return knowsAWeek && best > 0
    ? best
    : Math.max(best, ratedSolarWatts(system, device));
}

/** The largest inverter's watts, as reported or as in "MultiPlus 12/3000/120", or 0. */
export function inverterWatts(system) {
  const ratings = devicesOf(system, ...INVERTERS).map(
    ({ id, productName }) =>
      numberAt(system, `${id}/Ac/Out/NominalInverterPower`) ??
      Number(/\b(?:12|24|48)V?[/ ](\d{3,5})/.exec(productName ?? '')?.[1] ?? 0),
  );
  return Math.max(0, ...ratings);
}
