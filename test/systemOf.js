import { splitReadingId } from '../src/utils/readingId';

/**
 * The `system` that the suggestion rules take, from values by reading id and
 * facts (`customName`, `productName`, `kind`) by device id.
 */
export function systemOf(values, facts = {}) {
  const ids = Object.keys(values);
  const devices = [...ids, ...Object.keys(facts)].map(id => {
    const { deviceId, service, instance } = splitReadingId(id);
    return [deviceId, { id: deviceId, service, instance, ...facts[deviceId] }];
  });
  return {
    devices: Object.fromEntries(devices),
    readings: Object.fromEntries(ids.map(id => [id, {}])),
    values,
  };
}
