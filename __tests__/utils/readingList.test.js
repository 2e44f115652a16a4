import fc from 'fast-check';
import { knownAttribute } from '../../src/api/knownAttributes';
import { EMPTY_CATALOG, mergeScan } from '../../src/utils/catalog';
import { nameDevices } from '../../src/utils/deviceName';
import { indexReadings } from '../../src/utils/readingIndex';
import {
  deviceTypesIn,
  listReadings,
  NO_FILTERS,
} from '../../src/utils/readingList';

const CATALOG = mergeScan(
  EMPTY_CATALOG,
  {
    found: [
      'tank/20/Status',
      'tank/20/Level',
      'system/0/AvailableTankServices',
      'battery/289/Alarms/LowSoc',
      'battery/289/Extra10',
      'battery/289/Extra2',
      'battery/289/Dc/0/Power',
      'battery/289/Soc',
      'battery/290/Soc',
    ].map(id => ({ id, source: 'broker', attribute: knownAttribute(id) })),
    completed: ['broker'],
    facts: [
      { id: 'battery/289', customName: 'Höuse', productName: 'SmartShunt' },
      { id: 'battery/290', productName: 'SmartShunt' },
      { id: 'tank/20', kind: 1 },
    ],
    at: 1,
  },
  [],
);

const indexOf = catalog =>
  indexReadings(catalog, nameDevices(Object.values(catalog.devices)));

function rowsOf(
  type,
  filters,
  { catalog = CATALOG, added = [], unfolded = [] } = {},
) {
  const { rows } = listReadings(
    indexOf(catalog),
    { ...NO_FILTERS, ...filters },
    { added: new Set(added), unfolded: new Set(unfolded) },
  );
  return rows.filter(row => row.type === type);
}

const listed = (...args) => rowsOf('reading', ...args).map(({ id }) => id);

test('devices come by type, then by name', () => {
  expect(rowsOf('device').map(({ name }) => name)).toEqual([
    'Höuse',
    'SmartShunt 290',
    'Fresh water',
    'System',
  ]);
});

test('only the readings that owners care about show at first', () => {
  expect(listed()).toEqual([
    'battery/289/Soc',
    'battery/289/Dc/0/Power',
    'battery/290/Soc',
    'tank/20/Level',
  ]);
});

test('each device says how many readings are folded away', () => {
  expect(rowsOf('foot').map(({ moreCount }) => moreCount)).toEqual([
    3, 0, 1, 1,
  ]);
});

test('an unfolded device lists the rest in counting order, with alarms last', () => {
  expect(listed({}, { unfolded: ['battery/289'] }).slice(2, 5)).toEqual([
    'battery/289/Extra2',
    'battery/289/Extra10',
    'battery/289/Alarms/LowSoc',
  ]);
});

test.each([
  ['sensor status', ['tank/20/Status']],
  ['  POWER\thouse ', ['battery/289/Dc/0/Power']],
  ['smartshunt power', ['battery/289/Dc/0/Power']],
  ['290 soc', ['battery/290/Soc']],
  ['.*', []],
])('searching for %j lists %j', (query, ids) => {
  expect(listed({ query })).toEqual(ids);
});

test('the type filter keeps one type of device', () => {
  expect(listed({ service: 'tank' })).toEqual(['tank/20/Level']);
});

test('the history filter drops what the portal does not log', () => {
  expect(listed({ onlyHistory: true })).toEqual([
    'battery/289/Soc',
    'battery/290/Soc',
    'tank/20/Level',
  ]);
});

test('the added filter shows a reading in use even if it folds away', () => {
  expect(listed({ onlyAdded: true }, { added: ['tank/20/Status'] })).toEqual([
    'tank/20/Status',
  ]);
});

test('a device whose readings are all absent is not listed', () => {
  const catalog = {
    ...CATALOG,
    readings: { ...CATALOG.readings, 'battery/290/Soc': { sources: [] } },
  };

  expect(rowsOf('device', {}, { catalog }).map(({ id }) => id)).not.toContain(
    'battery/290',
  );
});

test('each type of device is offered once', () => {
  expect(
    deviceTypesIn(indexOf(CATALOG)).map(({ typeName }) => typeName),
  ).toEqual(['Battery', 'Tank', 'System']);
});

test('another search word only narrows the list', () => {
  const word = fc.constantFrom('house', 'soc', 'tank', 'level', '29', 'extra');

  fc.assert(
    fc.property(word, word, (first, second) => {
      const narrowed = listed({ query: `${first} ${second}` });

      expect(listed({ query: first })).toEqual(
        expect.arrayContaining(narrowed),
      );
    }),
  );
});
