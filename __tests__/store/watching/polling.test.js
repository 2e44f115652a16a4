import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import { selectMeasuredAt } from '../../../src/store/selectors/status';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { savePanel } from '../../../src/utils/dashboardEdits';
import { aPanel } from '../../../test/panels';
import { happen, pass, START_TIME, startPhone } from '../../../test/phone';

const CHARGE = 'battery/256/Soc';
const BUSY_FOR_A_MINUTE = { status: 429, headers: { 'retry-after': '60' } };
const { siteId } = VAN;

const countRequests = (portal, part) =>
  portal.requests.filter(({ path }) => path.includes(part)).length;

async function startPollingPhone(options) {
  const phone = await startPhone({ panels: [aPanel()], ...options });
  await happen(() => phone.portal.blockBroker());
  return phone;
}

test('nothing is polled while the feed is live', async () => {
  const { portal } = await startPhone({ panels: [aPanel()] });

  await pass(5 * MINUTE);

  expect(countRequests(portal, 'system-overview')).toBe(0);
});

test('a closed socket is followed by a poll at once', async () => {
  const phone = await startPollingPhone();

  expect(phone.status()).toBe('polling');
  expect(phone.reading(CHARGE).presence).toBe('current');
});

test.each([10, 30, 60])(
  'polls come every %d s when set so',
  async pollSeconds => {
    const { portal } = await startPollingPhone({ settings: { pollSeconds } });
    portal.clearRecords();

    await pass(3 * MINUTE);

    expect(countRequests(portal, 'system-overview')).toBe(180 / pollSeconds);
  },
);

test('a poll follows at once though the clock was set back since the last', async () => {
  const phone = await startPollingPhone();
  await happen(() => phone.services.appState.set(false));
  jest.setSystemTime(Date.now() - HOUR);
  phone.portal.clearRecords();

  await happen(() => phone.services.appState.set(true));

  expect(countRequests(phone.portal, 'system-overview')).toBe(1);
});

test('polling stops when the broker returns', async () => {
  const { portal, status } = await startPollingPhone();
  portal.blockBroker(false);
  await pass(5 * SECOND);
  portal.clearRecords();

  await pass(5 * MINUTE);

  expect(status()).toBe('live');
  expect(countRequests(portal, 'system-overview')).toBe(0);
});

test('values are not downloaded again when nothing was uploaded', async () => {
  const { portal } = await startPollingPhone({
    prepare: phone => phone.portal.setLastUpload(siteId, START_TIME),
  });

  await pass(2 * MINUTE);

  expect(countRequests(portal, 'diagnostics')).toBe(1);
});

test('a polled value does not replace a newer live one', async () => {
  const phone = await startPhone({ panels: [aPanel()] });
  await happen(() => phone.portal.sendRaw(siteId, CHARGE, '{"value":50}'));

  await happen(() => phone.portal.blockBroker());

  expect(phone.reading(CHARGE)).toMatchObject({
    value: 50,
    presence: 'current',
  });
});

test('a reading that the portal does not log goes grey while polling', async () => {
  const readingId = 'battery/256/Dc/0/Power';

  const phone = await startPollingPhone({ panels: [aPanel({ readingId })] });

  expect(phone.reading(readingId).presence).toBe('outOfDate');
});

test('a panel added while polling gets its value with no request', async () => {
  const phone = await startPollingPhone();
  const readingId = 'tank/20/Level';
  phone.portal.clearRecords();

  await phone.dispatch(
    editDashboard(old => savePanel(old, aPanel({ readingId }))),
  );

  expect(phone.reading(readingId)).toMatchObject({
    value: 68,
    presence: 'current',
  });
  expect(countRequests(phone.portal, 'diagnostics')).toBe(0);
});

test('the portal’s GPS, always number 0, feeds the broker’s GPS panel', async () => {
  const readingId = 'gps/1/Position/Latitude';
  const phone = await startPollingPhone({
    scanned: true,
    panels: [aPanel({ readingId })],
  });

  phone.portal.setValue(siteId, readingId, 48.5);
  await pass(30 * SECOND);

  expect(phone.reading(readingId).value).toBe(48.5);
});

