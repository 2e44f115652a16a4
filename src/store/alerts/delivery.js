import { observe } from '../observe';
import {
  backgroundScheduled,
  permissionAnswered,
  permissionChecked,
} from '../slices/alertDelivery';
import { selectInstallationId } from '../slices/connection';
import { selectHasSomethingToWatch } from './selectors';

/** Asks the phone for notifications, whatever it reports beforehand. */
export function askToNotify() {
  return async (dispatch, getState, { services }) => {
    const isGranted = await services.permissions
      .request('notifications')
      .catch(() => false);
    dispatch(permissionAnswered(isGranted));
    return isGranted;
  };
}

const selectIsInUse = state =>
  state.session.isActive && selectInstallationId(state) !== null;

/** Rechecks on each return to the app, as the owner may come from system settings. */
export function followPermission({ store, services }) {
  observe(store, selectIsInUse, async isInUse => {
    const isGranted = isInUse
      ? await services.permissions.check('notifications').catch(() => null)
      : null;
    if (isGranted !== null) {
      store.dispatch(permissionChecked(isGranted));
    }
  });
}

/** Has the OS run the background check for as long as there is something to watch. */
export function scheduleBackgroundChecks({
  store,
  services,
  checkInBackground,
}) {
  const { background } = services;
  let lastChange = Promise.resolve();

  async function schedule(isWanted) {
    if (isWanted) {
      const isAllowed = await background
        .start(checkInBackground)
        .catch(() => false);
      store.dispatch(backgroundScheduled(isAllowed));
    } else {
      await background.stop();
    }
  }

  // In turn, so that a slow start cannot undo the stop that follows it.
  function reschedule() {
    const isWanted = selectHasSomethingToWatch(store.getState());
    lastChange = Promise.allSettled([
      lastChange.then(() => schedule(isWanted)),
    ]);
  }

  observe(store, selectHasSomethingToWatch, reschedule);
  services.appState.subscribe(isActive => {
    if (isActive && store.getState().alertDelivery.isBackgroundDenied) {
      reschedule();
    }
  });
}
