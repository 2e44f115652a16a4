import { selectCanAskPortal } from './selectors/status';
import { selectInstallation } from './slices/connection';
import { pollingStopped } from './slices/live';
import { applyPoll, pollQuery } from './watching/polls';

/** One poll in the OS's background window. */
export async function checkInBackground(runtime) {
  const { store, account, queryClient } = runtime;
  if (!(await runtime.open())) {
    return;
  }
  await account.loadToken();
  const installation = selectInstallation(store.getState());
  if (!installation || !selectCanAskPortal(store.getState())) {
    return;
  }
  const poll = await queryClient.fetchQuery(pollQuery(runtime, installation));
  if (!store.getState().session.isActive) {
    store.dispatch(applyPoll(poll));
    store.dispatch(pollingStopped());
  }
  await runtime.saveNow();
}
