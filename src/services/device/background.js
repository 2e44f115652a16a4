import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 15, // minutes: the least that either OS allows
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// The OS gives fewer windows to an app that leaves one unfinished.
async function runThenFinish(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Runs an async task in the background windows that the OS hands out. */
export function createBackground() {
  return {
    /** Resolves to false when the OS denies the app background refresh. */
    start(task) {
      return BackgroundFetch.configure(
        SCHEDULE,
        taskId => runThenFinish(task, taskId),
        timedOutId => BackgroundFetch.finish(timedOutId),
      ).then(
        status => status === BackgroundFetch.STATUS_AVAILABLE,
        () => false, // how iOS reports "denied" and "restricted"
      );
    },

    async stop() {
      await BackgroundFetch.stop();
    },

    /** For the entry file: Android runs this task once the app is closed. */
    registerHeadless(task) {
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
        if (timeout) {
          BackgroundFetch.finish(taskId);
        } else {
          await runThenFinish(task, taskId);
        }
      });
    },
  };
}
