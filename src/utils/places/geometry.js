/* A position is `{latitude, longitude}` in degrees. The earth is a sphere here. */

const EARTH_RADIUS = 6_371_009;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Whether this is a place on earth. A GPS without a fix may report 0, 0. */
export function isPosition({ latitude, longitude }) {
  return (
    Number.isFinite(latitude) &&
    Number.isFinite(longitude) &&
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180 &&
    (latitude !== 0 || longitude !== 0)
  );
}

// The direction of `to` from the earth's centre, along the axes of someone at `from`.
function seenFrom(from, to) {
  const { sin, cos } = Math;
  const here = toRadians(from.latitude);
  const there = toRadians(to.latitude);
  const across = toRadians(to.longitude - from.longitude);
  return {
    east: cos(there) * sin(across),
    north: cos(here) * sin(there) - sin(here) * cos(there) * cos(across),
    up: sin(here) * sin(there) + cos(here) * cos(there) * cos(across),
  };
}

/** The great-circle distance in metres. */
export function metresBetween(from, to) {
  const { east, north, up } = seenFrom(from, to);
  return EARTH_RADIUS * Math.atan2(Math.hypot(east, north), up);
}

/** The way to set out, in degrees clockwise from true north: 0 to under 360. */
export function bearingTo(from, to) {
  const { east, north } = seenFrom(from, to);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
