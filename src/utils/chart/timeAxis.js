import { scaleTime } from 'd3-scale';
import { DateTime } from 'luxon';
import { DAY } from '../../config/constants';

const WEEKDAY = { weekday: 'short' };
const DATE = { day: 'numeric', month: 'short' };

/** At most `most` round times of a period, as `[{at, label}]` on the phone's clock. */
export function timeTicks({ start, end }, most) {
  const format = tickFormat(end - start);
  const dates = scaleTime([start, end], [0, 1]).ticks(7);
  const every = Math.ceil(dates.length / most);
  return dates
    .filter((date, index) => index % every === 0)
    .map(date => ({
      at: date.getTime(),
      label: DateTime.fromJSDate(date).toLocaleString(format),
    }));
}

function tickFormat(span) {
  if (span <= DAY) {
    return DateTime.TIME_SIMPLE;
  }
  return span <= 7 * DAY ? WEEKDAY : DATE;
}

/** A point's time, with as much of its date as the period needs. */
export function pointTime(at, { start, end }) {
  const day = end - start <= DAY ? WEEKDAY : { ...WEEKDAY, ...DATE };
  return DateTime.fromMillis(at).toLocaleString({
    ...day,
    ...DateTime.TIME_SIMPLE,
  });
}
