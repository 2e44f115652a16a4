/** The text without line ends, or spaces to spare. */
export function oneLine(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** "A, B and 3 more", with no more than `most` of the names spelled out. */
export function shortList(names, most) {
  const named = names.slice(0, most).join(', ');
  return names.length > most
    ? `${named} and ${names.length - most} more`
    : named;
}
