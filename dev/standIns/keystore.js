/** The secure store over a Map. While it is locked, every call fails. */
export function createFakeKeystore(secrets = new Map()) {
  let locked = false;
  let nextReadFails = false;

  function requireUnlocked() {
    if (locked) {
      throw new Error('The keystore is locked');
    }
  }

  return {
    async get(name) {
      requireUnlocked();
      if (nextReadFails) {
        nextReadFails = false;
        throw new Error(`The keystore could not read ${name}`);
      }
      return secrets.get(name) ?? null;
    },
    async set(name, value) {
      requireUnlocked();
      secrets.set(name, value);
    },
    async remove(name) {
      requireUnlocked();
      secrets.delete(name);
    },

    // Controls
    entries: () => Object.fromEntries(secrets),
    failNextRead() {
      nextReadFails = true;
    },
    setLocked(isLocked) {
      locked = isLocked;
    },
  };
}
