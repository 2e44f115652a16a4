import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

const BOX_WIDTH = 140;

export default function StateBox({ word, isChosen, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isChosen ? colors.critical : colors.primary;
  const fill = {
    backgroundColor: isChosen ? colors.criticalSurface : colors.background,
    borderColor: isChosen ? colors.critical : colors.outlineVariant,
  };
  return (
    <Tappable
      role="checkbox"
      aria-label={word}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.box, fill, { flexBasis: BOX_WIDTH * fontScale }]}
    >
      <Glyph
        name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={color}
      />
      <Text variant="labelLarge" style={[styles.word, { color }]}>
        {word}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    gap: 8,
    borderWidth: 1,
    borderRadius: 12,
  },
  word: { flexShrink: 1 },
});