test.each(['tank/20/Level', 'battery/279/Soc', 'solarcharger/278/Yield/Power'])(
  'an account that is refused diagnostics still polls %s',
  async readingId => {
    const phone = await startPollingPhone({
      login: LOGINS.monitorOnly,
      panels: [aPanel({ readingId })],
    });

    phone.portal.setValue(BOAT.siteId, readingId, 33);
    await pass(30 * SECOND);

    expect(phone.reading(readingId)).toMatchObject({
      value: 33,
      presence: 'current',
    });
  },
);

describe('a reading that only the portal has', () => {
  const LATITUDE = 'gps/0/Position/Latitude';

  async function startWithPortalGps() {
    const phone = await startPhone({
      panels: [aPanel({ readingId: LATITUDE })],
    });
    const record = {
      dbusServiceType: 'gps',
      instance: 0,
      dbusPath: '/Position/Latitude',
      rawValue: 48.5,
      timestamp: START_TIME / SECOND,
    };
    const body = { records: [record], num_records: 1 };
    phone.portal.removeDevice(siteId, 'gps/1');
    phone.portal.answerNext('diagnostics', { body }, Infinity);
    await phone.scan();
    return phone;
  }

  test('is polled beside the live feed', async () => {
    const phone = await startWithPortalGps();

    expect(phone.status()).toBe('live');
    expect(phone.reading(LATITUDE).value).toBe(48.5);
  });

  test('shows its age', async () => {
    const phone = await startWithPortalGps();

    expect(phone.reading(LATITUDE).measuredAt).toBe(START_TIME);
  });
});

describe('Stale', () => {
  test('follows three missed uploads, though every poll succeeds', async () => {
    const phone = await startPollingPhone();

    phone.portal.silenceGateway(siteId);
    await pass(4 * MINUTE);

    expect(phone.status()).toBe('stale');
    expect(phone.reading(CHARGE).presence).toBe('outOfDate');
  });

  test('follows a poll whose retries are spent', async () => {
    const phone = await startPollingPhone();

    phone.portal.answerNext('system-overview', { status: 500 }, 3);
    await pass(35 * SECOND);

    expect(phone.status()).toBe('stale');
  });

  test('follows three intervals spent waiting out a 429', async () => {
    const phone = await startPollingPhone({ settings: { pollSeconds: 10 } });

    phone.portal.answerNext('system-overview', BUSY_FOR_A_MINUTE);
    await pass(31 * SECOND);

    expect(phone.status()).toBe('stale');
  });

  test('ends "Connecting" when the first poll waits for three intervals', async () => {
    const phone = await startPollingPhone({
      settings: { pollSeconds: 10 },
      prepare: ({ portal }) =>
        portal.answerNext('system-overview', BUSY_FOR_A_MINUTE),
    });

    await pass(31 * SECOND);

    expect(phone.status()).toBe('stale');
  });

  test('ends with the next good poll', async () => {
    const phone = await startPollingPhone();
    phone.portal.answerNext('system-overview', { status: 500 }, 3);
    await pass(35 * SECOND);

    await pass(30 * SECOND);

    expect(phone.status()).toBe('polling');
  });

  test('is not hidden by a phone clock that is a day behind', async () => {
    const phone = await startPollingPhone({
      portalOptions: { now: () => Date.now() + DAY },
      prepare: ({ portal }) => portal.setLastUpload(siteId, START_TIME),
    });

    expect(phone.status()).toBe('stale');
  });
});

test('a phone clock that is a day ahead does not make fresh uploads look old', async () => {
  const phone = await startPollingPhone({
    portalOptions: { now: () => Date.now() - DAY },
  });

  expect(phone.status()).toBe('polling');
});

test('with neither broker nor portal in reach the app is Offline', async () => {
  const phone = await startPhone({ panels: [aPanel()] });

  await happen(() => phone.portal.goOffline());

  expect(phone.status()).toBe('offline');
});

test('the last update is when the data was measured, not fetched', async () => {
  const phone = await startPhone({
    prepare({ portal }) {
      portal.blockBroker();
      portal.setLastUpload(siteId, START_TIME - 5 * HOUR);
    },
  });

  expect(selectMeasuredAt(phone.state())).toBe(START_TIME - 5 * HOUR);
});
