import fc from 'fast-check';
import { SERVICES } from '../../src/config/readings';
import { describeReading } from '../../src/utils/describeReading';
import { suggestPanel } from '../../src/utils/suggestPanel';
import { panelLevel, thresholdErrors } from '../../src/utils/thresholds';
import { systemOf } from '../../test/systemOf';

const METRIC = { temperature: '°C', volume: 'L', speed: 'km/h' };
const AMERICAN = { temperature: '°F', volume: 'US gal', speed: 'mph' };

const suggest = (id, values, facts, units = METRIC) =>
  suggestPanel(id, systemOf(values, facts), units);
const levelsAt = (panel, values) =>
  values.map(value =>
    panelLevel(panel, describeReading(panel.readingId), value),
  );

describe('a battery', () => {
  const VOLTAGE = 'battery/1/Dc/0/Voltage';

  test("has its charge under the owner's name, in whole percent, with alerts off", () => {
    expect(
      suggest('battery/1/Soc', {}, { 'battery/1': { customName: 'House' } }),
    ).toEqual({
      readingId: 'battery/1/Soc',
      deviceId: 'battery/1',
      kind: 'gaugeRing',
      label: 'House charge',
      unit: '%',
      decimals: 0,
      colour: '#4A6CFF',
      min: 0,
      max: 100,
      critLow: 15,
      warnLow: 30,
      warnHigh: null,
      critHigh: null,
      alertStates: [],
      holdSeconds: 0,
      alertEnabled: false,
      favourite: false,
    });
  });

  describe.each([12, 24, 48])('of %d V', nominal => {
    const scaled = volts => (volts * nominal) / 12;
    const panel = suggest(VOLTAGE, { [VOLTAGE]: scaled(13.2) });

    test('is normal from lead under load to lead charging in the cold', () => {
      expect(levelsAt(panel, [12, 14.2, 15].map(scaled))).toEqual([
        'normal',
        'normal',
        'normal',
      ]);
    });

    test('is critical when flat or overcharged', () => {
      expect(levelsAt(panel, [11, 16].map(scaled))).toEqual([
        'critical',
        'critical',
      ]);
    });
  });

  test('without a voltage takes the one that the other devices share', () => {
    expect(suggest(VOLTAGE, { 'vebus/1/Dc/0/Voltage': 26 })).toMatchObject({
      min: 20,
      max: 32,
    });
  });

  test('of unknown voltage gets no thresholds', () => {
    expect(suggest(VOLTAGE, {})).toMatchObject({
      warnLow: null,
      warnHigh: null,
    });
  });

  test('of 24 V may have a 12 V starter battery', () => {
    expect(
      suggest('battery/1/Dc/1/Voltage', {
        [VOLTAGE]: 26,
        'battery/1/Dc/1/Voltage': 12.6,
      }),
    ).toMatchObject({ min: 10, max: 16 });
  });

  test('has current on both sides of zero', () => {
    expect(suggest('battery/1/Dc/0/Current', { [VOLTAGE]: 13 })).toMatchObject({
      min: -100,
      max: 100,
    });
  });
});

describe('a tank', () => {
  describe.each([
    ['fresh water', 1, ['critical', 'normal']],
    ['diesel', 7, ['critical', 'normal']],
    ['black water', 5, ['normal', 'critical']],
    ['an unknown fluid', undefined, ['normal', 'normal']],
  ])('of %s', (_, kind, levels) => {
    const facts = { 'tank/1': { kind } };

    test(`is ${levels[0]} when nearly empty and ${levels[1]} when nearly full`, () => {
      expect(levelsAt(suggest('tank/1/Level', {}, facts), [8, 95])).toEqual(
        levels,
      );
    });

    test('is the same in litres', () => {
      const panel = suggest(
        'tank/1/Remaining',
        { 'tank/1/Capacity': 0.2 },
        facts,
      );

      expect(panel).toMatchObject({ unit: 'L', max: 200 });
      expect(levelsAt(panel, [0.016, 0.19])).toEqual(levels);
    });
  });

  test('named for waste warns high, though its type was left at fresh water', () => {
    expect(
      suggest(
        'tank/1/Level',
        {},
        { 'tank/1': { kind: 1, customName: 'Grey' } },
      ),
    ).toMatchObject({ warnLow: null, warnHigh: 75 });
  });

  test('without a capacity gets no thresholds in litres', () => {
    expect(
      suggest(
        'tank/1/Remaining',
        { 'tank/1/Level': 62, 'tank/1/Capacity': null },
        { 'tank/1': { kind: 1 } },
      ),
    ).toMatchObject({ warnLow: null, critLow: null });
  });

  test('goes by its fluid', () => {
    const panel = suggest('tank/1/Level', {}, { 'tank/1': { kind: 1 } });

    expect(panel.label).toBe('Fresh water');
  });

  test('waits out sloshing', () => {
    expect(suggest('tank/1/Level', {}).holdSeconds).toBe(30);
  });
});

