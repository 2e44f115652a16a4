import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { HOUR, MINUTE } from '../../../src/config/constants';
import {
  CHARGE,
  loggedStates,
  notified,
  setAppOpen,
  WATER,
} from '../../../test/alerts';
import { aPanel } from '../../../test/panels';
import { happen, pass, startPhone } from '../../../test/phone';

const removeTank = phone =>
  happen(() => phone.portal.removeDevice(VAN.siteId, WATER.deviceId));
const restoreTank = phone =>
  happen(() => phone.portal.restoreDevice(VAN.siteId, WATER.deviceId));
const silence = (phone, isSilent) =>
  phone.portal.silenceGateway(VAN.siteId, isSilent);

describe('a silent installation', () => {
  test('is not reported before three missed uploads', async () => {
    const phone = await startPhone({ panels: [CHARGE] });

    silence(phone, true);
    await pass(2 * MINUTE);

    expect(loggedStates(phone)).toEqual([]);
  });

  test('notifies once, and not for each of its sensors', async () => {
    const phone = await startPhone({ panels: [CHARGE, WATER], scanned: true });

    await removeTank(phone);
    silence(phone, true);
    await pass(30 * MINUTE);

    expect(notified(phone)).toEqual([
      expect.stringContaining('Installation silent'),
    ]);
  });

  test('notifies again only after it has recovered', async () => {
    const phone = await startPhone({ panels: [CHARGE] });

    for (const isSilent of [true, false, true]) {
      silence(phone, isSilent);
      await pass(6 * MINUTE);
    }

    expect(loggedStates(phone)).toEqual(['critical', 'cleared', 'critical']);
    expect(notified(phone)).toHaveLength(2);
  });
});

test.each([
  ['in airplane mode', (phone, isCut) => phone.services.network.set(!isCut)],
  ['on a dead network', (phone, isCut) => phone.portal.goOffline(isCut)],
])('a phone %s raises nothing, then or after', async (name, cut) => {
  const phone = await startPhone({ panels: [CHARGE], scanned: true });

  await happen(() => cut(phone, true));
  await pass(20 * MINUTE);
  await happen(() => cut(phone, false));
  await pass(5 * MINUTE);

  expect(loggedStates(phone)).toEqual([]);
});

describe('a sensor that disappears', () => {
  test('notifies once for all of its panels', async () => {
    const litres = aPanel({
      readingId: 'tank/20/Remaining',
      alertEnabled: true,
    });
    const phone = await startPhone({ panels: [WATER, litres], scanned: true });

    await removeTank(phone);
    await pass(15 * MINUTE);

    expect(notified(phone)).toEqual([
      expect.stringContaining('Fresh water stopped reporting'),
    ]);
  });

  test('is logged as cleared when it is back', async () => {
    const phone = await startPhone({ panels: [WATER] });
    await removeTank(phone);
    await pass(4 * MINUTE);

    await restoreTank(phone);

    expect(loggedStates(phone)).toEqual(['warning', 'cleared']);
  });

  test('is quiet when it is back within the grace', async () => {
    const phone = await startPhone({ panels: [WATER] });

    await removeTank(phone);
    await pass(2 * MINUTE);
    await restoreTank(phone);
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual([]);
  });

  test('is quiet when it came back while the app slept', async () => {
    const phone = await startPhone({ panels: [WATER] });
    await removeTank(phone);
    await setAppOpen(phone, false);

    await restoreTank(phone);
    await pass(HOUR);
    await setAppOpen(phone, true);

    expect(loggedStates(phone)).toEqual([]);
  });

  test('is noticed when it left while the app slept', async () => {
    const phone = await startPhone({ panels: [WATER] });
    await setAppOpen(phone, false);

    await removeTank(phone);
    await setAppOpen(phone, true);
    await pass(4 * MINUTE);

    expect(loggedStates(phone)).toEqual(['warning']);
  });

  test('is noticed while polling', async () => {
    const phone = await startPhone({ panels: [WATER], scanned: true });
    await happen(() => phone.portal.blockBroker());

    await removeTank(phone);
    await pass(6 * MINUTE);

    expect(loggedStates(phone)).toEqual(['warning']);
  });

  test('is noticed under Data saver', async () => {
    const phone = await startPhone({
      panels: [CHARGE, WATER],
      settings: { dataSaver: true },
    });

    await removeTank(phone);
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual(['warning']);
  });

  test('is quiet when no alert depends on it', async () => {
    const phone = await startPhone({
      panels: [{ ...WATER, alertEnabled: false }],
    });

    await removeTank(phone);
    await pass(5 * MINUTE);

    expect(loggedStates(phone)).toEqual([]);
  });
});

describe('a rejected token', () => {
  async function startRejected() {
    const phone = await startPhone({
      login: LOGINS.several,
      site: VAN,
      panels: [CHARGE],
    });
    phone.portal.rejectTokens();
    await pass(MINUTE);
    return phone;
  }

  test('notifies once, whichever installation is chosen next', async () => {
    const phone = await startRejected();

    await phone.choose(BOAT);

    expect(notified(phone)).toEqual([
      expect.stringContaining('Access token rejected'),
    ]);
  });

  test('is not repeated by a restart', async () => {
    const phone = await startRejected();
    await phone.choose(BOAT);

    await phone.restart();

    expect(notified(phone)).toEqual([]);
  });

  test('is logged as cleared by a new sign-in', async () => {
    const phone = await startRejected();

    phone.portal.rejectTokens(false);
    await happen(() => phone.runtime.account.signIn(LOGINS.several));

    expect(loggedStates(phone)).toEqual(['critical', 'cleared']);
  });
});
