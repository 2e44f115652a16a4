import {
  compassPoint,
  coordinatesLabel,
  distanceLabel,
} from '../../../src/utils/places/words';

test.each([
  [3120, 'km/h', '3.1 km'],
  [3120, 'mph', '1.9 mi'],
  [3120, 'kn', '1.7 NM'],
  [40, 'km/h', '< 0.1 km'],
  [99_990, 'km/h', '100 km'],
])('%d m, for an owner who uses %s, is %s', (metres, speedUnit, label) => {
  expect(distanceLabel(metres, speedUnit)).toBe(label);
});

test.each([
  [22, 'north'],
  [23, 'north-east'],
  [235, 'south-west'],
  [359, 'north'],
])('%d° is %s', (degrees, point) => {
  expect(compassPoint(degrees)).toBe(point);
});

test('coordinates have five decimals and a hemisphere', () => {
  const label = coordinatesLabel({ latitude: -33.8, longitude: 151.209296 });

  expect(label).toMatch(/^33\.80000°\sS, 151\.20930°\sE$/);
});
