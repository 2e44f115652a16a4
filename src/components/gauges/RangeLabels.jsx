import { StyleSheet, Text, View } from 'react-native';
import { NO_VALUE } from '../../utils/formatValue';
import { roundTo } from '../../utils/rounding';

const MAX_TEXT_SCALE = 1.3;

const limitText = limit =>
  Number.isFinite(limit) ? String(roundTo(limit, 3)) : NO_VALUE;

/** The ends of a gauge's range. A ring's meet, so it names them in one phrase. */
export default function RangeLabels({ panel, color, style, labelStyle }) {
  const ends = [limitText(panel.min), limitText(panel.max)];
  const isRing = panel.kind === 'gaugeRing';
  const labels = isRing ? [ends.join(' to ')] : ends;

  return (
    <View style={[styles.row, isRing && styles.centred, style]}>
      {labels.map((label, index) => (
        <Text
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.label, { color }, labelStyle]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  centred: { justifyContent: 'center' },
  label: {
    flexShrink: 1,
    fontSize: 11,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
