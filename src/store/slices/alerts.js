import { createSlice } from '@reduxjs/toolkit';
import { CALM_TRACK } from '../../utils/alerts/track';
import { dashboardChanged } from './dashboards';

const NOTHING_YET = {
  /** By key; see utils/alerts/track. */
  tracks: {},
  /** How far the portal's alarm log has been read. */
  portalLog: { lastId: null, readAt: null, isRefused: false },
};

/** By installation, what alerts must remember so as not to repeat themselves. */
export const alerts = createSlice({
  name: 'alerts',
  initialState: {},
  reducers: {
    /** Also carries the log's new `entries`, so both change in one step. */
    alertsAdvanced(state, { payload: { installationId, tracks } }) {
      const own = state[installationId] ?? NOTHING_YET;
      state[installationId] = { ...own, tracks: { ...own.tracks, ...tracks } };
    },
    portalLogRead(state, { payload: { installationId, ...changes } }) {
      const own = state[installationId] ?? NOTHING_YET;
      const portalLog = { ...own.portalLog, ...changes };
      state[installationId] = { ...own, portalLog };
    },
  },
  extraReducers: builder =>
    builder.addCase(dashboardChanged, (state, { payload }) => {
      const tracks = state[payload.installationId]?.tracks ?? {};
      forgetUnwatched(tracks, payload.dashboard.panels);
    }),
});

export const { alertsAdvanced, portalLogRead } = alerts.actions;

const selectOwn = state =>
  state.alerts[state.connection.activeId] ?? NOTHING_YET;

export const selectTracks = state => selectOwn(state).tracks;

export const selectTrack = (state, key) =>
  selectTracks(state)[key] ?? CALM_TRACK;

export const selectPortalLog = state => selectOwn(state).portalLog;

// A panel that is switched off or relinked keeps only its quiet time.
function forgetUnwatched(tracks, panels) {
  const panelsById = new Map(panels.map(panel => [panel.id, panel]));
  const sensorIds = new Set(
    panels.filter(panel => panel.alertEnabled).map(panel => panel.deviceId),
  );
  for (const [key, track] of Object.entries(tracks)) {
    const { panelId, sensorId, readingId, quietUntil } = track;
    const panel = panelsById.get(panelId);
    if ((panelId && !panel) || (sensorId && !sensorIds.has(sensorId))) {
      delete tracks[key];
    } else if (
      panel &&
      (!panel.alertEnabled || panel.readingId !== readingId)
    ) {
      Object.assign(track, CALM_TRACK, { quietUntil });
    }
  }
}
