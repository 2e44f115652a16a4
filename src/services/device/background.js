import { Platform } from 'react-native';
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
  let currentWindow = null;

  function openWindow(task, taskId) {
    currentWindow = new AbortController();
    return runThenFinish(() => task(currentWindow.signal), taskId);
  }

  // Android leaves the task a few seconds to wind up. iOS leaves none.
  function endWindow(taskId) {
    currentWindow?.abort();
    if (Platform.OS === 'ios') {
      BackgroundFetch.finish(taskId);
    }
  }

  return {
    /**
     * Schedules `task(signal)`, whose signal aborts when its window runs out.
     * Resolves to false when the OS denies the app background refresh.
     */
    async start(task) {
      try {
        await BackgroundFetch.configure(
          SCHEDULE,
          taskId => openWindow(task, taskId),
          endWindow,
        );
      } catch {
        // iOS denies by rejecting. Android only tells through `status`.
        return false;
      }
      const status = await BackgroundFetch.status();
      return status === BackgroundFetch.STATUS_AVAILABLE;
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
