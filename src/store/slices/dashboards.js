import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_DASHBOARD } from '../../utils/dashboardEdits';
import { exceedsGaugeLimit } from '../../utils/gaugeLimit';
import { groupBy } from '../../utils/groupBy';
import { createSelector } from '../createSelector';

/** The owner's dashboards, by installation. */
export const dashboards = createSlice({
  name: 'dashboards',
  initialState: {},
  reducers: {
    dashboardChanged(state, { payload: { installationId, dashboard } }) {
      state[installationId] = dashboard;
    },
  },
});

export const { dashboardChanged } = dashboards.actions;

/**
 * The one way to change the active dashboard, so that every change meets the
 * gauge limit. Returns false, and changes nothing, when the limit refuses it.
 */
export function editDashboard(edit) {
  return (dispatch, getState) => {
    const state = getState();
    const before = selectDashboard(state);
    const dashboard = edit(before);
    const { unlimited } = state.entitlement;
    if (exceedsGaugeLimit(before.panels, dashboard.panels, unlimited)) {
      return false;
    }
    const installationId = state.connection.activeId;
    dispatch(dashboardChanged({ installationId, dashboard }));
    return true;
  };
}

export const selectDashboard = state =>
  state.dashboards[state.connection.activeId] ?? EMPTY_DASHBOARD;

export const selectPanels = state => selectDashboard(state).panels;

export const selectPanel = (state, panelId) =>
  selectPanels(state).find(({ id }) => id === panelId);

/** A map from each reading in use to the panels that show it. */
export const selectPanelsByReading = createSelector(selectPanels, panels =>
  groupBy(panels, panel => panel.readingId),
);
