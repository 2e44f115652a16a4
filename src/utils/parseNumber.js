const MAX_LENGTH = 32;

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Ways to write thousands: 1 200,5 and 1,200.5 and 1.200,5. */
const GROUPINGS = [
  { separator: ' ', pattern: /^[+-]?[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/ },
  { separator: ',', pattern: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/ },
  { separator: '.', pattern: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ },
];

function withoutGrouping(text) {
  const grouping = GROUPINGS.find(({ pattern }) => pattern.test(text));
  return grouping ? text.split(grouping.separator).join('') : text;
}

/**
 * Reads a number as people type it, with a decimal point or comma.
 * Gives `{value}`, which is null for blank text, or `{error}`.
 */
export function parseNumber(input) {
  const typed = String(input ?? '').trim();
  if (typed === '') {
    return { value: null };
  }
  if (typed.length > MAX_LENGTH) {
    return { error: `Use at most ${MAX_LENGTH} characters` };
  }
  const text = typed
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([+.,-]) ?/g, '$1');
  if (AMBIGUOUS.test(text)) {
    const whole = text.replace(',', '');
    const fraction = Number(text.replace(',', '.'));
    return { error: `The comma is ambiguous: type ${whole} or ${fraction}` };
  }
  const plain = PLAIN.test(text) ? text : withoutGrouping(text);
  if (!PLAIN.test(plain)) {
    return { error: 'Enter a number, such as 12.4' };
  }
  const value = Number(plain.replace(',', '.'));
  if (!Number.isFinite(value)) {
    return { error: 'This number is too large' };
  }
  return { value: value === 0 ? 0 : value };
}

/** The text to edit a stored number as. It parses back to the same number. */
export function numberToText(number) {
  return Number.isFinite(number) ? String(number) : '';
}
