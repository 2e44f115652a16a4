import { oneLine } from '../utils/text';
import { endpoints } from './endpoints';
import { integerOf, rowsOf, textOf, timeOf } from './fields';

const PAGE_SIZE = 5;
const MAX_PAGES = 10;
const MAX_TEXT_LENGTH = 100;

// Where the commonest alarms are on the broker, by the portal's attribute id.
const ALARM_PLACES = new Map([
  [42, ['vebus', '/Alarms/HighTemperature']],
  [43, ['vebus', '/Alarms/LowBattery']],
  [44, ['vebus', '/Alarms/Overload']],
  [98, ['solarcharger', '/ErrorCode']],
  [119, ['battery', '/Alarms/LowVoltage']],
  [120, ['battery', '/Alarms/HighVoltage']],
  [123, ['battery', '/Alarms/LowSoc']],
  [465, ['digitalinput', '/Alarm']],
  [559, ['vebus', '/Alarms/GridLost']],
]);

/**
 * The top of the portal's alarm log: every active alarm, those with an id above
 * `lastId` (null before the first read), and a few older ones.
 *
 * Resolves to `{alarms, hasEveryActive}`. An alarm is `{id, attributeId,
 * instance, readingId, subject, title, deviceName, level, isActive, startedAt,
 * clearedAt}`.
 */
export async function fetchAlarmLog(get, { siteId }, lastId) {
  const alarms = new Map();
  const isWanted = ({ id, isActive }) =>
    !alarms.has(id) && (isActive || (lastId !== null && id > lastId));

  let hasMore = true;
  for (let page = 1; hasMore && page <= MAX_PAGES; page += 1) {
    const { listed, isLast } = await fetchPage(get, siteId, page);
    hasMore = !isLast && listed.every(isWanted);
    listed.forEach(alarm => alarms.set(alarm.id, alarm));
  }

  const all = [...alarms.values()];
  // The portal lists the active alarms first.
  const hasEveryActive = !hasMore || all.some(({ isActive }) => !isActive);
  return { alarms: all, hasEveryActive };
}

async function fetchPage(get, siteId, page) {
  const { body, clockLag } = await get(endpoints.alarmLog(siteId), {
    count: PAGE_SIZE,
    page,
  });
  const isEmpty = body.error_code === 'no_results_found';
  const rows = isEmpty ? [] : rowsOf(body.records);
  const total = integerOf(body.num_records) ?? Infinity;
  return {
    listed: rows
      .map(row => toAlarm(row, clockLag))
      .filter(({ id, startedAt }) => id !== null && startedAt !== null),
    isLast: rows.length < PAGE_SIZE || page * PAGE_SIZE >= total,
  };
}

function toAlarm(row, clockLag) {
  const attributeId = integerOf(row.idDataAttribute);
  const instance = integerOf(row.instance);
  const subject = lineOf(row.description) ?? 'Alarm';
  const stateName = lineOf(row.nameEnum);
  const saysMore = stateName && !/^(alarm|warning)$/i.test(stateName);
  const startedAt = timeOf(row.started, clockLag);
  const clearedAt = timeOf(row.cleared, clockLag);
  const isActive = Boolean(integerOf(row.isActive) ?? clearedAt === null);
  return {
    id: integerOf(row.idAlarm),
    attributeId,
    instance,
    readingId: alarmReadingId(attributeId, instance),
    subject,
    title: saysMore ? `${subject}: ${stateName}` : asAlarm(subject),
    deviceName: lineOf(row.customName) ?? lineOf(row.device),
    // An entry has no severity, apart from the name of its state.
    level: /^warning$/i.test(stateName) ? 'warning' : 'critical',
    isActive,
    startedAt,
    clearedAt: isActive ? null : (clearedAt ?? startedAt),
  };
}

function alarmReadingId(attributeId, instance) {
  const [service, path] = ALARM_PLACES.get(attributeId) ?? [];
  return service && instance !== null ? `${service}/${instance}${path}` : null;
}

// A rule on a number is described only by its reading: "State of charge".
function asAlarm(subject) {
  return /alarm/i.test(subject) ? subject : `${subject} alarm`;
}

function lineOf(field) {
  const text = textOf(field);
  return text && oneLine(text).slice(0, MAX_TEXT_LENGTH);
}
