/** AsyncStorage over a Map. */
export function createFakeStorage(items = new Map()) {
  let failingKeyPart = null;
  let writesFail = false;

  function write(change) {
    if (writesFail) {
      throw new Error('The storage is full');
    }
    change();
    storage.writes += 1;
  }

  const storage = {
    async getItem(key) {
      if (failingKeyPart !== null && key.includes(failingKeyPart)) {
        failingKeyPart = null;
        throw new Error(`The storage could not read ${key}`);
      }
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`The value of ${key} is not a string`);
      }
      write(() => items.set(key, value));
    },
    removeItem: async key => write(() => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
    clear: async () => write(() => items.clear()),

    // Controls
    writes: 0,
    entries: () => Object.fromEntries(items),
    failNextRead(keyPart = '') {
      failingKeyPart = keyPart;
    },
    failWrites(fail = true) {
      writesFail = fail;
    },
  };
  return storage;
}
