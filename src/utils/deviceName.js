import { SERVICES } from '../config/readings';
import {
  FLUID_TYPES,
  INPUT_TYPES,
  TEMPERATURE_TYPES,
} from '../config/readings/states';
import { pathWords } from './pathWords';
import { oneLine } from './text';

const KIND_NAMES = new Map([
  ['tank', FLUID_TYPES],
  ['digitalinput', INPUT_TYPES],
  // "Battery" would pass for the battery itself, and "Generic" says nothing.
  ['temperature', { ...TEMPERATURE_TYPES, 0: 'Battery sensor', 2: null }],
]);

/** `{label, icon, rank}` of a service. Unknown services come last. */
export function deviceType(service) {
  const {
    label = pathWords(service),
    icon = 'chip',
    rank = SERVICES.size,
  } = SERVICES.get(service) ?? {};
  return { label, icon, rank };
}

const tidyName = name => (typeof name === 'string' ? oneLine(name) : '');

/** The name or the fluid or sensor type that the owner chose, else ''. */
export function ownName({ service, customName, kind }) {
  return tidyName(customName) || KIND_NAMES.get(service)?.[kind] || '';
}

export function deviceName(device) {
  const { label } = deviceType(device.service);
  if (device.service === 'system') {
    return label;
  }
  const product = tidyName(device.productName);
  return ownName(device) || (product ? `${product} ${device.instance}` : label);
}

/** Renames each entry whose key, ignoring case, another entry shares. */
function renameTwins(entries, keyOf, rename) {
  const keys = entries.map(entry => keyOf(entry).toLowerCase());
  const counts = new Map();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return entries.map((entry, index) =>
    counts.get(keys[index]) > 1 ? { ...entry, name: rename(entry) } : entry,
  );
}

/**
 * Names by device id. Twins of one type get their instance ("Diesel 21"), and
 * twins of different types get the type ("House (Battery)").
 */
export function nameDevices(devices) {
  const named = devices.map(device => ({
    ...device,
    name: deviceName(device),
  }));
  const numbered = renameTwins(
    named,
    ({ service, name }) => `${service}/${name}`,
    ({ name, instance }) => `${name} ${instance}`,
  );
  const typed = renameTwins(
    numbered,
    ({ name }) => name,
    ({ name, service }) => `${name} (${deviceType(service).label})`,
  );
  const distinct = renameTwins(
    typed,
    ({ name }) => name,
    device => `${deviceName(device)} (${device.id})`,
  );
  return Object.fromEntries(distinct.map(({ id, name }) => [id, name]));
}
