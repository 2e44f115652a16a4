import { DateTime } from 'luxon';
import { DAY, HOUR, MINUTE } from '../config/constants';

const JUST_NOW = 'just now';

/** "just now", "5 min ago", "2 h ago" or "3 days ago". */
export function formatAge(at, now) {
  const age = now - at;
  // The phone's clock has been set back since.
  if (age < -5 * MINUTE) {
    return 'some time ago';
  }
  if (age < MINUTE) {
    return JUST_NOW;
  }
  if (age < HOUR) {
    return `${Math.floor(age / MINUTE)} min ago`;
  }
  if (age < 2 * DAY) {
    return `${Math.floor(age / HOUR)} h ago`;
  }
  return `${Math.floor(age / DAY)} days ago`;
}

/** The age of a value that is not live, which "just now" would make it sound. */
export function formatValueAge(at, now) {
  const age = formatAge(at, now);
  return age === JUST_NOW ? '<1 min ago' : age;
}

/** The time of day as the phone's language writes it. */
export function formatClock(at, zone) {
  return DateTime.fromMillis(at, { zone }).toLocaleString(DateTime.TIME_SIMPLE);
}
