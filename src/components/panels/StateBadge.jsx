import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTextScale } from '../../hooks/layout/useTextScale';
import { LOOKS } from '../../utils/panelWords';
import Glyph from '../common/Glyph';

/**
 * The icon and word of a `look`, a key in `LOOKS`. `color` replaces the
 * look's own, for a badge that is not on the page or a card.
 */
export default function StateBadge({ look, color, size = 12, maxScale = 2 }) {
  const { colors } = useTheme();
  const scale = useTextScale(maxScale);
  const { word, icon, ink } = LOOKS[look];
  const type = { color: color ?? colors[ink], fontSize: size };

  return (
    <View style={styles.badge}>
      <Glyph name={icon} size={size * scale + 2} color={type.color} />
      <Text maxFontSizeMultiplier={maxScale} style={[styles.word, type]}>
        {word}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  word: { fontWeight: '600' },
});
