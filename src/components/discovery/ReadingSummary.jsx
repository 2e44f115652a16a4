import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useNow } from '../../hooks/useNow';
import { useReading } from '../../hooks/useReading';
import { formatValueAge } from '../../utils/formatTime';
import { isUsable, valueLabel } from '../../utils/formatValue';
import { listedValue } from '../../utils/listedValue';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';

/** A row's name, value and marks, which a screen reader says as one. */
export default function ReadingSummary({
  reading,
  scan,
  unit,
  isAdded,
  style,
}) {
  const { colors } = useTheme();
  const { id, device, info, hasHistory } = reading;
  const { value, isCurrent, measuredAt } = listedValue(useReading(id), scan);
  const now = useNow();

  const hasValue = isUsable(value, info);
  const shown = valueLabel(value, info, { unit });
  const age = hasValue && measuredAt ? formatValueAge(measuredAt, now) : null;
  const spoken = [
    `${info.name} of ${device.name}`,
    hasValue ? shown : 'no value',
    hasValue && !isCurrent && 'out of date',
    age,
    hasHistory && 'has history',
    isAdded && 'on the dashboard',
  ];

  return (
    <View
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      style={style}
    >
      <Text variant="bodyMedium">{info.name}</Text>
      <View style={styles.line}>
        <NumberText
          variant="titleMedium"
          style={[styles.value, !isCurrent && { color: colors.outOfDate }]}
        >
          {shown}
        </NumberText>
        {age && <MutedText variant="bodySmall">{age}</MutedText>}
      </View>
      <View style={styles.line}>
        {hasHistory && (
          <Mark icon="chart-line" word="History" color={colors.secondary} />
        )}
        {isAdded && (
          <Mark icon="check-circle" word="Added" color={colors.good} />
        )}
      </View>
    </View>
  );
}

function Mark({ icon, word, color }) {
  return (
    <View style={styles.mark}>
      <Glyph name={icon} size={13} color={color} />
      <Text variant="labelSmall" style={[styles.markWord, { color }]}>
        {word}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  value: { flexShrink: 1, fontSize: 18 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  markWord: { letterSpacing: 0 },
});
