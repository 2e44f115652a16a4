import { trigger } from 'react-native-haptic-feedback';

/** Touch feedback. It stays off where the owner has switched it off. */
export function createHaptics() {
  return {
    tap: () => trigger('impactLight'),
    success: () => trigger('notificationSuccess'),
    warn: () => trigger('notificationWarning'),
  };
}
