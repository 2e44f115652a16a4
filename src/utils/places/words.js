import { formatAge, formatValueAge } from '../formatTime';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

// Someone who reads speed in knots reads distance in nautical miles.
const DISTANCE_BY_SPEED_UNIT = {
  'km/h': { unit: 'km', size: 1000 },
  mph: { unit: 'mi', size: 1609.344 },
  kn: { unit: 'NM', size: 1852 },
};

const SENTENCES = {
  unscanned: 'Not scanned yet, so Driftwatt does not know if it has a GPS.',
  noGps: 'The last scan found no GPS.',
  waiting: 'No position has arrived from its GPS yet.',
  unavailable: 'Its GPS is no longer connected.',
  noFix: 'Its GPS has no fix.',
  lostFix: 'Its GPS has no fix. This is its last position, of unknown age.',
  undated: 'Age unknown: the portal gives no time for this position.',
  live: 'Live GPS fix',
  denied: 'Location is not allowed.',
  locating: 'Finding this phone…',
  notFound: 'No position found. Check that location is on in system settings.',
};

/** The nearest of eight compass points, such as "south-west". */
export function compassPoint(degrees) {
  return COMPASS_POINTS.at(Math.round(degrees / 45) % 8);
}

/** "3.1 km", "480 mi" or "< 0.1 NM". The phone's position is no finer than that. */
export function distanceLabel(metres, speedUnit) {
  const { unit, size } = DISTANCE_BY_SPEED_UNIT[speedUnit];
  const distance = metres / size;
  if (distance < 0.1) {
    return `< 0.1 ${unit}`;
  }
  return `${distance.toFixed(distance < 99.95 ? 1 : 0)} ${unit}`;
}

/** "50.12871° N, 5.04316° W" */
export function coordinatesLabel({ latitude, longitude }) {
  const part = (degrees, positive, negative) =>
    `${Math.abs(degrees).toFixed(5)}°\u00A0${degrees < 0 ? negative : positive}`;
  return `${part(latitude, 'N', 'S')}, ${part(longitude, 'E', 'W')}`;
}

/** How old a fix is, or why there is none. */
export function describeFix({ state, at }, now) {
  switch (state) {
    case 'recent':
      return `Located ${formatAge(at, now)}`;
    case 'old':
      return `Out of date: last located ${formatValueAge(at, now)}`;
    default:
      return SENTENCES[state];
  }
}
