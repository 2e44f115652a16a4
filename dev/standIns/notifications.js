import { createListeners } from './listeners';

export function createFakeNotifications() {
  const openListeners = createListeners();
  const showListeners = createListeners();
  const shown = [];
  const heldTaps = [];

  return {
    async show(notification) {
      shown.push(notification);
      showListeners.emit(notification);
    },
    onOpen(listener) {
      heldTaps.splice(0).forEach(data => listener(data));
      return openListeners.add(listener);
    },
    async clear() {
      shown.length = 0;
    },

    // Controls
    /** Every notification since the last clear(), oldest first. */
    shown,
    onShow: showListeners.add,
    /** A tap waits for the first listener, as one that starts the app does. */
    tap({ data = {} }) {
      if (openListeners.isEmpty()) {
        heldTaps.push(data);
      } else {
        openListeners.emit(data);
      }
    },
  };
}
