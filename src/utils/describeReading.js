import { SERVICES } from '../config/readings';
import { identity } from '../config/readings/common';
import {
  alarm,
  anything,
  number,
  seconds,
  state,
} from '../config/readings/types';
import { BROKER_UNITS, UNITS } from '../config/units';
import { alarmSubject } from './deviceAlarms';
import { pathWords } from './pathWords';
import { splitReadingId } from './readingId';
import { standardUnit } from './units';

const KNOWN_NAMES = new Map(
  [...SERVICES].map(([service, { readings }]) => [
    service,
    new Set(Object.values({ ...identity, ...readings }).map(row => row.name)),
  ]),
);

/** The best name that no known reading of the same device already has. */
function nameUnknown(service, path, attribute) {
  const taken = KNOWN_NAMES.get(service);
  const description = attribute?.description?.trim();
  if (description && !taken?.has(description)) {
    return description;
  }
  const words = pathWords(path);
  return taken?.has(words) ? `${words} (${path})` : words;
}

function rowFromAttribute(name, attribute) {
  if (attribute.states && Object.keys(attribute.states).length > 0) {
    return state(attribute.states)(name);
  }
  const unit = standardUnit(attribute.unit);
  if (unit === '') {
    return anything(name);
  }
  const quantity = UNITS.get(unit)?.quantity;
  if (quantity === 'duration') {
    // The broker has seconds where the portal has hours, but minutes match.
    return unit === 'min' ? number(unit, 0)(name) : seconds(name);
  }
  const baseUnit = BROKER_UNITS[quantity] ?? unit;
  return number(baseUnit, UNITS.get(baseUnit)?.decimals ?? 1, quantity)(name);
}

function rowForUnknown(service, path, attribute) {
  const subject = alarmSubject(service, path);
  if (subject) {
    return alarm(/alarm$/i.test(subject) ? subject : `${subject} alarm`);
  }
  const name = nameUnknown(service, path, attribute);
  return attribute ? rowFromAttribute(name, attribute) : anything(name);
}

/**
 * How to name and show a reading; other rules call the result `info`.
 * `attribute` is what the portal says about it, used when the path is unknown.
 * `unit` is the broker's, and `rank` is null for readings that fold away.
 */
export function describeReading(id, attribute) {
  const { deviceId, service, path } = splitReadingId(id);
  const row =
    SERVICES.get(service)?.readings[path] ??
    identity[path] ??
    rowForUnknown(service, path, attribute);
  return { id, deviceId, service, path, ...row };
}
