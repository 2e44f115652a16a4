import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Card from '../common/Card';
import NumberText from '../common/NumberText';
import IconChip from './IconChip';
import { LARGEST_NUMBER_SCALE, cardStyles } from './looks';

const NARROWEST = 132;

/** One headline number on a card of its own. `look` is `{icon, colour}`. */
export default function Figure({ look, label, value, unit, note, isGreyed }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ground, strong, muted } = cardStyles(colors, isGreyed);

  return (
    <Card
      accessible
      aria-label={`${label}, ${unit ? `${value} ${unit}` : value}, ${note}`}
      style={[styles.figure, { flexBasis: NARROWEST * fontScale }, ground]}
    >
      <View style={styles.heading}>
        <IconChip {...look} isGreyed={isGreyed} />
        <Text variant="labelLarge" style={[styles.label, muted]}>
          {label}
        </Text>
      </View>
      <View>
        <NumberText
          variant="titleLarge"
          maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
          style={strong}
        >
          {value}
          {unit && (
            <Text variant="titleSmall" style={strong}>
              {' '}
              {unit}
            </Text>
          )}
        </NumberText>
        <Text variant="bodySmall" style={muted}>
          {note}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, padding: 12, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
