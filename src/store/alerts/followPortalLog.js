import { fetchAlarmLog } from '../../api/alarmLog';
import { SECOND } from '../../config/constants';
import { observe } from '../observe';
import { selectCanWatch } from '../selectors/status';
import { portalLogRead, selectPortalLog } from '../slices/alerts';
import { selectInstallation, selectInstallationId } from '../slices/connection';
import { reviewPortalAlarms } from './portalAlarms';
import { selectPortalLogInterval } from './selectors';

// The devices get the first word, as theirs is the fresher.
const FIRST_READ_AFTER = 3 * SECOND;

/** Reads the portal's alarm log now and then, while the app is open and online. */
export function followPortalLog(runtime) {
  let stop = null;
  observe(runtime.store, selectReadingKey, key => {
    stop?.();
    stop = key && startReading(runtime);
  });
}

function selectReadingKey(state) {
  const { tokenRevision } = state.session;
  const id = selectInstallationId(state);
  return selectCanWatch(state)
    ? `${id}/${tokenRevision}/${selectPortalLogInterval(state)}`
    : null;
}

function startReading(runtime) {
  const { store, account } = runtime;
  const installation = selectInstallation(store.getState());
  const interval = selectPortalLogInterval(store.getState());
  const requests = new AbortController();
  const get = account.reader(requests.signal);
  let timer = setTimeout(read, FIRST_READ_AFTER);

  async function read() {
    const { lastId } = selectPortalLog(store.getState());
    const [{ value: log, reason: error }] = await Promise.allSettled([
      fetchAlarmLog(get, installation, lastId),
    ]);
    if (requests.signal.aborted) {
      return;
    }
    if (error?.kind === 'refused') {
      const installationId = installation.id;
      store.dispatch(portalLogRead({ installationId, isRefused: true }));
    }
    timer = setTimeout(read, interval);
    if (log) {
      reviewPortalAlarms(runtime, log);
    }
  }

  return () => {
    clearTimeout(timer);
    requests.abort();
  };
}
