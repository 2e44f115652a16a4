/** Rounds to a number of decimals, and never gives -0. */
export function roundTo(value, decimals) {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}

/** Drops what arithmetic leaves in the last digits: 46.400000000000006 is 46.4. */
export function withoutDust(value) {
  const wholeDigits = Math.max(2, Math.ceil(Math.log10(Math.abs(value))));
  return wholeDigits > 13 ? value : roundTo(value, 13 - wholeDigits);
}

/** Devices measure in 32-bit floats, so their 12.4 arrives as 12.399999618. */
export function withoutSensorNoise(value) {
  return Math.abs(value) < 1e6 ? Number(value.toPrecision(7)) : value;
}
