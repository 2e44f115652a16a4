import { createSlice } from '@reduxjs/toolkit';
import { dashboardChanged } from './dashboards';

/**
 * By installation and panel, 'warning' or 'critical' for a panel whose last
 * confirmed value was. Hysteresis needs it to judge the next value.
 */
export const levels = createSlice({
  name: 'levels',
  initialState: {},
  reducers: {
    levelsChanged(state, { payload: { installationId, changes } }) {
      state[installationId] ??= {};
      for (const { panelId, level } of changes) {
        if (level === 'normal') {
          delete state[installationId][panelId];
        } else {
          state[installationId][panelId] = level;
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(dashboardChanged, (state, { payload }) => {
      const held = state[payload.installationId] ?? {};
      const panelIds = new Set(payload.dashboard.panels.map(({ id }) => id));
      Object.keys(held)
        .filter(id => !panelIds.has(id))
        .forEach(id => delete held[id]);
    }),
});

export const { levelsChanged } = levels.actions;

export const selectHeldLevel = (state, panelId) =>
  state.levels[state.connection.activeId]?.[panelId] ?? 'normal';
