import { LOGINS } from '../../dev/logins';
import { BOAT, VAN } from '../../dev/portal';
import { MINUTE, SECOND } from '../../src/config/constants';
import { selectPanels } from '../../src/store/slices/dashboards';
import { aPanel } from '../../test/panels';
import {
  happen,
  pass,
  restartWithoutKeystore,
  startPhone,
} from '../../test/phone';

const CHARGE = 'battery/256/Soc';
const panels = [aPanel()];

describe('a token that is rejected later', () => {
  async function startRejectedPhone() {
    const phone = await startPhone({ panels });
    phone.portal.rejectTokens();
    await happen(() => phone.portal.dropSockets());
    return phone;
  }

  test('is marked', async () => {
    const phone = await startRejectedPhone();

    expect(phone.state().connection.status).toBe('rejected');
  });

  test('leaves the dashboard as it was', async () => {
    const phone = await startRejectedPhone();

    expect(selectPanels(phone.state())).toHaveLength(1);
  });

  test('is not sent again', async () => {
    const { portal } = await startRejectedPhone();
    portal.rejectTokens(false);
    portal.clearRecords();

    await pass(10 * MINUTE);

    expect(portal.requests).toEqual([]);
    expect(portal.openConnections()).toBe(0);
  });

  test('is replaced by signing in again', async () => {
    const phone = await startRejectedPhone();
    phone.portal.rejectTokens(false);

    await happen(() => phone.runtime.account.signIn(LOGINS.one));

    expect(phone.status()).toBe('live');
  });
});

test('a 401 that "current user" does not confirm leaves the token in use', async () => {
  const phone = await startPhone({ panels });
  phone.portal.answerNext('system-overview', { status: 401 });

  await happen(() => phone.portal.blockBroker());

  expect(phone.state().connection.status).toBe('ok');
  expect(phone.status()).toBe('polling');
});

describe('the keystore', () => {
  test('that fails once at launch is asked again', async () => {
    const phone = await startPhone({ panels });

    await phone.restart(({ services }) => services.keystore.failNextRead());
    await pass(3 * SECOND);

    expect(phone.status()).toBe('live');
  });

  test('that keeps failing makes the status Stale', async () => {
    const phone = await startPhone({ panels });

    await restartWithoutKeystore(phone);

    expect(phone.status()).toBe('stale');
  });

  test('that keeps failing is named as the reason why a request fails', async () => {
    const phone = await startPhone({ panels });

    await restartWithoutKeystore(phone);

    await expect(phone.scan()).rejects.toThrow(/could not read/);
  });

  test('that works again brings the feed back without a sign-in', async () => {
    const phone = await startPhone({ panels });
    await restartWithoutKeystore(phone);

    phone.services.keystore.setLocked(false);
    await pass(3 * SECOND);

    expect(phone.status()).toBe('live');
  });

  test('whose entry is damaged takes a new sign-in', async () => {
    const phone = await startPhone({ panels });
    await phone.restart(({ services }) => {
      services.keystore.get = () => Promise.reject(new Error('Bad padding'));
    });
    await pass(10 * SECOND);

    await happen(() => phone.runtime.account.signIn(LOGINS.one));

    expect(phone.status()).toBe('live');
  });

  test('loses a token that outlived the app’s data', async () => {
    const phone = await startPhone();

    await phone.restart(({ services }) => services.storage.clear());

    expect(phone.services.keystore.entries()).toEqual({});
  });

  test('with no token, as on a new phone, asks for a sign-in and keeps the dashboard', async () => {
    const phone = await startPhone({ panels });

    await phone.restart(({ services }) =>
      services.keystore.remove('portalToken'),
    );

    expect(phone.state().connection.status).toBe('rejected');
    expect(selectPanels(phone.state())).toHaveLength(1);
  });
});

describe('switching installation', () => {
  const startOnVan = () =>
    startPhone({ login: LOGINS.several, site: VAN, panels });

  test('shows neither the panels nor the values of the first', async () => {
    const phone = await startOnVan();

    await phone.choose(BOAT);

    expect(selectPanels(phone.state())).toEqual([]);
    expect(phone.reading(CHARGE).value).toBeNull();
  });

  test('leaves one connection, to the second', async () => {
    const phone = await startOnVan();

    await phone.choose(BOAT);

    expect(phone.portal.openConnections()).toBe(1);
    expect(phone.portal.subscriptions().join()).not.toContain(VAN.portalId);
  });

  test('and back finds the first dashboard again', async () => {
    const phone = await startOnVan();
    await phone.choose(BOAT);

    await phone.choose(VAN);

    expect(selectPanels(phone.state())).toHaveLength(1);
  });
});
