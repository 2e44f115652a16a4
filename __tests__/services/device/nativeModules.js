// Puts mocks where the phone's native modules would be, so that each library's
// own JavaScript runs. Import this before anything that loads such a library.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const emitter = { addListener() {}, removeListeners() {} };

const texts = new Map();
const secrets = new Map();

const DEFAULTS = {
  RNAsyncStorage: {
    getValues: async (database, keys) =>
      keys.map(key => ({ key, value: texts.get(key) })),
    setValues: async (database, entries) =>
      entries.forEach(({ key, value }) => texts.set(key, value)),
    removeValues: async (database, keys) =>
      keys.forEach(key => texts.delete(key)),
    getKeys: async () => [...texts.keys()],
    clearStorage: async () => texts.clear(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }) =>
      secrets.get(service) ?? false,
    setGenericPasswordForOptions: async ({ service }, username, password) => {
      secrets.set(service, { username, password });
      return { service };
    },
    resetGenericPasswordForOptions: async ({ service }) =>
      secrets.delete(service),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  NotifeeApiModule: {
    ...emitter,
    createChannel: async () => {},
    displayNotification: async () => {},
    cancelAllNotifications: async () => {},
    getInitialNotification: async () => null,
  },
  RNPermissions: {
    check: async () => 'denied',
    request: async () => 'granted',
    checkNotifications: async () => ({ status: 'denied', settings: {} }),
    requestNotifications: async () => ({ status: 'granted', settings: {} }),
    openSettings: async () => {},
    getConstants: () => ({
      available: ['ios.permission.LOCATION_WHEN_IN_USE'],
    }),
  },
  RNBackgroundFetch: {
    ...emitter,
    configure: async () => 2,
    status: async () => 2,
    stop: async () => true,
    finish() {},
  },
  StoreBilling: {
    ...emitter,
    getPrice: async () => '€4.99',
    buy: async () => ({ outcome: 'cancelled' }),
    restore: async () => ({ unlimited: false, purchaseToken: null }),
    getEntitlement: async () => ({ unlimited: false, purchaseToken: null }),
  },
  RNCGeolocation: {
    ...emitter,
    setConfiguration() {},
    getCurrentPosition() {},
  },
  RNHapticFeedback: { trigger() {} },
  RNCClipboard: { ...emitter, getString: async () => '' },
  RNMapsAirModule: {},
};

function resetNativeModules() {
  texts.clear();
  secrets.clear();
  for (const [name, methods] of Object.entries(DEFAULTS)) {
    NativeModules[name] ??= {};
    for (const [method, behaviour] of Object.entries(methods)) {
      NativeModules[name][method] = jest.fn(behaviour);
    }
  }
}

resetNativeModules();
beforeEach(resetNativeModules);

export const native = NativeModules;

/** Lets the promises that are already under way run to their end. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Sends an event as native code would, and waits for its handlers. */
export function emitNative(event, payload) {
  DeviceEventEmitter.emit(event, payload);
  return settle();
}
