import fc from 'fast-check';
import { describeReading } from '../../src/utils/describeReading';
import {
  durationLabel,
  formatValue,
  valueLabel,
} from '../../src/utils/formatValue';

const label = (id, value, options) =>
  valueLabel(value, describeReading(id), options);

test('a number comes with its unit apart', () => {
  expect(formatValue(28.2, describeReading('battery/1/Soc'))).toEqual({
    text: '28',
    unit: '%',
  });
});

test('a volume is converted, then rounded', () => {
  expect(label('tank/20/Capacity', 0.10499999672174454, { unit: 'L' })).toBe(
    '105 L',
  );
});

test.each(
  [null, undefined, NaN, '12', 'full', true, [[1]], {}].map(value => [value]),
)('%p where a number belongs is a bare dash', value => {
  expect(label('tank/20/Remaining', value, { unit: 'L' })).toBe('–');
});

test('a small negative number does not read as minus zero', () => {
  expect(label('battery/1/Dc/0/Current', -0.04)).toBe('0.0 A');
});

test('a free-text unit only labels the number', () => {
  expect(label('watermaker/1/Flow', 1500, { unit: 'kW', decimals: 1 })).toBe(
    '1500.0 kW',
  );
});

test('a unit of another quantity never labels a known reading', () => {
  expect(
    label('battery/1/Dc/0/Voltage', 12.5, { unit: 'L', decimals: 1 }),
  ).toBe('12.5 V');
});

test('time to go reads in days and hours', () => {
  expect(
    label('battery/289/TimeToGo', 367200, { unit: 'h', decimals: 3 }),
  ).toBe('4 d 6 h');
});

test('no time to go is a dash', () => {
  expect(label('battery/289/TimeToGo', null)).toBe('–');
});

test.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [3599.9, '1 h'],
  [12000, '3 h 20 min'],
  [863999.9, '10 d'],
  [-7200, '-2 h'],
])('%d seconds read "%s"', (seconds, text) => {
  expect(durationLabel(seconds)).toBe(text);
});

test("a coordinate has five decimals, whatever the panel's are", () => {
  expect(label('gps/0/Position/Latitude', 52.377956, { decimals: 2 })).toBe(
    '52.37796 °',
  );
});

test.each([
  [245, 'Starting up'],
  [999, 'Unknown (999)'],
])('charger state %d reads "%s"', (value, text) => {
  expect(label('solarcharger/279/State', value)).toBe(text);
});

test.each([
  [136, 'Remote input, Engine stopped'],
  [0, 'None'],
  [4097, 'No input power, Unknown (4096)'],
])('the sum of flags %d reads "%s"', (value, text) => {
  expect(label('alternator/289/DeviceOffReason', value)).toBe(text);
});

test.each([
  [3, '3'],
  [3.14159, '3.14'],
  [' Rinse\ncycle ', 'Rinse cycle'],
  [true, 'Yes'],
  ['', '–'],
])('%p of an unknown reading reads "%s"', (value, text) => {
  expect(label('watermaker/1/Step', value)).toBe(text);
});

test('long text is cut short', () => {
  expect(label('watermaker/1/Step', 'x'.repeat(5000))).toHaveLength(80);
});

test('nothing that the broker can send reads as NaN, undefined or nothing', () => {
  const ids = fc.constantFrom(
    'tank/1/Remaining',
    'battery/1/TimeToGo',
    'vebus/1/State',
    'dcdc/1/DeviceOffReason',
    'gps/0/Position/Latitude',
    'tank/1/CustomName',
    'watermaker/1/Step',
  );
  const values = fc.oneof(fc.jsonValue(), fc.double(), fc.integer());
  const options = fc.record(
    { unit: fc.constantFrom('L', '°F', ''), decimals: fc.nat(3) },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(ids, values, options, (id, value, chosen) => {
      expect(label(id, value, chosen)).not.toMatch(
        /^$|NaN|undefined|Infinity|\[object/,
      );
    }),
    { numRuns: 2000 },
  );
});
