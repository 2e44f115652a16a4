import { floorTo } from '../numbers';
import { batteryPowerOf, capacityOf, flowsAt } from './power';

const STEP_HOURS = 0.25;
const WEEK_HOURS = 7 * 24;

/**
 * Adds up a week's flows. It starts a week early: every system fills its
 * battery in that time, so the first guess is forgotten and the weeks join.
 */
function simulateWeek(plant, start) {
  const states = [];
  let soc = 80;
  let yieldToday = 0;
  for (
    let clock = start - WEEK_HOURS;
    clock <= start + WEEK_HOURS;
    clock += STEP_HOURS
  ) {
    if (clock >= start) {
      states.push({ soc, yieldToday: clock % 24 === 0 ? 0 : yieldToday });
    }
    const flows = flowsAt(plant, clock, soc);
    soc += (100 * batteryPowerOf(flows) * STEP_HOURS) / capacityOf(plant);
    yieldToday =
      clock % 24 === 0 ? 0 : yieldToday + (flows.solar * STEP_HOURS) / 1000;
  }
  return states;
}

/** Gives a function from a clock to `{soc, yieldToday}`, in % and kWh. */
export function createChargeHistory(plant) {
  const weeks = new Map();
  return clock => {
    const start = floorTo(clock, WEEK_HOURS);
    if (!weeks.has(start)) {
      weeks.set(start, simulateWeek(plant, start));
    }
    const position = (clock - start) / STEP_HOURS;
    const step = Math.floor(position);
    const [from, to] = weeks.get(start).slice(step, step + 2);
    const share = position - step;
    const harvest = Math.max(0, to.yieldToday - from.yieldToday);
    return {
      soc: from.soc + (to.soc - from.soc) * share,
      yieldToday: from.yieldToday + harvest * share,
    };
  };
}
