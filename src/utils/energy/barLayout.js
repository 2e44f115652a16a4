import { scaleBand, scaleLinear } from 'd3-scale';
import { clamp } from '../arithmetic';
import { LABEL_GAP, LABEL_HEIGHT, widestLabel } from '../chart/layout';
import { valueAxis } from '../chart/valueAxis';
import { isPartial, SIDES } from './days';

const WEEK = 7;
// In points, at the normal text size.
const WEEKDAY_WIDTH = 28;
// A day of zero keeps a sliver, which a day without data lacks.
const SHORTEST_BAR = 2;

/** Where the bars of `days` go in a box. Its ticks suit the charts' AxisLabels. */
export function barLayout(days, { width, height, textScale }) {
  const labelHeight = LABEL_HEIGHT * textScale;
  const [top, bottom] = [labelHeight / 2, height - 1.5 * labelHeight];
  const energies = days.flatMap(day => SIDES.map(side => day[side].kWh ?? 0));
  const axis = valueAxis(
    { lowest: 0, highest: Math.max(...energies), unit: 'kWh', decimals: 2 },
    { limits: [], curveShare: 1, tickCount: 4 },
  );
  const labelWidth = widestLabel(axis.ticks, textScale);
  const left = labelWidth + LABEL_GAP;

  const y = scaleLinear(axis.domain, [bottom, top]);
  const slot = scaleBand(days.keys(), [left, width]);
  const place = scaleBand(SIDES, [0, slot.bandwidth()])
    .paddingInner(0.12)
    .paddingOuter(0.45);
  const middleOf = index => slot(index) + slot.bandwidth() / 2;

  const barsOf = (day, index) =>
    SIDES.filter(side => day[side].kWh !== null).map(side => {
      const barHeight = Math.max(SHORTEST_BAR, bottom - y(day[side].kWh));
      const x = slot(index) + place(side);
      const size = { width: place.bandwidth(), height: barHeight };
      return {
        side,
        isFaint: isPartial(day),
        x,
        y: bottom - barHeight,
        ...size,
      };
    });
  const bars = days.map(barsOf);
  const isNarrow = slot.bandwidth() < WEEKDAY_WIDTH * textScale;

  return {
    width,
    height,
    textScale,
    labelWidth,
    plot: { left, right: width, top, bottom },
    slot,
    bars: bars.flat(),
    blanks: bars.flatMap((own, index) => (own.length ? [] : middleOf(index))),
    valueTicks: axis.ticks.map(tick => ({ ...tick, y: y(tick.value) })),
    timeTicks: days
      .map((day, index) => ({
        at: day.start,
        label: tickLabel(days, index, isNarrow),
        x: middleOf(index),
      }))
      .filter(({ label }) => label),
  };
}

/** The index of the day under a touch, or of the nearest. */
export function dayAt({ slot, plot }, x) {
  const index = Math.floor((x - plot.left) / slot.bandwidth());
  return clamp(index, 0, slot.domain().length - 1);
}

function tickLabel(days, index, isNarrow) {
  const { weekday, date } = days[index];
  if (days.length <= WEEK) {
    return isNarrow ? weekday.slice(0, 2) : weekday;
  }
  // One date a week, clear of both edges.
  return index % WEEK === 4 ? date : null;
}
