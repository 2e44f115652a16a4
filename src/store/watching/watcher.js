import { observe } from '../observe';
import { selectCanWatch } from '../selectors/status';
import { selectInstallation } from '../slices/connection';
import { watchInstallation } from './watchInstallation';

/**
 * Runs one watch while the app is open, online and signed in, and starts it
 * afresh when anything that it was started with changes.
 */
export function createWatcher(runtime) {
  const { store } = runtime;
  let watch = null;

  function restart() {
    watch?.close();
    watch = selectWatchKey(store.getState()) && watchInstallation(runtime);
  }

  observe(store, selectWatchKey, restart);

  return {
    restart,
    scanBroker: async deviceIds => watch && watch.scanBroker(deviceIds),
  };
}

function selectWatchKey(state) {
  if (!selectCanWatch(state)) {
    return null;
  }
  const { id, portalId, brokerUrl } = selectInstallation(state);
  return [
    id,
    portalId,
    brokerUrl,
    state.session.tokenRevision,
    state.settings.dataSaver,
  ].join();
}
