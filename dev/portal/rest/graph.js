import { round, toSeconds } from '../numbers';
import { attributesOf } from './attributes';
import { bucketsOf, seriesOf } from './buckets';
import { periodOf } from './query';

const SAMPLES_PER_POINT = 3;
const LONGEST_DAYS = 366;

function bucketsFor(site, params, time) {
  const { width = 768, pointsPerPixel = 2 } = params;
  const { start, end } = periodOf(params, time, LONGEST_DAYS);
  const logs = (end - start) / site.loggingInterval;
  const logsPerPoint = Math.max(1, Math.ceil(logs / (width * pointsPerPixel)));
  const size = logsPerPoint * site.loggingInterval;
  return bucketsOf(site, {
    start,
    end: Math.min(end, site.uploads.latest().at),
    size,
    sampleEvery: size / Math.min(logsPerPoint, SAMPLES_PER_POINT),
  });
}

export function graph(site, params, time) {
  const { attributeIds = [], attributeCodes = [] } = params;
  const instance = Number(params.instance ?? 0);
  const numbersPerPoint = params.useMinMax === '1' ? 3 : 1;
  const buckets = bucketsFor(site, params, time);
  const asked = attributesOf(site).filter(
    ({ id, code }) =>
      attributeIds.includes(String(id)) || attributeCodes.includes(code),
  );

  const data = {};
  const meta = {};
  asked.forEach(attribute => {
    const { id, code, description, formatValueOnly, formatWithUnit } =
      attribute;
    meta[id] = {
      code,
      description,
      formatValueOnly,
      formatWithUnit,
      axisGroup: null,
    };
    data[id] ??= [];
    if (attribute.instance === instance) {
      data[id] = seriesOf([attribute], buckets).map(([at, ...numbers]) => [
        toSeconds(at),
        ...numbers
          .slice(0, numbersPerPoint)
          .map(number => round(number, attribute.decimals)),
      ]);
    }
  });
  return { success: true, records: { data, meta, instance } };
}
