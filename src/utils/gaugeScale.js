/** How full a gauge is, from 0 to 1. All three are in the panel's unit. */
export function gaugeFill(value, min, max) {
  if (!Number.isFinite(value) || !(max > min) || value <= min) {
    return 0;
  }
  return value >= max ? 1 : (value - min) / (max - min);
}

/** The warning and critical stretches, low to high, as fractions of the range. */
export function gaugeBands({ min, max, critLow, warnLow, warnHigh, critHigh }) {
  const at = (limit, unset) =>
    Number.isFinite(limit) ? gaugeFill(limit, min, max) : unset;
  return [
    { from: 0, to: at(critLow, 0), level: 'critical' },
    { from: at(critLow, 0), to: at(warnLow, 0), level: 'warning' },
    { from: at(warnHigh, 1), to: at(critHigh, 1), level: 'warning' },
    { from: at(critHigh, 1), to: 1, level: 'critical' },
  ].filter(band => band.to > band.from);
}

/** Where zero lies when the range spans it, else null. */
export function zeroMark({ min, max }) {
  return min < 0 && max > 0 ? gaugeFill(0, min, max) : null;
}
