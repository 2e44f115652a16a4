export function clamp(value, low, high) {
  return Math.min(Math.max(value, low), high);
}

export function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}
