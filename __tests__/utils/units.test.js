import fc from 'fast-check';
import { UNITS } from '../../src/config/units';
import { describeReading } from '../../src/utils/describeReading';
import {
  convert,
  defaultUnit,
  toBaseUnit,
  toPanelUnit,
  unitsOf,
} from '../../src/utils/units';

describe('convert', () => {
  test.each([
    [8, '°C', 46.4, '°F'],
    [32, '°F', 0, '°C'],
    [-40, '°C', -40, '°F'],
    [0.105, 'm³', 105, 'L'],
    [10, 'US gal', 37.85411784, 'L'],
    [10, 'imp gal', 45.4609, 'L'],
    [1.852, 'km/h', 1, 'kn'],
    [10, 'm/s', 36, 'km/h'],
    [1100, 'W', 1.1, 'kW'],
  ])('%d %s is exactly %d %s', (value, from, expected, to) => {
    expect(convert(value, from, to)).toBe(expected);
  });

  test.each([
    ['V', 'L'],
    ['ppm', 'L'],
    ['L', 'buckets'],
    ['ppm', 'buckets'],
  ])('leaves a value alone from %s to %s', (from, to) => {
    expect(convert(12, from, to)).toBe(12);
  });

  test('does not turn a missing value into a number', () => {
    expect(convert(null, '°C', '°F')).toBeNull();
  });

  test('brings any value back from any unit of its quantity', () => {
    const pairs = [...UNITS].flatMap(([from, { quantity }]) =>
      unitsOf(quantity).map(to => [from, to]),
    );
    const values = fc.double({ min: -1e5, max: 1e5, noNaN: true });

    fc.assert(
      fc.property(values, fc.constantFrom(...pairs), (value, [from, to]) => {
        expect(convert(convert(value, from, to), to, from)).toBeCloseTo(
          value,
          6,
        );
      }),
    );
  });
});

describe('a panel', () => {
  test('shows a duration in hours', () => {
    expect(toPanelUnit(5400, describeReading('battery/1/TimeToGo'), '')).toBe(
      1.5,
    );
  });

  test('does not convert to a free-text unit, even one that it knows', () => {
    const minutes = describeReading(
      'solarcharger/1/History/Daily/0/TimeInBulk',
    );

    expect(toPanelUnit(90, minutes, 'h')).toBe(90);
  });

  test.each([
    ['temperature/1/Temperature', '°F'],
    ['tank/1/Remaining', 'US gal'],
    ['gps/0/Speed', 'kn'],
    ['battery/1/Dc/0/Power', 'W'],
    ['battery/1/TimeToGo', 'h'],
  ])("of %s starts in %s with an American sailor's settings", (id, unit) => {
    const settings = { temperature: '°F', volume: 'US gal', speed: 'kn' };

    expect(defaultUnit(describeReading(id), settings)).toBe(unit);
  });
});

describe("the portal's value", () => {
  test.each([
    ['tank/1/Remaining', 64, 'L', 0.064],
    ['tank/1/Remaining', 0.064, 'M3', 0.064],
    ['battery/1/TimeToGo', 1.5, 'h', 5400],
    ['temperature/1/Temperature', 50, '°F', 10],
    ['gps/0/Speed', 36, 'km/h', 10],
    ['gps/0/Course', 90, 'Deg', 90],
    ['gps/0/Position/Latitude', 52.377956, 'LAT', 52.377956],
    ['system/0/Dc/Pv/Power', 1.2, 'kW', 1200],
    ['battery/1/Soc', 80, '%', 80],
    ['battery/1/Dc/0/Voltage', 12.6, '', 12.6],
    ['vebus/1/State', 9, '', 9],
  ])('of %s, %p %s, is %p in the base unit', (id, value, unit, expected) => {
    expect(toBaseUnit(value, unit, describeReading(id))).toBe(expected);
  });

  test.each([
    ['either gallon', 'tank/1/Remaining', 20, 'gal'],
    ['a volume with no unit', 'tank/1/Remaining', 20, ''],
    ['a duration with no unit', 'battery/1/TimeToGo', 20, ''],
    ['another quantity', 'battery/1/Dc/0/Voltage', 20, 'A'],
    ['litres for a percentage', 'tank/1/Level', 20, 'L'],
  ])('is dropped when it is %s', (_, id, value, unit) => {
    expect(toBaseUnit(value, unit, describeReading(id))).toBeNull();
  });
});
