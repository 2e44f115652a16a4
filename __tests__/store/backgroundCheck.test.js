import { LOGINS } from '../../dev/logins';
import { BOAT, VAN } from '../../dev/portal';
import { MINUTE, SECOND } from '../../src/config/constants';
import { localDataCleared } from '../../src/store/actions';
import { askToNotify } from '../../src/store/alerts/delivery';
import { selectLastCheck } from '../../src/store/slices/alertDelivery';
import { editDashboard } from '../../src/store/slices/dashboards';
import { deletePanel } from '../../src/utils/dashboardEdits';
import {
  CHARGE,
  giveWindow,
  LOGGED_LOW_VOLTAGE,
  loggedStates,
  LOW_VOLTAGE,
  notified,
  setAppOpen,
  setValue,
  SOC,
  WATER,
} from '../../test/alerts';
import { happen, pass, startPhone } from '../../test/phone';

/** A phone whose charge fell to 28 % after the app went to the background. */
async function startAsleep(options) {
  const phone = await startPhone({ panels: [CHARGE], ...options });
  await setAppOpen(phone, false);
  await pass(15 * MINUTE);
  await setValue(phone, SOC, 28);
  phone.portal.clearRecords();
  return phone;
}

const withoutScreens = ({ services }) => services.appState.set(false);

function startSlowCheck(phone) {
  phone.portal.answerNext('diagnostics', { delayMs: 5 * SECOND });
  return giveWindow(phone, SECOND);
}

describe('the background check', () => {
  test('notifies without waiting out the hold time', async () => {
    const phone = await startAsleep({
      panels: [{ ...CHARGE, holdSeconds: 300 }],
    });

    await happen(phone.services.background.run);

    expect(notified(phone)).toEqual([expect.stringContaining('28 %')]);
  });

  test('makes three requests', async () => {
    const phone = await startAsleep();

    await happen(phone.services.background.run);

    expect(phone.portal.requests).toHaveLength(3);
  });

  test('saves before it finishes, so the next start repeats nothing', async () => {
    const phone = await startAsleep();
    await phone.restart(withoutScreens);
    let storedAtFinish;

    await happen(async () => {
      await phone.runtime.checkInBackground();
      storedAtFinish = phone.services.storage.entries();
    });
    expect(storedAtFinish).toEqual(phone.services.storage.entries());
    await phone.restart();

    expect(loggedStates(phone)).toEqual(['warning']);
    expect(notified(phone)).toEqual([]);
  });

  test('notifies once of an alarm that both the device and the portal report', async () => {
    const phone = await startAsleep({ panels: [WATER] });
    await setValue(phone, LOW_VOLTAGE, 2);
    phone.portal.raiseAlarm(VAN.siteId, LOGGED_LOW_VOLTAGE);

    await giveWindow(phone);
    await pass(15 * MINUTE);
    await giveWindow(phone);

    expect(notified(phone)).toEqual([expect.stringContaining('Low voltage')]);
  });

  test('tells of a rejected token', async () => {
    const phone = await startAsleep();
    phone.portal.rejectTokens();

    await giveWindow(phone);

    expect(notified(phone)).toEqual([
      expect.stringContaining('token rejected'),
    ]);
  });

  test('records when it ran', async () => {
    const phone = await startAsleep();
    const at = Date.now();

    await giveWindow(phone);

    expect(selectLastCheck(phone.state())).toMatchObject({
      at,
      succeeded: true,
    });
  });

  test('leaves no value marked current', async () => {
    const phone = await startAsleep();

    await giveWindow(phone);

    expect(phone.reading(SOC)).toMatchObject({
      value: 28,
      presence: 'outOfDate',
    });
  });

  test('leaves no timer', async () => {
    const phone = await startAsleep();

    await giveWindow(phone);

    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['never answers', portal => portal.timeOut()],
    [
      'asks for an hour’s patience',
      portal =>
        portal.answerNext(
          '',
          { status: 429, headers: { 'Retry-After': 3600 } },
          Infinity,
        ),
    ],
    ['cannot be reached', portal => portal.goOffline()],
  ])('is over in 25 s when the portal %s', async (name, spoil) => {
    const phone = await startAsleep();
    spoil(phone.portal);

    const hasFinished = await giveWindow(phone, 25 * SECOND);

    expect(hasFinished).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
    expect(selectLastCheck(phone.state()).succeeded).toBe(false);
  });

  test('judges the values although the alarm log never comes', async () => {
    const phone = await startAsleep();
    phone.portal.answerNext('alarm-log', { delayMs: Infinity }, Infinity);

    await giveWindow(phone, 25 * SECOND);

    expect(notified(phone)).toHaveLength(1);
  });

  test('judges what it has when its window ends with no timer having fired', async () => {
    const phone = await startAsleep();
    phone.portal.answerNext('alarm-log', { status: 503 });
    const window = new AbortController();
    phone.runtime.checkInBackground(window.signal);
    await pass(0);

    window.abort();
    await pass(0);

    expect(notified(phone)).toEqual([expect.stringContaining('28 %')]);
  });

  test('waits for its notification, but not past its time', async () => {
    const phone = await startAsleep();
    phone.services.notifications.show = () => new Promise(() => {});
    const onFinish = jest.fn();

    phone.runtime.checkInBackground().then(onFinish);
    await pass(10 * SECOND);
    expect(onFinish).not.toHaveBeenCalled();
    await pass(15 * SECOND);

    expect(onFinish).toHaveBeenCalled();
  });

  test('loses nothing to a locked keystore', async () => {
    const phone = await startAsleep();
    await phone.restart(withoutScreens);

    phone.services.keystore.setLocked(true);
    await giveWindow(phone);
    phone.services.keystore.setLocked(false);
    await giveWindow(phone);

    expect(notified(phone)).toEqual([expect.stringContaining('28 %')]);
  });

  test('asks nothing while the app is open', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    phone.portal.clearRecords();

    await giveWindow(phone);

    expect(phone.portal.requests).toEqual([]);
  });

  test('gives way to an app that opens meanwhile', async () => {
    const phone = await startAsleep();
    await startSlowCheck(phone);

    phone.portal.blockBroker();
    await setValue(phone, SOC, 25);
    await setAppOpen(phone, true);
    await pass(10 * SECOND);

    expect(phone.reading(SOC)).toMatchObject({
      value: 25,
      presence: 'current',
    });
    expect(notified(phone)).toEqual([expect.stringContaining('25 %')]);
  });

  test('keeps its replies from an installation chosen meanwhile', async () => {
    const phone = await startAsleep({ login: LOGINS.several, site: VAN });
    phone.portal.raiseAlarm(VAN.siteId, LOGGED_LOW_VOLTAGE);
    await startSlowCheck(phone);

    await phone.choose(BOAT);
    await pass(10 * SECOND);

    expect(loggedStates(phone)).toEqual([]);
  });
});

describe('its schedule', () => {
  const isScheduled = phone => phone.services.background.isScheduled();

  test('ends with the last alert', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    expect(isScheduled(phone)).toBe(true);

    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, CHARGE.id)),
    );

    expect(isScheduled(phone)).toBe(false);
  });

  test('starts for the installation’s own alarms once they can notify', async () => {
    const phone = await startPhone();

    await phone.dispatch(askToNotify());

    expect(isScheduled(phone)).toBe(true);
  });

  test('ends when local data is cleared', async () => {
    const phone = await startPhone({ panels: [CHARGE] });

    await phone.dispatch(localDataCleared());

    expect(isScheduled(phone)).toBe(false);
  });
});
