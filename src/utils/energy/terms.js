/*
 * A term is one part of a sum: the product of the readings `ids`. An optional
 * term may have nothing to measure; any other is missing without a value.
 * `isLogged` says that the portal has it too, so that a poll brings it.
 */

const PHASES = ['L1', 'L2', 'L3'];

const sourcesOf = (catalog, id) => catalog.readings[id]?.sources ?? [];

export const has = (catalog, id) => sourcesOf(catalog, id).length > 0;

const isLogged = (catalog, id) =>
  sourcesOf(catalog, id).some(source => source !== 'broker');

export function term(catalog, ...ids) {
  return {
    ids,
    isOptional: false,
    isLogged: ids.every(id => isLogged(catalog, id)),
  };
}

/** Optional terms for those of `ids` that the installation has. */
export function optionalTerms(catalog, ids) {
  return ids
    .filter(id => has(catalog, id))
    .map(id => ({ ...term(catalog, id), isOptional: true }));
}

export const onEachPhase = (root, leaf) =>
  PHASES.map(phase => `${root}/${phase}/${leaf}`);

/** The power at a device's DC terminals. The portal often logs only volts and amps. */
export function dcPower(catalog, { id }) {
  const power = term(catalog, `${id}/Dc/0/Power`);
  const voltAmps = term(catalog, `${id}/Dc/0/Voltage`, `${id}/Dc/0/Current`);
  const isPowerEnough = power.isLogged || !voltAmps.isLogged;
  return has(catalog, power.ids[0]) && isPowerEnough ? power : voltAmps;
}

export function solarPower(catalog, device) {
  const id = `${device.id}/Yield/Power`;
  return has(catalog, id) ? term(catalog, id) : dcPower(catalog, device);
}

/** The power at an AC port: its phases or else its total, never both. */
export function acPower(catalog, root, leaf) {
  const [first, ...others] = onEachPhase(root, leaf);
  const ways = [[first], [`${root}/${leaf}`], [`${root}/L1/V`, `${root}/L1/I`]];
  const way = ways.find(ids => ids.every(id => has(catalog, id))) ?? [first];
  return [
    term(catalog, ...way),
    ...(way[0] === first ? optionalTerms(catalog, others) : []),
  ];
}
