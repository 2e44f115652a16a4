import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import { usePanelView } from '../../hooks/panels/usePanelView';
import { useNow } from '../../hooks/useNow';
import { updateWords } from '../../utils/panelDetails';
import { badgeOf, LOOKS, lookOf } from '../../utils/panelWords';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Readout from '../panels/Readout';
import { readoutInks } from '../panels/readoutInks';
import StateBadge from '../panels/StateBadge';

/** A panel's value at its largest, with its `source`, state and age. */
export default function ValueCard({ panel, source, width }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useScreenSize();
  const { condition, selectView } = usePanelView(panel);
  const updated = updateWords(condition, useNow());
  const look = lookOf(condition);
  const badge = badgeOf(panel, condition);
  // The time beside it already says that a value is up to date.
  const hasBadge = badge !== null && badge !== 'upToDate';
  const inks = readoutInks(colors, look);

  return (
    <Card
      accessible
      testID="detail-value"
      style={[styles.card, { backgroundColor: colors[LOOKS[look].ground] }]}
    >
      <MutedText variant="labelLarge">{source}</MutedText>
      <Readout
        selectView={selectView}
        width={width}
        height={isTablet || fontScale > 1.3 ? 104 : 72}
        inks={inks}
      />
      <View style={styles.state}>
        {hasBadge && <StateBadge look={badge} size={15} />}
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
