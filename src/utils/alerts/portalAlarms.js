import { MINUTE } from '../../config/constants';
import { alarmSubject } from '../deviceAlarms';
import { splitReadingId } from '../readingId';
import { toEntry } from './log';

/* Rules for the entries of the portal's alarm log; api/alarmLog gives their shape. */

const CLOCKS_APART = MINUTE;

const plainWords = text => text.toLowerCase().replace(/alarm|[^a-z0-9]/g, '');

/**
 * The device's own reading of a portal alarm, or null. `readings` are the
 * installation's alarm readings, as `{id, attributeId}`.
 */
export function readingOfAlarm(alarm, readings) {
  const isSameAlarm = ({ id, attributeId }) => {
    const { service, instance, path } = splitReadingId(id);
    if (instance !== alarm.instance) {
      return false;
    }
    if (attributeId && alarm.attributeId) {
      return attributeId === alarm.attributeId;
    }
    const subject = alarmSubject(service, path);
    return (
      subject !== null && plainWords(subject) === plainWords(alarm.subject)
    );
  };
  return alarm.readingId ?? readings.find(isSameAlarm)?.id ?? null;
}

/** Whether the device itself has reported the end of an alarm that the portal still lists. */
export function hasDeviceEnded(alarm, entries) {
  return entriesFromDevice(alarm, entries).some(
    ({ state, at }) => state === 'cleared' && at >= alarm.startedAt,
  );
}

/** Whether the device itself reported this ended alarm while it lasted. */
export function wasHeardFromDevice(alarm, entries) {
  return entriesFromDevice(alarm, entries).some(
    ({ at }) =>
      at >= alarm.startedAt - CLOCKS_APART &&
      at <= alarm.clearedAt + CLOCKS_APART,
  );
}

function entriesFromDevice({ readingId }, entries) {
  return entries.filter(entry => readingId && entry.readingId === readingId);
}

/** The start and the end of an alarm that was over before the app heard of it. */
export function endedAlarmEntries(alarm, isUnread) {
  const { title, deviceName: detail, level, startedAt, clearedAt } = alarm;
  const report = { source: 'installation', title, detail };
  return [
    toEntry(report, { at: startedAt, state: level, isUnread }),
    toEntry(report, { at: clearedAt, state: 'cleared', isUnread: false }),
  ];
}
