import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// A background check reads the token while the phone is locked, with nobody
// there to answer a prompt. No secret travels to another phone in a backup.
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const entryFor = name => ({ service: `com.driftwatt.app.${name}` });

/** Secrets by name, in the iOS keychain or the Android keystore. */
export function createKeystore() {
  return {
    /** Null means no such secret. A locked keystore rejects instead. */
    async get(name) {
      const entry = await getGenericPassword(entryFor(name));
      return entry ? entry.password : null;
    },

    async set(name, value) {
      const options = { ...entryFor(name), ...PROTECTION };
      const saved = await setGenericPassword(name, value, options);
      if (!saved) {
        throw new Error('The keystore did not save the secret');
      }
    },

    async remove(name) {
      await resetGenericPassword(entryFor(name));
    },
  };
}
