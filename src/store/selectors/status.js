import { connectionStatus } from '../../utils/connectionStatus';
import { selectInstallation, selectIsRejected } from '../slices/connection';

/** 'connecting' | 'live' | 'polling' | 'stale' | 'offline' */
export function selectStatus(state) {
  return connectionStatus({
    isOnline: state.session.isOnline,
    tokenProblem: selectTokenProblem(state),
    feed: state.live.feed,
    poll: state.live.poll,
  });
}

/** Why the token cannot be used: 'rejected' | 'unreadable' | null */
export function selectTokenProblem(state) {
  if (selectIsRejected(state)) {
    return 'rejected';
  }
  const { hasTokenReadFailed, tokenRevision } = state.session;
  return hasTokenReadFailed && tokenRevision === 0 ? 'unreadable' : null;
}

/** When the newest data was measured, never when it was fetched. Null with none. */
export function selectMeasuredAt(state) {
  const { heardAt, uploadedAt } = state.live;
  const remembered = state.lastValues[state.connection.activeId]?.measuredAt;
  return state.live.feed === 'live'
    ? heardAt
    : Math.max(heardAt ?? remembered ?? 0, uploadedAt) || null;
}

/** Whether there is a token that the portal has not rejected. */
export function selectCanAskPortal(state) {
  return state.session.tokenRevision > 0 && !selectIsRejected(state);
}

/** Whether the app is open and online, with an installation that it may ask about. */
export function selectCanWatch(state) {
  const { isActive, isOnline } = state.session;
  return (
    isActive &&
    isOnline &&
    selectCanAskPortal(state) &&
    Boolean(selectInstallation(state))
  );
}

/** False while the token is still being read from the keystore. */
export function selectIsTokenSettled(state) {
  return state.session.tokenRevision > 0 || selectTokenProblem(state) !== null;
}
