import { VAN } from '../../../dev/portal';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { deletePanel } from '../../../src/utils/dashboardEdits';
import { isListed } from '../../../src/utils/readingId';
import { aPanel } from '../../../test/panels';
import { happen, pass, START_TIME, startPhone } from '../../../test/phone';

const CHARGE = 'battery/256/Soc';
const WATER = 'tank/20/Level';
const panels = [aPanel(), aPanel({ id: 'water', readingId: WATER })];
const { siteId, portalId } = VAN;

const fullRequests = portal =>
  portal.published.filter(({ topic }) => topic === `R/${portalId}/keepalive`);

test('a changed value arrives live', async () => {
  const phone = await startPhone({ panels });

  await happen(() => phone.portal.setValue(siteId, CHARGE, 41));

  expect(phone.status()).toBe('live');
  expect(phone.reading(CHARGE)).toMatchObject({
    value: 41,
    presence: 'current',
  });
});

test('a burst of changes is stored in a few batches', async () => {
  const phone = await startPhone({ panels });
  const stored = new Set();
  phone.runtime.store.subscribe(() => stored.add(phone.reading(CHARGE).value));

  for (let value = 1; value <= 50; value += 1) {
    phone.portal.setValue(siteId, CHARGE, value);
    await pass(20);
  }
  await pass();

  expect(stored.size).toBeLessThanOrEqual(7);
  expect(phone.reading(CHARGE).value).toBe(50);
});

test('a deleted panel’s reading is no longer subscribed', async () => {
  const phone = await startPhone({ panels });

  await phone.dispatch(editDashboard(old => deletePanel(old, 'water')));

  expect(phone.portal.subscriptions()).toContain(`N/${portalId}/${CHARGE}`);
  expect(phone.portal.subscriptions()).not.toContain(`N/${portalId}/${WATER}`);
});

describe('what twenty panels publish in five minutes', () => {
  async function publishedByOpenDashboard() {
    const readingIds = Object.keys(VAN.readings).filter(isListed).slice(0, 20);
    const phone = await startPhone({
      panels: readingIds.map(readingId => aPanel({ readingId })),
    });
    await phone.restart(({ portal }) => portal.clearRecords());
    await pass(5 * MINUTE);
    return phone.portal;
  }

  test('holds one full request', async () => {
    const portal = await publishedByOpenDashboard();

    expect(fullRequests(portal)).toHaveLength(1);
  });

  test('is otherwise keepalives that suppress a republish', async () => {
    const { published } = await publishedByOpenDashboard();

    expect(published.slice(1)).toEqual(
      Array(10).fill({
        topic: `R/${portalId}/system/0/Serial`,
        payload: '{"keepalive-options":["suppress-republish"]}',
      }),
    );
  });
});

test('a gateway that has been off for days is Stale, though its serial arrives', async () => {
  const phone = await startPhone({
    panels,
    prepare({ portal }) {
      portal.silenceGateway(siteId);
      portal.setLastUpload(siteId, START_TIME - 3 * DAY);
    },
  });
  const statuses = new Set();
  phone.runtime.store.subscribe(() => statuses.add(phone.status()));

  await pass(2 * MINUTE);

  expect([...statuses]).toEqual(['connecting', 'stale']);
  expect(phone.reading(CHARGE).presence).toBe('outOfDate');
});

test('a gateway that falls silent leaves Live within 30 s', async () => {
  const phone = await startPhone({ panels });

  phone.portal.silenceGateway(siteId);
  await pass(30 * SECOND);

  expect(phone.status()).not.toBe('live');
});

test.each([10 * SECOND, 2 * MINUTE])(
  'a tank that fell during a gap of %d ms is right once the gateway is back',
  async gap => {
    const { portal, reading } = await startPhone({ panels });
    portal.setValue(siteId, WATER, 60);
    await pass(5 * SECOND);

    portal.silenceGateway(siteId);
    portal.setValue(siteId, WATER, 20);
    await pass(gap);

    portal.silenceGateway(siteId, false);
    await pass(35 * SECOND);

    expect(reading(WATER)).toMatchObject({ value: 20, measuredAt: null });
  },
);

