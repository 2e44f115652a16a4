import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { THRESHOLD_FIELDS } from '../thresholds';
import { defaultDecimals, toPanelUnit } from '../units';
import { timeTicks } from './timeAxis';
import { valueAxis } from './valueAxis';

// In points, at the normal text size.
export const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 7;
export const LABEL_GAP = 6;
// Room for a dot that lies on the plot's edge.
const EDGE = 4;

/**
 * Where everything of a `chartSeries` goes in a box, `{width, height, hasAxes,
 * textScale}`. `panel` gives the unit and limits. Paths are SVG text.
 */
export function chartLayout(series, info, panel, box) {
  const { width, height, hasAxes, textScale = 1 } = box;
  const inPanelUnit = value => toPanelUnit(value, info, panel.unit);
  const labelHeight = hasAxes ? LABEL_HEIGHT * textScale : 0;
  const top = Math.max(EDGE, labelHeight / 2);
  const bottom = height - top - labelHeight;

  const limits = limitsOf(panel);
  const axis = valueAxis(
    {
      lowest: inPanelUnit(series.lowest),
      highest: inPanelUnit(series.highest),
      unit: panel.unit,
      decimals: defaultDecimals(info, panel.unit),
    },
    {
      limits: limits.map(({ value }) => value),
      curveShare: hasAxes ? 0.25 : 0.5,
      showsNearest: hasAxes,
      tickCount: hasAxes ? Math.max(2, (bottom - top) / labelHeight / 3) : 10,
    },
  );
  const valueTicks = hasAxes ? axis.ticks : [];
  const labelWidth = widestLabel(valueTicks, textScale);
  const left = hasAxes ? labelWidth + LABEL_GAP : EDGE;
  const right = width - EDGE;

  const x = scaleLinear([series.start, series.end], [left, right]);
  const yInPanelUnit = scaleLinear(axis.domain, [bottom, top]);
  const y = value => yInPanelUnit(inPanelUnit(value));
  const placed = mark => ({ ...mark, y: yInPanelUnit(mark.value) });
  const [low, high] = axis.domain;
  const baseline = low < 0 && high >= 0 ? yInPanelUnit(0) : bottom;

  return {
    width,
    height,
    textScale,
    plot: { left, right, top, bottom },
    x,
    y,
    ...shapesOf(series.runs, x, y, baseline),
    limits: limits
      .filter(({ value }) => value >= low && value <= high)
      .map(placed),
    labelWidth,
    valueTicks: valueTicks.map(placed),
    timeTicks: hasAxes ? timeTicks(x, width, DIGIT_WIDTH * textScale) : [],
  };
}

/** The room that the labels of a value axis need. */
export function widestLabel(ticks, textScale) {
  const digits = Math.max(0, ...ticks.map(({ label }) => label.length));
  return digits * DIGIT_WIDTH * textScale;
}

function limitsOf(panel) {
  return THRESHOLD_FIELDS.filter(field => Number.isFinite(panel[field])).map(
    field => ({
      value: panel[field],
      level: field.startsWith('crit') ? 'critical' : 'warning',
    }),
  );
}

function shapesOf(runs, x, y, baseline) {
  const placed = runs.map(run =>
    run.map(({ at, mean, min, max }) => ({
      x: x(at),
      y: y(mean),
      yLow: y(min),
      yHigh: y(max),
    })),
  );
  const stretches = placed.filter(run => run.length > 1);
  const pathOf = shape => stretches.map(run => shape.digits(1)(run)).join('');
  const xOf = point => point.x;

  return {
    curve: pathOf(line(xOf, point => point.y)),
    band: pathOf(
      area(
        xOf,
        point => point.yLow,
        point => point.yHigh,
      ),
    ),
    shade: pathOf(area(xOf, baseline, point => point.y)),
    lonePoints: placed.filter(run => run.length === 1).flat(),
  };
}
