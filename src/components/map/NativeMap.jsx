import MapView, { Marker, Overlay } from 'react-native-maps';
import { regionAround } from './regionAround';

const RADAR_OPACITY = 0.6;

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
