import Geolocation from '@react-native-community/geolocation';
import { MINUTE, SECOND } from '../../config/constants';

// Weather and a distance need no more than the neighbourhood.
const COARSE_FIX = {
  enableHighAccuracy: false,
  maximumAge: 5 * MINUTE,
  timeout: 15 * SECOND,
};

/** The phone's position. It never prompts: ask `permissions` first. */
export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });

  return {
    getPosition: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude }, timestamp }) =>
            resolve({ latitude, longitude, at: Math.round(timestamp) }),
          ({ message }) => reject(new Error(message)),
          COARSE_FIX,
        );
      }),
  };
}
