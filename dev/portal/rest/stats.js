import { DAY, HOUR, MINUTE, sum } from '../numbers';
import { attributesOf } from './attributes';
import { bucketsOf, seriesOf } from './buckets';
import { ALL_FLOWS, energyIn, GENSET, GRID, SOLAR, USE } from './energySeries';
import { choose, periodOf } from './query';

const INTERVALS = {
  '15mins': { size: 15 * MINUTE, longestDays: 31 },
  hours: { size: HOUR, longestDays: 31 },
  '2hours': { size: 2 * HOUR, longestDays: 31 },
  days: { size: DAY, longestDays: 180 },
  weeks: { size: 7 * DAY, longestDays: 140 },
  months: { size: 30 * DAY, longestDays: 731 },
  years: { size: 365 * DAY, longestDays: 1827 },
};

/** The portal gives these a mean only, beside series with min and max. */
const MEAN_ONLY = ['Pdc'];

const objectOf = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));
const orFalse = points => points.length > 0 && points;
const withoutZeros = points => orFalse(points.filter(([, kWh]) => kWh > 0));

function readingSeries(codes, { attributes, buckets }) {
  return objectOf(codes, code => {
    const merged = attributes.filter(attribute => attribute.code === code);
    const length = MEAN_ONLY.includes(code) ? 2 : 4;
    return orFalse(
      seriesOf(merged, buckets).map(point => point.slice(0, length)),
    );
  });
}

/** A flow that never ran is left out. */
function flowSeries(codes, energy) {
  const series = codes.map(code => [code, withoutZeros(energy([code]))]);
  return Object.fromEntries(series.filter(([, points]) => points));
}

function forecastOf(points) {
  return withoutZeros(points) && points.map(([at, kWh]) => [at, kWh * 1000]);
}

const SERIES_BY_TYPE = {
  custom: query => readingSeries(query.codes, query),
  venus: query => readingSeries(['Pdc', 'bs', 'dc', 'tsT'], query),
  live_feed: ({ energy, ...query }) => ({
    ...readingSeries(['Pdc', 'bs', 'bv'], query),
    total_solar_yield: withoutZeros(energy(SOLAR)),
    total_consumption: withoutZeros(energy(USE)),
    total_genset: withoutZeros(energy(GENSET)),
    grid_history_from: withoutZeros(energy(GRID)),
    grid_history_to: false,
  }),
  kwh: ({ energy }) => ({
    ...flowSeries(ALL_FLOWS, energy),
    kwh: withoutZeros(energy(ALL_FLOWS)),
  }),
  solar_yield: ({ energy }) => flowSeries(SOLAR, energy),
  consumption: ({ energy }) => flowSeries(USE, energy),
  forecast: ({ energy }) => ({
    solar_yield_forecast: forecastOf(energy(SOLAR)),
    vrm_consumption_fc: forecastOf(energy(USE)),
  }),
};

const totalsOf = series =>
  objectOf(
    Object.keys(series),
    code => series[code] && sum(series[code].map(([, value]) => value)),
  );

function byInstance(seriesFor, query) {
  const instances = new Set(query.attributes.map(({ instance }) => instance));
  const records = [...instances]
    .map(instance => ({
      instance,
      stats: seriesFor({
        ...query,
        attributes: query.attributes.filter(each => each.instance === instance),
        energy: instance === 0 ? query.energy : () => [],
      }),
    }))
    .filter(entry => Object.values(entry.stats).some(Boolean));
  const totals = records.map(entry => ({
    instance: entry.instance,
    totals: totalsOf(entry.stats),
  }));
  return { success: true, records, totals };
}

export function stats(site, params, time) {
  const {
    type = 'live_feed',
    interval = 'hours',
    attributeCodes = [],
  } = params;
  const seriesFor = choose(SERIES_BY_TYPE, type);
  const { size, longestDays } = choose(INTERVALS, interval);
  const { start, end } = periodOf(params, time, longestDays);
  const buckets = bucketsOf(site, {
    start,
    end: type === 'forecast' ? end : Math.min(end, site.uploads.latest().at),
    size,
    sampleEvery: Math.min(size / 3, 15 * MINUTE),
  });
  const query = {
    buckets,
    codes: attributeCodes,
    attributes: attributesOf(site),
    energy: energyIn(buckets),
  };
  if (['1', 'true'].includes(params.show_instance)) {
    return byInstance(seriesFor, query);
  }
  const records = seriesFor(query);
  return { success: true, records, totals: totalsOf(records) };
}
