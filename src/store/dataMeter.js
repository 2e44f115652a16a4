import { DateTime } from 'luxon';
import { dataUsed } from './slices/dataUsage';

/** Counts bytes as they pass, and adds them to the store only when asked. */
export function createDataMeter({ store }) {
  let uncounted = 0;

  return {
    add(bytes) {
      uncounted += bytes;
    },
    commit() {
      const bytes = uncounted;
      uncounted = 0;
      if (bytes > 0) {
        store.dispatch(dataUsed({ day: DateTime.now().toISODate(), bytes }));
      }
    },
  };
}
