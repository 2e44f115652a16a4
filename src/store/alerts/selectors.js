import { MINUTE } from '../../config/constants';
import { hasReading, isOnPortal } from '../../utils/catalog';
import { describeAlarm } from '../../utils/deviceAlarms';
import { deviceName } from '../../utils/deviceName';
import { splitReadingId } from '../../utils/readingId';
import { createSelector } from '../createSelector';
import { selectDeviceNames, selectReading } from '../selectors/readings';
import { selectStatus } from '../selectors/status';
import { selectPortalLog, selectTracks } from '../slices/alerts';
import { selectCatalog } from '../slices/catalogs';
import { selectInstallation, selectIsRejected } from '../slices/connection';
import { selectPanels } from '../slices/dashboards';

export const selectAlertPanels = createSelector(selectPanels, panels =>
  panels.filter(({ alertEnabled }) => alertEnabled),
);

/** How many alerts are on readings that only the feed brings, and no poll. */
export const selectFeedOnlyAlertCount = createSelector(
  [selectAlertPanels, selectCatalog],
  (panels, catalog) =>
    panels.filter(
      ({ readingId }) =>
        hasReading(catalog, readingId) && !isOnPortal(catalog, readingId),
    ).length,
);

/** Without a panel's alert, the installation's alarms count once they can notify. */
export function selectHasSomethingToWatch(state) {
  const hasReason =
    selectAlertPanels(state).length > 0 ||
    state.alertDelivery.permission === 'granted';
  return (
    hasReason && Boolean(selectInstallation(state)) && !selectIsRejected(state)
  );
}

/** A sleeping gateway sends no alarms, so Data saver leans on the portal's log. */
export const selectPortalLogInterval = state =>
  state.settings.dataSaver ? MINUTE : 5 * MINUTE;

/** The name of a reading's device, also before the first scan. */
export function selectDeviceNameOf(state, readingId) {
  const { deviceId, service, instance } = splitReadingId(readingId);
  return (
    selectDeviceNames(state)[deviceId] ?? deviceName({ service, instance })
  );
}

/** The tracks of the installation's alarms that are not known to have ended. */
export const selectOpenAlarms = createSelector(selectTracks, tracks =>
  Object.entries(tracks)
    .filter(([, { route, level }]) => route && level !== 'normal')
    .map(([key, track]) => ({ ...track, key })),
);

/**
 * 'confirmed' while the device or the portal vouches for an open alarm, 'gone'
 * when its device no longer reports it at all, and otherwise 'unconfirmed'.
 */
export function selectAlarmStanding(state, { route, readingId }, now) {
  const status = selectStatus(state);
  if (route === 'portal') {
    const age = Math.abs(now - selectPortalLog(state).readAt);
    const isFresh = age <= selectPortalLogInterval(state) + MINUTE;
    const isReporting = status === 'live' || status === 'polling';
    return isFresh && isReporting ? 'confirmed' : 'unconfirmed';
  }

  const { presence, value } = selectReading(state, readingId);
  if (presence === 'current') {
    return describeAlarm(readingId, value) ? 'confirmed' : 'gone';
  }
  const hearsEveryAlarm = status === 'live' && !state.settings.dataSaver;
  return hearsEveryAlarm ? 'gone' : 'unconfirmed';
}
