import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

const isGranted = status => status === RESULTS.GRANTED;

/** The OS's permissions, by the names 'notifications' and 'location'. */
export function createPermissions() {
  const location =
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
      : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

  const permissions = {
    location: {
      check: () => check(location),
      request: () => request(location),
    },
    notifications: {
      check: () => checkNotifications().then(({ status }) => status),
      request: () =>
        requestNotifications(['alert', 'sound']).then(({ status }) => status),
    },
  };

  return {
    check: name => permissions[name].check().then(isGranted),

    // Never check first: Android 13 says "denied" before anyone was asked.
    request: name => permissions[name].request().then(isGranted),

    openSettings: () => openSettings(),
  };
}