test('a value that does not change for an hour stays current', async () => {
  const readingId = 'tank/21/Level';
  const phone = await startPhone({ panels: [aPanel({ readingId })] });
  phone.portal.setValue(siteId, readingId, 80);

  await pass(HOUR);

  expect(phone.status()).toBe('live');
  expect(phone.reading(readingId)).toMatchObject({
    value: 80,
    presence: 'current',
  });
});

test('a device that vanishes is unavailable, while the rest stay live', async () => {
  const phone = await startPhone({ panels });

  await happen(() => phone.portal.removeDevice(siteId, 'tank/20'));

  expect(phone.reading(WATER)).toMatchObject({
    value: null,
    presence: 'unavailable',
  });
  expect(phone.reading(CHARGE).presence).toBe('current');
});

test('a device that returns shows its value with no rescan', async () => {
  const phone = await startPhone({ panels });
  await happen(() => phone.portal.removeDevice(siteId, 'tank/20'));

  await happen(() => phone.portal.restoreDevice(siteId, 'tank/20'));

  expect(phone.reading(WATER)).toMatchObject({
    value: 68,
    presence: 'current',
  });
});

test('a device that vanished while the app was closed is not shown as live', async () => {
  const phone = await startPhone({ panels });

  await phone.restart(({ portal }) => portal.removeDevice(siteId, 'tank/20'));

  expect(phone.status()).toBe('live');
  expect(phone.reading(WATER)).toMatchObject({
    value: 68,
    presence: 'outOfDate',
  });
});

test.each(['{"value":', '<html>', 'null', '{"value":[1]}', '{"value":1e999}'])(
  'the payload %s empties only its own reading',
  async payload => {
    const phone = await startPhone({ panels });

    await happen(() => phone.portal.sendRaw(siteId, WATER, payload));

    expect(phone.reading(WATER).value).toBeNull();
    expect(phone.reading(CHARGE)).toMatchObject({
      value: 82,
      presence: 'current',
    });
  },
);

test('the feed still comes back after an hour of refusals', async () => {
  const phone = await startPhone({ panels });
  phone.portal.blockBroker();
  await pass(HOUR);

  phone.portal.blockBroker(false);
  await pass(31 * SECOND);

  expect(phone.status()).toBe('live');
});

describe('in the background', () => {
  test('no socket is open and no timer runs', async () => {
    const phone = await startPhone({ panels });

    await happen(() => phone.services.appState.set(false));
    phone.portal.stop();

    expect(phone.portal.openConnections()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('values go grey, and stay so until they are confirmed again', async () => {
    const phone = await startPhone({ panels });
    await happen(() => phone.services.appState.set(false));
    await pass(5 * MINUTE);

    phone.services.appState.set(true);

    expect(phone.status()).toBe('connecting');
    expect(phone.reading(CHARGE).presence).toBe('outOfDate');
  });

  test('a socket that died is replaced by one new one on return', async () => {
    const phone = await startPhone({ panels });
    phone.portal.dropSockets({ silently: true });
    await happen(() => phone.services.appState.set(false));
    await pass(5 * MINUTE);

    await happen(() => phone.services.appState.set(true));

    expect(phone.status()).toBe('live');
    expect(phone.portal.openConnections()).toBe(1);
  });
});

describe('firmware before 3.20', () => {
  const prepare = ({ portal }) => portal.setOldFirmware(siteId);

  test('stays Live with unchanging values and no heartbeat', async () => {
    const phone = await startPhone({ panels, prepare });
    const statuses = new Set();
    phone.runtime.store.subscribe(() => statuses.add(phone.status()));

    await pass(5 * MINUTE);

    expect([...statuses]).toEqual(['live']);
  });

  test('does not pass off a retained value as current', async () => {
    const phone = await startPhone({ panels, prepare });

    await phone.restart(({ portal }) => portal.silenceGateway(siteId));

    expect(phone.reading(CHARGE).presence).toBe('outOfDate');
  });

  test('catches up with a change that a short gap hid', async () => {
    const { portal, reading } = await startPhone({ panels, prepare });
    portal.silenceGateway(siteId);
    portal.setValue(siteId, WATER, 20);
    await pass(5 * SECOND);

    portal.silenceGateway(siteId, false);
    await pass(20 * SECOND);

    expect(reading(WATER).value).toBe(20);
  });
});
