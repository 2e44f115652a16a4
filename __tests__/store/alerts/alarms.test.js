import { LOGINS } from '../../../dev/logins';
import { CABIN, VAN } from '../../../dev/portal';
import { DAY, MINUTE, SECOND } from '../../../src/config/constants';
import {
  selectLogEntries,
  selectUnreadIds,
} from '../../../src/store/slices/alertLog';
import {
  CHARGE,
  LOGGED_LOW_VOLTAGE,
  loggedStates,
  LOW_VOLTAGE,
  notified,
  setValue,
} from '../../../test/alerts';
import { happen, pass, startPhone } from '../../../test/phone';

const DATA_SAVER = { settings: { dataSaver: true }, panels: [CHARGE] };
const NO_SHORE = {
  description: 'AC input',
  device: 'System',
  idDataAttribute: 471,
  nameEnum: 'Lost',
};

async function startWithLogRead(options) {
  const phone = await startPhone(options);
  await pass(5 * SECOND);
  return phone;
}

const raise = (phone, alarm) => phone.portal.raiseAlarm(VAN.siteId, alarm);
const clear = (phone, id) => phone.portal.clearAlarm(VAN.siteId, id);

describe('a device’s alarm', () => {
  test('notifies in words, with its device', async () => {
    const phone = await startPhone({ scanned: true });

    await setValue(phone, LOW_VOLTAGE, 2);

    expect(notified(phone)).toEqual([
      'Camper van: Low voltage | Critical · House',
    ]);
  });

  test('is logged once through a reconnect and a restart', async () => {
    const phone = await startPhone();
    await setValue(phone, LOW_VOLTAGE, 1);

    phone.portal.dropSockets();
    await pass(MINUTE);
    await phone.restart();
    await setValue(phone, LOW_VOLTAGE, 0);

    expect(loggedStates(phone)).toEqual(['warning', 'cleared']);
  });

  test('arrives by polling too', async () => {
    const phone = await startPhone();
    await happen(() => phone.portal.blockBroker());

    await setValue(phone, LOW_VOLTAGE, 2);
    await pass(30 * SECOND);

    expect(loggedStates(phone)).toEqual(['critical']);
  });

  test('with another error code is another event', async () => {
    const phone = await startPhone();

    await setValue(phone, 'solarcharger/258/ErrorCode', 17);
    await setValue(phone, 'solarcharger/258/ErrorCode', 999);

    expect(selectLogEntries(phone.state())).toMatchObject([
      { title: 'Error 999' },
      { title: expect.stringContaining('(error 17)') },
    ]);
  });
});

describe('the portal’s alarm log', () => {
  test('fills the log with history, which is neither unread nor notified', async () => {
    const phone = await startWithLogRead({
      login: LOGINS.several,
      site: CABIN,
    });

    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual([
      'critical',
      'cleared',
      'warning',
      'cleared',
    ]);
    expect(selectUnreadIds(phone.state())).toEqual([]);
    expect(notified(phone)).toEqual([]);
  });

  test('never notifies of an alarm that was old at the first read', async () => {
    const phone = await startWithLogRead({
      prepare: early =>
        raise(early, { ...NO_SHORE, started: Date.now() - DAY }),
    });

    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical']);
    expect(notified(phone)).toEqual([]);
  });

  async function afterAlarmCameAndWent() {
    const phone = await startWithLogRead(DATA_SAVER);
    const id = raise(phone, NO_SHORE);
    await pass(12 * MINUTE);
    clear(phone, id);
    await pass(2 * MINUTE);
    return phone;
  }

  test('notifies once of a new alarm', async () => {
    const phone = await afterAlarmCameAndWent();

    expect(notified(phone)).toEqual([
      'Camper van: AC input: Lost | Critical · System',
    ]);
  });

  test('logs the start and the end of a new alarm', async () => {
    const phone = await afterAlarmCameAndWent();

    expect(loggedStates(phone)).toEqual(['critical', 'cleared']);
  });

  test('leaves an alarm that came and went between reads as unread', async () => {
    const phone = await startWithLogRead(DATA_SAVER);

    clear(phone, raise(phone, NO_SHORE));
    await pass(2 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical', 'cleared']);
    expect(selectUnreadIds(phone.state())).toHaveLength(1);
  });

  test('notifies once in ten minutes of an alarm that keeps coming back', async () => {
    const phone = await startWithLogRead(DATA_SAVER);

    for (let round = 0; round < 3; round += 1) {
      const id = raise(phone, NO_SHORE);
      await pass(MINUTE);
      clear(phone, id);
      await pass(MINUTE);
    }

    expect(loggedStates(phone)).toHaveLength(6);
    expect(notified(phone)).toHaveLength(1);
  });

  test.each([
    [10, true],
    [2, false],
  ])(
    'is read %i times in ten minutes when Data saver is %s',
    async (count, dataSaver) => {
      const phone = await startWithLogRead({
        settings: { dataSaver },
        panels: [CHARGE],
      });
      phone.portal.clearRecords();

      await pass(10 * MINUTE);

      const reads = phone.portal.requests.filter(({ path }) =>
        path.endsWith('alarm-log'),
      );
      expect(reads).toHaveLength(count);
    },
  );

  test('can be refused without stopping other alerts', async () => {
    const phone = await startWithLogRead({
      prepare: ({ portal }) => portal.answerNext('alarm-log', { status: 403 }),
    });

    await setValue(phone, LOW_VOLTAGE, 2);

    expect(phone.status()).toBe('live');
    expect(notified(phone)).toEqual([expect.stringContaining('Low voltage')]);
  });
});

describe('an alarm that comes by both routes counts once', () => {
  test('when the device is first', async () => {
    const phone = await startWithLogRead();

    await setValue(phone, LOW_VOLTAGE, 2);
    const id = raise(phone, LOGGED_LOW_VOLTAGE);
    await pass(11 * MINUTE);
    await setValue(phone, LOW_VOLTAGE, 0);
    await pass(5 * MINUTE);
    clear(phone, id);
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical', 'cleared']);
    expect(notified(phone)).toHaveLength(1);
  });

  test('when the portal is first', async () => {
    const phone = await startWithLogRead();

    raise(phone, LOGGED_LOW_VOLTAGE);
    await pass(5 * MINUTE);
    await setValue(phone, LOW_VOLTAGE, 2);
    await pass(11 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical']);
    expect(notified(phone)).toHaveLength(1);
  });

  test('when it is over before the portal’s log is read', async () => {
    const phone = await startWithLogRead();

    const id = raise(phone, LOGGED_LOW_VOLTAGE);
    await setValue(phone, LOW_VOLTAGE, 2);
    await setValue(phone, LOW_VOLTAGE, 0);
    clear(phone, id);
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical', 'cleared']);
  });

  test('when only its words tell that it is the same', async () => {
    const phone = await startWithLogRead();

    await setValue(phone, 'inverter/288/Alarms/Overload', 2);
    raise(phone, {
      description: 'Overload alarm',
      instance: 288,
      idDataAttribute: 405,
    });
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual(['critical']);
  });
});
