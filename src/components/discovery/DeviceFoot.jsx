import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP, GUTTER, TOUCH_TARGET } from '../../config/layout';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

/** The bottom of a device's card, which unfolds the rest of its readings. */
export default function DeviceFoot({ foot, onToggle }) {
  const { colors } = useTheme();
  const { device, moreCount, isUnfolded } = foot;
  const words = isUnfolded ? 'Show fewer' : `Show ${moreCount} more`;

  return (
    <View style={[styles.foot, { backgroundColor: colors.surface }]}>
      {moreCount > 0 && (
        <Tappable
          aria-label={`${words} of ${device.name}`}
          aria-expanded={isUnfolded}
          onPress={() => onToggle(foot)}
          style={[styles.button, { borderColor: colors.outlineVariant }]}
        >
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {words}
          </Text>
          <Glyph
            name={isUnfolded ? 'chevron-up' : 'chevron-down'}
            color={colors.primary}
          />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    minHeight: CARD_RADIUS,
    marginBottom: GAP,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    gap: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
