import { pollPortal } from '../../services/poll';
import { brokerGpsId } from '../../utils/catalog';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { afterPoll } from '../../utils/samples';
import {
  isRecentUpload,
  withBrokerGps,
  withDeviceTimes,
} from '../../utils/uploads';
import {
  selectPortalOnlyIds,
  selectSample,
  selectWatchedIds,
} from '../selectors/readings';
import { selectCatalog } from '../slices/catalogs';
import { pollAnswered } from '../slices/live';

/** Where React Query holds an installation's last poll. */
export const pollKey = installation => ['poll', installation.id];

/** One poll, which reuses the values of the last while nothing new was uploaded. */
export function pollOnce({ account, queryClient }, installation, signal) {
  const previous = queryClient.getQueryData(pollKey(installation));
  return pollPortal(account.reader(signal), installation, previous);
}

/** Stores what a poll of the active installation says of the readings in use. */
export function applyPoll({ records, uploadedAt, loggingInterval }) {
  return (dispatch, getState) => {
    const state = getState();
    const now = Date.now();
    const isRecent = isRecentUpload(uploadedAt, loggingInterval, now);
    const gpsId = brokerGpsId(selectCatalog(state));
    const isWanted = wantedFromPoll(state);

    const samples = {};
    for (const record of withDeviceTimes(withBrokerGps(records, gpsId))) {
      if (isWanted(record.id)) {
        const isCurrent =
          isRecent && isRecentUpload(record.deviceAt, loggingInterval, now);
        const held = selectSample(state, record.id);
        samples[record.id] = afterPoll(held, { ...record, isCurrent }, now);
      }
    }
    dispatch(pollAnswered({ samples, isRecent, uploadedAt, loggingInterval }));
  };
}

// While the feed is live, only the gateway vouches for the readings that it has.
function wantedFromPoll(state) {
  if (state.live.feed === 'live') {
    const portalOnly = new Set(selectPortalOnlyIds(state));
    return id => portalOnly.has(id);
  }
  const watched = new Set(selectWatchedIds(state));
  return id => watched.has(id) || isAlarmReading(id);
}
