/** Text as search compares it: without case, accents or curled apostrophes. */
export function searchable(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Gives a function that tells whether `searchable` text holds every word that was typed. */
export function matcherFor(query) {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return text => words.every(word => text.includes(word));
}
