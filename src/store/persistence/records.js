import { decodeRecord, encodeRecord, NewerFormatError } from './format';
import { STORED_SLICES } from './layout';

const PREFIX = 'driftwatt';

const layoutOf = name => STORED_SLICES.find(({ slice }) => slice.name === name);

/**
 * The stored slices as records in AsyncStorage, under `driftwatt/<slice>` or
 * `driftwatt/<slice>/<installation>`.
 */
export function createRecords(storage) {
  const saved = new Map();
  const unread = new Set();

  /** The stored state. Rejects when a record is newer, or essential and unreadable. */
  async function read() {
    const state = {};
    const keys = await storage.getAllKeys();
    unread.clear();
    await Promise.all(keys.map(key => readInto(state, key)));
    return state;
  }

  async function readInto(state, key) {
    const [prefix, name, installationId] = key.split('/');
    const stored = layoutOf(name);
    if (prefix !== PREFIX || !stored) {
      return;
    }
    try {
      const data = decodeRecord(await storage.getItem(key), name);
      saved.set(key, data);
      state[name] = stored.perInstallation
        ? { ...state[name], [installationId]: data }
        : data;
    } catch (error) {
      if (stored.essential || error instanceof NewerFormatError) {
        throw error;
      }
      unread.add(key);
    }
  }

  /** Writes what differs from the last write. Resolves to whether all of it was saved. */
  async function write(state) {
    const wanted = new Map(
      STORED_SLICES.flatMap(stored => recordsOf(stored, state)),
    );
    const keys = [...new Set([...wanted.keys(), ...saved.keys()])];
    const results = await Promise.allSettled(
      keys
        .filter(key => !unread.has(key) && wanted.get(key) !== saved.get(key))
        .map(key => writeOne(key, wanted.get(key))),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  async function writeOne(key, data) {
    if (data === undefined) {
      await storage.removeItem(key);
      saved.delete(key);
      return;
    }
    const [, name] = key.split('/');
    const { maxLength = Infinity } = layoutOf(name);
    const text = encodeRecord(data);
    if (text.length > maxLength) {
      await storage.removeItem(key);
    } else {
      await storage.setItem(key, text);
    }
    saved.set(key, data);
  }

  async function clear() {
    await storage.clear();
    saved.clear();
    unread.clear();
  }

  return { read, write, clear, hasUnread: () => unread.size > 0 };
}

// A slice in its first state needs no record.
function recordsOf({ slice, perInstallation }, state) {
  const key = `${PREFIX}/${slice.name}`;
  const data = state[slice.name];
  if (perInstallation) {
    return Object.entries(data).map(([id, own]) => [`${key}/${id}`, own]);
  }
  return data === slice.getInitialState() ? [] : [[key, data]];
}
