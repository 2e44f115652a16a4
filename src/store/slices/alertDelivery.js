import { createSlice } from '@reduxjs/toolkit';

/** What the phone lets alerts do, and how the last background check went. */
export const alertDelivery = createSlice({
  name: 'alertDelivery',
  initialState: {
    /** For notifications: 'unasked' | 'granted' | 'blocked' */
    permission: 'unasked',
    isBackgroundDenied: false,
    /** `{installationId, at, succeeded}` */
    lastCheck: null,
  },
  reducers: {
    permissionAnswered(state, { payload: isGranted }) {
      state.permission = isGranted ? 'granted' : 'blocked';
    },
    // Android says "denied" before anyone was asked, which is no refusal.
    permissionChecked(state, { payload: isGranted }) {
      if (isGranted || state.permission !== 'unasked') {
        state.permission = isGranted ? 'granted' : 'blocked';
      }
    },
    backgroundScheduled(state, { payload: isAllowed }) {
      state.isBackgroundDenied = !isAllowed;
    },
    backgroundChecked(state, { payload: check }) {
      state.lastCheck = check;
    },
  },
});

export const {
  permissionAnswered,
  permissionChecked,
  backgroundScheduled,
  backgroundChecked,
} = alertDelivery.actions;

/** The last background check, if it was of the active installation. */
export function selectLastCheck({ alertDelivery: { lastCheck }, connection }) {
  return lastCheck?.installationId === connection.activeId ? lastCheck : null;
}
