import fc from 'fast-check';
import { describeReading } from '../../src/utils/describeReading';

test('a known reading has a name, a base unit and a rank', () => {
  expect(describeReading('tank/20/Remaining')).toEqual({
    id: 'tank/20/Remaining',
    deviceId: 'tank/20',
    service: 'tank',
    path: '/Remaining',
    name: 'Remaining',
    format: 'number',
    quantity: 'volume',
    unit: 'm³',
    decimals: 3,
    rank: 2,
    isAlarm: false,
  });
});

test('an old day of solar history is named, and folds away', () => {
  expect(
    describeReading('solarcharger/1/History/Daily/12/Yield'),
  ).toMatchObject({ name: 'Yield 12 days ago', rank: null });
});

test("the table outranks the portal's attribute", () => {
  const attribute = { description: 'TTG', unit: 'h' };

  expect(describeReading('battery/1/TimeToGo', attribute)).toMatchObject({
    name: 'Time to go',
    unit: 's',
  });
});

test('an alarm is a state, named for what it warns of', () => {
  expect(describeReading('vebus/1/Alarms/L2/Overload')).toMatchObject({
    name: 'Overload L2 alarm',
    format: 'state',
    isAlarm: true,
  });
});

describe('an unknown reading', () => {
  test('is named from its path', () => {
    expect(describeReading('watermaker/3/Dc/PumpCurrent')).toMatchObject({
      name: 'DC pump current',
      format: 'any',
      quantity: null,
      rank: null,
    });
  });

  test("takes the attribute's description and unit", () => {
    const attribute = { description: 'Salt content', unit: 'ppm' };

    expect(describeReading('watermaker/3/Tds', attribute)).toMatchObject({
      name: 'Salt content',
      format: 'number',
      unit: 'ppm',
    });
  });

  test("takes the attribute's state words", () => {
    const states = { 0: 'Idle', 1: 'Flushing' };

    expect(describeReading('watermaker/3/State', { states })).toMatchObject({
      format: 'state',
      states,
    });
  });

  test("is in the broker's unit when the portal prefers another", () => {
    expect(describeReading('watermaker/3/Inlet', { unit: '°F' }).unit).toBe(
      '°C',
    );
  });

  test("does not take a description that is a known reading's name", () => {
    expect(
      describeReading('battery/1/BusVoltage', { description: 'Voltage' }).name,
    ).toBe('Bus voltage');
  });

  test("shows its path when its words are a known reading's name", () => {
    expect(describeReading('battery/1/Voltage').name).toBe(
      'Voltage (/Voltage)',
    );
  });
});

test('any reading has a name', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(battery|gadget)\/1(\/[\w.:-]+)+$/),
      fc.string(),
      (id, description) => {
        expect(describeReading(id, { description }).name).toMatch(/\S/);
      },
    ),
  );
});
