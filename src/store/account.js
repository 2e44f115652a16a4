import { fetchInstallations, fetchUser } from '../api/account';
import { endpoints } from '../api/endpoints';
import { PortalError } from '../api/PortalError';
import { selectCanAskPortal, selectTokenProblem } from './selectors/status';
import { signedIn, tokenRejected } from './slices/connection';
import { tokenLoaded } from './slices/session';

const TOKEN_NAME = 'portalToken';

/** Holds the token, out of the store, and asks the portal with it. */
export function createAccount({
  services,
  store,
  storedData,
  dataMeter,
  queryClient,
}) {
  const { keystore, notifications, portal } = services;
  let token = null;
  // Counts the accounts that have left, so that their late replies are dropped.
  let departures = 0;

  function readerFor(someToken, signal) {
    const departuresBefore = departures;
    return async (path, params) => {
      const reply = await portal.get(path, {
        token: someToken,
        params,
        signal,
      });
      if (departures !== departuresBefore) {
        throw new Error('The account was changed during the request');
      }
      dataMeter.add(reply.bytes);
      return reply;
    };
  }

  /** The `get(path, params)` that the functions in api/ take. */
  function reader(signal) {
    return async (path, params) => {
      if (selectTokenProblem(store.getState()) === 'unreadable') {
        throw new PortalError('tokenUnreadable');
      }
      if (!token || !selectCanAskPortal(store.getState())) {
        throw new PortalError('rejected');
      }
      const usedToken = token;
      const get = readerFor(usedToken, signal);
      try {
        return await get(path, params).catch(error => confirm(error, get));
      } catch (error) {
        if (error.kind === 'rejected' && usedToken === token) {
          store.dispatch(tokenRejected());
        }
        throw error;
      }
    };
  }

  async function signIn({ email, token: typedToken }) {
    const get = readerFor(typedToken);
    const user = await fetchUser(get);
    // The portal ignores the e-mail, but the broker needs the right one.
    if (user.email.toLowerCase() !== email.toLowerCase()) {
      throw new PortalError('rejected');
    }
    const installations = await fetchInstallations(get, user.userId);
    await keystore.set(TOKEN_NAME, typedToken).catch(() => {
      throw new Error('This phone could not store the token – try again');
    });

    const { userId } = store.getState().connection;
    if (userId !== null && userId !== user.userId) {
      leaveAccount();
    }
    token = typedToken;
    store.dispatch(signedIn({ ...user, installations, at: Date.now() }));
    await storedData.save();
  }

  // What an account stored is keyed by its user id, and stays for its return.
  function leaveAccount() {
    departures += 1;
    queryClient.clear();
    notifications.clear().catch(() => {
      // A notification that stays is no reason to refuse the sign-in.
    });
  }

  /** Takes the token from the keystore. Rejects while the keystore is locked. */
  async function loadToken() {
    if (token) {
      return;
    }
    // On iOS a keystore entry outlives the app that made it.
    if (store.getState().connection.userId === null) {
      await keystore.remove(TOKEN_NAME);
      return;
    }
    const stored = await keystore.get(TOKEN_NAME);
    if (!token) {
      token = stored;
      store.dispatch(stored ? tokenLoaded() : tokenRejected());
    }
  }

  /** Rejects while the keystore is locked. */
  async function forgetToken() {
    await keystore.remove(TOKEN_NAME);
    token = null;
    departures += 1;
  }

  return { reader, signIn, loadToken, forgetToken, getToken: () => token };
}

// Some endpoints answer 401 to a good token, so "current user" decides.
async function confirm(error, get) {
  if (error.kind !== 'rejected') {
    throw error;
  }
  await get(endpoints.currentUser);
  throw new PortalError('refused');
}
