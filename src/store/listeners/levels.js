import { selectPanelReading } from '../selectors/readings';
import { selectInstallationId } from '../slices/connection';
import {
  dashboardChanged,
  selectPanels,
  selectPanelsByReading,
} from '../slices/dashboards';
import { levelsChanged, selectHeldLevel } from '../slices/levels';
import { feedHeard, pollAnswered } from '../slices/live';

/** Judges every panel, on screen or not, when its value or its limits change. */
export function keepLevels(listen) {
  listen({
    predicate: (action, state) => changesAfter(action, state).length > 0,
    effect(action, { dispatch, getState }) {
      const installationId = selectInstallationId(getState());
      const changes = changesAfter(action, getState());
      dispatch(levelsChanged({ installationId, changes }));
    },
  });
}

/** The panels whose value or limits an action may have changed. */
export function panelsTouchedBy(action, state) {
  if (feedHeard.match(action)) {
    const panelsByReading = selectPanelsByReading(state);
    return Object.keys(action.payload.samples).flatMap(
      readingId => panelsByReading.get(readingId) ?? [],
    );
  }
  const touchesAll =
    pollAnswered.match(action) || dashboardChanged.match(action);
  return touchesAll ? selectPanels(state) : [];
}

function changesAfter(action, state) {
  return panelsTouchedBy(action, state).flatMap(panel => {
    const { presence, level } = selectPanelReading(state, panel);
    const isJudged = presence === 'current' && level !== null;
    return isJudged && level !== selectHeldLevel(state, panel.id)
      ? { panelId: panel.id, level }
      : [];
  });
}
