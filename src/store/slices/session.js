import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { localDataCleared } from '../actions';
import { signedIn } from './connection';

/** What holds only for this run of the app. None of it is stored. */
export const session = createSlice({
  name: 'session',
  initialState: {
    /** 'opening' | 'open' | 'unreadable' | 'newer' */
    storage: 'opening',
    hasUnreadRecords: false,
    hasUnsavedChanges: false,
    isActive: false,
    isOnline: true,
    /** Changes with the token, which stays out of the store. 0 without one. */
    tokenRevision: 0,
    hasTokenReadFailed: false,
    /** Readings that open screens need besides the dashboard's, by asker. */
    watches: {},
  },
  reducers: {
    storageRefused(state, { payload: reason }) {
      state.storage = reason;
    },
    recordsSkipped(state) {
      state.hasUnreadRecords = true;
    },
    saveSettled(state, { payload: isSaved }) {
      state.hasUnsavedChanges = !isSaved;
    },
    activityChanged(state, { payload: isActive }) {
      state.isActive = isActive;
    },
    networkChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    tokenLoaded(state) {
      state.tokenRevision += 1;
    },
    tokenReadFailed(state) {
      state.hasTokenReadFailed = true;
    },
    watchSet(state, { payload: { askerId, readingIds } }) {
      state.watches[askerId] = readingIds;
    },
    watchEnded(state, { payload: askerId }) {
      delete state.watches[askerId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(REMEMBER_REHYDRATED, state => {
        state.storage = 'open';
      })
      .addCase(signedIn, state => {
        state.tokenRevision += 1;
      })
      .addCase(localDataCleared, state => {
        state.tokenRevision = 0;
        state.hasUnreadRecords = false;
      }),
});

export const {
  storageRefused,
  recordsSkipped,
  saveSettled,
  activityChanged,
  networkChanged,
  tokenLoaded,
  tokenReadFailed,
  watchSet,
  watchEnded,
} = session.actions;
