import { localDataCleared } from './actions';
import { forgetPurchaseToken } from './purchases';
import { tokenRejected } from './slices/connection';

/**
 * Leaves the phone as a fresh install would. Rejects at the first step that
 * fails, and can then be run again.
 */
export async function clearLocalData(runtime) {
  const { account, dataMeter, queryClient, store } = runtime;

  await account.forgetToken();
  try {
    await clearPhone(runtime);
  } catch (error) {
    // The token has gone, so the app must not look signed in.
    store.dispatch(tokenRejected());
    throw error;
  }

  // The state goes last, because the screen that shows a failure goes with it.
  dataMeter.commit(); // or its bytes would be counted, and stored, later
  store.dispatch(localDataCleared());
  queryClient.clear();

  // The feed ran until now, and may have raised one more alert.
  await clearPhone(runtime);
}

async function clearPhone(runtime) {
  const { notifier, services, storedData } = runtime;
  await forgetPurchaseToken(runtime);
  await services.background.stop();
  await notifier.whenDelivered();
  await services.notifications.clear();
  await storedData.clear();
}
