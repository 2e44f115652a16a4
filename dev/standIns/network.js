import { createListeners } from './listeners';

export function createFakeNetwork() {
  const listeners = createListeners();
  let connected = true;

  return {
    subscribe(listener) {
      listener(connected);
      return listeners.add(listener);
    },

    // Controls
    set(isConnected) {
      if (isConnected !== connected) {
        connected = isConnected;
        listeners.emit(connected);
      }
    },
  };
}
