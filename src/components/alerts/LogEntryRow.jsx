import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import { SOURCE_WORDS, STATE_WORDS } from '../../utils/alerts/words';
import { formatClock } from '../../utils/formatTime';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import Tappable from '../common/Tappable';
import { STATE_LOOKS } from './stateLooks';

/** One event of the log. With `onPress` it leads to its panel. */
export default function LogEntryRow({ entry, isNew, onPress }) {
  const { colors } = useTheme();
  const { title, value, detail } = entry;
  const { icon, ink, ground } = STATE_LOOKS[entry.state];
  const state = STATE_WORDS[entry.state];
  const source = SOURCE_WORDS[entry.source];
  const time = formatClock(entry.at);
  const spoken = [isNew && 'New', title, value, state, detail, time, source];
  const Row = onPress ? Tappable : View;

  return (
    <Row
      accessible
      testID="alert-entry"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.tile, { backgroundColor: colors[ground] }]}>
        <Glyph name={icon} size={22} color={colors[ink]} />
        {isNew && (
          <View style={[styles.dot, { backgroundColor: colors.accent }]} />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {value ? (
            <NumberText variant="titleMedium" style={styles.value}>
              {value}
            </NumberText>
          ) : null}
        </View>
        <Text variant="bodyMedium">
          <Text style={[styles.state, { color: colors[ink] }]}>{state}</Text>
          {detail ? ` · ${detail}` : null}
        </Text>
        <MutedText variant="bodySmall">
          {time} · {source}
        </MutedText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: 8,
    padding: GAP,
    gap: GAP,
    borderRadius: CARD_RADIUS,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 10,
  },
  dot: {
    position: 'absolute',
    top: -4,
    left: -4,
    width: 12,
    height: 12,
    borderRadius: 6,
  },
  words: { flex: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  title: { flexShrink: 1 },
  value: { flexShrink: 1, fontSize: 18 },
  state: { fontWeight: '700' },
});
