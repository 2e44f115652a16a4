import { line } from 'd3-shape';
import { sum } from '../arithmetic';

/*
 * A wire is a list of `[x, y]` points in the usual direction of its power: down
 * from a source to the battery, or down from the battery to a load.
 */

export const PART_GAP = 8;
/** The space between a column of parts and the battery. */
export const RAIL_LEAD = 28;

const NARROWEST_PART = 78;
const WIDEST_PART = 200;
const FAN_HEIGHT = 92;
/** How much of the parts' spread the wires keep where they meet the battery. */
const FAN_SPREAD = 0.45;
const LANE_SPACING = 15;
const STUB = 30;
const CORNER = 10;
const CURVE_STEPS = 20;
const ARROW_LENGTH = 10;
const ARROW_HALF_WIDTH = 6.5;

export const pathOf = line();

function curve(from, firstPull, secondPull, to) {
  return Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const t = step / CURVE_STEPS;
    const s = 1 - t;
    return [0, 1].map(
      axis =>
        s ** 3 * from[axis] +
        3 * s * t * (s * firstPull[axis] + t * secondPull[axis]) +
        t ** 3 * to[axis],
    );
  });
}

/** Whether `count` parts have room for their words in one row. */
export function fitsSideBySide(count, width, fontScale) {
  return shareOf(width, count) >= NARROWEST_PART * fontScale;
}

const shareOf = (width, count) => (width + PART_GAP) / count - PART_GAP;

/** `{width, height, partWidth, wires}` between the battery and a centred row of parts. */
export function fanLayout({ count, width, isLoad }) {
  const height = FAN_HEIGHT;
  const partWidth = Math.min(WIDEST_PART, shareOf(width, count));
  const [top, bottom] = [ARROW_LENGTH, height - ARROW_LENGTH];
  const middle = height / 2;
  const wires = Array.from({ length: count }, (_, index) => {
    const offset = (index - (count - 1) / 2) * (partWidth + PART_GAP);
    const from = width / 2 + offset;
    const to = width / 2 + offset * FAN_SPREAD;
    return [
      [from, 0],
      ...curve([from, top], [from, middle], [to, middle], [to, bottom]),
      [to, height],
    ];
  });
  return {
    width,
    height,
    partWidth,
    wires: isLoad ? wires.map(wire => turnedOver(wire, height)) : wires,
  };
}

/** `{width, height, wires}` beside a column of parts. Each has a lane, so none cross. */
export function railLayout({ heights, isLoad }) {
  const width = heights.length * LANE_SPACING + STUB;
  const farthestFirst = isLoad ? [...heights].reverse() : heights;
  const heightOf = rows => sum(rows.map(row => row + PART_GAP));
  const height = heightOf(heights) - PART_GAP + RAIL_LEAD;
  const wires = farthestFirst.map((rowHeight, index) => {
    const x = (index + 1.5) * LANE_SPACING;
    const y = heightOf(farthestFirst.slice(0, index)) + rowHeight / 2;
    return [
      [width, y],
      [width - ARROW_LENGTH, y],
      ...curve([x + CORNER, y], [x, y], [x, y], [x, y + CORNER]),
      [x, height - ARROW_LENGTH],
      [x, height],
    ];
  });
  return {
    width,
    height,
    wires: isLoad
      ? wires.map(wire => turnedOver(wire, height)).reverse()
      : wires,
  };
}

function turnedOver(wire, height) {
  return wire.map(([x, y]) => [x, height - y]).reverse();
}

/** The three corners of an arrowhead whose tip is the wire's end. */
export function arrowhead(wire) {
  const [[fromX, fromY], [x, y]] = wire.slice(-2);
  const length = Math.hypot(x - fromX, y - fromY);
  const [alongX, alongY] = [(x - fromX) / length, (y - fromY) / length];
  const corner = side => [
    x - alongX * ARROW_LENGTH + side * alongY * ARROW_HALF_WIDTH,
    y - alongY * ARROW_LENGTH - side * alongX * ARROW_HALF_WIDTH,
  ];
  return [corner(1), [x, y], corner(-1)];
}

/** How far along the wire each of its points lies. */
export function distancesAlong(wire) {
  let distance = 0;
  return wire.map(([x, y], index) => {
    const [fromX, fromY] = wire[Math.max(0, index - 1)];
    distance += Math.hypot(x - fromX, y - fromY);
    return distance;
  });
}
