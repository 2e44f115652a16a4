const MIN_SPAN = 0.4; // degrees: wide enough to see rain coming
const MARGIN = 1.6;

/** The same meridian between -180 and 180. */
const wrapLongitude = degrees => ((degrees + 540) % 360) - 180;

// To about a kilometre, so that a wandering fix doesn't undo a pan or a zoom.
const roughly = degrees => Math.round(degrees * 100) / 100;

function extentOf(values, maxSpan) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const span = Math.max((high - low) * MARGIN, MIN_SPAN);
  return { middle: (low + high) / 2, span: Math.min(span, maxSpan) };
}

/** The map's `region` that shows every marker, with room around them. */
export function regionAround(markers) {
  const latitudes = markers.map(marker => roughly(marker.latitude));
  const longitudes = markers.map(marker => roughly(marker.longitude));
  // Measured from the first marker, to go the short way over the date line.
  const [origin] = longitudes;
  const offsets = longitudes.map(degrees => wrapLongitude(degrees - origin));
  const northSouth = extentOf(latitudes, 170);
  const eastWest = extentOf(offsets, 350);

  return {
    latitude: northSouth.middle,
    longitude: wrapLongitude(origin + eastWest.middle),
    latitudeDelta: northSouth.span,
    longitudeDelta: eastWest.span,
  };
}
