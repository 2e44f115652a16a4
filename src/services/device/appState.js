import { AppState } from 'react-native';

// iOS says 'inactive' under a permission prompt or the app switcher, with the
// dashboard still in view. A start for a background check says 'background'.
const isInView = state => state === 'active' || state === 'inactive';

/** Whether the app is in view. Listeners hear only when that changes. */
export function createAppState() {
  const isActive = () => isInView(AppState.currentState);

  return {
    isActive,

    subscribe(listener) {
      let wasActive = isActive();
      const subscription = AppState.addEventListener('change', state => {
        if (isInView(state) !== wasActive) {
          wasActive = isInView(state);
          listener(wasActive);
        }
      });
      return () => subscription.remove();
    },
  };
}
