import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { version } from '../../../package.json';
import { DAY, MINUTE } from '../../../src/config/constants';
import { DARK_PALETTE } from '../../../src/config/palette';
import { choose } from '../../../test/editor';
import { connect, openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';
import { setSwitch, visit } from '../../../test/settings';

const DENIED = /no permission for this phone’s location/;

async function openSettings(options) {
  const phone = await openApp(options);
  await visit('Settings');
  return phone;
}

test('Settings names the account', async () => {
  await openSettings();

  expect(screen.getByText(LOGINS.one.email)).toBeOnTheScreen();
});

test('Settings names the package’s version', async () => {
  await openSettings();

  expect(screen.getByText(`Driftwatt ${version}`)).toBeOnTheScreen();
});

test('changing credentials to another account opens its own dashboard', async () => {
  await openSettings({ panels: [aPanel()] });

  await tap('Change credentials');
  await connect(LOGINS.monitorOnly);

  expect(screen.getByText(BOAT.name)).toBeOnTheScreen();
  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('Switch installation lists the others', async () => {
  await openSettings({ login: LOGINS.several, site: VAN });

  await tap('Switch installation');

  expect(screen.getByText(BOAT.name)).toBeOnTheScreen();
});

test('the choices are kept over a restart', async () => {
  const phone = await openSettings();

  await choose('60 s');
  await choose('°F');
  await choose('kn');
  await setSwitch('Data saver', true);
  await phone.restart();

  expect(phone.state().settings).toMatchObject({
    pollSeconds: 60,
    dataSaver: true,
    units: { temperature: '°F', volume: 'L', speed: 'kn' },
  });
});

test('a theme applies at once', async () => {
  await openSettings();

  await choose('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({
    color: DARK_PALETTE.primary,
  });
});

describe('the data used today', () => {
  test('includes what was counted a moment ago', async () => {
    const phone = await openApp();
    phone.runtime.dataMeter.add(2_400_000);

    await visit('Settings');

    expect(screen.getByText('2.4 MB')).toBeOnTheScreen();
  });

  test('starts again on a new day', async () => {
    const phone = await openApp();
    await happen(() => phone.services.network.set(false));
    await visit('Settings');

    jest.setSystemTime(Date.now() + DAY);
    await pass(MINUTE);

    expect(screen.getByText('0 kB')).toBeOnTheScreen();
  });
});

describe('the location prompt', () => {
  test('when refused, leaves weather on and says what is missing', async () => {
    const phone = await openSettings();
    phone.services.permissions.answer('location', false);

    await setSwitch('Weather & Map', true);

    expect(phone.state().settings.weatherEnabled).toBe(true);
    expect(screen.getByText(DENIED)).toBeOnTheScreen();
  });

  test('is no refusal while it is open', async () => {
    const { services } = await openSettings();
    services.permissions.request = () => new Promise(() => {});

    await setSwitch('Weather & Map', true);

    expect(screen.queryByText(DENIED)).toBeNull();
  });

  test('counts although Android puts the app in the background under it', async () => {
    const phone = await openSettings();
    const { appState, permissions } = phone.services;
    const { request } = permissions;
    let allow;
    permissions.request = name =>
      new Promise(resolve => {
        allow = () => resolve(request(name));
      });

    await setSwitch('Weather & Map', true);
    await happen(() => appState.set(false));
    await happen(allow);
    await happen(() => appState.set(true));

    expect(phone.state().settings.weatherEnabled).toBe(true);
    expect(screen.queryByText(DENIED)).toBeNull();
  });
});

describe('Clear all local data', () => {
  test('asks first, and Cancel keeps everything', async () => {
    const { services } = await openSettings({ panels: [aPanel()] });
    const before = await services.storage.getAllKeys();

    await tap('Clear all local data');
    await tap('Cancel');

    expect(await services.storage.getAllKeys()).toEqual(
      expect.arrayContaining(before),
    );
  });

  test('ends on an empty Connect screen, with nothing stored or cached', async () => {
    const { services, runtime } = await openSettings({
      panels: [aPanel({ kind: 'chart' })],
      scanned: true,
      settings: { weatherEnabled: true },
    });

    await tap('Clear all local data');
    await tap('Delete everything');
    await pass(MINUTE);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
    expect(services.storage.entries()).toEqual({});
    expect(runtime.queryClient.getQueriesData({})).toEqual([]);
  });

  test('says so when it fails', async () => {
    const { services } = await openSettings();
    services.storage.failWrites();

    await tap('Clear all local data');
    await tap('Delete everything');

    expect(screen.getByText(/could not be cleared/)).toBeOnTheScreen();
  });

  test('can be tried again after a failure', async () => {
    const { services } = await openSettings();
    services.storage.failWrites();
    await tap('Clear all local data');
    await tap('Delete everything');
    services.storage.failWrites(false);

    await tap('Try again');

    expect(services.storage.entries()).toEqual({});
  });
});
