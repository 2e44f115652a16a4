import fc from 'fast-check';
import { describeReading } from '../../src/utils/describeReading';
import {
  crossedLimit,
  isWorse,
  panelLevel,
  thresholdErrors,
  worstLevel,
} from '../../src/utils/thresholds';
import { aPanel } from '../../test/panels';

const charge = describeReading('battery/1/Soc');
const blank = aPanel();
const panel = {
  ...blank,
  critLow: 10,
  warnLow: 30,
  warnHigh: 80,
  critHigh: 90,
};

const anyValue = fc
  .integer({ min: -20, max: 420 })
  .map(quarters => quarters / 4);
const anyLevel = fc.constantFrom('normal', 'warning', 'critical');
const anyPanel = fc
  .uniqueArray(fc.nat(100), { minLength: 4, maxLength: 4 })
  .chain(limits =>
    fc.tuple(
      ...[...limits]
        .sort((a, b) => a - b)
        .map(limit => fc.option(fc.constant(limit))),
    ),
  )
  .map(([critLow, warnLow, warnHigh, critHigh]) => ({
    ...blank,
    max: 500,
    critLow,
    warnLow,
    warnHigh,
    critHigh,
  }));

describe('panelLevel', () => {
  test.each([
    [10, 'critical'],
    [10.1, 'warning'],
    [30, 'warning'],
    [30.1, 'normal'],
    [79.9, 'normal'],
    [80, 'warning'],
    [90, 'critical'],
  ])('%d is %s at first sight', (value, level) => {
    expect(panelLevel(panel, charge, value)).toBe(level);
  });

  test.each([
    ['warning', 30.9, 'warning'],
    ['warning', 31, 'normal'],
    ['warning', 10.5, 'warning'],
    ['critical', 10.9, 'critical'],
    ['critical', 11, 'warning'],
    ['critical', 30.5, 'warning'],
    ['critical', 89.5, 'critical'],
    ['warning', 79.5, 'warning'],
    ['critical', 50, 'normal'],
  ])('from %s, %d is %s', (previous, value, level) => {
    expect(panelLevel(panel, charge, value, previous)).toBe(level);
  });

  test.each([null, undefined, NaN, '5', false])(
    '%p trips no threshold',
    value => {
      expect(panelLevel(panel, charge, value, 'warning')).toBeNull();
    },
  );

  test('text from an unknown reading does not clear its warning', () => {
    expect(
      panelLevel(panel, describeReading('watermaker/1/Flow'), 'n/a', 'warning'),
    ).toBeNull();
  });

  test("a sensor's float noise does not hide that a limit is reached", () => {
    const volts = { ...blank, unit: 'V', warnHigh: 12.4 };

    expect(
      panelLevel(
        volts,
        describeReading('battery/1/Dc/0/Voltage'),
        12.399999618,
      ),
    ).toBe('warning');
  });

  test("a duration's thresholds are in hours", () => {
    const timeToGo = { ...blank, unit: 'h', warnLow: 2 };

    expect(
      panelLevel(timeToGo, describeReading('battery/1/TimeToGo'), 7000),
    ).toBe('warning');
  });

  test.each([
    [240, 'critical'],
    [3, 'normal'],
  ])('with an alert on lost shore power, source %d is %s', (value, level) => {
    const shore = { ...panel, alertStates: [240] };

    expect(
      panelLevel(shore, describeReading('system/0/Ac/ActiveIn/Source'), value),
    ).toBe(level);
  });

  test('a panel that watches errors is critical on a code that has no word', () => {
    const errors = { ...blank, alertStates: [1, 2] };

    expect(
      panelLevel(errors, describeReading('solarcharger/1/ErrorCode'), 999),
    ).toBe('critical');
  });

  test('the same value again never changes the level', () => {
    fc.assert(
      fc.property(anyPanel, anyValue, anyLevel, (limits, value, previous) => {
        const level = panelLevel(limits, charge, value, previous);

        expect(panelLevel(limits, charge, value, level)).toBe(level);
      }),
      { numRuns: 1000 },
    );
  });

  test('hysteresis only delays a recovery: it never hides or invents a worsening', () => {
    fc.assert(
      fc.property(anyPanel, anyValue, anyLevel, (limits, value, previous) => {
        const atFirstSight = panelLevel(limits, charge, value);

        const level = panelLevel(limits, charge, value, previous);

        expect(isWorse(atFirstSight, level)).toBe(false);
        expect(isWorse(level, worstLevel([atFirstSight, previous]))).toBe(
          false,
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('crossedLimit', () => {
  test.each([
    [28, 'warning', { side: 'low', limit: 30 }],
    [30.5, 'warning', { side: 'low', limit: 30 }],
    [95, 'critical', { side: 'high', limit: 90 }],
    [50, 'normal', null],
    [null, 'warning', null],
  ])('of %p at %s is %j', (value, level, expected) => {
    expect(crossedLimit(panel, charge, value, level)).toEqual(expected);
  });
});

test.each([
  [['normal', 'critical', 'warning'], 'critical'],
  [[null, 'warning'], 'warning'],
  [[], 'normal'],
])('the worst of %j is %s', (levels, worst) => {
  expect(worstLevel(levels)).toBe(worst);
});

describe('thresholdErrors', () => {
  test.each([
    [
      { warnLow: 50, warnHigh: 40 },
      { warnHigh: 'Must be above warning low (50)' },
    ],
    [{ critLow: 0, warnLow: 0 }, { warnLow: 'Must be above critical low (0)' }],
    [
      { critLow: 50, critHigh: 20 },
      { critHigh: 'Must be above critical low (50)' },
    ],
    [{ min: 100 }, { max: 'Must be above the minimum (100)' }],
    [
      { min: null, max: null },
      { min: 'Enter a minimum', max: 'Enter a maximum' },
    ],
  ])('%j gives %j', (fields, errors) => {
    expect(thresholdErrors({ ...blank, ...fields })).toEqual(errors);
  });

  test('thresholds in order pass, whichever of them are set', () => {
    fc.assert(
      fc.property(anyPanel, draft => {
        expect(thresholdErrors(draft)).toEqual({});
      }),
    );
  });
});
