import { SERVICES } from '../config/readings';
import { ALARM_SUBJECTS } from '../config/readings/alarms';
import { UNLISTED_SERVICES } from '../config/readings/unlisted';
import { pathWords } from './pathWords';
import { splitReadingId } from './readingId';

const ALARM_PATH =
  /^(?:\/Dvcc|\/Dc\/Battery|\/Ac)?\/Alarms\/(?:(L[123])\/)?(\w+|(?:Low|High)\/State)$/;

/** What a path that holds a severity warns of ("Low voltage"), else null. */
export function alarmSubject(service, path) {
  if (service === 'digitalinput' && path === '/Alarm') {
    return 'Alarm';
  }
  const match = ALARM_PATH.exec(path);
  if (!match || UNLISTED_SERVICES.has(service)) {
    return null;
  }
  const [, phase, name] = match;
  const subject = ALARM_SUBJECTS.get(name) ?? pathWords(name);
  return phase ? `${subject} ${phase}` : subject;
}

function errorWords(service, path) {
  const row = SERVICES.get(service)?.readings[path];
  return row?.isAlarm ? row.states : null;
}

/** Whether a reading holds one of the equipment's own alarms or error codes. */
export function isAlarmReading(id) {
  const { service, path } = splitReadingId(id);
  return Boolean(errorWords(service, path) ?? alarmSubject(service, path));
}

/** `{level, text}` while the value means trouble, else null. */
export function describeAlarm(id, value) {
  if (!Number.isInteger(value) || value <= 0) {
    return null;
  }
  const { service, path } = splitReadingId(id);
  const errors = errorWords(service, path);
  if (errors) {
    const text = errors[value]
      ? `${errors[value]} (error ${value})`
      : `Error ${value}`;
    return { level: 'critical', text };
  }
  const text = alarmSubject(service, path);
  return text && { level: value === 1 ? 'warning' : 'critical', text };
}
