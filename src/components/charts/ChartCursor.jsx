import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const DOT = 12;

/** Marks the touched point. It lies over the canvas, which need not draw again. */
export default function ChartCursor({ layout, point, colour }) {
  const { colors } = useTheme();
  const { top, bottom } = layout.plot;
  const x = layout.x(point.at);
  const rule = {
    left: x - 0.5,
    top,
    height: bottom - top,
    backgroundColor: colors.onSurface,
  };
  const dot = {
    left: x - DOT / 2,
    top: layout.y(point.mean) - DOT / 2,
    backgroundColor: colour,
    borderColor: colors.onSurface,
  };

  return (
    <View style={styles.layer}>
      <View style={[styles.rule, rule]} />
      <View style={[styles.dot, dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
  },
});
