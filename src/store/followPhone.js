import { focusManager, onlineManager } from '@tanstack/react-query';
import { SECOND } from '../config/constants';
import { dropOldReplies } from './queryClient';
import { activityChanged, networkChanged } from './slices/session';

const KEYSTORE_RETRY_AFTER = 2 * SECOND;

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
  function loadTokenPatiently() {
    account.loadToken().catch(() => {
      if (store.getState().session.isActive) {
        keystoreRetry = setTimeout(loadTokenPatiently, KEYSTORE_RETRY_AFTER);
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
