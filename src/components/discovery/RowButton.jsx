import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, TOUCH_TARGET } from '../../config/layout';
import Tappable from '../common/Tappable';

/** Lighter to draw than Paper's button, since each typed letter draws dozens. */
export default function RowButton({
  label,
  hint,
  isMain,
  isExpanded,
  onPress,
}) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.button,
        isMain && { backgroundColor: colors.secondaryContainer },
        isExpanded && { backgroundColor: colors.background },
      ]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={{ color: isMain ? colors.onSecondaryContainer : colors.primary }}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: CARD_RADIUS,
  },
});
