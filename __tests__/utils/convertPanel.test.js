import fc from 'fast-check';
import { convertPanel } from '../../src/utils/convertPanel';
import { describeReading } from '../../src/utils/describeReading';
import { gaugeBands } from '../../src/utils/gaugeScale';
import { panelLevel, thresholdErrors } from '../../src/utils/thresholds';
import { unitsOf } from '../../src/utils/units';

const temperature = describeReading('temperature/1/Temperature');
const volume = describeReading('tank/1/Remaining');
const power = describeReading('battery/1/Dc/0/Power');

const unset = { critLow: null, warnLow: null, warnHigh: null, critHigh: null };
const fridge = {
  ...unset,
  unit: '°C',
  decimals: 2,
  min: 0,
  max: 10,
  warnHigh: 8,
};
const tank = {
  ...unset,
  unit: 'L',
  decimals: 0,
  min: 0,
  max: 100,
  warnLow: 25,
  warnHigh: 95,
};

describe('a fridge panel switched to °F', () => {
  const converted = convertPanel(fridge, temperature, '°F');

  test('has its range and thresholds converted, and keeps its decimals', () => {
    expect(converted).toEqual({
      ...unset,
      unit: '°F',
      decimals: 2,
      min: 32,
      max: 50,
      warnHigh: 46.4,
    });
  });

  test('has its band in the same place', () => {
    expect(gaugeBands(converted)).toEqual([
      { from: expect.closeTo(0.8, 9), to: 1, level: 'warning' },
    ]);
  });

  test.each([
    [7.9, 'normal'],
    [8, 'warning'],
  ])('at %d °C is still %s', (value, level) => {
    expect(panelLevel(converted, temperature, value)).toBe(level);
  });
});

test('kilowatts get the decimals that watts did not need', () => {
  const draft = { ...unset, unit: 'W', decimals: 0, min: -3000, max: 12345 };

  expect(convertPanel(draft, power, 'kW')).toMatchObject({
    decimals: 2,
    min: -3,
    max: 12.345,
  });
});

test('converted limits are short enough to edit', () => {
  expect(convertPanel(tank, volume, 'US gal')).toMatchObject({
    max: 26.42,
    warnLow: 6.6,
    warnHigh: 25.1,
  });
});

test.each(['US gal', 'imp gal', 'm³'])(
  'trying %s and going back restores the numbers',
  unit => {
    expect(convertPanel(convertPanel(tank, volume, unit), volume, 'L')).toEqual(
      tank,
    );
  },
);

test('a free-text unit changes nothing else', () => {
  expect(
    convertPanel(tank, describeReading('watermaker/1/Made'), 'US gal'),
  ).toEqual({ ...tank, unit: 'US gal' });
});

test('a valid draft stays valid in every unit', () => {
  const changes = [temperature, volume, power].flatMap(info =>
    unitsOf(info.quantity).flatMap(from =>
      unitsOf(info.quantity).map(to => ({ info, from, to })),
    ),
  );
  const hundredths = fc.uniqueArray(fc.integer({ min: -1e6, max: 1e6 }), {
    minLength: 6,
    maxLength: 6,
  });

  fc.assert(
    fc.property(
      hundredths,
      fc.constantFrom(...changes),
      (numbers, { info, from, to }) => {
        const [min, critLow, warnLow, warnHigh, critHigh, max] = numbers
          .map(number => number / 100)
          .sort((a, b) => a - b);
        const draft = {
          unit: from,
          min,
          critLow,
          warnLow,
          warnHigh,
          critHigh,
          max,
        };

        expect(thresholdErrors(convertPanel(draft, info, to))).toEqual({});
      },
    ),
    { numRuns: 1000 },
  );
});
