import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { useNow } from '../../hooks/useNow';
import { usePanelView } from '../../hooks/usePanelView';
import { updateWords } from '../../utils/panelDetails';
import { isGreyed, LOOKS, lookOf } from '../../utils/panelWords';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Readout from '../panels/Readout';
import StateBadge from '../panels/StateBadge';

/** A panel's value at its largest, with its `source`, state and age. */
export default function ValueCard({ panel, source, width }) {
  const { colors } = useTheme();
  const { condition, selectView } = usePanelView(panel);
  const updated = updateWords(condition, useNow());
  const look = lookOf(condition);
  const { ink, ground } = LOOKS[look];
  const inks = {
    number: look === 'normal' ? colors.onSurface : colors[ink],
    muted: isGreyed(look) ? colors.outOfDate : colors.onSurfaceVariant,
  };

  return (
    <Card
      testID="detail-value"
      style={[styles.card, { backgroundColor: colors[ground] }]}
    >
      <MutedText variant="labelLarge">{source}</MutedText>
      <Readout selectView={selectView} width={width} height={72} inks={inks} />
      <View style={styles.state}>
        <StateBadge reading={condition} size={15} />
        {updated && <MutedText>{updated}</MutedText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
