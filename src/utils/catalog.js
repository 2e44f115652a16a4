import { describeReading } from './describeReading';
import { splitReadingId } from './readingId';

/**
 * What discovery knows of an installation. A reading is `{sources, attribute}`:
 * who listed it ('broker', 'diagnostics', 'summary') and how the portal logs it.
 */
export const EMPTY_CATALOG = { devices: {}, readings: {}, scannedAt: null };

const sourcesOf = (catalog, readingId) =>
  catalog.readings[readingId]?.sources ?? [];

/** Whether any source lists this reading. */
export function hasReading(catalog, readingId) {
  return sourcesOf(catalog, readingId).length > 0;
}

/** Whether a scan has shown that the installation lacks this reading. */
export function isAbsent(catalog, readingId) {
  return catalog.scannedAt !== null && !hasReading(catalog, readingId);
}

/** Whether the portal has this reading, so that a poll brings it. */
export function isOnPortal(catalog, readingId) {
  return sourcesOf(catalog, readingId).some(source => source !== 'broker');
}

/** Whether the portal has this reading, and a scan of the broker did not bring it. */
export function isPortalOnly(catalog, readingId) {
  return (
    hasReading(catalog, readingId) &&
    !sourcesOf(catalog, readingId).includes('broker') &&
    Object.values(catalog.devices).some(device => device.isOnBroker)
  );
}

/** `describeReading`, with what the portal says of the reading. */
export function infoOf(catalog, readingId) {
  return describeReading(readingId, catalog.readings[readingId]?.attribute);
}

/** The id under which the broker publishes the installation's GPS. */
export function brokerGpsId({ devices }) {
  return Object.values(devices).find(
    device => device.service === 'gps' && device.isOnBroker,
  )?.id;
}

/**
 * The catalog after a scan: `{found: [{id, source, attribute}], completed:
 * [source], facts, at}`. A reading loses a source only to a completed scan of
 * that source. With none left it goes, unless it is among `keptIds`.
 */
export function mergeScan(catalog, scan, keptIds) {
  const kept = new Set(keptIds);
  const readings = {};
  for (const [id, reading] of Object.entries(catalog.readings)) {
    const sources = reading.sources.filter(
      source => !scan.completed.includes(source),
    );
    if (sources.length > 0 || kept.has(id)) {
      readings[id] = { ...reading, sources };
    }
  }
  for (const { id, source, attribute } of scan.found) {
    const { sources = [], attribute: known } = readings[id] ?? {};
    readings[id] = {
      sources: sources.includes(source) ? sources : [...sources, source],
      // The attribute of a broker's reading is our guess, and has no unit.
      attribute:
        source === 'broker' ? (known ?? attribute) : (attribute ?? known),
    };
  }

  const devices = devicesBehind(readings, catalog.devices);
  for (const fact of scan.facts.filter(({ id }) => devices[id])) {
    devices[fact.id] = { ...devices[fact.id], ...fact };
  }
  return { devices, readings, scannedAt: scan.at };
}

function devicesBehind(readings, knownDevices) {
  const devices = {};
  for (const [readingId, { sources }] of Object.entries(readings)) {
    const { deviceId: id, service, instance } = splitReadingId(readingId);
    devices[id] ??= {
      ...knownDevices[id],
      id,
      service,
      instance,
      isOnBroker: false,
    };
    devices[id].isOnBroker ||= sources.includes('broker');
  }
  return devices;
}
