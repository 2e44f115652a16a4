import { splitReadingId } from './readingId';

/**
 * What discovery knows of an installation. A reading is `{sources, attribute}`:
 * who listed it ('broker', 'diagnostics', 'summary') and how the portal logs it.
 */
export const EMPTY_CATALOG = { devices: {}, readings: {}, scannedAt: null };

/** Whether a scan has shown that the installation lacks this reading. */
export function isAbsent(catalog, readingId) {
  const sources = catalog.readings[readingId]?.sources;
  return catalog.scannedAt !== null && !sources?.length;
}

/** Whether the portal has this reading, and a scan of the broker did not bring it. */
export function isPortalOnly({ readings, devices }, readingId) {
  const sources = readings[readingId]?.sources ?? [];
  return (
    sources.length > 0 &&
    !sources.includes('broker') &&
    Object.values(devices).some(device => device.isOnBroker)
  );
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

  const devices = devicesOf(readings, catalog.devices);
  for (const fact of scan.facts.filter(({ id }) => devices[id])) {
    devices[fact.id] = { ...devices[fact.id], ...fact };
  }
  return { devices, readings, scannedAt: scan.at };
}

function devicesOf(readings, knownDevices) {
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
