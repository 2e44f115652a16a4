import { judgeSensor } from '../../utils/alerts/sensors';
import {
  sensorReport,
  silenceReport,
  tokenReport,
} from '../../utils/alerts/words';
import { isOnPortal, isPortalOnly } from '../../utils/catalog';
import { groupBy } from '../../utils/groupBy';
import { hasMissedUploads } from '../../utils/uploads';
import { createSelector } from '../createSelector';
import { selectReading, selectSample } from '../selectors/readings';
import { selectTracks } from '../slices/alerts';
import { selectCatalog } from '../slices/catalogs';
import { selectIsRejected } from '../slices/connection';
import { recordFindings } from './recordFindings';
import { selectAlertPanels, selectDeviceNameOf } from './selectors';

/** Only a portal that answers can show silence, so an offline phone never does. */
export function reviewSilence(runtime) {
  const { feed, poll, uploadedAt, loggingInterval } =
    runtime.store.getState().live;
  const isHeard = feed === 'live' || poll === 'recent';
  if (!isHeard && (poll !== 'old' || uploadedAt === null)) {
    return;
  }
  const now = Date.now();
  const isSilent =
    !isHeard && hasMissedUploads(uploadedAt, loggingInterval, now);
  recordFindings(runtime, [
    {
      key: 'silence',
      level: isSilent ? 'critical' : 'normal',
      report: () => silenceReport(isSilent ? now - uploadedAt : null),
    },
  ]);
}

export function reviewToken(runtime) {
  const isRejected = selectIsRejected(runtime.store.getState());
  recordFindings(runtime, [
    {
      key: 'token',
      level: isRejected ? 'critical' : 'normal',
      // Nothing runs without a token, so this one cannot be sent later.
      quiet: 0,
      report: () => tokenReport(isRejected),
    },
  ]);
}

const selectAlertPanelsByDevice = createSelector(selectAlertPanels, panels =>
  groupBy(panels, panel => panel.deviceId),
);

const selectDoubtedSensorIds = createSelector(selectTracks, tracks => {
  const doubted = Object.values(tracks).filter(
    ({ level, graceUntil }) => level !== 'normal' || graceUntil !== null,
  );
  return new Set(doubted.map(({ sensorId }) => sensorId));
});

/** Judges whether each device that an alert depends on still reports. */
export function reviewSensors(runtime) {
  const state = runtime.store.getState();
  const ids = [...selectAlertPanelsByDevice(state).keys()];
  recordFindings(
    runtime,
    ids.map(id => sensorFinding(state, id)),
  );
}

/** The same for the devices of panels just heard from, if they left or may be back. */
export function reviewHeardSensors(runtime, panels) {
  const state = runtime.store.getState();
  const doubtedIds = selectDoubtedSensorIds(state);
  const inDoubt = panels.filter(
    ({ alertEnabled, deviceId, readingId }) =>
      alertEnabled &&
      (doubtedIds.has(deviceId) || state.live.samples[readingId]?.isGone),
  );
  const ids = [...new Set(inDoubt.map(({ deviceId }) => deviceId))];
  recordFindings(
    runtime,
    ids.map(id => sensorFinding(state, id)),
  );
}

function sensorFinding(state, sensorId) {
  const panels = selectAlertPanelsByDevice(state).get(sensorId);
  const readings = panels.map(panel => sensorReading(state, panel.readingId));
  const { level, grace } = judgeSensor(readings, state.live);
  return {
    key: `sensor/${sensorId}`,
    level,
    grace,
    facts: { sensorId },
    report: () =>
      sensorReport(
        selectDeviceNameOf(state, panels[0].readingId),
        level !== 'normal',
      ),
  };
}

function sensorReading(state, readingId) {
  const catalog = selectCatalog(state);
  return {
    presence: selectReading(state, readingId).presence,
    sampledAt: selectSample(state, readingId)?.at ?? null,
    isOnFeed: !isPortalOnly(catalog, readingId),
    isOnPortal: isOnPortal(catalog, readingId),
  };
}
