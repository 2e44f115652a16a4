import { LOGINS } from '../../dev/logins';
import { VAN } from '../../dev/portal';
import { endpoints } from '../../src/api/endpoints';
import { MINUTE, SECOND } from '../../src/config/constants';
import { clearLocalData } from '../../src/store/clearLocalData';
import { selectPanels } from '../../src/store/slices/dashboards';
import { aPanel } from '../../test/panels';
import { happen, pass, startPhone } from '../../test/phone';

const CHARGE = 'battery/256/Soc';
const NOTHING = {
  records: [],
  secrets: [],
  replies: [],
  notifications: [],
  hasBackgroundTask: false,
};

const tracesOn = ({ services, runtime }) => ({
  records: Object.keys(services.storage.entries()),
  secrets: Object.keys(services.keystore.entries()),
  replies: runtime.queryClient.getQueriesData({}),
  notifications: [...services.notifications.shown],
  hasBackgroundTask: services.background.isScheduled(),
});

async function startUsedPhone() {
  const phone = await startPhone({
    scanned: true,
    settings: { weatherEnabled: true },
    panels: [aPanel({ warnLow: 30, alertEnabled: true })],
  });
  await happen(() => phone.runtime.purchases.buy());
  await happen(() => phone.portal.setValue(VAN.siteId, CHARGE, 28));
  await happen(() => phone.portal.dropSockets()); // which leaves a poll
  await pass(90 * SECOND);
  return phone;
}

async function clear(phone) {
  const [{ status }] = await Promise.allSettled([
    clearLocalData(phone.runtime),
    pass(),
  ]);
  return status;
}

test('a phone in use has every kind of trace that clearing must remove', async () => {
  const traces = tracesOn(await startUsedPhone());

  for (const kind of Object.keys(NOTHING)) {
    expect(traces[kind]).not.toEqual(NOTHING[kind]);
  }
});

describe('clearing local data leaves nothing', () => {
  test('at once', async () => {
    const phone = await startUsedPhone();

    await clear(phone);

    expect(tracesOn(phone)).toEqual(NOTHING);
    expect(phone.portal.openConnections()).toBe(0);
  });

  test('minutes later, after the app has slept and woken', async () => {
    const phone = await startUsedPhone();
    await clear(phone);

    await pass(2 * MINUTE);
    await happen(() => phone.services.appState.set(false));
    await happen(() => phone.runtime.checkInBackground());
    await happen(() => phone.services.appState.set(true));

    expect(tracesOn(phone)).toEqual(NOTHING);
  });

  test.each([
    ['a poll', async ({ portal }) => portal.blockBroker()],
    ['a sign-in', ({ runtime }) => runtime.account.signIn(LOGINS.several)],
    [
      'a request that cannot be aborted',
      ({ runtime }) => runtime.account.reader()(endpoints.currentUser),
    ],
  ])('with %s in flight', async (_, start) => {
    const phone = await startUsedPhone();
    phone.portal.answerNext('/', { delayMs: 5 * SECOND }, Infinity);
    await happen(() => Promise.allSettled([start(phone)]));

    await clear(phone);
    await pass(MINUTE);
    await happen(() => phone.services.appState.set(false));

    expect(tracesOn(phone)).toEqual(NOTHING);
  });

  test('of an alert that is raised while the storage is being cleared', async () => {
    const phone = await startPhone({
      panels: [aPanel({ warnLow: 30, alertEnabled: true })],
    });
    const slowly = () => new Promise(done => setTimeout(done, 5 * SECOND));
    jest.spyOn(phone.services.storage, 'clear').mockImplementationOnce(slowly);
    await happen(() => clearLocalData(phone.runtime));

    phone.portal.setValue(VAN.siteId, CHARGE, 28);
    await pass(10 * SECOND);

    expect(tracesOn(phone)).toEqual(NOTHING);
  });
});

test('a locked keystore stops the clearing before anything is lost', async () => {
  const phone = await startUsedPhone();
  phone.services.keystore.setLocked(true);

  expect(await clear(phone)).toBe('rejected');
  expect(phone.status()).toBe('live');
  expect(selectPanels(phone.state())).toHaveLength(1);
});

test('a failure after the token has gone leaves no value looking current', async () => {
  const phone = await startUsedPhone();
  phone.services.storage.failWrites();

  expect(await clear(phone)).toBe('rejected');
  expect(phone.reading(CHARGE).presence).toBe('outOfDate');
});
