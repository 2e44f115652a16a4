import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, GUTTER } from '../../config/layout';
import { formatAge, formatClock } from '../../utils/formatTime';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';
import { placeColour } from './placeColour';

// A drag on the map pans it, so the page keeps room around it to scroll by.
const SHARE_OF_WINDOW = 0.36;
const MIN_HEIGHT = 180;

function markerOf(place, colors) {
  const { id, title, fix } = place;
  return {
    id,
    title: fix.isCurrent ? title : `Last known: ${title}`,
    colour: placeColour(place, colors),
    ...fix.position,
  };
}

function radarCaption({ report, isOld, hasFailed }, now) {
  if (!report) {
    return hasFailed ? null : 'Loading the picture…';
  }
  const time = `${formatClock(report.at)}, ${formatAge(report.at, now)}`;
  return isOld
    ? `Too old to show: the last picture is from ${time}`
    : `Picture from ${time}`;
}

/** The `places` that have a position, under the `radar` of `useSky`. */
export default function MapCard({ MapView, places, radar, now }) {
  const { colors, dark } = useTheme();
  const { height } = useWindowDimensions();
  const [wantsRadar, setWantsRadar] = useState(true);
  const showsRadar = wantsRadar && radar.report && !radar.isOld;

  return (
    <Card style={styles.card}>
      <MapView
        markers={places.map(place => markerOf(place, colors))}
        radarTiles={showsRadar ? radar.report.tiles : []}
        dark={dark}
        style={{ height: Math.max(MIN_HEIGHT, height * SHARE_OF_WINDOW) }}
      />
      {radar.hasSource && (
        <View style={styles.radar}>
          <SwitchRow
            label="Rain radar"
            description={radarCaption(radar, now)}
            value={wantsRadar}
            onChange={setWantsRadar}
          />
          {radar.hasFailed && (
            <Notice tone="warning" action="Reload radar" onAction={radar.retry}>
              The latest radar picture could not be loaded.
            </Notice>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  radar: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP },
});
