import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import { SIDES } from '../../utils/energy/days';
import { dayTitle, energyLabel, spokenDay } from '../../utils/energy/dayWords';
import { LARGEST_TEXT_SCALE } from '../charts/marks';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import { PART_LOOKS } from './looks';

const SIDE_NAMES = { solar: 'Solar', use: 'Use' };

/** The chosen day in words, which also serve as the chart's legend. */
export default function DayReadout({ day, isGreyed, onEarlier, onLater }) {
  const { colors } = useTheme();
  const grey = isGreyed && { color: colors.outOfDate };

  return (
    <View>
      <View style={styles.stepper}>
        <Step icon="chevron-left" label="Earlier day" onPress={onEarlier} />
        <View
          accessible
          aria-label={spokenDay(day)}
          aria-live="polite"
          style={styles.middle}
        >
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={styles.title}
          >
            {dayTitle(day)}
          </Text>
        </View>
        <Step icon="chevron-right" label="Later day" onPress={onLater} />
      </View>
      <View aria-hidden style={styles.sides}>
        {SIDES.map(side => (
          <View key={side} style={styles.side}>
            <Glyph
              name="square-rounded"
              size={14}
              color={isGreyed ? colors.outOfDate : PART_LOOKS[side].colour}
            />
            <MutedText>{SIDE_NAMES[side]}</MutedText>
            <NumberText variant="bodyMedium" style={grey}>
              {day[side].kWh === null ? 'No data' : energyLabel(day[side])}
            </NumberText>
          </View>
        ))}
      </View>
    </View>
  );
}

function Step({ icon, label, onPress }) {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={colors.primary}
      accessibilityLabel={label}
      disabled={!onPress}
      onPress={onPress}
      style={styles.step}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -8 },
  step: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
  middle: { flex: 1 },
  title: { fontWeight: '700', textAlign: 'center' },
  sides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 8,
    columnGap: 14,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
