import { screen } from '@testing-library/react-native';
import { VAN } from '../../../dev/portal';
import { MINUTE } from '../../../src/config/constants';
import { LIGHT_PALETTE } from '../../../src/config/palette';
import { PANEL_KINDS } from '../../../src/config/panelKinds';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';
import { showPanel } from '../../../test/showPanel';

const panel = () => screen.getByTestId('panel');

describe.each(PANEL_KINDS)('$name', ({ kind }) => {
  const charge = aPanel({ kind, critLow: 15, warnLow: 30 });

  test.each([
    [82, 'Normal', 'House charge, 82 %', 'surface'],
    [28, 'Warning', 'House charge, 28 %, warning', 'warningSurface'],
    [9, 'Critical', 'House charge, 9 %, critical', 'criticalSurface'],
    [null, 'No value', 'House charge, no value', 'surface'],
  ])('%p shows as "%s"', async (value, word, spoken, ground) => {
    const phone = await showPanel(charge);

    await phone.send(value);

    expect(screen.getByText(word)).toBeOnTheScreen();
    expect(panel()).toHaveAccessibleName(spoken);
    expect(panel()).toHaveStyle({ backgroundColor: LIGHT_PALETTE[ground] });
  });

  test('an old warning is grey, and shows its age in place of its level', async () => {
    const phone = await showPanel(charge);
    await phone.send(28);

    await happen(() => phone.services.network.set(false));
    await pass(5.5 * MINUTE);

    expect(panel()).toHaveAccessibleName(
      'House charge, 28 %, warning, out of date',
    );
    expect(panel()).toHaveStyle({
      backgroundColor: LIGHT_PALETTE.outOfDateSurface,
    });
    expect(screen.getByText('5 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('Warning')).toBeNull();
  });
});

test('a reading that has not answered yet is waiting', async () => {
  await showPanel(aPanel({ readingId: 'tank/99/Level', label: 'Fuel' }));

  expect(panel()).toHaveAccessibleName('Fuel, waiting for a value');
});

describe('a tank that vanishes', () => {
  const water = aPanel({
    readingId: 'tank/20/Level',
    label: 'Water',
    critLow: 10,
  });

  test('is Unavailable, not empty', async () => {
    const { portal } = await showPanel(water);

    await happen(() => portal.sendRaw(VAN.siteId, water.readingId, ''));

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByText('–')).toBeOnTheScreen();
    expect(panel()).toHaveAccessibleName('Water, Unavailable');
  });

  test('shows its level again when it returns', async () => {
    const { portal, send } = await showPanel(water);
    await happen(() => portal.sendRaw(VAN.siteId, water.readingId, ''));

    await send(55);

    expect(panel()).toHaveAccessibleName('Water, 55 %');
  });
});

test.each([[null], ['full'], ['12'], [true], [[1]], [{ level: 1 }]])(
  '%p where a number belongs is a dash, and trips no threshold',
  async value => {
    const phone = await showPanel(aPanel({ critLow: 15 }));

    await phone.send(value);

    expect(screen.getByText('–')).toBeOnTheScreen();
    expect(panel()).toHaveAccessibleName('House charge, no value');
  },
);

test.each([
  ['tank/20/Capacity', 0.10499999672174454, '105 L', 'L'],
  ['battery/256/TimeToGo', 367200, '4 d 6 h', 'h'],
  ['battery/256/Dc/0/Power', -12345, '-12345 W', 'W'],
  ['gps/1/Position/Latitude', 52.377956, '52.37796°', '°'],
  ['solarcharger/258/State', 252, 'External control', ''],
  ['solarcharger/258/State', 999, 'Unknown (999)', ''],
])('%s at %p reads "%s"', async (readingId, value, text, unit) => {
  const phone = await showPanel(aPanel({ readingId, unit }));

  await phone.send(value);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a value that is held to no limit is not called normal', async () => {
  await showPanel(aPanel());

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('Normal')).toBeNull();
});

test('a polled value shows its age, and is not called up to date', async () => {
  const { portal } = await showPanel(aPanel());

  await happen(() => portal.blockBroker());
  await pass(20 * MINUTE);

  expect(panel()).toHaveAccessibleName('House charge, 82 %');
  expect(screen.getByText(/min ago$/)).toBeOnTheScreen();
  expect(screen.queryByText('Up to date')).toBeNull();
});

test('a gauge shows the ends of its range', async () => {
  await showPanel(aPanel({ kind: 'gaugeArc', min: 10.5, max: 95 }));

  expect(screen.getByText('10.5')).toBeOnTheScreen();
  expect(screen.getByText('95')).toBeOnTheScreen();
});
