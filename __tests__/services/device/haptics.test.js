import { native } from './nativeModules';
import { createHaptics } from '../../../src/services/device/haptics';

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warn', 'notificationWarning'],
])("%s plays %s, within the phone's own settings", (call, effect) => {
  createHaptics()[call]();

  expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    effect,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
