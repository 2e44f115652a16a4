import { matcherFor } from './search';

export const NO_FILTERS = {
  query: '',
  service: null,
  onlyHistory: false,
  onlyAdded: false,
};

/**
 * Discovery's rows for an `indexReadings` index, and the `count` that match:
 * each device, its readings, then a foot that says how many more it has.
 * `added` has the ids of readings in use, and `unfolded` those of devices.
 */
export function listReadings(index, filters, { added, unfolded }) {
  const { query, service, onlyHistory, onlyAdded } = filters;
  const matches = matcherFor(query);
  const isWanted = reading =>
    (!onlyHistory || reading.hasHistory) &&
    (!onlyAdded || added.has(reading.id)) &&
    matches(reading.text);
  const foldsAway = query.trim() === '' && !onlyAdded;

  const rows = [];
  let count = 0;
  for (const { device, readings } of index) {
    const isOfType = service === null || service === device.service;
    const wanted = isOfType ? readings.filter(isWanted) : [];
    if (wanted.length > 0) {
      const main = foldsAway ? wanted.filter(({ isMain }) => isMain) : wanted;
      const isUnfolded = unfolded.has(device.id);
      count += wanted.length;
      rows.push(device);
      (isUnfolded ? wanted : main).forEach(reading => rows.push(reading));
      rows.push({
        type: 'foot',
        id: `${device.id} foot`,
        device,
        moreCount: wanted.length - main.length,
        isUnfolded,
      });
    }
  }
  return { rows, count };
}

/** The types of device in an index, as `[{service, typeName, icon}]`. */
export function deviceTypesIn(index) {
  const byService = new Map(
    index.map(({ device }) => [device.service, device]),
  );
  return [...byService.values()];
}
