import fc from 'fast-check';
import { readFlow } from '../../../src/utils/energy/flow';
import { planFlow } from '../../../src/utils/energy/flowPlan';
import { systemOf } from '../../../test/systemOf';

const WAITING = { value: null, presence: 'waiting' };
const GONE = { value: null, presence: 'unavailable' };
const TWO_CHARGERS = {
  'solarcharger/1/Yield/Power': 100,
  'solarcharger/2/Yield/Power': 50,
};

/** The flow of an installation with these values, each current unless `states` differs. */
function flowOf(values, options = {}) {
  const { facts, states = {}, sources = {}, isLive = true } = options;
  const byId = describe =>
    Object.fromEntries(Object.keys(values).map(id => [id, describe(id)]));
  const plan = planFlow({
    devices: systemOf(values, facts).devices,
    readings: byId(id => ({
      sources: sources[id] ?? ['broker', 'diagnostics'],
    })),
  });
  const readingOf = id => ({
    ...(id in values ? { value: values[id], presence: 'current' } : GONE),
    measuredAt: null,
    ...states[id],
  });
  const readings = plan.readingIds.map(id => [id, readingOf(id)]);
  return readFlow(plan, Object.fromEntries(readings), isLive);
}

const wattsOf = ({ sources, loads }) =>
  Object.fromEntries(
    [...sources, ...loads].map(({ label, value }) => [label, value]),
  );

describe('which readings count', () => {
  test('the gateway’s sum stands alone where there is one', () => {
    const flow = flowOf({ ...TWO_CHARGERS, 'system/0/Dc/Pv/Power': 145 });

    expect(wattsOf(flow)).toEqual({ Solar: 145 });
  });

  test('without it, chargers and PV inverters add up', () => {
    const flow = flowOf({ ...TWO_CHARGERS, 'pvinverter/20/Ac/Power': 400 });

    expect(wattsOf(flow)).toEqual({ Solar: 550 });
  });

  test('phases add up, without the total that the device also gives', () => {
    const flow = flowOf({
      'grid/30/Ac/Power': 600,
      'grid/30/Ac/L1/Power': 100,
      'grid/30/Ac/L2/Power': 200,
      'grid/30/Ac/L3/Power': 300,
    });

    expect(wattsOf(flow)).toEqual({ Grid: 600 });
  });

  test.each([
    [2000, { Shore: null, Generator: 2000 }],
    [0, { Shore: 1950, Generator: 0 }],
  ])(
    'an inverter’s input counts once, with %i W of generator',
    (watts, parts) => {
      const flow = flowOf({
        'genset/0/Ac/L1/Power': watts,
        'vebus/1/Ac/ActiveIn/L1/P': 1950,
        'vebus/1/Ac/Out/L1/P': 300,
      });

      expect(wattsOf(flow)).toEqual({ ...parts, 'AC loads': 300 });
    },
  );

  test('wind does not also lower the loads that the gateway works out', () => {
    const flow = flowOf(
      { 'dcsource/5/Dc/0/Power': 200, 'system/0/Dc/System/Power': -140 },
      { facts: { 'dcsource/5': { customName: 'Wind charger' } } },
    );

    expect(wattsOf(flow)).toEqual({ Wind: 200, 'DC loads': 60 });
  });

  test('loads that have a meter of their own are left as measured', () => {
    const flow = flowOf({
      'dcsource/5/Dc/0/Power': 200,
      'dcsystem/6/Dc/0/Power': 60,
      'system/0/Dc/System/Power': 60,
    });

    expect(wattsOf(flow)).toEqual({ 'Other DC': 200, 'DC loads': 60 });
  });

  test('a metered fridge is not added to the loads that include it', () => {
    const flow = flowOf({
      'dcload/7/Dc/0/Power': 45,
      'system/0/Dc/System/Power': 60,
    });

    expect(wattsOf(flow)).toEqual({ 'DC loads': 60 });
  });

  test('a converter that draws on the battery is no source', () => {
    const flow = flowOf({
      'dcdc/3/Dc/0/Voltage': 12,
      'dcdc/3/Dc/0/Current': 5,
    });

    expect(flow.sources).toEqual([]);
    expect(wattsOf(flow)).toEqual({ 'Metered DC': 60 });
  });

  test('a DC-only van’s loads are estimated from what the battery does not get', () => {
    const flow = flowOf({ ...TWO_CHARGERS, 'battery/1/Dc/0/Power': 110 });

    expect(flow.loads).toMatchObject([{ value: 40, isEstimate: true }]);
  });

  test('loads are not estimated from the summary, which may hide a charger', () => {
    const [volts, amps] = ['Voltage', 'Current'].map(
      name => `system/0/Dc/Battery/${name}`,
    );

    const flow = flowOf(
      { [volts]: 13, [amps]: -2 },
      { sources: { [volts]: ['summary'], [amps]: ['summary'] } },
    );

    expect(flow).toMatchObject({ battery: { watts: -26 }, loads: [] });
  });

  test('the house battery is shown, not the starter', () => {
    const flow = flowOf(
      { 'battery/1/Soc': 100, 'battery/2/Soc': 61 },
      { facts: { 'battery/1': { customName: 'Starter' } } },
    );

    expect(flow.battery.charge).toBe(61);
  });
});

