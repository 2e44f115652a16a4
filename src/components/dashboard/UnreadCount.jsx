import { StyleSheet, View } from 'react-native';
import { Badge, useTheme } from 'react-native-paper';

const MOST_ON_BADGE = 99;

/** A badge that `style` places over its neighbour, which says the count aloud. */
export default function UnreadCount({ count, style }) {
  const { colors } = useTheme();
  const inks = { backgroundColor: colors.criticalOnHero, color: colors.hero };
  return count > 0 ? (
    <View aria-hidden style={[styles.count, style]}>
      <Badge allowFontScaling={false} style={[styles.badge, inks]}>
        {count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count}
      </Badge>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  count: { position: 'absolute', pointerEvents: 'none' },
  badge: { fontSize: 11, lineHeight: 20, fontWeight: '700' },
});
