import { mean, steps } from '../numbers';

/**
 * Cuts a period into buckets that count from its start. Each is
 * `{at, length, samples}`, where a sample is a reader of one past moment.
 */
export function bucketsOf(site, { start, end, size, sampleEvery }) {
  return steps(start, end, size).map(at => {
    const length = Math.min(size, end - at);
    const samples = steps(at, at + length, sampleEvery).map(site.historyReader);
    return { at, length, samples };
  });
}

/** `[ms, mean, min, max]` in REST units, for each bucket that has numbers. */
export function seriesOf(attributes, buckets) {
  return buckets.flatMap(({ at, samples }) => {
    const values = attributes.flatMap(({ readingId, scale }) =>
      samples
        .map(read => read(readingId))
        .filter(Number.isFinite)
        .map(value => value * scale),
    );
    return values.length > 0
      ? [[at, mean(values), Math.min(...values), Math.max(...values)]]
      : [];
  });
}
