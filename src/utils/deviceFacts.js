import { splitReadingId } from './readingId';

const FACT_BY_PATH = {
  '/ProductName': 'productName',
  '/CustomName': 'customName',
  '/FluidType': 'kind',
  '/TemperatureType': 'kind',
  '/Type': 'kind',
};

const NAMING_READING =
  /^[^/]+\/[^/]+\/(ProductName|CustomName|FluidType|TemperatureType|Type)$/;

/** Whether a reading tells what its device is called, or what it measures. */
export function isNamingReading(id) {
  return NAMING_READING.test(id);
}

/** What `[{id, value}]` say of their devices, as `[{id, customName}, ...]`. */
export function deviceFacts(readings) {
  return readings
    .filter(({ id, value }) => value !== null && isNamingReading(id))
    .map(({ id, value }) => {
      const { deviceId, path } = splitReadingId(id);
      const fact = FACT_BY_PATH[path];
      return {
        id: deviceId,
        [fact]: fact === 'kind' ? value : String(value).trim(),
      };
    });
}
