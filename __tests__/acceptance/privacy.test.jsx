import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { LOGINS } from '../../dev/logins';
import { VAN } from '../../dev/portal';
import { MINUTE, SECOND } from '../../src/config/constants';
import { PLACE_KEY } from '../../src/hooks/weather/usePlaceQuery';
import { STORED_SLICES } from '../../src/store/persistence/layout';
import { answerSheet, startPanel, switchAlertsOn } from '../../test/editor';
import { PURCHASE_TOKEN } from '../../test/fakeBilling';
import { connect, openApp, tap, type } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { happen, pass } from '../../test/phone';
import { setSwitch, visit } from '../../test/settings';

const LATITUDE = 'gps/1/Position/Latitude';
// Wherever the van is in these tests, to two decimals or more.
const VAN_COORDINATE = /52\.10|5\.77|53\.43|54\.87/;
const PHONE_COORDINATE = /50\.15|5\.0[67]/;

afterEach(() => jest.restoreAllMocks());

const textOf = value =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

/** The app, with `everWritten()`: each storage write and console line, and the saved state. */
async function openRecordedApp(options) {
  const spies = ['debug', 'info', 'log', 'warn', 'error'].map(level =>
    jest.spyOn(console, level),
  );
  const phone = await openApp({
    ...options,
    prepare: ({ services }) =>
      spies.push(jest.spyOn(services.storage, 'setItem')),
  });
  phone.everWritten = () =>
    textOf([
      spies.map(spy => spy.mock.calls),
      STORED_SLICES.map(({ slice }) => phone.state()[slice.name]),
    ]);
  return phone;
}

async function sleepAndWake({ services }) {
  await happen(() => services.appState.set(false));
  await happen(() => services.appState.set(true));
}

async function addLatitudeAlert() {
  await startPanel('USB GPS 1', 'Latitude');
  await type('Warning high', '53');
  await type('Critical high', '54');
  await switchAlertsOn();
  await tap('Save');
}

async function buyUpgrade() {
  await visit('Settings');
  await tap('Upgrade');
  await answerSheet('Buy');
  await tap('Back');
}

async function driveNorth({ portal, services }) {
  portal.setValue(VAN.siteId, LATITUDE, 53.43215);
  await pass(MINUTE);
  portal.blockBroker();
  await pass(MINUTE);
  await happen(() => services.appState.set(false));
  await pass(15 * MINUTE);
  portal.setValue(VAN.siteId, LATITUDE, 54.87123);
  await happen(() => services.background.run());
  await happen(() => services.appState.set(true));
}

async function lookAround() {
  await tap(screen.getByTestId('panel'));
  await tap('Back');
  for (const name of ['Alerts', 'Energy']) {
    await visit(name);
    await tap('Back');
  }
}

test('a full run with weather off writes and logs no token and no coordinate', async () => {
  const phone = await openRecordedApp({ login: null });

  await connect(LOGINS.one);
  await addLatitudeAlert();
  await buyUpgrade();
  await driveNorth(phone);
  await lookAround();
  await sleepAndWake(phone);
  await pass(5 * SECOND);

  // The run did handle all three.
  expect(Object.values(phone.services.keystore.entries())).toEqual([
    LOGINS.one.token,
    PURCHASE_TOKEN,
  ]);
  expect(phone.status()).toBe('polling');
  expect(screen.getByTestId('panel')).toHaveAccessibleName(
    /54\.87123.*critical/,
  );
  expect(phone.services.notifications.shown).toHaveLength(2);

  const written = phone.everWritten();
  expect(written).not.toContain(LOGINS.one.token);
  expect(written).not.toContain(PURCHASE_TOKEN);
  expect(written).not.toMatch(VAN_COORDINATE);
});

describe('after a look at Weather & Map', () => {
  async function lookAtWeather() {
    const phone = await openRecordedApp({
      scanned: true,
      panels: [
        aPanel({
          readingId: LATITUDE,
          unit: '°',
          warnHigh: 50,
          alertEnabled: true,
        }),
      ],
    });
    await visit('Settings');
    await setSwitch('Weather & Map', true);
    await tap('Back');
    await visit('Weather & Map');
    await sleepAndWake(phone);
    expect(screen.getByText(PHONE_COORDINATE)).toBeOnTheScreen();
    await tap('Back');
    return phone;
  }

  test('the phone’s position has not been written', async () => {
    const phone = await lookAtWeather();

    expect(phone.everWritten()).not.toMatch(PHONE_COORDINATE);
  });

  test('switching weather off erases the installation’s stored position', async () => {
    const { storage } = (await lookAtWeather()).services;
    expect(textOf(storage.entries())).toMatch(VAN_COORDINATE);

    await visit('Settings');
    await setSwitch('Weather & Map', false);

    expect(textOf(storage.entries())).not.toMatch(VAN_COORDINATE);
  });

  test('switching weather off drops the cached position, weather and radar', async () => {
    const { queryClient } = (await lookAtWeather()).runtime;

    await visit('Settings');
    await setSwitch('Weather & Map', false);

    const cached = queryClient.getQueriesData({ queryKey: [PLACE_KEY] });
    expect(cached.filter(([, data]) => data)).toEqual([]);
  });
});
