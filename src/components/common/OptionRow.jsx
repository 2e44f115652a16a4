import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** One option of an `OptionSheet`. */
export default function OptionRow({ icon, label, ...props }) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      style={[styles.row, { backgroundColor: colors.surface }]}
      {...props}
    >
      <Glyph name={icon} size={22} color={colors.secondary} />
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP,
    gap: GAP,
    borderRadius: CARD_RADIUS,
  },
  label: { flex: 1 },
});
