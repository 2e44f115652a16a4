import { observe } from '../observe';
import { selectCanAskPortal } from '../selectors/status';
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
    watch?.stop();
    watch = selectWatchKey(store.getState()) && watchInstallation(runtime);
  }

  observe(store, selectWatchKey, restart);

  return {
    restart,
    scanBroker: async deviceIds => watch && watch.scanBroker(deviceIds),
  };
}

function selectWatchKey(state) {
  const { isActive, isOnline, tokenRevision } = state.session;
  const installation = selectInstallation(state);
  if (!installation || !isActive || !isOnline || !selectCanAskPortal(state)) {
    return null;
  }
  const { id, portalId, brokerUrl } = installation;
  return [
    id,
    portalId,
    brokerUrl,
    tokenRevision,
    state.settings.dataSaver,
  ].join();
}
