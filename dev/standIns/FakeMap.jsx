import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { coverWithTiles, framePositions, placeBounds } from './mapFrame';
import darkCoast from './tiles/coast-dark.png';
import lightCoast from './tiles/coast-light.png';

const TILE_SIZE = 512;
const DOT_SIZE = 20;
const LABEL_WIDTH = 150;

function Marker({ marker, point }) {
  // One label above and one below, so that close markers stay readable.
  const side = marker.id === 'phone' ? styles.below : styles.above;

  return (
    <View
      testID={`map-marker-${marker.id}`}
      style={[styles.marker, { left: point.x, top: point.y }]}
    >
      <View style={[styles.dot, { backgroundColor: marker.colour }]} />
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, side]}
      >
        {marker.title}
      </Text>
    </View>
  );
}

function Layers({ markers, radarTiles, dark, size }) {
  const project = framePositions(markers, size);
  // The tile's middle is a shore, which suits a van, a boat and a cabin alike.
  const ground = coverWithTiles(project(markers[0]), size, TILE_SIZE);

  return (
    <>
      {ground.map((place, index) => (
        <Image
          key={index}
          source={dark ? darkCoast : lightCoast}
          style={[styles.tile, place]}
        />
      ))}
      {radarTiles?.map(({ image, bounds }, index) => (
        <Image
          key={index}
          testID="radar-tile"
          source={image}
          resizeMode="stretch"
          style={[styles.tile, styles.radar, placeBounds(bounds, project)]}
        />
      ))}
      {markers.map(marker => (
        <Marker key={marker.id} marker={marker} point={project(marker)} />
      ))}
    </>
  );
}

/** A made-up coast, with the markers and the radar placed by their coordinates. */
export default function FakeMap({ markers, radarTiles, dark, style }) {
  // Tests get no layout event, so the map starts with a likely size.
  const [size, setSize] = useState({ width: 358, height: 300 });

  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {markers.length > 0 && (
        <Layers
          markers={markers}
          radarTiles={radarTiles}
          dark={dark}
          size={size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  tile: { position: 'absolute' },
  radar: { opacity: 0.7 },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -DOT_SIZE / 2,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.5)',
  },
  label: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: '#FFFFFF',
    color: '#000C29',
    fontSize: 12,
    fontWeight: '600',
  },
  above: { bottom: DOT_SIZE + 4 },
  below: { top: DOT_SIZE + 4 },
});
