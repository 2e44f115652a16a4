import fc from 'fast-check';
import { gaugeShape } from '../../src/utils/gaugeShape';

/** Which way a place on a dial lies from its middle: [right, down], each -1, 0 or 1. */
function bearing(kind, fraction) {
  const { x, y } = gaugeShape(kind, 100).pointAt(fraction);
  return [x, y].map(value => Math.sign(Math.round(value) - 50));
}

test('an arc runs from bottom left, over the top, to bottom right', () => {
  expect([0, 0.5, 1].map(place => bearing('gaugeArc', place))).toEqual([
    [-1, 1],
    [0, -1],
    [1, 1],
  ]);
});

test('a ring runs clockwise from the top and closes', () => {
  expect([0, 0.25, 1].map(place => bearing('gaugeRing', place))).toEqual([
    [0, -1],
    [1, 0],
    [0, -1],
  ]);
});

test('a bar runs from left to right', () => {
  const { pointAt } = gaugeShape('gaugeBar', 100);

  expect([0, 0.5, 1].map(place => pointAt(place).x)).toEqual([1.5, 50, 98.5]);
});

test('the track stays on the canvas at any size', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('gaugeArc', 'gaugeBar', 'gaugeRing'),
      fc.integer({ min: 88, max: 700 }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.constantFrom(-0.5, 0.5),
      (kind, size, fraction, edge) => {
        const { width, height, thickness, pointAt } = gaugeShape(kind, size);

        const { x, y } = pointAt(fraction, edge * thickness);

        expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(0);
      },
    ),
  );
});
