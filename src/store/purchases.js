import { observe } from './observe';
import { entitlementVerified, selectIsUnlimited } from './slices/entitlement';

const TOKEN_NAME = 'purchaseToken';

/**
 * Gives the runtime its `purchases`, and asks the app store about the upgrade
 * whenever the app comes to the front or the store announces a change.
 */
export function followEntitlement(runtime) {
  const { store, services } = runtime;
  const purchases = createPurchases(runtime);
  runtime.purchases = purchases;

  services.billing.onChange(purchases.verify);
  observe(
    store,
    state => state.session.isActive,
    isActive => isActive && purchases.verify(),
  );
}

/**
 * Removes the purchase token, and stores nothing about the upgrade again until
 * the app next starts, or the owner buys or restores it. Rejects while the
 * keystore is locked.
 */
export function forgetPurchaseToken({ purchases, services }) {
  // There are no `purchases` when the stored data could not be opened.
  purchases?.suspend();
  return services.keystore.remove(TOKEN_NAME);
}

function createPurchases({ store, services: { billing, keystore } }) {
  let isSuspended = false;
  // Only the answer to the latest question counts: a slow "not bought" must
  // not undo a purchase made meanwhile.
  let latestQuestion = 0;

  async function accept({ unlimited, purchaseToken }) {
    latestQuestion += 1;
    isSuspended = false;
    if (unlimited || selectIsUnlimited(store.getState())) {
      store.dispatch(entitlementVerified({ unlimited, at: Date.now() }));
    }
    try {
      await keepToken(purchaseToken);
    } catch {
      // The upgrade holds without its token, and the next check stores it.
    }
  }

  async function keepToken(purchaseToken) {
    if (purchaseToken) {
      await keystore.set(TOKEN_NAME, purchaseToken);
    } else if (await keystore.get(TOKEN_NAME)) {
      await keystore.remove(TOKEN_NAME);
    }
  }

  async function verify() {
    if (isSuspended) {
      return;
    }
    latestQuestion += 1;
    const question = latestQuestion;
    // A store that cannot be reached changes nothing.
    const answer = await billing.getEntitlement().catch(() => null);
    if (answer && question === latestQuestion) {
      await accept(answer);
    }
  }

  /** Resolves to 'purchased', 'cancelled' or 'pending'. Rejects on a failure. */
  async function buy() {
    const { outcome, purchaseToken } = await billing.buy();
    if (outcome === 'purchased') {
      await accept({ unlimited: true, purchaseToken });
    } else if (outcome === 'pending') {
      isSuspended = false;
    }
    return outcome;
  }

  /** Resolves to 'restored' or 'notFound'. Rejects when the store cannot tell. */
  async function restore() {
    const answer = await billing.restore();
    await accept(answer);
    return answer.unlimited ? 'restored' : 'notFound';
  }

  function suspend() {
    latestQuestion += 1;
    isSuspended = true;
  }

  return { verify, buy, restore, suspend };
}
