import { nextDeadline, QUIET_TIME } from '../../utils/alerts/track';
import { observe } from '../observe';
import { selectTracks } from '../slices/alerts';
import { reviewEverything } from './review';

const selectTimedTracks = state =>
  state.session.isActive ? selectTracks(state) : null;

/**
 * Keeps one timer, for the next deadline, while the app is open. A value that
 * holds still sends nothing, so only a timer can end its wait.
 */
export function followDeadlines(runtime) {
  const { store } = runtime;
  let timer = null;

  function waitForDeadline(after) {
    clearTimeout(timer);
    const tracks = selectTimedTracks(store.getState());
    const deadline = tracks && nextDeadline(tracks, after);
    if (deadline !== null) {
      // The clock may have been set back since the deadline was stored.
      timer = setTimeout(review, Math.min(deadline - Date.now(), QUIET_TIME));
    }
  }

  // What is due but has no current value waits for its next one.
  function review() {
    const reviewedAt = Date.now();
    reviewEverything(runtime);
    waitForDeadline(reviewedAt);
  }

  observe(store, selectTimedTracks, () => waitForDeadline(0));
}
