import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import { choiceColours } from './choiceColours';
import Glyph from './Glyph';
import Tappable from './Tappable';

/**
 * Picks one of a few `options`, `[{value, label, icon}]`. They wrap, where
 * Paper's segmented buttons would cut their words at large text sizes.
 */
export default function Choices({ label, options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        const { color, fill } = choiceColours(colors, isChosen);
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, fill]}
          >
            {option.icon && (
              <Glyph name={option.icon} size={18} color={color} />
            )}
            <Text variant="labelLarge" style={[styles.word, { color }]}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    gap: 6,
    borderWidth: 1,
    borderRadius: 12,
  },
  word: { flexShrink: 1 },
});
