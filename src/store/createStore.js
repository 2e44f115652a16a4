import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { createReviewMiddleware } from './alerts/review';
import { createPersistence } from './persistence';
import { NewerFormatError } from './persistence/format';
import { rootReducer } from './rootReducer';
import { recordsSkipped, saveSettled, storageRefused } from './slices/session';

/** The store and its storage. Thunks and listeners get `runtime` as their extra. */
export function createStore(runtime) {
  const listeners = createListenerMiddleware({ extra: runtime });
  const listen = listeners.startListening;

  const persistence = createPersistence({
    storage: runtime.services.storage,
    getState: () => store.getState(),
    onSaveSettled(isSaved) {
      if (isSaved === store.getState().session.hasUnsavedChanges) {
        store.dispatch(saveSettled(isSaved));
      }
    },
  });

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    // The two checks would walk thousands of discovered readings for each live value.
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(createReviewMiddleware(runtime)),
    enhancers: getDefault => getDefault().prepend(persistence.enhancer),
  });

  const rehydrated = new Promise(resolve => {
    listen({ type: REMEMBER_REHYDRATED, effect: resolve });
  });

  /** Loads the stored data, and resolves to whether it could. */
  async function load() {
    try {
      await persistence.read();
    } catch (error) {
      const isNewer = error instanceof NewerFormatError;
      store.dispatch(storageRefused(isNewer ? 'newer' : 'unreadable'));
      return false;
    }
    await rehydrated;
    if (persistence.hasUnread()) {
      store.dispatch(recordsSkipped());
    }
    return true;
  }

  const { save, clear } = persistence;
  return { store, listen, storedData: { load, save, clear } };
}
