import { deviceType, ownName } from '../deviceName';
import { mainBattery } from './mainBattery';
import { devicesOf, numberAt } from './system';

const MAX_LENGTH = 40;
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

const INVERTERS = ['vebus', 'multi', 'inverter'];

function clip(text, length) {
  if (text.length <= length) {
    return text;
  }
  const kept = text.slice(0, length - 1).replace(/[\s\uD800-\uDBFF]+$/, '');
  return `${kept}…`;
}

const withEnding = (text, ending) =>
  `${clip(text, MAX_LENGTH - ending.length - 1)} ${ending}`;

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
  return withEnding(subject, clip(ending, MAX_LENGTH - MIN_SUBJECT_LENGTH));
}

function shortName(info, system) {
  const name = info.name.replace(/state of charge$/i, 'charge');
  const hasOnePhase =
    info.path.includes('/L1/') &&
    numberAt(system, info.id.replace('/L1/', '/L2/')) === null;
  return hasOnePhase ? name.replace(' L1', '') : name;
}

function subjectOf(device, system) {
  const nameOf = one =>
    ownName(one) ||
    SHORT_TYPES.get(one.service) ||
    deviceType(one.service).label;
  const name = nameOf(device);
  const hasTwin = devicesOf(system, device.service).some(
    other => other.id !== device.id && nameOf(other) === name,
  );
  return hasTwin ? `${name} ${device.instance}` : name;
}

function systemLabel(info, name, system) {
  const isOfOnlyBattery =
    info.path.startsWith('/Dc/Battery/') &&
    devicesOf(system, 'battery').length === 1;
  const battery = isOfOnlyBattery && mainBattery(system);
  return battery
    ? join(subjectOf(battery, system), name.replace(/^Battery /, ''))
    : clip(name, MAX_LENGTH);
}

/** A short label in the owner's words: "House charge", "Fresh water", "Fridge". */
export function suggestLabel(info, device, system) {
  const name = shortName(info, system);
  if (info.service === 'system') {
    return systemLabel(info, name, system);
  }
  if (MAIN_PATHS.get(info.service) === info.path) {
    return clip(subjectOf(device, system), MAX_LENGTH);
  }
  const isOnlyInverter =
    INVERTERS.includes(info.service) &&
    devicesOf(system, ...INVERTERS).length === 1;
  return isOnlyInverter
    ? inverterLabel(name)
    : join(subjectOf(device, system), name);
}

/** With one inverter, what it is says more than what it is called. */
function inverterLabel(name) {
  return name.startsWith('AC ')
    ? clip(name, MAX_LENGTH)
    : join('Inverter', name);
}

/** The label, numbered if the set `taken` already has it. */
export function distinctLabel(label, taken) {
  let candidate = label;
  for (let number = 2; taken.has(candidate); number += 1) {
    candidate = withEnding(label, `(${number})`);
  }
  return candidate;
}
