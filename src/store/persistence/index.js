import { rememberEnhancer } from 'redux-remember';
import { STORED_SLICES } from './layout';
import { createRecords } from './records';

const SAVE_AFTER = 20;

const asIs = data => data;

/**
 * Keeps the stored slices in AsyncStorage, through redux-remember.
 *
 * The library starts to write once its reads have settled, failed or not. So
 * its reads wait here for a `read()` that succeeds, and until then nothing is
 * written over the owner's data.
 */
export function createPersistence({ storage, getState, onSaveSettled }) {
  const records = createRecords(storage);
  let lastJob = Promise.resolve();
  let handOver;
  const storedState = new Promise(resolve => {
    handOver = resolve;
  });

  // One job at a time, so that an older state never lands after a newer one.
  function inTurn(job) {
    lastJob = lastJob.then(job, job);
    return lastJob;
  }

  /** Writes every change now, those that failed earlier included. */
  function save() {
    return inTurn(() => records.write(getState())).then(onSaveSettled);
  }

  const driver = {
    getItem: name => storedState.then(state => state[name]),
    setItem: save,
  };
  const names = STORED_SLICES.map(({ slice }) => slice.name);

  return {
    enhancer: rememberEnhancer(driver, names, {
      prefix: '',
      serialize: asIs,
      unserialize: asIs,
      persistDebounce: SAVE_AFTER,
    }),
    read: () => records.read().then(handOver),
    save,
    clear: () => inTurn(records.clear),
    hasUnread: records.hasUnread,
  };
}
