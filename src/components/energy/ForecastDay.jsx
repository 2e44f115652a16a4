import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { energyLabel } from '../../utils/energy/dayWords';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import { LARGEST_NUMBER_SCALE, PART_LOOKS } from './looks';

const NARROWEST = 110;
const TALLEST_BAR = 36;

/** One day of `forecastAhead`. The hours that have passed are faint. */
export default function ForecastDay({ day, isGreyed }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const backgroundColor = isGreyed ? colors.outOfDate : PART_LOOKS.solar.colour;

  return (
    <View
      accessible
      aria-label={`${day.name}, ${energyLabel(day)} forecast`}
      style={[styles.day, { flexBasis: NARROWEST * fontScale }]}
    >
      <MutedText variant="labelLarge">{day.name}</MutedText>
      <NumberText
        variant="titleLarge"
        maxFontSizeMultiplier={LARGEST_NUMBER_SCALE}
        style={isGreyed && { color: colors.outOfDate }}
      >
        {energyLabel(day)}
      </NumberText>
      <View style={styles.hours}>
        {day.bars.map(({ at, share, isPast }) => (
          <View
            key={at}
            style={[
              styles.hour,
              isPast && styles.past,
              { height: share * TALLEST_BAR, backgroundColor },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexShrink: 1 },
  hours: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: TALLEST_BAR,
    marginTop: 6,
    gap: 1.5,
  },
  hour: { flex: 1, minHeight: 1.5, borderRadius: 1.5 },
  past: { opacity: 0.3 },
});
