import { HOUR } from '../../config/constants';

// The portal's points come unevenly, so one late point is not yet a gap.
const STEPS_IN_A_GAP = 2.5;
// No period is ever asked for in fewer points than this.
const FEWEST_POINTS = 24;

/**
 * What a chart shows of `points` between `start` and `end`, or null if nothing.
 * `runs` are the stretches between gaps, with at most one point a column.
 * `isBehind` says that the last point is too old to stand for `end`.
 */
export function chartSeries(points, { start, end, columns }) {
  const shown = points.filter(({ at }) => at >= start && at <= end);
  if (shown.length === 0) {
    return null;
  }
  const columnLength = (end - start) / columns;
  const step = Math.min(usualStep(shown), (end - start) / FEWEST_POINTS);
  const longestStep = Math.max(step * STEPS_IN_A_GAP, columnLength);
  const runs = thin(shown, { start, columns, columnLength, longestStep });
  const lastAt = shown[shown.length - 1].at;
  return {
    start,
    end,
    runs,
    ...extremesAndMean(runs.flat()),
    lastAt,
    isBehind: end - lastAt > step + HOUR,
  };
}

/** The median time from one point to the next. */
function usualStep(points) {
  const steps = new Float64Array(points.length - 1);
  for (let index = 0; index < steps.length; index += 1) {
    steps[index] = points[index + 1].at - points[index].at;
  }
  return steps.sort()[Math.floor(steps.length / 2)] ?? Infinity;
}

/** Merges the points of each column into one that keeps their lowest and highest. */
function thin(points, { start, columns, columnLength, longestStep }) {
  const runs = [];
  let merged = null;
  let columnEnd = -Infinity;
  let previousAt = -Infinity;

  for (const { at, mean, min, max } of points) {
    if (at < columnEnd) {
      merged.count += 1;
      merged.mean += (mean - merged.mean) / merged.count;
      merged.min = Math.min(merged.min, min);
      merged.max = Math.max(merged.max, max);
    } else {
      if (at - previousAt > longestStep) {
        runs.push([]);
      }
      merged = { at, mean, min, max, count: 1 };
      runs[runs.length - 1].push(merged);
      const next = Math.floor((at - start) / columnLength) + 1;
      columnEnd = next < columns ? start + next * columnLength : Infinity;
    }
    previousAt = at;
  }
  return runs;
}

function extremesAndMean(merged) {
  const total = merged.reduce((sum, { mean, count }) => sum + mean * count, 0);
  return {
    lowest: Math.min(...merged.map(({ min }) => min)),
    mean: total / merged.reduce((sum, { count }) => sum + count, 0),
    highest: Math.max(...merged.map(({ max }) => max)),
  };
}

/** The point of a series that is nearest to a time. */
export function nearestPoint({ runs }, at) {
  return runs
    .flat()
    .reduce((nearest, point) =>
      Math.abs(point.at - at) < Math.abs(nearest.at - at) ? point : nearest,
    );
}
