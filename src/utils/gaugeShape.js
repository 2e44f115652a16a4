/*
 * The geometry of a gauge. A place on it is a fraction of the range, and an
 * offset from the middle of the track: outwards on a dial, upwards on a bar.
 *
 * A shape is `{width, height, thickness, pointAt, along, travel}`.
 * `travel` takes the needle from the start of the range to its end.
 */

export const BAND_THICKNESS = 3;
const BAND_GAP = 2;
const BAND_ROOM = BAND_THICKNESS + BAND_GAP;
const DIVISIONS = 20;
const TICK_GAP = 2;
const MINOR_TICK = 2;
const MAJOR_TICK = 4;
const TICK_ROOM = TICK_GAP + MAJOR_TICK;

const TURN = 2 * Math.PI;

// Clockwise from three o'clock.
const DIALS = {
  gaugeArc: { start: (3 / 8) * TURN, sweep: (3 / 4) * TURN },
  gaugeRing: { start: -TURN / 4, sweep: TURN },
};

const xy = ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export function gaugeShape(kind, width) {
  return kind in DIALS ? dialShape(DIALS[kind], width) : barShape(width);
}

function dialShape({ start, sweep }, size) {
  const centre = size / 2;
  const thickness = Math.round(size * 0.07);
  const radius = centre - BAND_ROOM - thickness / 2;

  function pointAt(fraction, offset = 0) {
    const angle = start + sweep * fraction;
    return {
      x: centre + (radius + offset) * Math.cos(angle),
      y: centre + (radius + offset) * Math.sin(angle),
    };
  }

  // In thirds, because one SVG arc cannot close a circle.
  function along(from, to, offset = 0) {
    const r = radius + offset;
    const after = thirds => pointAt(from + ((to - from) * thirds) / 3, offset);
    const arcs = [1, 2, 3].map(n => `A${r} ${r} 0 0 1 ${xy(after(n))}`);
    return `M${xy(after(0))}${arcs.join('')}`;
  }

  return {
    width: size,
    height: size,
    thickness,
    pointAt,
    along,
    travel: { origin: { x: centre, y: centre }, angle: sweep, distance: 0 },
    /** The diameter of the clear middle. */
    face: 2 * (radius - thickness / 2 - TICK_ROOM),
  };
}

function barShape(width) {
  const thickness = 10;
  // Room for the needle at either end.
  const inset = 1.5;
  const length = width - 2 * inset;
  const pointAt = (fraction, offset = 0) => ({
    x: inset + length * fraction,
    y: BAND_ROOM + thickness / 2 - offset,
  });

  return {
    width,
    height: BAND_ROOM + thickness + TICK_ROOM,
    thickness,
    pointAt,
    along: (from, to, offset) =>
      `M${xy(pointAt(from, offset))}L${xy(pointAt(to, offset))}`,
    travel: { origin: { x: 0, y: 0 }, angle: 0, distance: length },
  };
}

function across({ pointAt }, fraction, fromOffset, toOffset) {
  return `M${xy(pointAt(fraction, fromOffset))}L${xy(pointAt(fraction, toOffset))}`;
}

/** The SVG path of a warning or critical band, which runs beside the track. */
export function bandPath(shape, { from, to }) {
  const offset = shape.thickness / 2 + BAND_GAP + BAND_THICKNESS / 2;
  return shape.along(from, to, offset);
}

/** The SVG path of the scale's ticks, with a longer one at each quarter. */
export function ticksPath(shape) {
  const edge = -shape.thickness / 2 - TICK_GAP;
  return Array.from({ length: DIVISIONS + 1 }, (_, index) => {
    const length = index % (DIVISIONS / 4) === 0 ? MAJOR_TICK : MINOR_TICK;
    return across(shape, index / DIVISIONS, edge, edge - length);
  }).join('');
}

/** The SVG path of a line right across the track: the needle, or the zero mark. */
export function markPath(shape, fraction) {
  const reach = shape.thickness / 2 + BAND_ROOM - 1;
  return across(shape, fraction, reach, -reach);
}
