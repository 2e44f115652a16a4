import { DAY, HOUR } from '../../config/constants';
import { sum } from '../arithmetic';
import { hoursWithout, within } from './calendar';

/*
 * An energy log is `{solar, use}`, each a list of `{at, kWh}`. The portal has
 * two: what the devices' counters counted, and what follows from logged power.
 */

export const SIDES = ['solar', 'use'];
// Counters move in steps and upload late, so a small shortfall means nothing.
const COUNTER_SLACK_KWH = 0.1;

/** The sum of the values that are known, or null when none is. */
function sumOfKnown(values) {
  const known = values.filter(value => value !== null);
  return known.length > 0 ? sum(known) : null;
}

const energyIn = (points, day) =>
  sumOfKnown(within(points, day).map(({ kWh }) => kWh));

/**
 * The periods to ask for, as `{start, end, bucket}`. The portal's days are 24
 * hours from `start`, so the day of a clock change is asked for by the hour.
 */
export function periodsOf(days) {
  const periods = [];
  for (const { start, end, isOver } of days) {
    const fitsBucket = isOver ? end - start === DAY : end - start <= DAY;
    const bucket = fitsBucket ? DAY : HOUR;
    const last = periods[periods.length - 1];
    if (last?.bucket === bucket) {
      last.end = end;
    } else {
      periods.push({ start, end, bucket });
    }
  }
  return periods;
}

// Some installations have no counters, and some count only what the inverter passes.
function isMissed(counted, logged) {
  return counted === null
    ? Boolean(logged)
    : logged > 2 * counted + COUNTER_SLACK_KWH;
}

/** The days on which the counters missed most of the power that was logged. */
export function uncountedDays(days, counted, logged) {
  return days.filter(day =>
    SIDES.some(side =>
      isMissed(energyIn(counted[side], day), energyIn(logged[side], day)),
    ),
  );
}

function sideOf(day, countedPoints, loggedPoints) {
  const counted = energyIn(countedPoints, day);
  // DC loads go below zero while a charger without a meter runs.
  const logged = sumOfKnown(
    within(loggedPoints, day).map(({ kWh }) => Math.max(0, kWh)),
  );
  return isMissed(counted, logged)
    ? { kWh: logged, isEstimate: true }
    : { kWh: counted ?? logged, isEstimate: false };
}

/** A day with its `solar` and `use` as `{kWh, isEstimate}`. No data is null, not 0. */
export function withEnergy(day, counted, logged) {
  return {
    ...day,
    solar: sideOf(day, counted.solar, logged.solar),
    use: sideOf(day, counted.use, logged.use),
  };
}

/**
 * A day with its `missingHours`, told by the hourly battery `voltage`. Without
 * any voltage there is no telling, and none count as missing.
 */
export function withGaps(day, voltage) {
  const missingHours = voltage.length > 0 ? hoursWithout(voltage, day) : 0;
  return { ...day, missingHours };
}

/** Whether a day has figures, though only part of it was logged. */
export function isPartial(day) {
  return day.missingHours > 0 && SIDES.some(side => day[side].kWh !== null);
}

/** One side's `{kWh, isEstimate, dayCount, partialCount}` over the days that have it. */
export function totalOf(days, side) {
  const known = days.filter(day => day[side].kWh !== null);
  return {
    kWh: sumOfKnown(known.map(day => day[side].kWh)),
    isEstimate: known.some(day => day[side].isEstimate),
    dayCount: known.length,
    partialCount: known.filter(isPartial).length,
  };
}
