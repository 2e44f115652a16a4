import fc from 'fast-check';
import { framePositions } from '../../../dev/standIns/mapFrame';

const VIEW = { width: 360, height: 300 };

const anyPosition = fc.record({
  latitude: fc.double({ min: -85, max: 85, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('every marker is inside the view', () => {
  fc.assert(
    fc.property(
      fc.array(anyPosition, { minLength: 1, maxLength: 2 }),
      positions => {
        const points = positions.map(framePositions(positions, VIEW));

        points.forEach(({ x, y }) => {
          expect(Math.abs(x - VIEW.width / 2)).toBeLessThan(VIEW.width / 2);
          expect(Math.abs(y - VIEW.height / 2)).toBeLessThan(VIEW.height / 2);
        });
      },
    ),
  );
});

test('north-east is up and to the right', () => {
  const positions = [
    { latitude: 50, longitude: -5 },
    { latitude: 50.1, longitude: -4.9 },
  ];

  const [start, northEast] = positions.map(framePositions(positions, VIEW));

  expect(northEast.x).toBeGreaterThan(start.x);
  expect(northEast.y).toBeLessThan(start.y);
});
