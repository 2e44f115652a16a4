import { combineSlices } from '@reduxjs/toolkit';
import { localDataCleared } from './actions';
import { STORED_SLICES } from './persistence/layout';
import { liveReducer } from './slices/live';
import { session } from './slices/session';

const slicesReducer = combineSlices(
  session,
  { live: liveReducer },
  ...STORED_SLICES.map(({ slice }) => slice),
);

export function rootReducer(state, action) {
  if (localDataCleared.match(action)) {
    return slicesReducer({ session: state.session }, action);
  }

  const next = slicesReducer(state, action);
  // Live values go in the same step as the installation that they belong to.
  const hasSwitched = next.connection.activeId !== state?.connection?.activeId;
  return hasSwitched ? { ...next, live: liveReducer(undefined, action) } : next;
}
