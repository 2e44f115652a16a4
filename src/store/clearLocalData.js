import { localDataCleared } from './actions';
import { forgetPurchaseToken } from './purchases';

/**
 * Leaves the phone as a fresh install would. Rejects at the first step that
 * fails, and can then be run again.
 */
export async function clearLocalData(runtime) {
  const { account, dataMeter, queryClient, services, store, storedData } =
    runtime;

  // Without the token the feed and the polls end, so nothing new arrives.
  await account.forgetToken();
  await forgetPurchaseToken(runtime);
  await services.background.stop();
  await services.notifications.clear();
  await storedData.clear();

  // The state goes last, because the screen that shows a failure goes with it.
  dataMeter.commit(); // or its bytes would be counted, and stored, later
  store.dispatch(localDataCleared());
  queryClient.clear();
}
