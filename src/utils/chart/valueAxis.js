import { scaleLinear } from 'd3-scale';
import { clamp } from '../arithmetic';
import { formatNumber } from '../formatValue';

const MOST_DECIMALS = 6;

/**
 * The value axis, as `{domain, ticks: [{value, label}]}`, with every number in
 * the panel's unit. It takes in the limits that leave the curve at least
 * `curveShare` of the height, and with `showsNearest` the nearest in any case.
 */
export function valueAxis(
  { lowest, highest, unit, decimals },
  { limits, curveShare, showsNearest, tickCount },
) {
  let [low, high] = atLeastWide(lowest, highest, 4 / 10 ** decimals, unit);
  const widest = (high - low) / curveShare;
  const distance = limit => Math.max(lowest - limit, limit - highest);

  [...limits]
    .sort((a, b) => distance(a) - distance(b))
    .forEach((limit, index) => {
      const fits = Math.max(high, limit) - Math.min(low, limit) <= widest;
      if (fits || (showsNearest && index === 0)) {
        low = Math.min(low, limit);
        high = Math.max(high, limit);
      }
    });

  const scale = scaleLinear([low, high], [0, 1]).nice(tickCount);
  return { domain: scale.domain(), ticks: labelled(scale.ticks(tickCount)) };
}

// A steady value must not have its noise blown up, nor a full battery reach 102 %.
function atLeastWide(lowest, highest, width, unit) {
  if (highest - lowest >= width) {
    return [lowest, highest];
  }
  const floor = lowest >= 0 ? 0 : -Infinity;
  const ceiling = unit === '%' && highest <= 100 ? 100 : Infinity;
  const centred = (lowest + highest - width) / 2;
  const low = Math.max(floor, Math.min(centred, ceiling - width));
  return [low, low + width];
}

function labelled(values) {
  const step = values.length > 1 ? values[1] - values[0] : 1;
  // Steps are 1, 2 or 5 times a power of ten, give or take float dust.
  const needed = -Math.floor(Math.log10(step * 1.1));
  const decimals = clamp(needed, 0, MOST_DECIMALS);
  return values.map(value => ({ value, label: formatNumber(value, decimals) }));
}
