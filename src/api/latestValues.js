import { MAX_READINGS } from '../config/constants';
import { fetchDeviceSummaries } from './deviceSummaries';
import { endpoints } from './endpoints';
import { integerOf, rowsOf } from './fields';
import { PortalError } from './PortalError';
import { toRecords } from './records';

const PAGE_SIZE = 1000;

/**
 * The last logged value of every reading, as `{source, records}`. An account
 * that may only monitor is refused diagnostics, and gets shorter summaries.
 */
export async function fetchLatestValues(get, installation, devices = []) {
  try {
    const records = await fetchDiagnostics(get, installation);
    return { source: 'diagnostics', records };
  } catch (error) {
    if (error.kind !== 'refused') {
      throw error;
    }
    const summaries = await Promise.all([
      fetchSummary(get, installation),
      fetchDeviceSummaries(get, installation, devices),
    ]);
    return { source: 'summary', records: summaries.flat() };
  }
}

async function fetchDiagnostics(get, { siteId }) {
  const rows = new Map();
  for (let page = 1; ; page += 1) {
    const { body, clockLag } = await get(endpoints.diagnostics(siteId), {
      count: PAGE_SIZE,
      page,
    });
    const countBefore = rows.size;
    for (const row of rowsOf(body.records)) {
      rows.set(`${row.idDataAttribute}/${row.instance}`, row);
    }
    const total = Math.min(
      integerOf(body.num_records) ?? Infinity,
      MAX_READINGS,
    );
    if (rows.size >= total || rows.size === countBefore) {
      return toRecords([...rows.values()], clockLag);
    }
  }
}

async function fetchSummary(get, { userId, siteId }) {
  const { body, clockLag } = await get(endpoints.installations(userId), {
    extended: 1,
    idSite: siteId,
  });
  const site = rowsOf(body.records).find(
    row => integerOf(row.idSite) === siteId,
  );
  if (!site) {
    throw new PortalError('refused');
  }
  return toRecords(rowsOf(site.extended).flatMap(rowPerDevice), clockLag);
}

// Several devices can share one entry, whose own value is that of any one of them.
function rowPerDevice(entry) {
  const instances = Object.entries(entry.instances || {});
  if (instances.length === 0) {
    return entry;
  }
  return instances.map(([instance, own]) => ({
    ...entry,
    instance,
    rawValue: own?.rawValue,
    timestamp: own?.timestamp,
  }));
}
