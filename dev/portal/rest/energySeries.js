import { HOUR, mean, sum } from '../numbers';

/**
 * Watts from each source to each destination, under the portal's codes. It has
 * no code for an alternator, so loads that one feeds count as the battery's.
 */
function flowsOf(read) {
  const watts = path =>
    Math.max(0, Number(read(`system/0/${path}/Power`)) || 0);
  const solar = watts('Dc/Pv');
  const grid = watts('Ac/Grid/L1');
  const genset = watts('Ac/Genset/L1');
  const use = watts('Dc/System') + watts('Ac/Consumption/L1');
  const Pc = Math.min(solar, use);
  const Gc = Math.min(grid, use - Pc);
  const gc = Math.min(genset, use - Pc - Gc);
  const Bc = use - Pc - Gc - gc;
  return { Pc, Gc, gc, Bc, Pb: solar - Pc, Gb: grid - Gc, gb: genset - gc };
}

export const SOLAR = ['Pc', 'Pb'];
export const GRID = ['Gc', 'Gb'];
export const GENSET = ['gc', 'gb'];
export const USE = ['Pc', 'Gc', 'gc', 'Bc'];
export const ALL_FLOWS = [...SOLAR, ...GRID, ...GENSET, 'Bc'];

/** Gives a function from flow codes to their `[ms, kWh]` in every bucket. */
export function energyIn(buckets) {
  const flows = buckets.map(({ samples }) => samples.map(flowsOf));
  return codes =>
    buckets.map(({ at, length }, index) => {
      const watts = flows[index].map(flow =>
        sum(codes.map(code => flow[code])),
      );
      return [at, (mean(watts) / 1000) * (length / HOUR)];
    });
}
