import { MAX_READINGS, SECOND } from '../config/constants';
import { joinSources } from '../services/discovery';
import { brokerGpsId, mergeScan } from '../utils/catalog';
import { splitReadingId } from '../utils/readingId';
import { catalogScanned, selectCatalog } from './slices/catalogs';
import { selectInstallationId } from './slices/connection';
import { selectPanelsByReading } from './slices/dashboards';
import { pollOnce } from './watching/polls';

/** How long a scan that has the broker's readings waits for the portal's. */
const PORTAL_GRACE = 10 * SECOND;

/**
 * Asks the portal and the broker what the installation has, and updates its
 * catalog. Resolves to each reading's value at that moment, `{values,
 * measuredAt}` by id, and rejects only when neither answered.
 */
export async function scanInstallation(runtime, installation) {
  const { store } = runtime;
  const { poll, pollError, broker } = await askBoth(runtime, installation);
  if (!poll && !broker?.values.size) {
    throw pollError;
  }
  const state = store.getState();
  if (selectInstallationId(state) !== installation.id) {
    throw new Error('The installation was changed during the scan');
  }

  const before = selectCatalog(state);
  const scan = joinSources({ poll, broker, knownGpsId: brokerGpsId(before) });
  const catalog = mergeScan(before, scan, selectPanelsByReading(state).keys());
  if (Object.keys(catalog.readings).length > MAX_READINGS) {
    throw new Error(
      `This installation has over ${MAX_READINGS.toLocaleString('en')} readings, which is more than Driftwatt can list`,
    );
  }
  store.dispatch(catalogScanned({ installationId: installation.id, catalog }));

  const values = {};
  const measuredAt = {};
  for (const { id, value, at, deviceAt } of scan.found) {
    values[id] = value;
    measuredAt[id] = at === null ? null : (deviceAt ?? at);
  }
  return { values, measuredAt };
}

async function askBoth(runtime, installation) {
  const { store, watcher } = runtime;
  const catalog = selectCatalog(store.getState());
  const requests = new AbortController();
  // Not through polling's query, which is cancelled when the feed returns.
  const polled = pollOnce(runtime, installation, requests.signal).then(
    poll => ({ poll }),
    pollError => ({ poll: null, pollError }),
  );

  // A sleeping gateway answers only for devices that it is asked about by name.
  const deviceIds = store.getState().settings.dataSaver
    ? knownDeviceIds(catalog, (await polled).poll)
    : brokerDeviceIds(catalog);
  const broker = await watcher.scanBroker(deviceIds);
  const graceTimer = broker?.values.size
    ? setTimeout(() => requests.abort(), PORTAL_GRACE)
    : null;
  const fromPortal = await polled;
  clearTimeout(graceTimer);
  return { ...fromPortal, broker };
}

function brokerDeviceIds({ devices }) {
  return Object.keys(devices).filter(id => devices[id].isOnBroker);
}

function knownDeviceIds(catalog, poll) {
  const polledIds = (poll?.records ?? []).map(
    ({ id }) => splitReadingId(id).deviceId,
  );
  const listedIds = (poll?.devices ?? []).map(({ id }) => id);
  const catalogIds = Object.keys(catalog.devices);
  return [...new Set([...catalogIds, ...polledIds, ...listedIds])];
}
