import { fireEvent, screen } from '@testing-library/react-native';
import { largeInstallation, VAN } from '../../../dev/portal';
import { MINUTE } from '../../../src/config/constants';
import { selectPanels } from '../../../src/store/slices/dashboards';
import {
  enterDiscovery,
  openDiscovery,
  rowButton,
  rowLabels,
} from '../../../test/discovery';
import { openApp, tap, type } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';

const CHARGE_ROW = 'Battery: House, State of charge';
const POWER_ROW = 'Battery: House, Power';

const isFollowed = ({ portal }, readingId) =>
  portal.subscriptions().some(topic => topic.endsWith(readingId));

describe('rows', () => {
  test('a device is headed by its name, type and instance', async () => {
    await openDiscovery();

    expect(
      screen.getAllByRole('heading', { name: /House/ })[0],
    ).toHaveTextContent(/Battery · instance 256/);
  });

  test('a row in view follows its value', async () => {
    const { portal } = await openDiscovery();

    await happen(() => portal.setValue(VAN.siteId, 'battery/256/Soc', 41));

    expect(
      screen.getByLabelText('State of charge of House, 41 %, has history'),
    ).toBeOnTheScreen();
  });

  test('a value is in the owner’s unit', async () => {
    await openDiscovery({ settings: { units: { temperature: '°F' } } });

    await type('Search readings', 'fridge');

    expect(screen.getByText('39.6 °F')).toBeOnTheScreen();
  });

  test('a reading on the dashboard is marked', async () => {
    await openDiscovery({ panels: [aPanel()] });

    expect(screen.getByLabelText(CHARGE_ROW)).toHaveTextContent(/Added/);
    expect(screen.getByLabelText(POWER_ROW)).not.toHaveTextContent(/Added/);
  });

  test('a value known only from an older scan is out of date, with its age', async () => {
    const { portal } = await openDiscovery();
    portal.silenceGateway(VAN.siteId);
    await pass(10 * MINUTE);

    await type('Search readings', 'fresh level');

    expect(
      screen.getByLabelText(
        /^Level of Fresh water, 68 %, out of date, 10 min ago/,
      ),
    ).toBeOnTheScreen();
  });

  test('Preview charts the last 24 hours', async () => {
    await openDiscovery();

    await tap(rowButton(CHARGE_ROW, 'Preview'));

    expect(
      screen.getByLabelText(/^Chart of the last 24 hours: lowest \d+ %/),
    ).toBeOnTheScreen();
  });

  test('a reading that the portal does not log has no Preview', async () => {
    await openDiscovery();

    expect(rowButton(POWER_ROW, 'Preview')).toBeNull();
  });

  test('Add opens the editor on that reading', async () => {
    await openDiscovery();

    await tap(rowButton(CHARGE_ROW, 'Add'));

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('House charge');
  });

  test('Use points an Unavailable panel at that reading', async () => {
    const phone = await openApp({
      scanned: true,
      panels: [aPanel({ readingId: 'battery/9/Gone' })],
    });
    await tap(screen.getByTestId('panel'));
    await tap('Relink panel');
    await tap('Relink');

    await tap(rowButton(CHARGE_ROW, 'Use'));
    await tap('Save');

    expect(selectPanels(phone.state())).toMatchObject([
      { readingId: 'battery/256/Soc' },
    ]);
  });
});

describe('search and filters', () => {
  test('search finds a device by its owner’s name', async () => {
    await openDiscovery();

    await type('Search readings', 'house state');

    expect(rowLabels()).toContain(CHARGE_ROW);
    expect(rowLabels()).not.toContain(POWER_ROW);
  });

  test('a type of device can be picked', async () => {
    await openDiscovery();

    await tap(screen.getByRole('radio', { name: 'Tank' }));

    expect(new Set(rowLabels().map(label => label.split(':')[0]))).toEqual(
      new Set(['Tank']),
    );
  });

  test('History only hides what cannot be charted', async () => {
    await openDiscovery();

    await tap(screen.getByRole('checkbox', { name: 'History only' }));

    expect(rowLabels()).toContain(CHARGE_ROW);
    expect(rowLabels()).not.toContain(POWER_ROW);
  });

  test('Already added lists the dashboard’s readings', async () => {
    await openDiscovery({ panels: [aPanel()] });

    await tap(screen.getByRole('checkbox', { name: 'Already added' }));

    expect(rowLabels()).toEqual([CHARGE_ROW]);
  });

  test('a search without a match offers the whole list back', async () => {
    await openDiscovery();
    await type('Search readings', 'zzz');

    await tap('Show all readings');

    expect(rowLabels()).toContain(CHARGE_ROW);
  });
});

describe('traffic', () => {
  test('of 3,000 readings only a screenful is drawn and followed', async () => {
    const { portal } = await openDiscovery({
      portalOptions: { installations: [largeInstallation({ readings: 3000 })] },
    });

    expect(rowLabels().length).toBeGreaterThan(0);
    expect(rowLabels().length).toBeLessThan(30);
    expect(portal.subscriptions().length).toBeLessThan(30);
  });

  test('rows that only flash past are never asked for', async () => {
    const phone = await openDiscovery();
    phone.portal.clearRecords();

    fireEvent.changeText(screen.getByLabelText('Search readings'), 'tank');
    await pass(100);
    await type('Search readings', 'fridge');
    await pass();

    expect(isFollowed(phone, 'temperature/24/Temperature')).toBe(true);
    expect(JSON.stringify(phone.portal.published)).not.toContain('tank/');
  });

  test('rows are not followed while the editor covers them', async () => {
    const phone = await openDiscovery();
    const wasFollowed = isFollowed(phone, 'battery/256/ConsumedAmphours');

    await tap(rowButton(CHARGE_ROW, 'Add'));

    expect([
      wasFollowed,
      isFollowed(phone, 'battery/256/ConsumedAmphours'),
    ]).toEqual([true, false]);
  });
});

describe('scanning', () => {
  test('the first scan shows a skeleton', async () => {
    const { portal } = await openApp();
    portal.timeOut();

    await tap('Add panel');

    expect(screen.getByLabelText('Scanning')).toBeOnTheScreen();
  });

  test('Rescan finds a new reading', async () => {
    const { portal } = await openDiscovery();
    await type('Search readings', 'irradiance');
    portal.setValue(VAN.siteId, 'meteo/5/Irradiance', 700);

    await tap('Rescan');
    await pass(5000);

    expect(rowLabels()).toEqual(['Weather sensor, Irradiance']);
  });

  test('a first scan that fails says why', async () => {
    const { portal } = await openApp();
    await happen(() => portal.goOffline());

    await enterDiscovery();

    expect(screen.getByText('Offline – check connection')).toBeOnTheScreen();
  });

  test('a scan that finds nothing says what to check', async () => {
    const { portal } = await openApp();
    portal.answerNext('diagnostics', { body: { records: [] } }, Infinity);
    await happen(() => portal.blockBroker());

    await enterDiscovery();

    expect(screen.getByText('No readings found')).toBeOnTheScreen();
  });

  test('offline, the stored list opens and says how old it is', async () => {
    const phone = await openApp({ scanned: true });
    await pass(5 * MINUTE);
    await happen(() => phone.portal.goOffline());
    await phone.restart();

    await enterDiscovery();

    expect(rowLabels()).toContain(CHARGE_ROW);
    expect(
      screen.getByText(/This list was scanned 5 min ago/),
    ).toBeOnTheScreen();
  });
});
