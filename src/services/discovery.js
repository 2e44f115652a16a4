import { knownAttribute } from '../api/knownAttributes';
import { deviceFacts } from '../utils/deviceFacts';
import { isListed, splitReadingId } from '../utils/readingId';
import {
  hasMissedUploads,
  withBrokerGps,
  withDeviceTimes,
} from '../utils/uploads';

// Diagnostics hold all that the summary holds.
const COMPLETED_BY = {
  diagnostics: ['diagnostics', 'summary'],
  summary: ['summary'],
};

/**
 * Joins a poll of the portal and a scan of the broker, either of which may be
 * null, into the scan that `mergeScan` takes. Each of `found` also has its
 * `value` and `at`, the broker's coming last.
 */
export function joinSources({ poll, broker, knownGpsId }) {
  const fromBroker = [...(broker?.values ?? [])].map(([id, sample]) => ({
    id,
    ...sample,
    source: 'broker',
    attribute: poll?.source === 'diagnostics' ? undefined : knownAttribute(id),
  }));
  const gpsId = gpsIdAmong(fromBroker) ?? knownGpsId;
  const fromPortal = poll ? presentRecords(poll, gpsId) : [];
  const all = [...fromPortal, ...fromBroker];

  return {
    found: all.filter(({ id }) => isListed(id)),
    completed: [
      ...(poll ? COMPLETED_BY[poll.source] : []),
      ...(broker?.isComplete ? ['broker'] : []),
    ],
    facts: [...(poll?.devices ?? []).map(withoutBlanks), ...deviceFacts(all)],
    at: Date.now(),
  };
}

// The portal goes on listing hardware that was replaced years ago.
function presentRecords(poll, gpsId) {
  const { records, loggingInterval, uploadedAt, source } = poll;
  return withDeviceTimes(withBrokerGps(records, gpsId))
    .filter(
      ({ deviceAt }) =>
        deviceAt === null ||
        !hasMissedUploads(deviceAt, loggingInterval, uploadedAt),
    )
    .map(record => ({ ...record, source }));
}

function gpsIdAmong(readings) {
  const reading = readings.find(({ id }) => id.startsWith('gps/'));
  return reading && splitReadingId(reading.id).deviceId;
}

function withoutBlanks(device) {
  return Object.fromEntries(
    Object.entries(device).filter(([, value]) => value !== null),
  );
}
