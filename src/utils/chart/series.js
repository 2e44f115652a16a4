import { HOUR } from '../../config/constants';
import { sum } from '../arithmetic';

// The portal's points come unevenly, so one late point is not yet a gap.
const STEPS_IN_A_GAP = 2.5;
// No period is ever asked for in fewer points than this.
const FEWEST_POINTS = 24;
const STEPS_SAMPLED = 500;

/**
 * What a chart shows of `points`, oldest first, between `start` and `end`; else null.
 * `runs` are the stretches between gaps, with at most one point a column.
 * `isBehind` says that the last point is too old to stand for `end`.
 */
export function chartSeries(points, { start, end, columns }) {
  const shown = points.slice(
    countBefore(points, start),
    countBefore(points, end + 1),
  );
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

function countBefore(points, time) {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle].at < time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The median time from one point to the next, from a sample. */
function usualStep(points) {
  const stride = Math.ceil(points.length / STEPS_SAMPLED);
  const steps = [];
  for (let index = 1; index < points.length; index += stride) {
    steps.push(points[index].at - points[index - 1].at);
  }
  return steps.sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? Infinity;
}

/** Merges the points of each column into one, and starts a new run after a gap. */
function thin(points, { start, columns, columnLength, longestStep }) {
  const runs = [];
  let from = 0;
  for (let column = 1; column <= columns; column += 1) {
    const columnEnd =
      column < columns ? start + column * columnLength : Infinity;
    const to = countBefore(points, columnEnd);
    if (to > from) {
      if (from === 0 || points[from].at - points[from - 1].at > longestStep) {
        runs.push([]);
      }
      runs[runs.length - 1].push(merge(points, from, to));
      from = to;
    }
  }
  return runs;
}

function merge(points, from, to) {
  let total = 0;
  let lowest = Infinity;
  let highest = -Infinity;
  for (let index = from; index < to; index += 1) {
    const { mean, min, max } = points[index];
    total += mean;
    lowest = min < lowest ? min : lowest;
    highest = max > highest ? max : highest;
  }
  const count = to - from;
  const { at } = points[from];
  return { at, mean: total / count, min: lowest, max: highest, count };
}

function extremesAndMean(merged) {
  const total = sum(merged.map(({ mean, count }) => mean * count));
  return {
    lowest: Math.min(...merged.map(({ min }) => min)),
    mean: total / sum(merged.map(({ count }) => count)),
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
