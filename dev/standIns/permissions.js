/** Nothing is granted until it is requested, and then the owner says yes. */
export function createFakePermissions(grants = new Map()) {
  const answers = new Map();

  const permissions = {
    check: async name => grants.get(name) ?? false,
    async request(name) {
      permissions.requested.push(name);
      grants.set(name, answers.get(name) ?? true);
      return grants.get(name);
    },
    async openSettings() {
      permissions.settingsOpened += 1;
    },

    // Controls
    requested: [],
    settingsOpened: 0,
    /** After a request it takes effect at once, as a change in system settings does. */
    answer(name, granted) {
      answers.set(name, granted);
      if (grants.has(name)) {
        grants.set(name, granted);
      }
    },
  };
  return permissions;
}
