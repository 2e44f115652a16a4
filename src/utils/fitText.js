export const LINE_HEIGHT = 1.2;
export const UNIT_SCALE = 0.5;

const SMALLEST_SIZE = 10;

// In ems, for the wider of the two platforms' bold system typefaces.
const CHARACTER_WIDTHS = new Map(
  [
    [" .,:;'!|Iijl", 0.3],
    ['-()/°frt', 0.46],
    ['0123456789–+_abcdeghknopqsuvxyz', 0.64],
    ['ABCDEFGHJKLNOPQRSTUVXYZ', 0.77],
  ].flatMap(([characters, width]) => [...characters].map(c => [c, width])),
);
const WIDEST_CHARACTER = 1.02;

/** At most how many ems wide a line of bold, tabular text is. */
export function textWidth(text) {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.get(character) ?? WIDEST_CHARACTER;
  }
  return width;
}

// A number stays with its unit: "3 h" over "20 min".
const wordsOf = text => text.match(/\d+ \S+|\S+/g) ?? [text];

function wrap(words, ems) {
  const lines = [words[0]];
  for (const word of words.slice(1)) {
    const longer = `${lines[lines.length - 1]} ${word}`;
    if (textWidth(longer) <= ems) {
      lines[lines.length - 1] = longer;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/**
 * `{fontSize, lines}`: the largest size at which a value, and the smaller unit
 * after it, fit a box. It is worked out rather than measured, so a changed
 * value is drawn once and never moves anything around it.
 */
export function fitText({ text, unit }, { width, height }) {
  const words = wordsOf(text);
  const unitEms = unit ? textWidth(` ${unit}`) * UNIT_SCALE : 0;
  const widestWord = Math.max(...words.map(textWidth));
  const largest = Math.min(
    height / LINE_HEIGHT,
    width / (widestWord + unitEms),
  );
  const linesAt = size => wrap(words, width / size - unitEms);

  for (let size = Math.floor(largest); size > SMALLEST_SIZE; size -= 1) {
    const lines = linesAt(size);
    if (lines.length * size * LINE_HEIGHT <= height) {
      return { fontSize: size, lines };
    }
  }
  return { fontSize: SMALLEST_SIZE, lines: linesAt(SMALLEST_SIZE) };
}