test.each([
  [{ kind: 1 }, METRIC, 8],
  [{ kind: 1 }, AMERICAN, 46],
  [{ kind: 6 }, METRIC, -12],
  [{ kind: 1, customName: 'Freezer' }, METRIC, -12],
  [{ kind: 1, customName: 'Outside' }, METRIC, null],
])('a temperature sensor %j in %j warns at %p', (facts, units, warnHigh) => {
  expect(
    suggest('temperature/1/Temperature', {}, { 'temperature/1': facts }, units)
      .warnHigh,
  ).toBe(warnHigh);
});

test("solar power is sized from the charger's best day", () => {
  const values = {
    'solarcharger/1/History/Daily/0/MaxPower': 40,
    'solarcharger/1/History/Daily/6/MaxPower': 370,
  };

  expect(suggest('solarcharger/1/Yield/Power', values)).toMatchObject({
    label: 'Solar power',
    max: 400,
  });
});

test("solar power without history is sized from the charger's model", () => {
  const facts = { 'solarcharger/1': { productName: 'SmartSolar MPPT 75/15' } };

  expect(suggest('solarcharger/1/Yield/Power', {}, facts).max).toBe(250);
});

test.each([
  [119, 108, 132],
  [233, 207, 253],
])('mains at %d V warns at %d and %d', (volts, warnLow, warnHigh) => {
  expect(
    suggest('vebus/1/Ac/Out/L1/V', { 'vebus/1/Ac/Out/L1/V': volts }),
  ).toMatchObject({ warnLow, warnHigh });
});

test('an unplugged shore input is not a low voltage', () => {
  const panel = suggest('vebus/1/Ac/ActiveIn/L1/V', {
    'vebus/1/Ac/ActiveIn/L1/V': 0,
    'vebus/1/Ac/Out/L1/V': 230,
  });

  expect(levelsAt(panel, [0, 270])).toEqual(['normal', 'critical']);
});

test.each([
  ['battery/1/Alarms/LowVoltage', [1, 2]],
  ['generator/0/Error', [1, 2]],
  ['solarcharger/1/State', [2]],
  ['system/0/Ac/ActiveIn/Source', []],
])('%s is critical in the states %j', (id, states) => {
  expect(suggest(id, {}).alertStates).toEqual(states);
});

test.each(['gps/0/Position/Latitude', 'gps/0/Altitude', 'ais/1/Longitude'])(
  'the panel for %s is the same wherever the installation is',
  id => {
    expect(suggest(id, { [id]: 52.4 })).toEqual(suggest(id, { [id]: -3.7 }));
  },
);

test('any reading, value and name give a panel that can be saved', () => {
  const ids = [...SERVICES].flatMap(([service, { readings }]) =>
    Object.keys(readings)
      .filter(path => readings[path].rank !== null)
      .map(path => `${service}/1${path}`),
  );
  const values = fc.oneof(
    fc.double(),
    fc.integer({ min: -500, max: 500 }),
    fc.constantFrom(null, 'text'),
  );

  fc.assert(
    fc.property(
      fc.constantFrom('watermaker/1/Flow', ...ids),
      values,
      fc.string({ maxLength: 80, size: 'max' }),
      fc.constantFrom(METRIC, AMERICAN),
      (id, value, customName, units) => {
        const { deviceId } = describeReading(id);

        const panel = suggest(
          id,
          { [id]: value, 'tank/1/Capacity': value },
          { [deviceId]: { customName, kind: 1 } },
          units,
        );

        expect(thresholdErrors(panel)).toEqual({});
        expect(panel.label).toMatch(/^\S.{0,39}$/);
        expect([0, 1, 2, 3]).toContain(panel.decimals);
      },
    ),
    { numRuns: 5000 },
  );
});
