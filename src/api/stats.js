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
  const rows = Array.isArray(series) ? series : [];
  const points = [];
  let isInOrder = true;
  let previousAt = 0;
  for (let index = 0; index < rows.length; index += 1) {
    const point = toPoint(rows[index], timeUnit);
    if (point) {
      points.push(point);
      isInOrder &&= point.at >= previousAt;
      previousAt = point.at;
    }
  }
  return isInOrder ? points : points.sort((a, b) => a.at - b.at);
}

// A month can be 43,200 rows and Hermes has no JIT, so a plain number costs no call.
function toPoint(row, timeUnit) {
  if (typeof row !== 'object' || row === null) {
    return null;
  }
  const time = typeof row[0] === 'number' ? row[0] : numberOf(row[0]);
  const mean = typeof row[1] === 'number' ? row[1] : numberOf(row[1]);
  let low = mean;
  let high = mean;
  if (row.length > 2) {
    low = typeof row[2] === 'number' ? row[2] : (numberOf(row[2]) ?? mean);
    high = typeof row[3] === 'number' ? row[3] : (numberOf(row[3]) ?? mean);
  }
  const min = low < mean ? low : mean;
  const max = high > mean ? high : mean;
  const isLogged = time > 0 && mean !== null && max - min < Infinity;
  return isLogged ? { at: time * timeUnit, mean, min, max } : null;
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
