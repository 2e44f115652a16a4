import { describeReading } from './describeReading';
import { deviceType } from './deviceName';
import { hasHistory } from './hasHistory';
import { searchable } from './search';

// After every rank in the table of readings.
const FOLDED_RANK = 1000;
const ALARM_RANK = 1001;

/**
 * A catalog in the order that Discovery lists it, with the work of searching
 * done ahead: `[{device, readings}]`. Absent readings are left out.
 */
export function indexReadings(catalog, deviceNames) {
  const groups = new Map();
  for (const [id, { sources, attribute }] of Object.entries(catalog.readings)) {
    if (sources.length > 0) {
      const info = describeReading(id, attribute);
      const { deviceId } = info;
      if (!groups.has(deviceId)) {
        const device = toDevice(catalog.devices[deviceId], deviceNames);
        groups.set(deviceId, { device, readings: [] });
      }
      const { device, readings } = groups.get(deviceId);
      readings.push(toReading(info, attribute, device));
    }
  }
  groups.forEach(({ readings }) => readings.sort(byRankAndName));
  return [...groups.values()].sort((a, b) => byRankAndName(a.device, b.device));
}

function toDevice({ id, service, instance, productName = '' }, deviceNames) {
  const { label, icon, rank } = deviceType(service);
  const name = deviceNames[id];
  return {
    type: 'device',
    id,
    service,
    instance,
    name,
    typeName: label,
    icon,
    rank,
    sortName: sortNameOf(name),
    text: searchable(`${name} ${label} ${productName} ${instance}`),
  };
}

function toReading(info, attribute, device) {
  const { id, name, path, rank, isAlarm } = info;
  return {
    type: 'reading',
    id,
    device,
    info,
    hasHistory: hasHistory(info, attribute),
    isMain: rank !== null,
    rank: rank ?? (isAlarm ? ALARM_RANK : FOLDED_RANK),
    sortName: sortNameOf(name),
    // The path holds the short forms that owners know, such as "soc" and "pv".
    text: `${device.text} ${searchable(`${name} ${path}`)}`,
  };
}

// "Day 2" comes before "Day 10".
function sortNameOf(name) {
  return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(6, '0'));
}

function byRankAndName(a, b) {
  if (a.rank !== b.rank || a.sortName === b.sortName) {
    return a.rank - b.rank;
  }
  return a.sortName < b.sortName ? -1 : 1;
}
