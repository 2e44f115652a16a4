import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import { selectUnreadIds } from '../../../src/store/slices/alertLog';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { deletePanel } from '../../../src/utils/dashboardEdits';
import {
  CHARGE,
  giveWindow,
  LOGGED_LOW_VOLTAGE,
  LOW_VOLTAGE,
  setAppOpen,
  setValue,
  SOC,
} from '../../../test/alerts';
import { openApp, tap } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';

const tapNotification = (
  phone,
  notification = phone.services.notifications.shown[0],
) => happen(() => phone.services.notifications.tap(notification));

const openAlerts = phone =>
  tapNotification(phone, {
    data: { installationId: phone.state().connection.activeId },
  });

const heading = name => screen.getByRole('heading', { name });

async function openWithWarning(options) {
  const phone = await openApp({ panels: [CHARGE], ...options });
  await setValue(phone, SOC, 28);
  return phone;
}

describe('a tapped notification', () => {
  test('opens its panel', async () => {
    const phone = await openWithWarning();

    await tapNotification(phone);

    expect(heading('House charge')).toBeOnTheScreen();
  });

  test('opens its panel from a cold start on another installation', async () => {
    const phone = await openWithWarning({ login: LOGINS.several, site: VAN });
    const [notification] = phone.services.notifications.shown;
    await phone.choose(BOAT);

    await phone.restart(({ services }) =>
      services.notifications.tap(notification),
    );

    expect(heading('House charge')).toBeOnTheScreen();
  });

  test('opens Alerts, where its entry still reads right, once its panel is deleted', async () => {
    const phone = await openWithWarning();
    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, CHARGE.id)),
    );

    await tapNotification(phone);

    expect(screen.getByTestId('alert-entry')).toHaveAccessibleName(
      /House charge, 28 %, Warning, Low limit 30 %, .+, Your limit/,
    );
  });

  test('of another account opens nothing', async () => {
    const phone = await openApp();

    await tapNotification(phone, { data: { installationId: '9-9' } });

    expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  });
});

describe('the bar in the open app', () => {
  test('leads to the panel', async () => {
    await openWithWarning();

    await tap(screen.getByTestId('fresh-alert'));

    expect(heading('House charge')).toBeOnTheScreen();
  });

  test('leaves a rejected token to its banner', async () => {
    const { portal } = await openApp({ panels: [CHARGE] });

    portal.rejectTokens();
    await happen(() => portal.dropSockets());
    await pass(3 * SECOND);

    expect(screen.getByText(/access token was rejected/)).toBeOnTheScreen();
    expect(screen.queryByTestId('fresh-alert')).toBeNull();
  });

  test('goes by itself', async () => {
    await openWithWarning();

    await pass(8 * SECOND);

    expect(screen.queryByTestId('fresh-alert')).toBeNull();
  });
});

describe('the alarm banner', () => {
  async function openWithAlarm() {
    const phone = await openApp({ panels: [CHARGE] });
    await setValue(phone, LOW_VOLTAGE, 2);
    return phone;
  }

  test('names an active alarm, and leads to Alerts', async () => {
    await openWithAlarm();

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Low voltage.*Critical/,
    );
    await tap(screen.getByTestId('alarm-banner'));

    expect(heading('Alerts')).toBeOnTheScreen();
  });

  test('says that an alarm from the last run is not confirmed', async () => {
    const phone = await openWithAlarm();

    await phone.restart(({ services }) => services.network.set(false));

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Not confirmed/,
    );
  });

  test('stops confirming a portal alarm once its log cannot be read', async () => {
    const phone = await openApp({
      panels: [CHARGE],
      settings: { dataSaver: true },
    });
    phone.portal.raiseAlarm(VAN.siteId, LOGGED_LOW_VOLTAGE);
    await pass(MINUTE);
    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(/Critical/);

    phone.portal.answerNext('alarm-log', { status: 500 }, Infinity);
    await pass(3 * MINUTE);

    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(
      /Not confirmed/,
    );
  });

  test.each([
    ['the alarm ends', portal => portal.setValue(VAN.siteId, LOW_VOLTAGE, 0)],
    [
      'its device is removed',
      portal => portal.removeDevice(VAN.siteId, 'battery/256'),
    ],
  ])('goes when %s', async (name, end) => {
    const phone = await openWithAlarm();

    await happen(() => end(phone.portal));

    expect(screen.queryByTestId('alarm-banner')).toBeNull();
  });
});

describe('the Alerts screen', () => {
  test('says what is watched and its limits before any alert', async () => {
    const phone = await openApp({ panels: [CHARGE] });

    await openAlerts(phone);

    expect(heading('Watching Camper van')).toBeOnTheScreen();
    expect(screen.getByText(/can be hours apart/)).toBeOnTheScreen();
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
