import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../common/Glyph';

/** An icon on a square of its colour. A quiet one has only a tint. */
export default function IconChip({ icon, colour, isQuiet, isGreyed }) {
  const { colors } = useTheme();
  const ink = isGreyed ? colors.outOfDate : colour;
  const isTinted = isQuiet || isGreyed;

  return (
    <View style={styles.chip}>
      <View
        style={[styles.fill, { backgroundColor: ink }, isTinted && styles.tint]}
      />
      <Glyph name={icon} size={22} color={isTinted ? ink : colors.onHero} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: 11 },
  tint: { opacity: 0.16 },
});
