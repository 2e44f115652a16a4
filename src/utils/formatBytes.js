const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** "0 kB", "340 kB" or "12.4 MB", in the thousands that carriers bill by. */
export function formatBytes(bytes) {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(bytes / MEGABYTE).toFixed(1)} MB`;
}
