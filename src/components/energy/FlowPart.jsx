import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Card from '../common/Card';
import NumberText from '../common/NumberText';
import IconChip from './IconChip';
import { LARGEST_NUMBER_SCALE, PART_LOOKS, cardStyles } from './looks';

/** A source or a load, from its `partWords`: a tile, or with `isRow` a row. */
function FlowPart({ id, label, isGreyed, isIdle, isRow, isWide, ...words }) {
  const { colors } = useTheme();
  const { ground, strong, muted } = cardStyles(colors, isGreyed);
  const small = [muted, styles.small, !isRow && styles.centred];

  return (
    <Card
      accessible
      aria-label={words.spoken}
      style={[styles.part, isRow && styles.row, ground]}
    >
      <IconChip {...PART_LOOKS[id]} isQuiet={isIdle} isGreyed={isGreyed} />
      <View style={isRow ? styles.beside : styles.below}>
        <Text variant="labelMedium" style={small}>
          {label}
        </Text>
        <NumberText
          maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
          style={[styles.power, isWide && styles.large, strong]}
        >
          {words.power}
        </NumberText>
        {[words.note, words.doubt, words.age].filter(Boolean).map(line => (
          <Text key={line} variant="bodySmall" style={small}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}

export default memo(FlowPart);

const styles = StyleSheet.create({
  part: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 12,
    gap: 8,
  },
  row: {
    flexDirection: 'row',
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 12,
  },
  below: { alignItems: 'center', alignSelf: 'stretch' },
  beside: { flex: 1 },
  small: { letterSpacing: 0 },
  centred: { textAlign: 'center' },
  power: { fontSize: 18, lineHeight: 26 },
  large: { fontSize: 23, lineHeight: 32 },
});
