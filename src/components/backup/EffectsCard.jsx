import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';

const LOOKS = {
  adds: { icon: 'check-circle', ink: 'good' },
  replaces: { icon: 'alert', ink: 'warning' },
  startsCritical: { icon: 'alert-octagon', ink: 'critical' },
  turnsToValues: { icon: 'gauge', ink: 'secondary' },
  leavesUnavailable: { icon: 'link-variant-off', ink: 'outOfDate' },
  dropsLimits: { icon: 'map-marker-off-outline', ink: 'secondary' },
};

/** Lists `effects`, as `describePlan` gives them. */
export default function EffectsCard({ effects }) {
  const { colors } = useTheme();
  return (
    <Card title="What this will do">
      {effects.map(({ effect, title, detail, panelNames }) => (
        <View key={effect} accessible style={styles.row}>
          <Glyph name={LOOKS[effect].icon} color={colors[LOOKS[effect].ink]} />
          <View style={styles.words}>
            <Text variant="titleSmall" style={styles.title}>
              {title}
            </Text>
            {panelNames && <Text variant="bodyMedium">{panelNames}</Text>}
            <MutedText>{detail}</MutedText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});
