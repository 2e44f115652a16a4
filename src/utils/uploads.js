import { HOUR, MINUTE } from '../config/constants';
import { splitReadingId } from './readingId';

const USUAL_LOGGING_INTERVAL = 15 * MINUTE;

/** Whether three uploads have been missed since `at`. */
export function hasMissedUploads(at, loggingInterval, now) {
  return now - at > 3 * (loggingInterval ?? USUAL_LOGGING_INTERVAL);
}

/** Whether what the portal logged at `at` may still be shown as current. */
export function isRecentUpload(at, loggingInterval, now) {
  return now - at <= HOUR && !hasMissedUploads(at, loggingInterval, now);
}

/**
 * Adds to each record `deviceAt`, the time of its device's newest record. Some
 * values are logged only when they change, so it is the device that ages. It is
 * null where the portal gives no time, as for the position in its summary.
 */
export function withDeviceTimes(records) {
  const newest = new Map();
  const deviceIds = records.map(({ id, at }) => {
    const { deviceId } = splitReadingId(id);
    newest.set(deviceId, Math.max(newest.get(deviceId) ?? 0, at));
    return deviceId;
  });
  return records.map((record, index) => ({
    ...record,
    deviceAt: newest.get(deviceIds[index]) || null,
  }));
}

/** The portal logs any GPS as number 0. The broker knows its real number. */
export function withBrokerGps(records, gpsId) {
  return records.map(record =>
    gpsId && record.id.startsWith('gps/0/')
      ? { ...record, id: record.id.replace('gps/0', gpsId) }
      : record,
  );
}
