import { createSlice } from '@reduxjs/toolkit';
import { THRESHOLD_FIELDS } from '../../utils/thresholds';
import { dashboardChanged } from './dashboards';

const JUDGED_BY = ['readingId', 'unit', 'alertStates', ...THRESHOLD_FIELDS];

const limitsOf = panel => JUDGED_BY.map(field => panel[field]).join('|');

/**
 * By installation and panel, `{level, limits}` for a panel whose last confirmed
 * value was a warning or critical. Hysteresis needs it to judge the next value,
 * and it lasts only as long as the limits that it was reached under.
 */
export const levels = createSlice({
  name: 'levels',
  initialState: {},
  reducers: {
    levelsChanged(state, { payload: { installationId, changes } }) {
      state[installationId] ??= {};
      for (const { panel, level } of changes) {
        if (level === 'normal') {
          delete state[installationId][panel.id];
        } else {
          state[installationId][panel.id] = { level, limits: limitsOf(panel) };
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(dashboardChanged, (state, { payload }) => {
      const held = state[payload.installationId] ?? {};
      const limitsById = new Map(
        payload.dashboard.panels.map(panel => [panel.id, limitsOf(panel)]),
      );
      Object.keys(held)
        .filter(id => held[id].limits !== limitsById.get(id))
        .forEach(id => delete held[id]);
    }),
});

export const { levelsChanged } = levels.actions;

export const selectHeldLevel = (state, panelId) =>
  state.levels[state.connection.activeId]?.[panelId]?.level ?? 'normal';
