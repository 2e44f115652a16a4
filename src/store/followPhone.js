import { focusManager, onlineManager } from '@tanstack/react-query';
import { SECOND } from '../config/constants';
import { dropOldReplies } from './queryClient';
import {
  activityChanged,
  networkChanged,
  tokenReadFailed,
} from './slices/session';

const KEYSTORE_RETRY_AFTER = 2 * SECOND;
const KEYSTORE_TRIES_BEFORE_TELLING = 4;

/** Tells the store and React Query when the app wakes or sleeps, and when the network changes. */
export function followPhone({
  services,
  store,
  account,
  queryClient,
  saveNow,
}) {
  let keystoreRetry = null;

  // The keystore fails now and then, and before the phone's first unlock.
  function loadTokenPatiently(tries = 1) {
    account.loadToken().catch(() => {
      if (tries === KEYSTORE_TRIES_BEFORE_TELLING) {
        store.dispatch(tokenReadFailed());
      }
      if (store.getState().session.isActive) {
        const tryAgain = () => loadTokenPatiently(tries + 1);
        keystoreRetry = setTimeout(tryAgain, KEYSTORE_RETRY_AFTER);
      }
    });
  }

  function followActivity(isActive) {
    clearTimeout(keystoreRetry);
    if (!isActive) {
      dropOldReplies(queryClient);
    }
    store.dispatch(activityChanged(isActive));
    focusManager.setFocused(isActive);
    if (isActive) {
      loadTokenPatiently();
    } else {
      saveNow();
    }
  }

  services.network.subscribe(isOnline => {
    store.dispatch(networkChanged(isOnline));
    onlineManager.setOnline(isOnline);
  });
  services.appState.subscribe(followActivity);
  followActivity(services.appState.isActive());
}
