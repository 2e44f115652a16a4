import { EMPTY_CATALOG, mergeScan } from '../../src/utils/catalog';
import { describeReading } from '../../src/utils/describeReading';
import { panelOptions } from '../../src/utils/panelOptions';
import { findRenumbering, onDevice, relinkPanel } from '../../src/utils/relink';
import { suggestPanel } from '../../src/utils/suggestPanel';
import { aPanel } from '../../test/panels';

const FRESH = 1;
const BLACK = 5;

const tanks = kinds =>
  Object.fromEntries(
    Object.entries(kinds).map(([instance, kind]) => {
      const id = `tank/${instance}`;
      return [id, { id, service: 'tank', instance: Number(instance), kind }];
    }),
  );

describe('relinkPanel', () => {
  const system = {
    devices: tanks({ 1: FRESH, 2: FRESH, 3: BLACK }),
    readings: {},
    values: {},
  };

  function profileOf(id) {
    const info = describeReading(id);
    return {
      info,
      suggestion: suggestPanel(id, system),
      options: panelOptions(info),
    };
  }

  function relink(fromId, toId, fields) {
    const from = profileOf(fromId);
    return relinkPanel(
      { ...from.suggestion, ...fields },
      from,
      profileOf(toId),
    );
  }

  test.each([
    ['tank/1/Level', 'tank/2/Level'],
    ['battery/1/Soc', 'system/0/Dc/Battery/Soc'],
    ['battery/1/Dc/0/Voltage', 'solarcharger/2/Dc/0/Voltage'],
    ['vebus/239/State', 'vebus/238/State'],
  ])('%s keeps its label and limits on %s', (fromId, toId) => {
    const { panel } = relink(fromId, toId, { label: 'Mine', max: 77 });

    expect(panel).toMatchObject({ readingId: toId, label: 'Mine', max: 77 });
  });

  test.each([
    ['tank/1/Level', 'tank/3/Level'],
    ['battery/1/Soc', 'tank/1/Level'],
    ['battery/1/Dc/0/Voltage', 'battery/1/Dc/0/Current'],
    ['battery/1/Dc/0/Voltage', 'vebus/1/Ac/Out/L1/V'],
    ['solarcharger/1/State', 'digitalinput/1/State'],
  ])('%s starts afresh on %s', (fromId, toId) => {
    const { label, unit, max, warnLow, warnHigh, alertStates } =
      profileOf(toId).suggestion;

    const { panel } = relink(fromId, toId, { label: 'Mine' });

    expect(panel).toMatchObject({
      label,
      unit,
      max,
      warnLow,
      warnHigh,
      alertStates,
    });
  });

  test('a chart becomes a value on a reading without history', () => {
    const { panel } = relink('tank/1/Level', 'tank/2/Level', { kind: 'chart' });

    expect(panel.kind).toBe('value');
  });
});

describe('findRenumbering', () => {
  const level = aPanel({ readingId: 'tank/1/Level' });
  const volume = aPanel({ readingId: 'tank/1/Remaining' });

  /** Fresh tank 1 is gone, and the `present` tanks have only a level. */
  function find(
    present,
    { chosenId = level.readingId, others = [], lost = { 1: FRESH } } = {},
  ) {
    const readings = Object.fromEntries(
      Object.keys(present).map(n => [
        `tank/${n}/Level`,
        { sources: ['broker'] },
      ]),
    );
    return findRenumbering({
      panel: level,
      chosenId,
      panels: [level, volume, ...others],
      lostPanels: [level, volume],
      catalog: {
        devices: tanks({ ...lost, ...present }),
        readings,
        scannedAt: 1,
      },
    });
  }

  test('the one like device takes the panels whose readings it has', () => {
    expect(find({ 2: FRESH, 3: BLACK })).toEqual({
      deviceId: 'tank/2',
      panels: [level],
    });
  });

  test('there is no guess between two like devices', () => {
    expect(find({ 2: FRESH, 3: FRESH })).toBeNull();
  });

  test('there is no guess for a device of which nothing is known', () => {
    expect(find({ 2: BLACK }, { lost: {} })).toBeNull();
  });

  test('the owner’s choice settles it', () => {
    const found = find({ 2: FRESH, 3: FRESH }, { chosenId: 'tank/3/Level' });

    expect(found.deviceId).toBe('tank/3');
  });

  test('a tank of another fluid is no successor, even when it is chosen', () => {
    expect(find({ 3: BLACK }, { chosenId: 'tank/3/Level' })).toBeNull();
  });

  test('a like device that the dashboard already shows is not guessed', () => {
    const others = [aPanel({ readingId: 'tank/2/Level' })];

    expect(find({ 2: FRESH }, { others })).toBeNull();
  });
});

test('a panel follows its inverter to a new number, with its thresholds', () => {
  const panel = aPanel({ readingId: 'vebus/239/Dc/0/Voltage', warnLow: 23 });
  const scanOf = id => ({
    found: [{ id, source: 'broker' }],
    completed: ['broker'],
    facts: [],
    at: 1,
  });
  const before = mergeScan(EMPTY_CATALOG, scanOf(panel.readingId), []);
  const catalog = mergeScan(before, scanOf('vebus/238/Dc/0/Voltage'), [
    panel.readingId,
  ]);

  const { deviceId } = findRenumbering({
    panel,
    chosenId: panel.readingId,
    panels: [panel],
    lostPanels: [panel],
    catalog,
  });

  expect(onDevice(panel, deviceId)).toMatchObject({
    readingId: 'vebus/238/Dc/0/Voltage',
    warnLow: 23,
  });
});
