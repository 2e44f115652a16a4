import { DAY, HOUR, SECOND } from '../config/constants';
import {
  dayFrom,
  lastDays,
  midnightOf,
  within,
} from '../utils/energy/calendar';
import {
  periodsOf,
  uncountedDays,
  withEnergy,
  withGaps,
} from '../utils/energy/days';
import { lastNights, withCharge } from '../utils/energy/nights';
import { fetchStats } from './stats';

// A flow's code is its source, then its destination: P solar, B battery,
// G grid, g generator; c consumers, b battery, g grid.
const FLOW_CODES = { solar: ['Pc', 'Pb', 'Pg'], use: ['Pc', 'Bc', 'Gc', 'gc'] };
const POWER_CODES = { solar: ['Pdc'], use: ['dc', 'a1', 'a2', 'a3'] };
// The portal skips an hour without energy too, so only voltage shows a gap.
const GAP_CODES = { voltage: ['bv'] };
const NIGHT_CODES = {
  charge: ['bs'],
  solar: ['Pdc'],
  shore: ['g1'],
  generator: ['gs1'],
};

/** The last `count` days, oldest first, each with its `solar`, `use` and `missingHours`. */
export async function fetchDays(get, installation, { count, now }) {
  const ask = seriesReader(get, installation);
  const days = lastDays(count, now, installation.timeZone);
  const [measured, { voltage }] = await Promise.all([
    daysWithEnergy(ask, days),
    ask('custom', GAP_CODES, { start: days[0].start, end: now, bucket: HOUR }),
  ]);
  return measured.map(day => withGaps(day, voltage));
}

/** Today and tomorrow, each with the `hours`, `[{at, kWh}]`, of its solar forecast. */
export async function fetchForecast(get, installation, { now }) {
  const midnight = midnightOf(now, installation.timeZone);
  const [today, tomorrow] = [dayFrom(midnight, 0), dayFrom(midnight, 1)];
  const { wattHours } = await seriesReader(get, installation)(
    'forecast',
    { wattHours: ['solar_yield_forecast'] },
    { start: today.start, end: tomorrow.end, bucket: HOUR },
  );
  const hours = wattHours.map(({ at, mean }) => ({ at, kWh: mean / 1000 }));
  return [today, tomorrow].map(day => ({ ...day, hours: within(hours, day) }));
}

/** The last seven nights, newest first, each with its charge and marks. */
export async function fetchNights(get, installation, { now }) {
  const nights = lastNights(now, installation.timeZone);
  const log = await seriesReader(get, installation)('custom', NIGHT_CODES, {
    start: nights[nights.length - 1].start,
    end: nights[0].end,
    bucket: HOUR,
  });
  return nights.map(night => withCharge(night, log));
}

/** Gives a function that asks for series by their `codes`, and names them likewise. */
function seriesReader(get, installation) {
  return async (type, codes, period) => {
    const series = await fetchStats(get, installation, {
      type,
      interval: period.bucket === DAY ? 'days' : 'hours',
      start: period.start,
      // The portal's period includes its end, which belongs to the next one.
      end: Math.max(period.start + SECOND, period.end - SECOND),
      ...(type === 'custom' && { attributeCodes: Object.values(codes).flat() }),
    });
    const pointsOf = code => within(series[code] ?? [], period);
    return Object.fromEntries(
      Object.keys(codes).map(name => [name, codes[name].flatMap(pointsOf)]),
    );
  };
}

async function daysWithEnergy(ask, days) {
  const periods = periodsOf(days);
  const [counted, logged] = await Promise.all([
    joined(periods.map(period => countedEnergy(ask, period))),
    joined(periods.map(period => loggedEnergy(ask, period))),
  ]);

  const uncounted = uncountedDays(days, counted, logged);
  if (uncounted.length === 0) {
    return days.map(day => withEnergy(day, counted, logged));
  }
  // A day's mean power hides the hours that were not logged, so it can only
  // raise the doubt. Hours settle it, at 24 times the data.
  const { start } = uncounted[0];
  const { end } = uncounted[uncounted.length - 1];
  const hourly = await loggedEnergy(ask, { start, end, bucket: HOUR });
  return days.map(day =>
    withEnergy(day, counted, uncounted.includes(day) ? hourly : logged),
  );
}

async function countedEnergy(ask, period) {
  const { solar, use } = await ask('kwh', FLOW_CODES, period);
  const toEnergy = ({ at, mean }) => ({ at, kWh: mean });
  return { solar: solar.map(toEnergy), use: use.map(toEnergy) };
}

async function loggedEnergy(ask, period) {
  const { solar, use } = await ask('custom', POWER_CODES, period);
  const toEnergy = ({ at, mean }) => {
    const hours = Math.min(period.bucket, period.end - at) / HOUR;
    return { at, kWh: (mean * hours) / 1000 };
  };
  return { solar: solar.map(toEnergy), use: use.map(toEnergy) };
}

async function joined(requests) {
  const logs = await Promise.all(requests);
  return {
    solar: logs.flatMap(({ solar }) => solar),
    use: logs.flatMap(({ use }) => use),
  };
}
