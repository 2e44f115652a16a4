import { HOUR } from '../../config/constants';
import { hoursWithout, midnightOf, within } from './calendar';

const NIGHT_COUNT = 7;

/** A night's course, in hours on the installation's clock. */
export const NIGHT_HOURS = { start: 18, dusk: 22, dawn: 6, end: 10 };

// A monitor that reports whole percents flickers by one.
const SMALLEST_RISE = 2;
const FULL = 99;
const SUN_WATTS = 5;
// An inverter/charger that is plugged in but idle draws a few watts.
const SUPPLY_WATTS = 10;

/** The last seven nights, newest first. A night is listed from its dawn. */
export function lastNights(now, timeZone) {
  const today = midnightOf(now, timeZone);
  const timeOn = (day, hour) => day.set({ hour }).toMillis();
  const skipped = now < timeOn(today, NIGHT_HOURS.dawn) ? 1 : 0;

  return Array.from({ length: NIGHT_COUNT }, (_, index) => {
    const morning = today.minus({ days: index + skipped });
    const evening = morning.minus({ days: 1 });
    const end = timeOn(morning, NIGHT_HOURS.end);
    return {
      weekday: evening.toFormat('ccc'),
      date: evening.toFormat('d LLL'),
      start: timeOn(evening, NIGHT_HOURS.start),
      dusk: timeOn(evening, NIGHT_HOURS.dusk),
      midnight: morning.startOf('day').toMillis(),
      dawn: timeOn(morning, NIGHT_HOURS.dawn),
      end: Math.min(end, now),
      isOver: end <= now,
    };
  });
}

/**
 * A night with its `evening` charge (the highest before dusk), its `low` (the
 * lowest after midnight) and its `marks`. `log` holds hourly points of
 * `charge` in percent, and of `solar`, `shore` and `generator` in watts.
 */
export function withCharge(night, log) {
  const { start, dusk, midnight, dawn, end, isOver } = night;
  const peak = highest(within(log.charge, { start, end: dusk }));
  const trough = lowest(within(log.charge, { start: midnight, end }));
  // Charging before the peak or after the low leaves the drop between them true.
  const fall = {
    start: peak ? peak.at + HOUR : dusk,
    end: Math.max(dawn, trough?.at ?? dawn),
  };
  return {
    ...night,
    evening: peak?.max ?? null,
    low: trough?.min ?? null,
    marks: [
      ...chargingMarks(night, fall, log),
      ...gapMarks(night, log),
      ...(isOver ? [] : ['unfinished']),
    ],
  };
}

/** `{least, most, count}` of the drops on nights without a mark, or null. */
export function unaidedDrops(nights) {
  const drops = nights
    .filter(({ marks }) => marks.length === 0)
    .map(night => Math.max(0, -changeOf(night)));
  const count = drops.length;
  return count > 0
    ? { least: Math.min(...drops), most: Math.max(...drops), count }
    : null;
}

/** Points gained from evening to low, between the whole percents that are shown. */
export function changeOf({ evening, low }) {
  return evening === null || low === null
    ? null
    : Math.round(low) - Math.round(evening);
}

function highest(hours) {
  return hours.reduce((a, b) => (b.max >= a.max ? b : a), hours[0]);
}

function lowest(hours) {
  return hours.reduce((a, b) => (b.min < a.min ? b : a), hours[0]);
}

function chargingMarks(night, fall, log) {
  // A full battery on shore power does not rise, so the supply is asked first.
  const supplies = ['shore', 'generator'].filter(supply =>
    within(log[supply], fall).some(({ mean }) => mean >= SUPPLY_WATTS),
  );
  if (supplies.length > 0) {
    return supplies;
  }
  const hours = within(log.charge, fall);
  // A charger that the gateway does not measure shows only by this.
  if (hours.length > 0 && hours.every(({ min }) => min >= FULL)) {
    return ['full'];
  }
  const sunless = hours.filter(({ at }) => !isSunny(at, night, log));
  return hasRise(sunless) ? ['charged'] : [];
}

// Panels that the gateway does not measure show only by the time of day.
function isSunny(at, { dusk, dawn }, log) {
  const solar = log.solar.find(hour => hour.at === at);
  return solar ? solar.mean >= SUN_WATTS : at < dusk || at >= dawn - HOUR;
}

function hasRise(hours) {
  return hours.some(({ max }, index) =>
    hours.slice(0, index).some(({ min }) => max - min >= SMALLEST_RISE),
  );
}

function gapMarks(night, log) {
  if (within(log.charge, night).length === 0) {
    return ['empty'];
  }
  return hoursWithout(log.charge, night) > 0 ? ['gap'] : [];
}
