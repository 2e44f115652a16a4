import { localDataCleared } from '../../src/store/actions';
import { forgetPurchaseToken } from '../../src/store/purchases';
import { selectIsUnlimited } from '../../src/store/slices/entitlement';
import { PURCHASE_TOKEN } from '../../test/fakeBilling';
import { happen, startPhone } from '../../test/phone';

const startFree = () => startPhone({ login: null });
const startBought = () =>
  startPhone({
    login: null,
    prepare: ({ services }) => services.billing.buy(),
  });

const isUnlimited = phone => selectIsUnlimited(phone.state());
const secretsOf = phone => Object.values(phone.services.keystore.entries());

async function leaveAndReturn({ services: { appState } }) {
  await happen(() => appState.set(false));
  await happen(() => appState.set(true));
}

/** Starts a check that the store answers only when the result is called. */
async function startSlowCheck(phone) {
  let answer;
  jest.spyOn(phone.services.billing, 'getEntitlement').mockReturnValueOnce(
    new Promise(resolve => {
      answer = resolve;
    }),
  );
  await leaveAndReturn(phone);
  return entitlement => happen(() => answer(entitlement));
}

async function forget(phone) {
  await forgetPurchaseToken(phone.runtime);
  await phone.dispatch(localDataCleared());
}

test('a purchase is found at start', async () => {
  const phone = await startBought();

  expect(isUnlimited(phone)).toBe(true);
});

test('a purchase made elsewhere is found on return to the foreground', async () => {
  const phone = await startFree();
  await phone.services.billing.buy();

  await leaveAndReturn(phone);

  expect(isUnlimited(phone)).toBe(true);
});

test('the upgrade holds through a restart while the store cannot be reached', async () => {
  const phone = await startBought();

  await phone.restart(({ services }) => services.billing.setReachable(false));

  expect(isUnlimited(phone)).toBe(true);
  expect(secretsOf(phone)).toEqual([PURCHASE_TOKEN]);
});

test('a refund ends the upgrade and removes its token', async () => {
  const phone = await startBought();

  await happen(phone.services.billing.refund);

  expect(isUnlimited(phone)).toBe(false);
  expect(secretsOf(phone)).toEqual([]);
});

test('the purchase token is in the keystore and nowhere else', async () => {
  const phone = await startBought();

  const elsewhere = [phone.state(), phone.services.storage.entries()];
  expect(secretsOf(phone)).toEqual([PURCHASE_TOKEN]);
  expect(JSON.stringify(elsewhere)).not.toContain(PURCHASE_TOKEN);
});

test('an owner who never bought causes no write', async () => {
  const phone = await startFree();

  await leaveAndReturn(phone);

  expect(phone.services.storage.writes).toBe(0);
  expect(secretsOf(phone)).toEqual([]);
});

test('a locked keystore does not fail a purchase', async () => {
  const phone = await startFree();
  phone.services.keystore.setLocked(true);

  const outcome = await phone.runtime.purchases.buy();

  expect(outcome).toBe('purchased');
  expect(isUnlimited(phone)).toBe(true);
});

test('a slow "not bought" does not undo a purchase made meanwhile', async () => {
  const phone = await startFree();
  const answer = await startSlowCheck(phone);
  await phone.runtime.purchases.buy();

  await answer({ unlimited: false, purchaseToken: null });

  expect(isUnlimited(phone)).toBe(true);
});

describe('once the token is forgotten', () => {
  test('a return to the foreground writes nothing', async () => {
    const phone = await startBought();
    await forget(phone);

    await leaveAndReturn(phone);

    expect(phone.services.storage.entries()).toEqual({});
    expect(secretsOf(phone)).toEqual([]);
  });

  test('a check that was under way writes nothing', async () => {
    const phone = await startBought();
    const answer = await startSlowCheck(phone);
    await forget(phone);

    await answer({ unlimited: true, purchaseToken: PURCHASE_TOKEN });

    expect(phone.services.storage.entries()).toEqual({});
    expect(secretsOf(phone)).toEqual([]);
  });

  test('the next start finds the purchase again', async () => {
    const phone = await startBought();
    await forget(phone);

    await phone.restart();

    expect(isUnlimited(phone)).toBe(true);
  });
});
