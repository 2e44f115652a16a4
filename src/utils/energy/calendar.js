import { DateTime } from 'luxon';
import { HOUR } from '../../config/constants';

/** The midnight that began the day of `at`. Without a known zone it is the phone's. */
export function midnightOf(at, timeZone) {
  const isKnown = DateTime.fromMillis(at, { zone: timeZone }).isValid;
  const zone = isKnown ? timeZone : 'system';
  return DateTime.fromMillis(at, { zone, locale: 'en-US' }).startOf('day');
}

/** The day `offset` days after `midnight`. A clock change makes it 23 or 25 hours. */
export function dayFrom(midnight, offset) {
  const start = midnight.plus({ days: offset }).startOf('day');
  return {
    start: start.toMillis(),
    end: start.plus({ days: 1 }).startOf('day').toMillis(),
    weekday: start.toFormat('ccc'),
    date: start.toFormat('d LLL'),
  };
}

/** The last `count` days, oldest first. The last is today, and ends `now`. */
export function lastDays(count, now, timeZone) {
  const midnight = midnightOf(now, timeZone);
  return Array.from({ length: count }, (_, index) => {
    const day = dayFrom(midnight, index + 1 - count);
    return { ...day, end: Math.min(day.end, now), isOver: day.end <= now };
  });
}

/** The points whose time lies in a period, which leaves out its `end`. */
export function within(points, { start, end }) {
  return points.filter(({ at }) => at >= start && at < end);
}

/** How many of a period's whole hours have none of the hourly `points`. */
export function hoursWithout(points, { start, end }) {
  const wholeHours = Math.floor((end - start) / HOUR);
  const logged = within(points, { start, end: start + wholeHours * HOUR });
  return Math.max(0, wholeHours - logged.length);
}
