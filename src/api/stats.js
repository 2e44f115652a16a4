import { SECOND } from '../config/constants';
import { endpoints } from './endpoints';
import { integerOf, numberOf } from './fields';
import { PortalError } from './PortalError';

/**
 * The series of a `stats` query, `{type, interval, start, end, attributeCodes}`,
 * as `{[code]: [{at, mean, min, max}]}`. A series without data is empty or left
 * out. The reply names no units, and merges devices of one type.
 */
export async function fetchStats(get, installation, query) {
  const { records } = await requestStats(get, installation, query);
  return Object.fromEntries(
    Object.entries(records).map(([code, series]) => [code, toPoints(series)]),
  );
}

/**
 * One device's series of one attribute, as `{points, clockLag}`. A reply that
 * is not split by device is taken only when `isOnlyDevice`.
 */
export async function fetchDeviceStats(
  get,
  installation,
  { code, instance, isOnlyDevice, ...query },
) {
  const { records, clockLag } = await requestStats(get, installation, {
    ...query,
    type: 'custom',
    attributeCodes: [code],
    show_instance: 1,
  });
  const own = Object.values(records).find(
    entry => entry?.stats && integerOf(entry.instance) === instance,
  );
  const series = own ? own.stats[code] : isOnlyDevice && records[code];
  return { points: toPoints(series), clockLag };
}

/** A period as the portal takes it, in whole seconds. */
export function periodParams({ start, end }) {
  return { start: Math.floor(start / SECOND), end: Math.floor(end / SECOND) };
}

/**
 * A series of `[time, mean]` or `[time, mean, min, max]` as points, oldest
 * first. `timeUnit` is the milliseconds in one unit of its times.
 */
export function toPoints(series, timeUnit = 1) {
  const points = [];
  let isInOrder = true;
  let previousTime = 0;
  for (const row of Array.isArray(series) ? series : []) {
    const time = Array.isArray(row) ? cellOf(row[0]) : null;
    const mean = time > 0 ? cellOf(row[1]) : null;
    if (mean !== null) {
      const min = cellOf(row[2] ?? mean) ?? mean;
      const max = cellOf(row[3] ?? mean) ?? mean;
      points.push({
        at: time * timeUnit,
        mean,
        min: min < mean ? min : mean,
        max: max > mean ? max : mean,
      });
      isInOrder &&= time >= previousTime;
      previousTime = time;
    }
  }
  return isInOrder ? points : points.sort((a, b) => a.at - b.at);
}

// A month has 170,000 cells, nearly all of them plain numbers.
function cellOf(cell) {
  return Number.isFinite(cell) ? cell : numberOf(cell);
}

async function requestStats(get, { siteId }, query) {
  const { body, clockLag } = await get(endpoints.stats(siteId), {
    ...query,
    ...periodParams(query),
  });
  if (body.records === undefined) {
    throw new PortalError('unreadable');
  }
  return { records: body.records || {}, clockLag };
}
