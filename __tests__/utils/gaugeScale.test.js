import fc from 'fast-check';
import { gaugeBands, gaugeFill, zeroMark } from '../../src/utils/gaugeScale';

test.each([
  [13, 0.5],
  [9, 0],
  [20, 1],
  [null, 0],
  [NaN, 0],
])('%p fills %d of a gauge from 10 to 16', (value, fill) => {
  expect(gaugeFill(value, 10, 16)).toBe(fill);
});

test('a gauge never overflows, and never falls as the value rises', () => {
  const number = fc.double({ min: -1e9, max: 1e9, noNaN: true });

  fc.assert(
    fc.property(number, number, number, number, (a, b, min, max) => {
      const lower = gaugeFill(Math.min(a, b), min, max);
      const higher = gaugeFill(Math.max(a, b), min, max);

      expect(lower).toBeGreaterThanOrEqual(0);
      expect(higher).toBeGreaterThanOrEqual(lower);
      expect(higher).toBeLessThanOrEqual(1);
    }),
  );
});

test('four thresholds make four bands', () => {
  expect(
    gaugeBands({
      min: 0,
      max: 100,
      critLow: 10,
      warnLow: 30,
      warnHigh: 80,
      critHigh: 90,
    }),
  ).toEqual([
    { from: 0, to: 0.1, level: 'critical' },
    { from: 0.1, to: 0.3, level: 'warning' },
    { from: 0.8, to: 0.9, level: 'warning' },
    { from: 0.9, to: 1, level: 'critical' },
  ]);
});

test('bands stop at the ends of the range', () => {
  expect(
    gaugeBands({
      min: 0,
      max: 10,
      critLow: null,
      warnLow: -5,
      warnHigh: 8,
      critHigh: 50,
    }),
  ).toEqual([{ from: 0.8, to: 1, level: 'warning' }]);
});

test.each([
  [-50, 150, 0.25],
  [0, 100, null],
  [-30, -5, null],
])('from %d to %d the zero mark is at %p', (min, max, mark) => {
  expect(zeroMark({ min, max })).toBe(mark);
});
