import { describePlan } from '../../../src/utils/backup/describePlan';
import { isAbsent } from '../../../src/utils/catalog';
import { EMPTY_DASHBOARD } from '../../../src/utils/dashboardEdits';
import { aSite, backUp, planOn } from '../../../test/backups';
import { aDashboard } from '../../../test/dashboards';

const VAN = aSite(1, { 'tank/20/Level': { kind: 1 }, 'battery/256/Soc': {} });
const DIESEL_BOAT = aSite(2, { 'tank/20/Level': { kind: 7 } });
const WATER_BACKUP = backUp(
  aDashboard({ Tanks: [{ label: 'Water', readingId: 'tank/20/Level' }] }),
  VAN,
);

const labelsOf = panels => panels.map(({ label }) => label);

test('a linked panel shows the same reading of the device here', () => {
  const boat = aSite(2, { 'tank/21/Level': { kind: 1 } });

  const { dashboard } = planOn(boat, WATER_BACKUP);

  expect(dashboard.panels).toMatchObject([
    { deviceId: 'tank/21', readingId: 'tank/21/Level' },
  ]);
});

test('a water panel is Unavailable where its number is a diesel tank', () => {
  const { unavailable } = planOn(DIESEL_BOAT, WATER_BACKUP);

  expect(labelsOf(unavailable)).toEqual(['Water']);
});

test('an unmatched panel stays Unavailable when a device later takes its number', () => {
  const boatWithoutTanks = aSite(2, { 'battery/279/Soc': {} });

  const [panel] = planOn(boatWithoutTanks, WATER_BACKUP).dashboard.panels;

  expect(isAbsent(DIESEL_BOAT.catalog, panel.readingId)).toBe(true);
});

test('a link that the owner removes leaves its panel Unavailable', () => {
  const twin = { ...VAN, siteId: 2 };
  const choices = [{ deviceId: 'tank/20', targetId: null }];

  const { unavailable } = planOn(twin, WATER_BACKUP, { choices });

  expect(labelsOf(unavailable)).toEqual(['Water']);
});

test('a panel whose linked device lacks its reading is Unavailable', () => {
  const boat = aSite(2, { 'tank/21/Remaining': { kind: 1 } });

  expect(labelsOf(planOn(boat, WATER_BACKUP).unavailable)).toEqual(['Water']);
});

test('on its own installation, a panel waits for its unplugged device', () => {
  const vanWithoutTank = aSite(1, { 'battery/256/Soc': {} });

  const [panel] = planOn(vanWithoutTank, WATER_BACKUP).dashboard.panels;

  expect(panel.readingId).toBe('tank/20/Level');
});

test('on the free plan a device’s third gauge becomes a value panel', () => {
  const gauges = ['A', 'B', 'C'].map(label => ({ label, kind: 'gaugeArc' }));
  const text = backUp(aDashboard({ Power: gauges }), VAN);

  const { turnedToValues } = planOn(VAN, text, { unlimited: false });

  expect(turnedToValues).toMatchObject([{ label: 'C', kind: 'value' }]);
});

test('a plain restore on an empty dashboard is described in one line', () => {
  const effects = describePlan(planOn(VAN, WATER_BACKUP), EMPTY_DASHBOARD);

  expect(effects).toMatchObject([{ title: 'Restores 1 panel in 1 section' }]);
});

test('the description says which panels come without their limits', () => {
  const anchor = { label: 'Anchor', readingId: 'gps/1/Position/Latitude' };
  const text = backUp(aDashboard({ Place: [anchor] }), VAN);

  const effects = describePlan(planOn(VAN, text), EMPTY_DASHBOARD);

  expect(effects.at(-1)).toMatchObject({
    effect: 'dropsLimits',
    panelNames: 'Anchor',
  });
});

test.each([
  [13.3, []],
  [53.6, ['Voltage']],
])(
  'with 12 V limits and %d V here, critical panels are %j',
  (volts, labels) => {
    const readingId = 'battery/256/Dc/0/Voltage';
    const site = aSite(1, { [readingId]: {} });
    const panel = { label: 'Voltage', readingId, unit: 'V', critHigh: 15 };
    const text = backUp(aDashboard({ Battery: [panel] }), site);

    const { critical } = planOn(site, text, { values: { [readingId]: volts } });

    expect(labelsOf(critical)).toEqual(labels);
  },
);
