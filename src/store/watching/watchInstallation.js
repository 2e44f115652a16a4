import { MINUTE } from '../../config/constants';
import { startLiveFeed } from '../../services/feed/liveFeed';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { observe } from '../observe';
import { selectPortalOnlyIds, selectWatchedIds } from '../selectors/readings';
import { selectInstallation } from '../slices/connection';
import {
  feedHeard,
  feedLost,
  pollingStopped,
  readingsDropped,
  readsUnanswered,
} from '../slices/live';
import { startPolling } from './polling';

/** Keeps the active installation's values current: by the feed, else by polling. */
export function watchInstallation(runtime) {
  const { store, services, account, dataMeter } = runtime;
  const { dispatch } = store;
  const state = store.getState();
  const installation = selectInstallation(state);
  const { dataSaver } = state.settings;
  const { email } = state.connection;
  const login = { installation, email, token: account.getToken() };
  let polling = null;

  const feed = startLiveFeed(
    { broker: services.broker, login, dataSaver },
    {
      onBatch: batch => dispatch(feedHeard(batch)),
      onUnanswered: ids => dispatch(readsUnanswered(ids)),
      onLost: reason => dispatch(feedLost(reason)),
      onTraffic: dataMeter.add,
    },
  );

  function watchReadings(ids, previousIds = []) {
    feed.watch(ids);
    const kept = new Set(ids);
    const isFollowed = id => kept.has(id) || (!dataSaver && isAlarmReading(id));
    dispatch(readingsDropped(previousIds.filter(id => !isFollowed(id))));
    polling?.refill();
  }

  function pollEvery(seconds) {
    polling?.close();
    dispatch(pollingStopped());
    polling = seconds && startPolling(runtime, installation, seconds);
  }

  const stopObserving = [
    observe(store, selectWatchedIds, watchReadings),
    observe(store, selectNeededPollSeconds, pollEvery),
  ];
  const saveTimer = setInterval(runtime.saveNow, MINUTE);

  function close() {
    stopObserving.forEach(unsubscribe => unsubscribe());
    clearInterval(saveTimer);
    feed.close();
    polling?.close();
    dispatch(feedLost('connecting'));
    dispatch(pollingStopped());
  }

  return { scanBroker: feed.scan, close };
}

function selectNeededPollSeconds(state) {
  const { feed } = state.live;
  const isNeeded =
    feed === 'live'
      ? selectPortalOnlyIds(state).length > 0
      : feed !== 'connecting';
  return isNeeded ? state.settings.pollSeconds : null;
}