describe('which parts show', () => {
  test('a sum that the gateway leaves empty is no part', () => {
    const flow = flowOf({
      'system/0/Dc/Alternator/Power': null,
      'system/0/Ac/Genset/L1/Power': null,
      'system/0/Ac/Consumption/L1/Power': 80,
      'system/0/Ac/Consumption/L2/Power': null,
    });

    expect(wattsOf(flow)).toEqual({ 'AC loads': 80 });
  });

  test('an unplugged shore inlet stays in the picture', () => {
    const flow = flowOf({
      'system/0/Ac/Grid/L1/Power': null,
      'system/0/Ac/In/0/Source': 3,
    });

    expect(flow.sources).toMatchObject([{ label: 'Shore', isNone: true }]);
  });

  test('an Orion goes by the name DC-DC', () => {
    const flow = flowOf(
      { 'alternator/1/Dc/0/Power': 600 },
      { facts: { 'alternator/1': { productName: 'Orion XS' } } },
    );

    expect(wattsOf(flow)).toEqual({ 'DC-DC': 600 });
  });
});

describe('a sum', () => {
  test.each([
    ['has gone', GONE],
    ['has not answered', WAITING],
    ['has no value', { value: null }],
    ['sends text', { value: '50' }],
  ])('has no value while one of its devices %s', (_, state) => {
    const states = { 'solarcharger/2/Yield/Power': state };

    expect(wattsOf(flowOf(TWO_CHARGERS, { states }))).toEqual({ Solar: null });
  });

  test.each([
    ['the feed will bring', ['broker'], true, null],
    ['a poll will bring', ['diagnostics'], false, null],
    ['no poll can bring', ['broker'], false, 80],
  ])(
    'waits only for a phase that can come: one that %s',
    (_, listedBy, isLive, watts) => {
      const second = 'system/0/Ac/Consumption/L2/Power';

      const flow = flowOf(
        {
          'vebus/1/State': 9,
          'system/0/Ac/Consumption/L1/Power': 80,
          [second]: null,
        },
        {
          states: { [second]: WAITING },
          sources: { [second]: listedBy },
          isLive,
        },
      );

      expect(wattsOf(flow)).toEqual({ 'AC loads': watts });
    },
  );

  test('is as old as its oldest part', () => {
    const states = {
      'solarcharger/1/Yield/Power': { measuredAt: 9000 },
      'solarcharger/2/Yield/Power': { presence: 'outOfDate', measuredAt: 1000 },
    };

    expect(flowOf(TWO_CHARGERS, { states }).sources).toMatchObject([
      { value: 150, presence: 'outOfDate', measuredAt: 1000 },
    ]);
  });

  test('is a current number exactly when all its parts are', () => {
    const reading = fc.record({
      value: fc.option(fc.nat(500)),
      presence: fc.constantFrom('current', 'current', 'outOfDate'),
    });
    const isGood = ({ value, presence }) =>
      value !== null && presence === 'current';

    fc.assert(
      fc.property(fc.array(reading, { minLength: 1, maxLength: 4 }), parts => {
        const states = Object.fromEntries(
          parts.map((part, n) => [`solarcharger/${n}/Yield/Power`, part]),
        );

        const [solar] = flowOf(states, { states }).sources;

        expect(isGood(solar)).toBe(parts.every(isGood));
      }),
    );
  });
});
