import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { gaugeFill } from '../../utils/gaugeScale';

const THICKNESS = 10;

const along = percent => `${100 * gaugeFill(percent, 0, 100)}%`;

/** A night's charges on a scale from empty to full. A marked night is hollow. */
export default function ChargeSpan({ night, chargeNow, colour }) {
  const { colors } = useTheme();
  const ends = [night.evening, night.low].filter(charge => charge !== null);
  const span = ends.length > 0 && {
    left: along(Math.min(...ends)),
    right: along(100 - Math.max(...ends)),
    borderColor: colour,
    backgroundColor: night.marks.length > 0 ? colors.surface : colour,
  };
  const tick = chargeNow !== null && {
    left: along(chargeNow),
    backgroundColor: colors.onSurface,
  };

  return (
    <View style={styles.scale}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {span && <View style={[styles.span, span]} />}
      {tick && <View style={[styles.tick, tick]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    justifyContent: 'center',
    height: 18,
    marginHorizontal: THICKNESS / 2,
  },
  track: { height: 4, borderRadius: 2 },
  span: {
    position: 'absolute',
    height: THICKNESS,
    // Each round end is centred on its charge, so no drop is a dot.
    marginHorizontal: -THICKNESS / 2,
    borderWidth: 2,
    borderRadius: THICKNESS / 2,
  },
  tick: { position: 'absolute', width: 2, height: 18, marginLeft: -1 },
});
