import { roundTo } from './rounding';
import { LIMIT_FIELDS } from './thresholds';
import { convert, defaultDecimals, unitsOf } from './units';

const SHORT_DIGITS = 5;
const DECIMALS_TO_TRY = [0, 1, 2, 3, 4, 5, 6];

/** How far rounding may move a limit: too little to see, or to reorder any. */
function toleranceFor(limits) {
  const sorted = [...new Set(limits)].sort((a, b) => a - b);
  const span = sorted[sorted.length - 1] - sorted[0] || Math.abs(sorted[0]);
  const gaps = sorted.slice(1).map((limit, index) => limit - sorted[index]);
  return Math.min(span / 5000, ...gaps.map(gap => gap / 4));
}

/** 100 L is 26.42 US gal, not 26.41720523581, and is 100 L again on the way back. */
function shorten(limit, tolerance) {
  if (Number(limit.toPrecision(SHORT_DIGITS)) === limit) {
    return limit;
  }
  const candidates = DECIMALS_TO_TRY.map(decimals => roundTo(limit, decimals));
  return (
    candidates.find(short => Math.abs(short - limit) <= tolerance) ?? limit
  );
}

/**
 * The draft in another unit, with its range and thresholds at the same real
 * amounts. For a reading of no known quantity only the label changes.
 */
export function convertPanel(draft, info, newUnit) {
  if (!info.quantity) {
    return { ...draft, unit: newUnit };
  }
  if (newUnit === draft.unit || !unitsOf(info.quantity).includes(newUnit)) {
    return draft;
  }
  const fields = LIMIT_FIELDS.filter(field => Number.isFinite(draft[field]));
  const limits = fields.map(field =>
    convert(draft[field], draft.unit, newUnit),
  );
  const tolerance = toleranceFor(limits);
  const decimals = defaultDecimals(info, newUnit);
  const keepsDecimals = decimals === defaultDecimals(info, draft.unit);
  return {
    ...draft,
    ...Object.fromEntries(
      fields.map((field, index) => [field, shorten(limits[index], tolerance)]),
    ),
    unit: newUnit,
    decimals: keepsDecimals ? draft.decimals : decimals,
  };
}
