import { countOf } from '../countOf';
import { formatAge } from '../formatTime';
import { formatValue, valueLabel } from '../formatValue';

/** "12.1 to 14.4 V", or one value when both read the same. */
export function spreadLabel(low, high, info, panel) {
  const from = formatValue(low, info, panel).text;
  const isOneValue = from === formatValue(high, info, panel).text;
  const to = valueLabel(high, info, panel);
  return isOneValue ? to : `${from} to ${to}`;
}

/** What a screen reader says in place of a chart. */
export function chartSummary(series, info, panel, periodName) {
  const say = value => valueLabel(value, info, panel);
  const { lowest, mean, highest, runs, isBehind, lastAt, end } = series;
  const gaps = runs.length - 1;
  return [
    `Chart of ${periodName}: lowest ${say(lowest)}`,
    `mean ${say(mean)}`,
    `highest ${say(highest)}`,
    gaps > 0 && countOf(gaps, 'gap'),
    isBehind && `ends ${formatAge(lastAt, end)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
