import { splitReadingId } from './readingId';

const NAME_BY_PATH = {
  '/ProductName': 'productName',
  '/CustomName': 'customName',
};

const KIND_READINGS = [
  'tank/FluidType',
  'temperature/TemperatureType',
  'digitalinput/Type',
];

const NAMING_READING =
  /^[^/]+\/[^/]+\/(ProductName|CustomName|FluidType|TemperatureType|Type)$/;

/** Whether a reading tells what its device is called, or what it measures. */
export function isNamingReading(id) {
  return NAMING_READING.test(id);
}

/** What `[{id, value}]` say of their devices, as `[{id, customName}, ...]`. */
export function deviceFacts(readings) {
  return readings.filter(({ id }) => isNamingReading(id)).flatMap(toFact);
}

function toFact({ id, value }) {
  const { deviceId, service, path } = splitReadingId(id);
  if (KIND_READINGS.includes(service + path)) {
    return Number.isInteger(value) ? { id: deviceId, kind: value } : [];
  }
  const name = NAME_BY_PATH[path];
  const isText = typeof value === 'string' || Number.isFinite(value);
  return name && isText ? { id: deviceId, [name]: String(value).trim() } : [];
}
