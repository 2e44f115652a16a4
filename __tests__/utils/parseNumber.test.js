import fc from 'fast-check';
import { numberToText, parseNumber } from '../../src/utils/parseNumber';

test.each([
  ['-18', -18],
  ['−18', -18],
  ['- 18', -18],
  ['+5', 5],
  ['12,4', 12.4],
  [' 12, 4\r\n', 12.4],
  [',5', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['3.650', 3.65],
  ['1 200', 1200],
  ['1\u00a0200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['-0', 0],
])('%j is %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each(['', '  ', undefined])('%p is unset, not zero', text => {
  expect(parseNumber(text)).toEqual({ value: null });
});

test('a comma that could mark thousands is refused with both meanings', () => {
  expect(parseNumber('1,200')).toEqual({
    error: 'The comma is ambiguous: type 1200 or 1.2',
  });
});

test.each(['abc', '12 V', '-', '.', '1 2', '1.2.3', '--5', '0x10', 'Infinity'])(
  '%j is not a number',
  text => {
    expect(parseNumber(text)).toEqual({
      error: 'Enter a number, such as 12.4',
    });
  },
);

test('a number too large to hold is refused', () => {
  expect(parseNumber('1e999')).toEqual({ error: 'This number is too large' });
});

test('a long paste is refused with the limit', () => {
  expect(parseNumber('1'.repeat(100000))).toEqual({
    error: 'Use at most 32 characters',
  });
});

test('the text of any stored number parses back to it', () => {
  const stored = fc.option(
    fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .filter(number => !Object.is(number, -0)),
  );

  fc.assert(
    fc.property(stored, value => {
      expect(parseNumber(numberToText(value))).toEqual({ value });
    }),
    { numRuns: 1000 },
  );
});

test('a decimal comma gives the same number as a point, or says that it is ambiguous', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2e6, max: 2e6 }), thousandths => {
      const value = thousandths / 1000;

      const parsed = parseNumber(String(value).replace('.', ','));

      expect([
        { value },
        { error: expect.stringContaining('ambiguous') },
      ]).toContainEqual(parsed);
    }),
  );
});
