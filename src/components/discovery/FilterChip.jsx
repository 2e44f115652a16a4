import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import { choiceColours } from '../common/choiceColours';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

/** A filter that is on or off. Paper's chip is too low for a thumb. */
export default function FilterChip({ role, label, icon, isOn, onPress }) {
  const { colors } = useTheme();
  const { color, fill } = choiceColours(colors, isOn);

  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Glyph name={icon} size={16} color={color} />}
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.5}
          style={{ color }}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 3,
    paddingHorizontal: 12,
    paddingVertical: 7,
    gap: 6,
    borderWidth: 1,
    borderRadius: 24,
  },
});
