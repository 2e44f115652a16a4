import { DAY } from '../config/constants';
import { formatValueAge, formatClock } from './formatTime';
import { valueLabel } from './formatValue';
import { shortList } from './text';

const LIMITS_HIGH_TO_LOW = [
  { field: 'critHigh', level: 'critical', rule: 'Critical at or above' },
  { field: 'warnHigh', level: 'warning', rule: 'Warning at or above' },
  { field: 'warnLow', level: 'warning', rule: 'Warning at or below' },
  { field: 'critLow', level: 'critical', rule: 'Critical at or below' },
];

const MOST_STATES_NAMED = 4;

/** A panel's thresholds and alerting states, as `[{level, rule, value}]`. */
export function limitLines(panel, info) {
  const lines = LIMITS_HIGH_TO_LOW.filter(({ field }) =>
    Number.isFinite(panel[field]),
  ).map(({ field, ...line }) => ({
    ...line,
    value: `${panel[field]} ${panel.unit}`.trim(),
  }));
  if (panel.alertStates.length > 0) {
    const value = stateNames(panel.alertStates, info);
    lines.push({ level: 'critical', rule: 'Critical when', value });
  }
  return lines;
}

function stateNames(codes, info) {
  const names = [...new Set(codes.map(code => valueLabel(code, info)))];
  return shortList(names, MOST_STATES_NAMED);
}

/** When a reading's value was measured, or null when it has none. */
export function updateWords({ presence, measuredAt }, now) {
  if (!measuredAt) {
    return presence === 'current' ? 'Updated just now' : null;
  }
  const verb = presence === 'current' ? 'Updated' : 'Last heard';
  const age = `${verb} ${formatValueAge(measuredAt, now)}`;
  return now - measuredAt < DAY ? `${age}, ${formatClock(measuredAt)}` : age;
}
