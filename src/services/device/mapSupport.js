import { NativeModules, Platform } from 'react-native';

/** Android's map crashes in a build that was given no key. iOS needs none. */
export function canShowMap() {
  return Platform.OS !== 'android' || NativeModules.MapKey.isPresent;
}
