import fc from 'fast-check';
import {
  bearingTo,
  isPosition,
  metresBetween,
} from '../../../src/utils/places/geometry';

const at = (latitude, longitude) => ({ latitude, longitude });
const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
const evenDegrees = limit =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(n => n / 1e5);
const anywhere = fc.oneof(
  fc.record(at(degrees(90), degrees(180))),
  fc.record(at(evenDegrees(90), evenDegrees(180))),
);

describe('the distance', () => {
  test.each([
    ['London to Paris', at(51.5074, -0.1278), at(48.8566, 2.3522), 343.6],
    ['across the date line', at(0, 179.5), at(0, -179.5), 111.2],
    ['over the pole', at(89.5, 0), at(89.5, 180), 111.2],
    ['to the far side of the earth', at(10, 20), at(-10, -160), 20015.1],
  ])('%s goes the shortest way', (_, from, to, kilometres) => {
    expect(metresBetween(from, to) / 1000).toBeCloseTo(kilometres, 1);
  });

  test('from a place to itself is nothing', () => {
    fc.assert(
      fc.property(anywhere, place => {
        expect(metresBetween(place, place)).toBeCloseTo(0);
      }),
    );
  });

  test('is the same there and back', () => {
    fc.assert(
      fc.property(anywhere, anywhere, (from, to) => {
        expect(metresBetween(from, to)).toBeCloseTo(metresBetween(to, from));
      }),
    );
  });

  test('is never shortened by a detour', () => {
    fc.assert(
      fc.property(anywhere, anywhere, anywhere, (from, via, to) => {
        const detour = metresBetween(from, via) + metresBetween(via, to);
        expect(metresBetween(from, to)).toBeLessThanOrEqual(detour + 0.001);
      }),
    );
  });
});

describe('the bearing', () => {
  test.each([
    ['north', at(0, 10), at(1, 10), 0],
    ['south', at(0, 10), at(-1, 10), 180],
    ['west', at(0, 10), at(0, 9), 270],
    ['east over the date line', at(0, 179.5), at(0, -179.5), 90],
  ])('points %s', (_, from, to, bearing) => {
    expect(bearingTo(from, to)).toBeCloseTo(bearing);
  });

  test('is always on the compass', () => {
    fc.assert(
      fc.property(anywhere, anywhere, (from, to) => {
        expect(bearingTo(from, to)).toBeGreaterThanOrEqual(0);
        expect(bearingTo(from, to)).toBeLessThan(360);
      }),
    );
  });

  test('is the way in which a step brings one a whole step closer', () => {
    const offThePoles = fc.record(at(evenDegrees(80), evenDegrees(180)));
    fc.assert(
      fc.property(offThePoles, anywhere, (from, to) => {
        fc.pre(metresBetween(from, to) > 1000);
        const heading = (bearingTo(from, to) * Math.PI) / 180;
        const narrowing = Math.cos((from.latitude * Math.PI) / 180);
        const next = at(
          from.latitude + 1e-4 * Math.cos(heading),
          from.longitude + (1e-4 * Math.sin(heading)) / narrowing,
        );

        const gained = metresBetween(from, to) - metresBetween(next, to);

        expect(gained).toBeCloseTo(metresBetween(from, next));
      }),
    );
  });
});

test.each([
  [at(0, 5), true],
  [at(0, 0), false],
  [at(91, 5), false],
  [at(50, -181), false],
  [at(null, 5), false],
  [at('50', 5), false],
])('whether %j is a position: %s', (position, answer) => {
  expect(isPosition(position)).toBe(answer);
});
