import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

/**
 * A backup's device, and the one here that it is linked to. Without `onPress`
 * there is nothing here to choose from.
 */
export default function DeviceLink({ icon, name, targetName, onPress }) {
  const { colors } = useTheme();
  const color = targetName ? colors.good : colors.onSurfaceVariant;
  const noTarget = onPress ? 'Not linked' : 'Nothing like it here';
  const state = targetName ? `linked to ${targetName}` : noTarget;

  return (
    <Tappable
      aria-label={`${name}, ${state}`}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.background }]}
    >
      <Glyph name={icon} size={24} color={colors.secondary} />
      <View style={styles.fill}>
        <Text variant="titleSmall" style={styles.name}>
          {name}
        </Text>
        <View style={styles.target}>
          <Glyph
            name={targetName ? 'arrow-right-bottom' : 'link-variant-off'}
            size={16}
            color={color}
          />
          <Text variant="bodyMedium" style={[styles.fill, { color }]}>
            {targetName ?? noTarget}
          </Text>
        </View>
      </View>
      {onPress && <Glyph name="chevron-right" color={colors.outline} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 8,
    gap: GAP,
    borderRadius: CARD_RADIUS,
  },
  fill: { flex: 1 },
  name: { fontWeight: '700' },
  target: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
