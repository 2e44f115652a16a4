import { createListeners } from './listeners';

export function createFakeAppState() {
  const listeners = createListeners();
  let active = true;

  return {
    isActive: () => active,
    subscribe: listeners.add,

    // Controls
    set(isActive) {
      if (isActive !== active) {
        active = isActive;
        listeners.emit(active);
      }
    },
  };
}
