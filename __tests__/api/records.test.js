import fc from 'fast-check';
import { toRecords, unitOf } from '../../src/api/records';

const ROW = {
  idDataAttribute: 51,
  code: 'SOC',
  instance: 3,
  dbusServiceType: 'battery',
  dbusPath: '/Soc',
  rawValue: 64,
  formatWithUnit: '%.1F %%',
  timestamp: 1000,
};

const recordsOf = fields => toRecords([{ ...ROW, ...fields }], 0);

test('a record is named like its topic, and timed in milliseconds', () => {
  expect(recordsOf({})).toMatchObject([
    { id: 'battery/3/Soc', value: 64, at: 1_000_000 },
  ]);
});

test.each([
  ['%.2F V', 'V'],
  ['%.2FV', 'V'],
  ['%.1F %%', '%'],
  ['%0.F Deg', 'Deg'],
  ['%s Ah', 'Ah'],
  ['%d', ''],
  [undefined, ''],
])('the pattern %p has the unit %p', (pattern, unit) => {
  expect(unitOf(pattern)).toBe(unit);
});

test.each([
  ['battery', '/TimeToGo', 2.5, '%.2F h', 9000],
  ['tank', '/Remaining', '45', '%.0F L', 0.045],
  ['tank', '/Remaining', 0.045, '%.3F M3', 0.045],
  ['temperature', '/Temperature', 41, '%.1F °F', 5],
])(
  '%s%s of %p as %p is %p in the broker’s unit',
  (dbusServiceType, dbusPath, rawValue, formatWithUnit, value) => {
    const [record] = recordsOf({
      dbusServiceType,
      dbusPath,
      rawValue,
      formatWithUnit,
    });

    expect(record.value).toBe(value);
  },
);

test.each([
  ['vebus', '/State', '9', 9],
  ['tank', '/CustomName', '2', '2'],
  ['watermaker', '/Step', 'Rinse', 'Rinse'],
])(
  '%s%s written as the text %p is %p',
  (dbusServiceType, dbusPath, rawValue, value) => {
    const [record] = recordsOf({
      dbusServiceType,
      dbusPath,
      rawValue,
      formatWithUnit: '%s',
    });

    expect(record.value).toBe(value);
  },
);

test.each([null, '', ' ', undefined, false])(
  '%p is no value, and not 0',
  rawValue => {
    expect(recordsOf({ rawValue })[0].value).toBeNull();
  },
);

test.each([
  [{ code: 'Agl', dbusServiceType: 'system' }, 'vebus/3/Alarms/GridLost'],
  [{ code: 'tscn', dbusServiceType: null }, 'temperature/3/CustomName'],
  [{ code: 'la', dbusServiceType: 'gps' }, 'gps/3/Altitude'],
  [{ dbusServiceType: 'bms' }, 'battery/3/Soc'],
])('%j is filed where the broker has it, at %s', (fields, id) => {
  expect(recordsOf(fields)[0].id).toBe(id);
});

test.each([
  ['a setting', { dbusServiceType: 'settings', dbusPath: '/Settings/Pin' }],
  ['a gateway fact', { dbusServiceType: null, dbusPath: null }],
  ['a counter’s growth', { code: 'dYU' }],
  ['a path with a wildcard', { dbusPath: '/#' }],
  ['a row with no instance', { instance: undefined }],
])('%s is left out', (_, fields) => {
  expect(recordsOf(fields)).toEqual([]);
});

test('a row with any one field spoiled does not affect its neighbour', () => {
  const field = fc.constantFrom(
    ...Object.keys(ROW),
    'dataAttributeEnumValues',
    'description',
  );
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, nonsense) => {
      const records = toRecords([{ ...ROW, [name]: nonsense }, ROW], 0);

      expect(records.at(-1)).toMatchObject({ id: 'battery/3/Soc', value: 64 });
    }),
  );
});
