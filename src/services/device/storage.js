import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Renaming the database would hide every owner's saved dashboards.
const DATABASE_NAME = 'driftwatt';

/** Unencrypted text by key. It survives updates, and never holds a secret. */
export function createStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
