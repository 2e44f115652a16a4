import { weakMapMemoize } from '@reduxjs/toolkit';
import { deviceName, deviceType, ownName } from '../deviceName';
import { groupBy } from '../groupBy';
import { MAX_NAME_LENGTH } from '../panelSchema';
import { mainBattery } from './mainBattery';
import { INVERTERS, devicesOf, isOneOfSeveralPhases } from './system';

const MIN_SUBJECT_LENGTH = 12;

const SHORT_TYPES = new Map([
  ['solarcharger', 'Solar'],
  ['vebus', 'Inverter'],
  ['multi', 'Inverter'],
  ['dcdc', 'DC-DC'],
  ['grid', 'Grid'],
]);

/** Readings that are all that their device is for, and need only its name. */
const MAIN_PATHS = new Map([
  ['tank', '/Level'],
  ['temperature', '/Temperature'],
  ['digitalinput', '/State'],
]);

// Devices leave the factory named like "SmartShunt HQ2134ABCDE".
const FACTORY_SERIAL = / HQ\w{9}$/;

function clip(text, length) {
  if (text.length <= length) {
    return text;
  }
  const kept = text.slice(0, length - 1).replace(/[\s\uD800-\uDBFF]+$/, '');
  return `${kept}…`;
}

const withEnding = (text, ending) =>
  `${clip(text, MAX_NAME_LENGTH - ending.length - 1)} ${ending}`;

/** "Solar" and "Solar power" make "Solar power"; "House" and "Charge", "House charge". */
function join(subject, name) {
  const inSentence = /^[A-Z][a-z]/.test(name)
    ? name[0].toLowerCase() + name.slice(1)
    : name;
  const [first, ...rest] = inSentence.split(' ');
  const isRepeated =
    rest.length > 0 &&
    subject.toLowerCase().split(' ').includes(first.toLowerCase());
  const ending = isRepeated ? rest.join(' ') : inSentence;
  return withEnding(
    subject,
    clip(ending, MAX_NAME_LENGTH - MIN_SUBJECT_LENGTH),
  );
}

function shortName(info, system) {
  const name = info.name.replace(/state of charge$/i, 'charge');
  return isOneOfSeveralPhases(system, info.id) ? name : name.replace(' L1', '');
}

function shortDeviceName(device) {
  if (MAIN_PATHS.has(device.service)) {
    return deviceName(device);
  }
  return (
    ownName(device).replace(FACTORY_SERIAL, '') ||
    SHORT_TYPES.get(device.service) ||
    deviceType(device.service).label
  );
}

const twinKey = device => `${device.service}/${shortDeviceName(device)}`;

// Once for each catalog, since a suggested dashboard asks for every panel.
const devicesByTwinKey = weakMapMemoize(devices =>
  groupBy(Object.values(devices), twinKey),
);

function subjectOf(device, system) {
  const name = shortDeviceName(device);
  const namesakes = devicesByTwinKey(system.devices).get(twinKey(device)) ?? [];
  const hasTwin = namesakes.some(({ id }) => id !== device.id);
  return hasTwin ? `${name} ${device.instance}` : name;
}

/** The gateway's copy of the only battery's value goes by that battery's name. */
function systemLabel(info, name, system) {
  const isOfOnlyBattery =
    info.path.startsWith('/Dc/Battery/') &&
    devicesOf(system, 'battery').length === 1;
  const battery = isOfOnlyBattery && mainBattery(system);
  return battery
    ? batteryLabel(name.replace(/^Battery /, ''), battery, system)
    : clip(name, MAX_NAME_LENGTH);
}

function batteryLabel(name, device, system) {
  if (name === 'Starter voltage' && device.id === mainBattery(system)?.id) {
    return name;
  }
  // "House temperature" would read as the temperature indoors.
  return join(
    subjectOf(device, system),
    name.replace(/^temperature$/i, 'Battery temperature'),
  );
}

/** With one inverter, what it is says more than what it is called. */
function inverterLabel(name) {
  return name.startsWith('AC ')
    ? clip(name, MAX_NAME_LENGTH)
    : join('Inverter', name);
}

/** A short label in the owner's words: "House charge", "Fresh water", "Fridge". */
export function suggestLabel(info, device, system) {
  const name = shortName(info, system);
  if (info.service === 'system') {
    return systemLabel(info, name, system);
  }
  if (info.service === 'battery') {
    return batteryLabel(name, device, system);
  }
  if (MAIN_PATHS.get(info.service) === info.path) {
    return clip(subjectOf(device, system), MAX_NAME_LENGTH);
  }
  const isOnlyInverter =
    INVERTERS.includes(info.service) &&
    devicesOf(system, ...INVERTERS).length === 1;
  return isOnlyInverter
    ? inverterLabel(name)
    : join(subjectOf(device, system), name);
}

/** The label, numbered if the set `taken` already has it. */
export function distinctLabel(label, taken) {
  let candidate = label;
  for (let number = 2; taken.has(candidate); number += 1) {
    candidate = withEnding(label, `(${number})`);
  }
  return candidate;
}
