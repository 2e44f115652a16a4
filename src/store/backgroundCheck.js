import { fetchAlarmLog } from '../api/alarmLog';
import { SECOND } from '../config/constants';
import { reviewPortalAlarms } from './alerts/portalAlarms';
import { observe } from './observe';
import { backgroundChecked } from './slices/alertDelivery';
import { selectPortalLog } from './slices/alerts';
import { selectInstallation, selectInstallationId } from './slices/connection';
import { pollingStopped } from './slices/live';
import { applyPoll, pollKey, pollOnce } from './watching/polls';

// The OS's window is about 30 s. The last seconds are for notifying and saving.
const ASK_FOR = 20 * SECOND;
const FINISH_WITHIN = 24 * SECOND;

/**
 * The task for the OS's background window. It ends in time, and never rejects.
 *
 * Android runs no timer for an app that is out of view but not closed. There a
 * retry never comes, and only the abort of `windowSignal` ends the wait for it.
 */
export function createBackgroundCheck(runtime) {
  let lastRequests = null;

  return async function checkInBackground(windowSignal) {
    // The OS may have frozen the last check halfway.
    lastRequests?.abort();
    const requests = new AbortController();
    lastRequests = requests;
    const isLatest = () => requests === lastRequests;
    windowSignal?.addEventListener('abort', () => requests.abort());

    const timers = [setTimeout(() => requests.abort(), ASK_FOR)];
    const timeIsUp = new Promise(resolve => {
      timers.push(setTimeout(resolve, FINISH_WITHIN));
    });
    const done = Promise.allSettled([check(runtime, requests, isLatest)]);
    await Promise.race([done, timeIsUp]);
    timers.forEach(timer => clearTimeout(timer));
  };
}

// The open app watches for itself.
const selectUnattendedId = state =>
  state.session.isActive ? null : selectInstallationId(state);

async function check(runtime, requests, isLatest) {
  const { store, notifier } = runtime;
  if (!(await runtime.open()) || !selectUnattendedId(store.getState())) {
    return;
  }

  const installation = selectInstallation(store.getState());
  let isNeeded = true;
  const stopObserving = observe(store, selectUnattendedId, id => {
    if (id !== installation.id) {
      isNeeded = false;
      requests.abort();
    }
  });
  const replies = await ask(runtime, installation, requests.signal);
  stopObserving();

  if (isNeeded && isLatest()) {
    judge(runtime, installation, replies);
    await Promise.all([notifier.whenDelivered(), runtime.saveNow()]);
  }
}

/** Resolves to `{poll, alarmLog}`, without those that could not be had. */
async function ask(runtime, installation, signal) {
  const { store, account } = runtime;
  try {
    await account.loadToken();
  } catch {
    // The keystore is locked until the phone's first unlock.
    return {};
  }
  const get = account.reader(signal);
  const [poll, alarmLog] = await Promise.allSettled([
    pollOnce(runtime, installation, signal),
    fetchAlarmLog(get, installation, selectPortalLog(store.getState()).lastId),
  ]);
  return { poll: poll.value, alarmLog: alarmLog.value };
}

function judge(runtime, installation, { poll, alarmLog }) {
  const { store, queryClient } = runtime;
  if (poll) {
    queryClient.setQueryData(pollKey(installation), poll);
    store.dispatch(applyPoll(poll));
  }
  if (alarmLog) {
    reviewPortalAlarms(runtime, alarmLog);
  }
  // Nobody keeps these values current from here on.
  store.dispatch(pollingStopped());
  store.dispatch(
    backgroundChecked({
      installationId: installation.id,
      at: Date.now(),
      succeeded: Boolean(poll),
    }),
  );
}
