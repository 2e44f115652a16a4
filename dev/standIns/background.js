export function createFakeBackground() {
  let scheduledTask = null;
  let denied = false;

  return {
    async start(task) {
      scheduledTask = denied ? null : task;
      return !denied;
    },
    async stop() {
      scheduledTask = null;
    },
    // Only Android starts an app without its screens.
    registerHeadless() {},

    // Controls
    isScheduled: () => scheduledTask !== null,
    /** One background window. Like the OS, it runs only what is scheduled. */
    run: async () => scheduledTask?.(),
    deny() {
      denied = true;
      scheduledTask = null;
    },
  };
}
