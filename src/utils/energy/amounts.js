import { sum } from '../arithmetic';

/*
 * An amount is `{value, presence, measuredAt, isNone}`, as a reading is. With
 * `isNone` there is nothing to measure, like the second phase of a one-phase
 * system. Otherwise a null value is one that is missing.
 */

const WORST_FIRST = ['unavailable', 'waiting', 'outOfDate', 'current'];

/** `{presence, measuredAt}` of the least trusted and the oldest of `amounts`. */
export function weakestOf(amounts) {
  const times = amounts.map(({ measuredAt }) => measuredAt).filter(Boolean);
  const presence = WORST_FIRST.find(each =>
    amounts.some(amount => amount.presence === each),
  );
  return {
    presence: presence ?? 'waiting',
    measuredAt: times.length > 0 ? Math.min(...times) : null,
  };
}

/** The sum. It has no value if a part is missing, and is as old as its oldest part. */
export function addUp(amounts) {
  const parts = amounts.filter(({ isNone }) => !isNone);
  if (parts.length === 0) {
    const heard = amounts.filter(({ presence }) => presence !== 'waiting');
    return { ...weakestOf(heard), value: null, isNone: true };
  }
  const isWhole = parts.every(({ value }) => value !== null);
  return {
    ...weakestOf(parts),
    value: isWhole ? sum(parts.map(({ value }) => value)) : null,
    isNone: false,
  };
}

export function negated(amount) {
  return { ...amount, value: amount.value === null ? null : -amount.value };
}

/** Of several ways to measure one thing, the first that is current, or has a value. */
export function bestOf(...amounts) {
  const known = amounts.filter(({ value }) => value !== null);
  return (
    known.find(({ presence }) => presence === 'current') ??
    known[0] ??
    amounts.find(({ isNone }) => !isNone) ??
    amounts[0]
  );
}

/** The sum of a plan's `terms`, from `readings` by id. */
export function measure(terms, readings, isLive) {
  return addUp(terms.map(term => amountOf(term, readings, isLive)));
}

function amountOf({ ids, isOptional, isLogged }, readings, isLive) {
  const parts = ids.map(id => readings[id]);
  const values = parts.map(({ value }) => value);
  const trust = weakestOf(parts);
  if (values.every(Number.isFinite)) {
    return { ...trust, value: values.reduce((a, b) => a * b), isNone: false };
  }
  // The feed says null for what is not there. The portal just never logs it.
  const isEmpty =
    trust.presence === 'waiting'
      ? !isLive && !isLogged
      : trust.presence !== 'unavailable' && values[0] === null;
  return { ...trust, value: null, isNone: isOptional && isEmpty };
}
