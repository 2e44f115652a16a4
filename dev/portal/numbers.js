export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toSeconds = time => Math.floor(time / SECOND);

export const floorTo = (value, step) => Math.floor(value / step) * step;

/** The remainder, never negative. */
export const wrap = (value, period) => value - floorTo(value, period);

export const sum = values => values.reduce((total, each) => total + each, 0);

export const mean = values => sum(values) / values.length;

/** Rounds, and turns -0 into 0 as JSON does. */
export const round = (value, decimals = 0) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

/** From `start` up to, but not including, `end`. */
export const steps = (start, end, step) =>
  Array.from(
    { length: Math.max(0, Math.ceil((end - start) / step)) },
    (_, index) => start + index * step,
  );

/** A number from 0 to 1 that looks random and depends only on its arguments. */
export function chance(seed, index) {
  return wrap(Math.sin(seed * 91.7 + wrap(index, 1e6) * 37.3) * 1e4, 1);
}

/** Like `chance`, but glides from one whole position to the next. */
export function drift(seed, position) {
  const index = Math.floor(position);
  const from = chance(seed, index);
  return from + (chance(seed, index + 1) - from) * (position - index);
}
