import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, CABIN } from '../../../dev/portal';
import { createFakeRadar } from '../../../dev/standIns/radar';
import { HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import { LIGHT_PALETTE } from '../../../src/config/palette';
import { choose } from '../../../test/editor';
import { openApp, tap } from '../../../test/openApp';
import { happen, pass, START_TIME } from '../../../test/phone';
import { setSwitch, visit } from '../../../test/settings';

const GREY = { color: LIGHT_PALETTE.outOfDate };
const BOAT_COORDINATES = /50\.12871°\sN, 5\.04316°\sW/;
const boatRow = () => screen.getByTestId('place-installation');
const phoneRow = () => screen.getByTestId('place-phone');

// The permission, the position and the weather each wait for the one before.
async function settle() {
  await pass();
  await pass();
}

async function openWeather({
  isAllowed = true,
  settings,
  arrange,
  ...options
} = {}) {
  const phone = await openApp({
    login: LOGINS.several,
    site: BOAT,
    scanned: true,
    settings: { weatherEnabled: true, ...settings },
    ...options,
  });
  phone.services.permissions.answer('location', isAllowed);
  await phone.services.permissions.request('location');
  await arrange?.(phone);
  await visit('Weather & Map');
  await settle();
  return phone;
}

async function changePermission({ services }, isAllowed) {
  await happen(() => services.appState.set(false));
  services.permissions.answer('location', isAllowed);
  await happen(() => services.appState.set(true));
  await settle();
}

describe('the weather', () => {
  test('is in the owner’s units, with its place and time', async () => {
    const units = { temperature: '°F', volume: 'L', speed: 'kn' };

    await openWeather({ settings: { units } });

    expect(screen.getByText('Weather at Sailing boat')).toBeOnTheScreen();
    expect(screen.getByText('58 °F')).toBeOnTheScreen();
    expect(screen.getByText('Wind 12 kn from south-west')).toBeOnTheScreen();
    expect(screen.getByText(/^Reported at .+, just now/)).toBeOnTheScreen();
  });

  test('for the phone is asked with its position rounded', async () => {
    const { services } = await openWeather({
      arrange: phone => jest.spyOn(phone.services.weather, 'getCurrent'),
    });

    await choose('This phone');

    expect(screen.getByText('Weather where you are')).toBeOnTheScreen();
    expect(services.weather.getCurrent).toHaveBeenCalledWith({
      latitude: 50.15,
      longitude: -5.07,
    });
  });

  test('of hours ago is grey and called out of date', async () => {
    await openWeather({
      arrange: ({ services }) =>
        services.weather.set({ at: START_TIME - 3 * HOUR }),
    });

    expect(screen.getByText('15 °C')).toHaveStyle(GREY);
    expect(screen.getByText(/^Out of date: .+3 h ago/)).toBeOnTheScreen();
  });

  test('that failed can be tried again', async () => {
    const phone = await openWeather({
      arrange: ({ services }) => services.weather.fail(),
    });
    phone.services.weather.set({ temperature: 9 });

    await tap('Try again');

    expect(screen.getByText('9 °C')).toBeOnTheScreen();
  });

  test('without a source is one line, and the map stays', async () => {
    await openWeather({ services: { weather: null, radar: null } });

    expect(screen.getByText(/no weather or radar source/)).toBeOnTheScreen();
    expect(screen.queryByText(/Weather at|Picture from/)).toBeNull();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('the radar', () => {
  test('lies over the map, with its time', async () => {
    await openWeather();

    expect(screen.queryAllByTestId('radar-tile')).not.toHaveLength(0);
    expect(screen.getByText(/^Picture from .+, just now/)).toBeOnTheScreen();
  });

  test('can be switched off', async () => {
    await openWeather();

    await setSwitch('Rain radar', false);

    expect(screen.queryAllByTestId('radar-tile')).toHaveLength(0);
  });

  test('is not drawn once its picture is old', async () => {
    const getLatest = async position => ({
      ...(await createFakeRadar().getLatest(position)),
      at: START_TIME - HOUR,
    });

    await openWeather({ services: { radar: { getLatest } } });

    expect(screen.queryAllByTestId('radar-tile')).toHaveLength(0);
    expect(screen.getByText(/^Too old to show/)).toBeOnTheScreen();
  });
});

test('without a map there are coordinates, a distance and a bearing', async () => {
  await openWeather({ services: { MapView: null } });

  expect(boatRow()).toHaveTextContent(BOAT_COORDINATES);
  expect(phoneRow()).toHaveTextContent(/50\.15290°\sN/);
  expect(screen.getByText('3.1 km')).toBeOnTheScreen();
  expect(screen.getByText(/south-east of you \(150°\)/)).toBeOnTheScreen();
});

describe('the installation’s position', () => {
  test('follows its GPS', async () => {
    const { portal } = await openWeather();

    portal.setValue(BOAT.siteId, 'gps/93/Position/Latitude', 50.2);
    await settle();

    expect(boatRow()).toHaveTextContent(/50\.20000°\sN.*Live GPS fix/);
  });

  test('shows its age, and greys the distance, once nothing confirms it', async () => {
    const { services } = await openWeather();

    await happen(() => services.network.set(false));
    await pass(5.5 * MINUTE);

    expect(boatRow()).toHaveTextContent(/Out of date: last located 5 min ago/);
    expect(screen.getByText('3.1 km')).toHaveStyle(GREY);
  });

  test('is only the last known one when the GPS has no fix', async () => {
    const { portal } = await openWeather();

    portal.setValue(BOAT.siteId, 'gps/93/Fix', 0);
    await settle();

    expect(boatRow()).toHaveTextContent(/has no fix/);
    expect(screen.getByText('Last known: Sailing boat')).toBeOnTheScreen();
  });

  test('from the portal’s summary is of unknown age', async () => {
    const extended = [
      [4, 'Latitude', 50.12871],
      [5, 'Longitude', -5.04316],
    ].map(([idDataAttribute, name, rawValue]) => ({
      idDataAttribute,
      instance: 0,
      dbusServiceType: 'gps',
      dbusPath: `/Position/${name}`,
      rawValue,
      timestamp: null,
    }));
    const body = { records: [{ idSite: BOAT.siteId, extended }] };

    await openWeather({
      login: LOGINS.monitorOnly,
      prepare: ({ portal }) => portal.answerNext('idSite=', { body }, Infinity),
      arrange: ({ portal }) => portal.blockBroker(),
    });

    expect(boatRow()).toHaveTextContent(/Age unknown/);
    expect(screen.getByText(BOAT_COORDINATES)).toHaveStyle(GREY);
  });

  test('is said to be missing where there is no GPS', async () => {
    await openWeather({ site: CABIN });

    expect(screen.getByText('The last scan found no GPS.')).toBeOnTheScreen();
    expect(screen.getByText('Weather where you are')).toBeOnTheScreen();
  });

  test('is found by a first scan', async () => {
    await openWeather({ scanned: false });
    expect(boatRow()).toHaveTextContent(/Not scanned yet/);

    await tap('Scan for a GPS');
    await pass(5 * SECOND);
    await settle();

    expect(boatRow()).toHaveTextContent(BOAT_COORDINATES);
  });

  test('is watched only while the screen is open', async () => {
    const { portal } = await openWeather();
    expect(portal.subscriptions().join()).toContain('gps/93');

    await tap('Back');

    expect(portal.subscriptions().join()).not.toContain('gps/93');
  });
});

describe('with location denied', () => {
  test('the installation still shows', async () => {
    await openWeather({ isAllowed: false });

    expect(screen.getByTestId('map-marker-installation')).toBeOnTheScreen();
  });

  test('the phone is not located', async () => {
    const { services } = await openWeather({ isAllowed: false });

    expect(services.location.calls).toBe(0);
  });

  test('the explanation leads to system settings', async () => {
    const { services } = await openWeather({ isAllowed: false });

    await tap('Open system settings');

    expect(services.permissions.settingsOpened).toBe(1);
  });

  test('allowing it in system settings counts on return', async () => {
    const phone = await openWeather({ isAllowed: false });

    await changePermission(phone, true);

    expect(screen.getByText('3.1 km')).toBeOnTheScreen();
  });
});

describe('the phone’s position', () => {
  test('goes when its permission is taken away', async () => {
    const phone = await openWeather();

    await changePermission(phone, false);

    expect(screen.queryByTestId('map-marker-phone')).toBeNull();
  });

  test('that was not found can be asked for again', async () => {
    const phone = await openWeather({
      arrange: ({ services }) => services.location.fail(),
    });
    phone.services.location.set({ latitude: 48.5, longitude: 2.25 });

    await tap('Locate again');

    expect(phoneRow()).toHaveTextContent(/48\.50000°\sN, 2\.25000°\sE/);
  });

  test('is not asked for in the background', async () => {
    const { services } = await openWeather();
    await happen(() => services.appState.set(false));
    const { calls } = services.location;

    await pass(10 * MINUTE);

    expect(services.location.calls).toBe(calls);
  });
});
