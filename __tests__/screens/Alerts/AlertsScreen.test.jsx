import { screen } from '@testing-library/react-native';
import { HOUR } from '../../../src/config/constants';
import { selectUnreadIds } from '../../../src/store/slices/alertLog';
import {
  CHARGE,
  giveWindow,
  LOW_VOLTAGE,
  setAppOpen,
  setValue,
  SOC,
} from '../../../test/alerts';
import { openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass, restartWithoutKeystore } from '../../../test/phone';

const openAlerts = phone =>
  happen(() =>
    phone.services.notifications.tap({
      data: { installationId: phone.state().connection.activeId },
    }),
  );

const heading = name => screen.getByRole('heading', { name });

async function openWithWarning() {
  const phone = await openApp({ panels: [CHARGE] });
  await setValue(phone, SOC, 28);
  return phone;
}

describe('the Alerts screen', () => {
  test('says what is watched', async () => {
    const phone = await openApp({ panels: [CHARGE] });

    await openAlerts(phone);

    expect(heading('Watching Camper van')).toBeOnTheScreen();
  });

  test('does not claim to watch while the token cannot be read', async () => {
    const phone = await openApp({ panels: [CHARGE] });
    await restartWithoutKeystore(phone);

    await openAlerts(phone);

    expect(heading('Not watching Camper van')).toBeOnTheScreen();
  });

  test('says that background checks can be hours apart', async () => {
    const phone = await openApp({ panels: [CHARGE] });

    await openAlerts(phone);

    expect(screen.getByText(/can be hours apart/)).toBeOnTheScreen();
  });

  test('says so before any alert', async () => {
    const phone = await openApp({ panels: [CHARGE] });

    await openAlerts(phone);

    expect(heading('No alerts yet')).toBeOnTheScreen();
  });

  test('counts the panels that a background check cannot see', async () => {
    const power = aPanel({
      readingId: 'battery/256/Dc/0/Power',
      alertEnabled: true,
    });
    const phone = await openApp({ panels: [CHARGE, power], scanned: true });

    await openAlerts(phone);

    expect(screen.getByText(/does not log 1 panel,/)).toBeOnTheScreen();
  });

  test('says when the last background check ran', async () => {
    const phone = await openApp({ panels: [CHARGE] });
    await setAppOpen(phone, false);
    await giveWindow(phone);
    await pass(2 * HOUR);

    await setAppOpen(phone, true);
    await openAlerts(phone);

    expect(
      screen.getByText('Last background check: 2 h ago.'),
    ).toBeOnTheScreen();
  });

  test('clears the unread count', async () => {
    const phone = await openWithWarning();
    expect(selectUnreadIds(phone.state())).toHaveLength(1);

    await openAlerts(phone);

    expect(selectUnreadIds(phone.state())).toEqual([]);
  });

  test('leaves unread what comes while the app sleeps on it', async () => {
    const phone = await openApp({ panels: [CHARGE] });
    await openAlerts(phone);
    await setAppOpen(phone, false);

    await setValue(phone, SOC, 28);
    await giveWindow(phone);

    expect(selectUnreadIds(phone.state())).toHaveLength(1);
  });

  test('filters by source', async () => {
    const phone = await openWithWarning();
    await setValue(phone, LOW_VOLTAGE, 2);
    await openAlerts(phone);

    await tap(screen.getByRole('radio', { name: 'Alarms' }));

    expect(screen.getByTestId('alert-entry')).toHaveAccessibleName(
      /Low voltage/,
    );
  });

  test('says so when the phone denies background checks', async () => {
    const phone = await openApp({
      panels: [CHARGE],
      prepare: ({ services }) => services.background.deny(),
    });

    await openAlerts(phone);

    expect(screen.getByText(/Background refresh is off/)).toBeOnTheScreen();
  });
});

describe('refused notifications', () => {
  async function openAndRefuse() {
    const phone = await openApp({ panels: [CHARGE] });
    phone.services.permissions.answer('notifications', false);
    await openAlerts(phone);
    await tap('Allow');
    return phone;
  }

  test('were asked for although the phone already said "denied"', async () => {
    const phone = await openAndRefuse();

    expect(phone.services.permissions.requested).toEqual(['notifications']);
  });

  test('lead to system settings', async () => {
    const phone = await openAndRefuse();

    await tap('Open system settings');

    expect(phone.services.permissions.settingsOpened).toBe(1);
  });

  test('do not stop the log', async () => {
    const phone = await openAndRefuse();

    await setValue(phone, SOC, 28);

    expect(screen.getByTestId('alert-entry')).toBeOnTheScreen();
  });

  test('are checked again on return to the app', async () => {
    const phone = await openAndRefuse();
    expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();

    await setAppOpen(phone, false);
    phone.services.permissions.answer('notifications', true);
    await setAppOpen(phone, true);

    expect(screen.queryByText(/Notifications are blocked/)).toBeNull();
  });
});
