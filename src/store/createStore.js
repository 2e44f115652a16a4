import { configureStore } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';
import { createReviewMiddleware } from './alerts/review';
import { observe } from './observe';
import { createPersistence } from './persistence';
import { NewerFormatError } from './persistence/format';
import { rootReducer } from './rootReducer';
import { recordsSkipped, saveSettled, storageRefused } from './slices/session';

/** The store and its storage. Thunks get `runtime` as their extra. */
export function createStore(runtime) {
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
      }).concat(createReviewMiddleware(runtime)),
    enhancers: getDefault => getDefault().concat(persistence.enhancer),
  });

  const rehydrated = new Promise(resolve => {
    const selectIsOpen = state => state.session.storage === 'open';
    observe(store, selectIsOpen, isOpen => isOpen && resolve());
  });

  /** Loads the stored data, and resolves to whether it could. */
  async function open() {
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
  return { store, storedData: { open, save, clear } };
}
