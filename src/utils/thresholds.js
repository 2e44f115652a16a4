import { isUsable } from './formatValue';
import { withoutDust, withoutSensorNoise } from './rounding';
import { toPanelUnit } from './units';

const HYSTERESIS = 0.01;
const SEVERITY = { normal: 0, warning: 1, critical: 2 };

const LIMITS = {
  warning: { low: 'warnLow', high: 'warnHigh' },
  critical: { low: 'critLow', high: 'critHigh' },
};

const THRESHOLD_NAMES = {
  critLow: 'critical low',
  warnLow: 'warning low',
  warnHigh: 'warning high',
  critHigh: 'critical high',
};

/** In the order that their values must have. */
export const THRESHOLD_FIELDS = Object.keys(THRESHOLD_NAMES);

/** Every number of a panel that is in the panel's own unit. */
export const LIMIT_FIELDS = ['min', 'max', ...THRESHOLD_FIELDS];

/** A range that tells nothing of its reading, and no thresholds. */
export const PLAIN_LIMITS = {
  min: 0,
  max: 100,
  critLow: null,
  warnLow: null,
  warnHigh: null,
  critHigh: null,
};

const isSet = Number.isFinite;
const hasStates = info => info.format === 'state' || info.format === 'flags';

/** No level counts as normal. */
export function isWorse(level, other) {
  return (SEVERITY[level] ?? 0) > (SEVERITY[other] ?? 0);
}

export function worstLevel(levels) {
  return levels.reduce(
    (worst, level) => (isWorse(level, worst) ? level : worst),
    'normal',
  );
}

function inPanelUnit(panel, info, value) {
  const measured =
    info.format === 'coordinate' ? value : withoutSensorNoise(value);
  return toPanelUnit(measured, info, panel.unit);
}

const marginOf = panel => (panel.max - panel.min) * HYSTERESIS;

/** The limit of a level that a value is nearest to, or furthest past. */
function nearestLimit(panel, level, shown) {
  const low = panel[LIMITS[level].low];
  const high = panel[LIMITS[level].high];
  const aboveLow = isSet(low) ? shown - low : Infinity;
  const belowHigh = isSet(high) ? high - shown : Infinity;
  return aboveLow <= belowHigh
    ? { side: 'low', limit: low }
    : { side: 'high', limit: high };
}

/** Whether a value is at or past a limit, or has not cleared it by `margin`. */
function holds({ side, limit }, shown, margin) {
  if (!isSet(limit)) {
    return false;
  }
  return side === 'low'
    ? shown <= limit || (margin > 0 && shown < withoutDust(limit + margin))
    : shown >= limit || (margin > 0 && shown > withoutDust(limit - margin));
}

function stateLevel({ alertStates = [] }, info, code) {
  // An error code that we have no word for cannot be picked, yet is an error.
  const isUnlistedError =
    info.isAlarm && alertStates.length > 0 && !(code in info.states);
  return alertStates.includes(code) || isUnlistedError ? 'critical' : 'normal';
}

/**
 * 'normal', 'warning' or 'critical' for a value in the broker's unit, or null
 * when there is none to judge. A level is left only once the value has cleared
 * its limit by 1 % of the panel's range.
 */
export function panelLevel(panel, info, value, previousLevel = 'normal') {
  if (!isUsable(value, info)) {
    return null;
  }
  if (hasStates(info)) {
    return stateLevel(panel, info, Number(value));
  }
  if (typeof value !== 'number') {
    const expectsNumber = THRESHOLD_FIELDS.some(field => isSet(panel[field]));
    return expectsNumber ? null : 'normal';
  }
  const shown = inPanelUnit(panel, info, value);
  const isAt = level => {
    const margin = isWorse(level, previousLevel) ? 0 : marginOf(panel);
    return holds(nearestLimit(panel, level, shown), shown, margin);
  };
  return ['critical', 'warning'].find(isAt) ?? 'normal';
}

/** `{side, limit}` of the threshold that puts a value at `level`, else null. */
export function crossedLimit(panel, info, value, level) {
  if (!LIMITS[level] || hasStates(info) || !Number.isFinite(value)) {
    return null;
  }
  const shown = inPanelUnit(panel, info, value);
  const nearest = nearestLimit(panel, level, shown);
  return holds(nearest, shown, marginOf(panel)) ? nearest : null;
}

/** Messages by field; empty when the range and thresholds are in order. */
export function thresholdErrors(draft) {
  const errors = {};
  if (!isSet(draft.min)) {
    errors.min = 'Enter a minimum';
  }
  if (!isSet(draft.max)) {
    errors.max = 'Enter a maximum';
  } else if (isSet(draft.min) && draft.max <= draft.min) {
    errors.max = `Must be above the minimum (${draft.min})`;
  }

  let highest = null;
  for (const field of THRESHOLD_FIELDS.filter(name => isSet(draft[name]))) {
    if (highest && draft[field] <= draft[highest]) {
      errors[field] =
        `Must be above ${THRESHOLD_NAMES[highest]} (${draft[highest]})`;
    } else {
      highest = field;
    }
  }
  return errors;
}
