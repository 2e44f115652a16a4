import { DAY, HOUR, MINUTE, SECOND } from '../config/constants';
import { toBaseUnit } from '../utils/units';
import { endpoints } from './endpoints';
import { integerOf } from './fields';
import { PortalError } from './PortalError';
import { unitOf } from './records';
import { fetchDeviceStats, periodParams, toPoints } from './stats';

const STATS_INTERVALS = [
  { name: '15mins', length: 15 * MINUTE },
  { name: 'hours', length: HOUR },
  { name: '2hours', length: 2 * HOUR },
  { name: 'days', length: DAY },
];

// Graph has left the portal's specification, so it may stop in any of these ways.
const GRAPH_GONE = ['refused', 'unreadable', 'failed'];

/**
 * What the portal logged of one reading, as `[{at, mean, min, max}]` in the
 * broker's unit, oldest first. `query` is `{attribute, info, start, end,
 * points}`, where `points` is the most that the caller can show.
 */
export async function fetchLoggedPoints(get, installation, query) {
  const series = await fetchGraph(get, installation, query).catch(error => {
    if (!GRAPH_GONE.includes(error.kind)) {
      throw error;
    }
    return fetchFromStats(get, installation, query);
  });
  return inBaseUnit(series, query.info);
}

async function fetchGraph(get, { siteId }, query) {
  const { id, instance } = query.attribute;
  const { body, clockLag } = await get(endpoints.widget(siteId, 'Graph'), {
    attributeIds: [id],
    instance,
    ...periodParams(query),
    width: query.points,
    pointsPerPixel: 1,
    useMinMax: 1,
  });
  const { data, meta, instance: answeredFor = instance } = body.records || {};
  if (data === undefined || integerOf(answeredFor) !== instance) {
    throw new PortalError('unreadable');
  }
  const format = meta?.[id]?.formatWithUnit;
  return {
    points: toPoints(data?.[id], SECOND),
    unit: unitOf(format) || unstatedUnit(query),
    clockLag,
  };
}

async function fetchFromStats(get, installation, query) {
  const { attribute, info, start, end, points } = query;
  const interval = STATS_INTERVALS.find(
    ({ length }) => (end - start) / length <= points,
  );
  const series = await fetchDeviceStats(get, installation, {
    code: attribute.code,
    instance: attribute.instance,
    isOnlyDevice: info.service === 'system',
    interval: interval?.name ?? 'days',
    start,
    end,
  });
  return { ...series, unit: unstatedUnit(query) };
}

// The portal gives a volume in litres in some replies and in m³ in others.
function unstatedUnit({ attribute, info }) {
  return info.quantity === 'volume' ? '' : attribute.unit;
}

// Every unit converts along a straight line, so two conversions serve a series.
// The points are changed in place, since there can be tens of thousands.
function inBaseUnit({ points, unit, clockLag }, info) {
  const zero = toBaseUnit(0, unit, info);
  if (zero === null) {
    return [];
  }
  const size = toBaseUnit(1, unit, info) - zero;
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    point.at -= clockLag;
    if (zero !== 0 || size !== 1) {
      point.mean = zero + point.mean * size;
      point.min = zero + point.min * size;
      point.max = zero + point.max * size;
    }
  }
  return points;
}
