import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { countOf } from '../../utils/countOf';
import MutedText from '../common/MutedText';

const LINE_HEIGHT = 24;
const MAX_FONT_SCALE = 1.6;

export function headingHeightAt(fontScale) {
  return 20 + Math.ceil(LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE));
}

/** A section's name, and which of its panels the block below holds. */
export default function BlockHeading({ block, height }) {
  const { colors } = useTheme();
  const { section, panels, start, total } = block;

  return (
    <View style={[styles.heading, { height }]}>
      <Text
        role="heading"
        variant="titleMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.name, { color: colors.primary }]}
      >
        {section.name}
      </Text>
      <MutedText maxFontSizeMultiplier={1.3}>
        {panels.length === total
          ? countOf(total, 'panel')
          : `${start + 1}–${start + panels.length} of ${total}`}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  name: { flex: 1, fontWeight: '700', lineHeight: LINE_HEIGHT },
});
