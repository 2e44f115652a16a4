import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { limitLines } from '../../utils/panelDetails';
import { LOOKS } from '../../utils/panelWords';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';

/** When a panel warns, and whether the owner is told. */
export default function LimitsSummary({ panel, info }) {
  const { colors } = useTheme();
  const lines = limitLines(panel, info);

  if (lines.length === 0) {
    return (
      <Card title="Limits">
        <MutedText>None are set. Edit the panel to add some.</MutedText>
      </Card>
    );
  }
  return (
    <Card title="Limits">
      {lines.map(({ level, rule, value }) => (
        <View
          key={rule}
          accessible
          aria-label={`${rule} ${value}`}
          style={styles.line}
        >
          <Glyph name={LOOKS[level].icon} color={colors[LOOKS[level].ink]} />
          <View style={styles.words}>
            <Text variant="bodyMedium" style={styles.rule}>
              {rule}
            </Text>
            <NumberText variant="titleSmall" style={styles.value}>
              {value}
            </NumberText>
          </View>
        </View>
      ))}
      <View style={styles.line}>
        <Glyph
          name={panel.alertEnabled ? 'bell-ring-outline' : 'bell-off-outline'}
          color={colors.onSurfaceVariant}
        />
        <MutedText style={styles.rule}>
          {panel.alertEnabled ? 'Alerts are on' : 'Alerts are off'}
        </MutedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  rule: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
