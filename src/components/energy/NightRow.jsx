import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import {
  changeLabel,
  chargesLabel,
  NIGHT_MARKS,
  spokenNight,
} from '../../utils/energy/nightWords';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import ChargeSpan from './ChargeSpan';

export default function NightRow({ night, chargeNow, colour }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      aria-label={spokenNight(night)}
      style={[styles.night, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.line}>
        <Text variant="titleSmall">
          {night.weekday} {night.date}
        </Text>
        <NumberText variant="titleMedium">{chargesLabel(night)}</NumberText>
      </View>
      <ChargeSpan night={night} chargeNow={chargeNow} colour={colour} />
      <View style={styles.line}>
        <View style={styles.marks}>
          {night.marks.map(mark => (
            <Mark key={mark} {...NIGHT_MARKS[mark]} />
          ))}
        </View>
        <MutedText variant="bodySmall">{changeLabel(night)}</MutedText>
      </View>
    </View>
  );
}

function Mark({ word, icon, isDoubt }) {
  const { colors } = useTheme();
  const color = isDoubt ? colors.warning : colors.primary;
  return (
    <View style={styles.mark}>
      <Glyph name={icon} size={15} color={color} />
      <Text variant="labelMedium" style={[styles.word, { color }]}>
        {word}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  night: { paddingTop: 8, marginBottom: -4, gap: 2, borderTopWidth: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  marks: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    columnGap: 10,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  word: { fontWeight: '700', letterSpacing: 0 },
});
