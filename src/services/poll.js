import { fetchLatestValues } from '../api/latestValues';
import { fetchOverview } from '../api/overview';
import { nullIfNotShared } from '../api/PortalError';

/**
 * Asks the portal what the installation last uploaded. The values, which are
 * most of the bytes, are kept from the `previous` poll when nothing is new.
 */
export async function pollPortal(get, installation, previous) {
  const overview = await fetchOverview(get, installation).catch(
    nullIfNotShared,
  );
  const uploadId = overview?.uploadId ?? null;
  if (uploadId !== null && uploadId === previous?.uploadId) {
    return onPresentClock(previous, overview);
  }

  const devices = overview?.devices ?? [];
  const { source, records } = await fetchLatestValues(
    get,
    installation,
    devices,
  );
  return {
    uploadId,
    uploadedAt: overview?.uploadedAt ?? newestTime(records),
    loggingInterval: overview?.loggingInterval ?? null,
    devices,
    source,
    records,
  };
}

function newestTime(records) {
  return records.reduce((newest, { at }) => Math.max(newest, at), 0) || null;
}

// The same upload has another time once the phone's clock has been changed.
function onPresentClock(poll, { uploadedAt }) {
  const shift = uploadedAt - poll.uploadedAt;
  if (shift === 0) {
    return poll;
  }
  const records = poll.records.map(record => ({
    ...record,
    at: record.at && record.at + shift,
  }));
  return { ...poll, uploadedAt, records };
}
