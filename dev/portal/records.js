const MAX_ENTRIES = 20_000;

/** Appends to a record of traffic, dropping its older half once it is full. */
export function record(entries, entry) {
  if (entries.length >= MAX_ENTRIES) {
    entries.splice(0, MAX_ENTRIES / 2);
  }
  entries.push(entry);
}

/** The length of a text in UTF-8. */
export function byteLength(text) {
  return /^[ -~]*$/.test(text)
    ? text.length
    : new TextEncoder().encode(text).length;
}
