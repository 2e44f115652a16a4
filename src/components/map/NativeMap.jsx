import MapView, { Marker, Overlay } from 'react-native-maps';

const MIN_SPAN = 0.4; // degrees: wide enough to see rain coming
const MARGIN = 1.6;
const RADAR_OPACITY = 0.6;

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

function regionAround(markers) {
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

/** The phone's own map, framed around its markers, under the rain radar. */
export default function NativeMap({ markers, radarTiles, dark, style }) {
  const scheme = dark ? 'dark' : 'light';

  return (
    <MapView
      key={scheme} // Android reads the scheme only as it creates the map
      userInterfaceStyle={scheme}
      region={markers.length > 0 ? regionAround(markers) : undefined}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={style}
    >
      {radarTiles?.map(({ image, bounds: { north, south, east, west } }) => (
        <Overlay
          key={`${north},${west}`}
          image={image}
          bounds={[
            [north, east],
            [south, west],
          ]}
          opacity={RADAR_OPACITY}
        />
      ))}
      {markers.map(({ id, title, latitude, longitude, colour }) => (
        <Marker
          key={id}
          title={title}
          coordinate={{ latitude, longitude }}
          pinColor={colour}
        />
      ))}
    </MapView>
  );
}
