import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import { STATE_WORDS } from '../../utils/alerts/words';
import { formatAge } from '../../utils/formatTime';
import Glyph from '../common/Glyph';
import { STATE_LOOKS } from './stateLooks';

/** An alarm that has not ended. It is grey, and says so, while nobody confirms it. */
export default function AlarmCard({ alarm, now, otherCount = 0, leadsOn }) {
  const { colors } = useTheme();
  const { level, title, detail, changedAt, isConfirmed } = alarm;
  const { icon, ink, ground } =
    STATE_LOOKS[isConfirmed ? level : 'unconfirmed'];
  const facts = [
    isConfirmed ? STATE_WORDS[level] : 'Not confirmed',
    detail,
    `first seen ${formatAge(changedAt, now)}`,
  ];
  // As a banner it must leave room for the panels.
  const maxScale = leadsOn ? 1.4 : undefined;

  return (
    <View style={[styles.card, { backgroundColor: colors[ground] }]}>
      <Glyph name={icon} size={26} color={colors[ink]} />
      <View style={styles.words}>
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={maxScale}
          style={[styles.title, { color: colors[ink] }]}
        >
          {otherCount > 0 ? `${title}, and ${otherCount} more` : title}
        </Text>
        <Text variant="bodySmall" maxFontSizeMultiplier={maxScale}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {leadsOn && <Glyph name="chevron-right" size={24} color={colors[ink]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP,
    gap: GAP,
    borderRadius: CARD_RADIUS,
  },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});
