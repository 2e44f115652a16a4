import fc from 'fast-check';
import { LINE_HEIGHT, fitText, textWidth } from '../../src/utils/fitText';
import { panelSizes } from '../../src/utils/panelSizes';

const BOX = { width: 114, height: 48 };

test('a short number is as tall as its box', () => {
  expect(fitText({ text: '8', unit: '%' }, BOX).fontSize).toBe(40);
});

test('a unit takes room from the number', () => {
  const alone = fitText({ text: '12345' }, BOX);

  const withUnit = fitText({ text: '12345', unit: 'kWh' }, BOX);

  expect(withUnit.fontSize).toBeLessThan(alone.fontSize);
});

test('numbers of one length have one size, so a live value holds still', () => {
  expect(fitText({ text: '111.11' }, BOX).fontSize).toBe(
    fitText({ text: '908.40' }, BOX).fontSize,
  );
});

test('words wrap when that makes them larger', () => {
  expect(fitText({ text: 'External control' }, BOX).lines).toEqual([
    'External',
    'control',
  ]);
});

test('a duration never breaks between a number and its unit', () => {
  const { lines } = fitText({ text: '3 h 20 min' }, { width: 70, height: 48 });

  expect(lines).toEqual(['3 h', '20 min']);
});

test('text that cannot fit stays large enough to read', () => {
  expect(fitText({ text: 'W'.repeat(80) }, BOX).fontSize).toBe(10);
});

test('above the smallest size, any text keeps its words and stays in its box', () => {
  const words = fc.array(fc.stringMatching(/^[\w.-]{1,9}$/), {
    minLength: 1,
    maxLength: 4,
  });
  const side = fc.integer({ min: 30, max: 400 });

  fc.assert(
    fc.property(words, side, side, (list, width, height) => {
      const text = list.join(' ');
      const { fontSize, lines } = fitText({ text }, { width, height });
      fc.pre(fontSize > 10);

      const widest = Math.max(...lines.map(textWidth)) * fontSize;
      expect(lines.join(' ')).toBe(text);
      expect(Math.floor(widest)).toBeLessThanOrEqual(width);
      expect(lines.length * fontSize * LINE_HEIGHT).toBeLessThanOrEqual(height);
    }),
  );
});

describe.each([1, 2])('at half of a 320 pt phone and text scale %d', scale => {
  const { inner, largeNumber, textScale } = panelSizes(138, {
    fontScale: scale,
  });
  const labelSize = 13 * textScale;

  test.each(['4 d 6 h', '-12345', '52.37796°', 'External control'])(
    '"%s" is larger than its label',
    text => {
      const box = { width: inner, height: largeNumber };

      expect(fitText({ text }, box).fontSize).toBeGreaterThan(labelSize);
    },
  );
});
