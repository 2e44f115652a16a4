import { weakMapMemoize } from '@reduxjs/toolkit';
import { describeAlarm, isAlarmReading } from '../../utils/deviceAlarms';
import { presenceOf } from '../../utils/samples';
import { selectTrack } from '../slices/alerts';
import { recordFindings } from './recordFindings';
import { selectDeviceNameOf } from './selectors';

/**
 * An alarm has one track, whether the device or the portal's log reports it.
 * The track's `route` says which of the two is to report its end.
 */
export const alarmKey = name => `alarm/${name}`;

// The same few ids come in every batch.
const isAlarm = weakMapMemoize(isAlarmReading);

/** Judges those of these readings that are a device's own alarm or error code. */
export function reviewDeviceAlarms(runtime, readingIds) {
  const state = runtime.store.getState();
  const findings = readingIds
    .filter(readingId => isAlarm(readingId))
    .flatMap(readingId => alarmFinding(state, readingId) ?? []);
  recordFindings(runtime, findings);
}

function alarmFinding(state, readingId) {
  const sample = state.live.samples[readingId];
  if (presenceOf(sample) !== 'current') {
    return null;
  }
  const alarm = describeAlarm(readingId, sample.value);
  if (alarm) {
    return finding(readingId, alarm.level, {
      cause: alarm.text,
      title: alarm.text,
      detail: selectDeviceNameOf(state, readingId),
    });
  }
  const { route, title, detail } = selectTrack(state, alarmKey(readingId));
  return sample.value === 0 && route === 'device'
    ? finding(readingId, 'normal', { cause: null, title, detail })
    : null;
}

function finding(readingId, level, { cause, title, detail }) {
  return {
    key: alarmKey(readingId),
    level,
    facts: { route: 'device', readingId, cause, title, detail },
    report: () => ({ source: 'installation', readingId, title, detail }),
  };
}
