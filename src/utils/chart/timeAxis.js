import { scaleTime } from 'd3-scale';
import { DateTime } from 'luxon';
import { DAY } from '../../config/constants';

const WEEKDAY = { weekday: 'short' };
const DATE = { day: 'numeric', month: 'short' };

/**
 * Round times along the scale `x`, as `[{at, x, label}]` on the phone's clock:
 * as many as fit side by side in a chart of this `width`.
 */
export function timeTicks(x, width, letterWidth) {
  const [start, end] = x.domain();
  const ticks = scaleTime([start, end], [0, 1])
    .ticks(7)
    .map(date => ({
      at: date.getTime(),
      x: x(date),
      label: DateTime.fromJSDate(date).toLocaleString(tickFormat(end - start)),
    }));
  const labelWidth =
    Math.max(...ticks.map(({ label }) => label.length + 0.5)) * letterWidth;
  const every = Math.ceil(labelWidth / (ticks[1].x - ticks[0].x));
  return ticks
    .filter(tick => Math.min(tick.x, width - tick.x) > labelWidth / 3)
    .filter((tick, index) => index % every === 0);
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
