/** "1 panel", "3 panels". */
export function countOf(count, noun) {
  return `${count} ${count === 1 ? noun : `${noun}s`}`;
}
