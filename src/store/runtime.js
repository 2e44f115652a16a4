import { createAccount } from './account';
import { startAlerts } from './alerts';
import { createNotifier } from './alerts/notifier';
import { createBackgroundCheck } from './backgroundCheck';
import { createStore } from './createStore';
import { createDataMeter } from './dataMeter';
import { followPhone } from './followPhone';
import { followEntitlement } from './purchases';
import { createQueryClient } from './queryClient';
import { rememberValues } from './watching/rememberValues';
import { createWatcher } from './watching/watcher';

/**
 * Everything that runs without a screen. An entry builds one from its services,
 * and the app and the background check share it.
 */
export function createRuntime(services) {
  const runtime = { services, open, saveNow };
  Object.assign(runtime, createStore(runtime));
  runtime.queryClient = createQueryClient();
  runtime.dataMeter = createDataMeter(runtime);
  runtime.account = createAccount(runtime);
  runtime.notifier = createNotifier(runtime);
  runtime.watcher = createWatcher(runtime);
  runtime.checkInBackground = createBackgroundCheck(runtime);

  let opening = null;

  /** Resolves to whether the stored data is open. After a failure, it tries again. */
  function open() {
    opening ??= runtime.storedData.open().then(isOpen => {
      if (isOpen) {
        startFollowing();
      } else {
        opening = null;
      }
      return isOpen;
    });
    return opening;
  }

  function startFollowing() {
    followPhone(runtime);
    startAlerts(runtime);
    followEntitlement(runtime);
  }

  /** Stores the latest values and every other change, and resolves when it has. */
  function saveNow() {
    runtime.store.dispatch(rememberValues());
    runtime.dataMeter.commit();
    return runtime.storedData.save();
  }

  open();
  // The OS can start the app unseen, at a time when its files are locked.
  services.appState.subscribe(isActive => isActive && open());
  return runtime;
}
