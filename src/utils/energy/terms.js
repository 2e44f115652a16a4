import { hasReading, isOnPortal } from '../catalog';
import { onEachPhase } from '../readingId';

/*
 * A term is one part of a sum: the product of the readings `ids`. An optional
 * term may have nothing to measure; any other is missing without a value.
 * `isLogged` says that the portal has it too, so that a poll brings it.
 */

export function term(catalog, ...ids) {
  return {
    ids,
    isOptional: false,
    isLogged: ids.every(id => isOnPortal(catalog, id)),
  };
}

/** Optional terms for those of `ids` that the installation has. */
export function optionalTerms(catalog, ids) {
  return ids
    .filter(id => hasReading(catalog, id))
    .map(id => ({ ...term(catalog, id), isOptional: true }));
}

/** The power at a device's DC terminals. The portal often logs only volts and amps. */
export function dcPower(catalog, { id }) {
  const power = term(catalog, `${id}/Dc/0/Power`);
  const voltAmps = term(catalog, `${id}/Dc/0/Voltage`, `${id}/Dc/0/Current`);
  const isPowerEnough = power.isLogged || !voltAmps.isLogged;
  return hasReading(catalog, power.ids[0]) && isPowerEnough ? power : voltAmps;
}

export function solarPower(catalog, device) {
  const id = `${device.id}/Yield/Power`;
  return hasReading(catalog, id) ? term(catalog, id) : dcPower(catalog, device);
}

/** The power at an AC port: its phases or else its total, never both. */
export function acPower(catalog, root, leaf) {
  const [first, ...others] = onEachPhase(root, leaf);
  const ways = [[first], [`${root}/${leaf}`], [`${root}/L1/V`, `${root}/L1/I`]];
  const way = ways.find(ids => ids.every(id => hasReading(catalog, id))) ?? [
    first,
  ];
  return [
    term(catalog, ...way),
    ...(way[0] === first ? optionalTerms(catalog, others) : []),
  ];
}
