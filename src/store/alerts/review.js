import { selectInstallationId, selectIsRejected } from '../slices/connection';
import {
  dashboardChanged,
  selectPanels,
  selectPanelsByReading,
} from '../slices/dashboards';
import {
  feedHeard,
  feedLost,
  pollAnswered,
  readsUnanswered,
} from '../slices/live';
import { activityChanged } from '../slices/session';
import { reviewDeviceAlarms } from './deviceAlarms';
import { reviewPanels } from './panels';
import {
  reviewHeardSensors,
  reviewSensors,
  reviewSilence,
  reviewToken,
} from './watchFailures';

const REVIEW_AFTER = new Map([
  [feedHeard.type, reviewBatch],
  [pollAnswered.type, reviewEverything],
  [dashboardChanged.type, reviewEverything],
  [readsUnanswered.type, reviewSensors],
  // A gap in the feed starts a missing sensor's grace afresh.
  [feedLost.type, reviewSensors],
  [activityChanged.type, reviewSensors],
]);

/**
 * Runs the alert rules after each action that can change their answer, on
 * screen or not. It is a plain middleware because it sees every feed batch, and
 * a listener's effect costs more to start than these rules take.
 */
export function createReviewMiddleware(runtime) {
  return ({ getState }) =>
    next =>
    action => {
      const before = getState();
      const result = next(action);
      const state = getState();
      if (selectInstallationId(state) !== null) {
        REVIEW_AFTER.get(action.type)?.(runtime, action.payload);
        if (hasTokenNews(before, state)) {
          reviewToken(runtime);
        }
      }
      return result;
    };
}

export function reviewEverything(runtime) {
  const state = runtime.store.getState();
  reviewSilence(runtime);
  reviewSensors(runtime);
  reviewPanels(runtime, selectPanels(state));
  reviewDeviceAlarms(runtime, Object.keys(state.live.samples));
}

// Its work grows with the batch, not with the dashboard.
function reviewBatch(runtime, { samples }) {
  const state = runtime.store.getState();
  const readingIds = Object.keys(samples);
  const panelsByReading = selectPanelsByReading(state);
  const panels = readingIds.flatMap(id => panelsByReading.get(id) ?? []);

  reviewSilence(runtime);
  reviewHeardSensors(runtime, panels);
  reviewPanels(runtime, panels);
  reviewDeviceAlarms(runtime, readingIds);
}

// A token that stays rejected is no news after a restart, or on another installation.
function hasTokenNews(before, state) {
  const staysRejected = selectIsRejected(before) && selectIsRejected(state);
  return (
    before.connection !== state.connection &&
    before.session.storage === 'open' &&
    !staysRejected
  );
}
