import { MINUTE } from '../../config/constants';
import {
  endedAlarmEntries,
  hasDeviceEnded,
  readingOfAlarm,
  wasHeardFromDevice,
} from '../../utils/alerts/portalAlarms';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { presenceOf } from '../../utils/samples';
import { isWorse, worstLevel } from '../../utils/thresholds';
import { selectLogEntries } from '../slices/alertLog';
import { portalLogRead, selectPortalLog, selectTrack } from '../slices/alerts';
import { selectCatalog } from '../slices/catalogs';
import { selectInstallationId } from '../slices/connection';
import { alarmKey } from './deviceAlarms';
import { recordFindings } from './recordFindings';
import { selectOpenAlarms } from './selectors';

/** At the first read of a log, an alarm older than this is history. */
const STILL_NEWS_FOR = 10 * MINUTE;

/** Takes in what `fetchAlarmLog` brought for the active installation. */
export function reviewPortalAlarms(runtime, { alarms, hasEveryActive }) {
  const state = runtime.store.getState();
  const now = Date.now();
  const keyed = withKeys(state, alarms);
  const active = keyed.filter(({ isActive }) => isActive);
  const ended = keyed.filter(({ isActive }) => !isActive);

  recordFindings(
    runtime,
    [
      ...activeFindings(state, active, now),
      ...(hasEveryActive ? endedFindings(state, active, ended) : []),
    ],
    missedEntries(state, ended),
  );
  runtime.store.dispatch(
    portalLogRead({
      installationId: selectInstallationId(state),
      lastId: alarms.reduce(
        (highest, { id }) => Math.max(highest, id),
        selectPortalLog(state).lastId ?? 0,
      ),
      readAt: now,
      isRefused: false,
    }),
  );
}

// Repeats of one alarm share a key, so a flapping one meets the quiet time.
function withKeys(state, alarms) {
  const readings = alarms.length > 0 ? alarmReadings(state) : [];
  return alarms.map(alarm => {
    const { attributeId, instance, subject } = alarm;
    const ownKey = alarmKey(`portal/${attributeId}/${instance}/${subject}`);
    const isOpen = selectTrack(state, ownKey).level !== 'normal';
    const readingId = isOpen ? null : readingOfAlarm(alarm, readings);
    return {
      ...alarm,
      readingId,
      key: readingId ? alarmKey(readingId) : ownKey,
    };
  });
}

function alarmReadings(state) {
  const { readings } = selectCatalog(state);
  return Object.keys({ ...readings, ...state.live.samples })
    .filter(isAlarmReading)
    .map(id => ({ id, attributeId: readings[id]?.attribute?.id }));
}

function isVouchedByDevice(state, { route, level, readingId }) {
  const isCurrent = presenceOf(state.live.samples[readingId]) === 'current';
  return route === 'device' && level !== 'normal' && isCurrent;
}

function activeFindings(state, active, now) {
  const isFirstRead = selectPortalLog(state).lastId === null;
  const findings = new Map();
  for (const alarm of active) {
    const { key, title, deviceName: detail, startedAt } = alarm;
    const track = selectTrack(state, key);
    const isLeftToDevice =
      isVouchedByDevice(state, track) ||
      hasDeviceEnded(alarm, selectLogEntries(state));
    if (!isLeftToDevice && isWorse(alarm.level, findings.get(key)?.level)) {
      findings.set(key, {
        ...finding({ key, title, detail, cause: track.cause }),
        level: worstLevel([alarm.level, track.level]),
        at: startedAt,
        isOld: isFirstRead && now - startedAt > STILL_NEWS_FOR,
      });
    }
  }
  return [...findings.values()];
}

function endedFindings(state, active, ended) {
  return selectOpenAlarms(state).flatMap(track => {
    const isListed = active.some(({ key }) => key === track.key);
    const end = ended.find(
      ({ key, clearedAt }) => key === track.key && clearedAt >= track.changedAt,
    );
    // The portal need not list every alarm that a device raises.
    const hasEnded =
      track.route === 'portal' || (end && !isVouchedByDevice(state, track));
    return hasEnded && !isListed
      ? {
          ...finding({ ...track, cause: null }),
          level: 'normal',
          at: end?.clearedAt,
        }
      : [];
  });
}

function finding({ key, title, detail, cause = null }) {
  return {
    key,
    facts: { route: 'portal', cause, title, detail },
    report: () => ({ source: 'installation', title, detail }),
  };
}

// Alarms that came and went between two reads are logged, and never notify.
function missedEntries(state, ended) {
  const { lastId } = selectPortalLog(state);
  const isFirstRead = lastId === null;
  return ended
    .filter(({ id }) => isFirstRead || id > lastId)
    .filter(alarm => !wasHeardFromDevice(alarm, selectLogEntries(state)))
    .flatMap(alarm => endedAlarmEntries(alarm, !isFirstRead));
}
