import { floorTo, HOUR, round } from '../numbers';
import { createChargeHistory } from './charge';
import { gatewayServices } from './gatewayServices';
import { batteryPowerOf, capacityOf, flowsAt } from './power';
import { isOn } from './schedule';

/** Ten in the morning, when tanks and sensors are at their stated values. */
const STILL_CLOCK = Date.UTC(2026, 5, 15, 10) / HOUR;
const NOMINAL_CELL_VOLTS = 3.2;
const LONGEST_TIME_TO_GO = 864_000;

/** Adds what follows from a moment's flows and charge. */
function withBattery(plant, moment) {
  const power = batteryPowerOf(moment);
  const rate = power / capacityOf(plant);
  const cellVolts = 3.2 + 0.0015 * moment.soc + 0.3 * rate;
  const secondsLeft = (moment.soc / 100 / -rate) * 3600;
  return {
    ...moment,
    batteryPower: power,
    cellVolts,
    volts: round((cellVolts * plant.volts) / NOMINAL_CELL_VOLTS, 2),
    consumedAmphours: round((moment.soc / 100 - 1) * plant.amphours, 1),
    timeToGo:
      power < 0 ? Math.min(floorTo(secondsLeft, 60), LONGEST_TIME_TO_GO) : null,
  };
}

/**
 * Makes an installation from a `plant` (battery, sources and loads), the
 * `devices` that measure it, and its `still` flows.
 */
export function buildSystem({ plant, devices, still, utcOffset, ...facts }) {
  const chargeAt = createChargeHistory(plant);

  function momentAt(time) {
    const clock = time / HOUR + utcOffset;
    const charge = chargeAt(clock);
    return withBattery(plant, {
      clock,
      elapsed: clock - STILL_CLOCK,
      isEngineOn: isOn(plant.engine, clock),
      hasAcIn: isOn(plant.acInput, clock),
      yieldYesterday: chargeAt(floorTo(clock, 24) - 1).yieldToday,
      ...charge,
      ...flowsAt(plant, clock, charge.soc),
    });
  }

  const stillMoment = withBattery(plant, {
    clock: STILL_CLOCK,
    elapsed: 0,
    isEngineOn: false,
    hasAcIn: still.acIn > 0,
    alternator: 0,
    sun: still.solar / plant.solarWatts,
    ...still,
  });

  return {
    ...facts,
    hasMains: plant.acInput?.source === 'shore',
    hasGenerator: plant.acInput?.source === 'generator',
    readings: Object.assign({}, ...devices, gatewayServices(facts, plant)),
    momentAt,
    stillMoment,
  };
}
