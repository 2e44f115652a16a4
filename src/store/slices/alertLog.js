import { createSlice, original } from '@reduxjs/toolkit';
import { withEntries, withPanelUnread } from '../../utils/alerts/log';
import { createSelector } from '../createSelector';
import { alertsAdvanced } from './alerts';

const EMPTY_LOG = { entries: [], nextId: 1 };

/** By installation, the newest alert events; see utils/alerts/log. */
export const alertLog = createSlice({
  name: 'alertLog',
  initialState: {},
  reducers: {
    alertLogViewed(state, { payload: installationId }) {
      state[installationId]?.entries.forEach(entry => {
        entry.isUnread = false;
      });
    },
  },
  extraReducers: builder =>
    builder.addCase(alertsAdvanced, (state, { payload }) => {
      const { installationId, entries, toldPanelIds, now } = payload;
      if (entries.length === 0 && toldPanelIds.length === 0) {
        return;
      }
      // Reading through the draft would wrap each of a thousand entries.
      const log = original(state)[installationId] ?? EMPTY_LOG;
      const numbered = entries.map((entry, index) => ({
        ...entry,
        id: log.nextId + index,
      }));
      state[installationId] = {
        entries: toldPanelIds.reduce(
          withPanelUnread,
          withEntries(log.entries, numbered, now),
        ),
        nextId: log.nextId + entries.length,
      };
    }),
});

export const { alertLogViewed } = alertLog.actions;

export const selectLogEntries = state =>
  (state.alertLog[state.connection.activeId] ?? EMPTY_LOG).entries;

export const selectUnreadIds = createSelector(selectLogEntries, entries =>
  entries.filter(({ isUnread }) => isUnread).map(({ id }) => id),
);
