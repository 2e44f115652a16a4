import { StyleSheet, View } from 'react-native';
import { badgeOf } from '../../utils/panelWords';
import StateBadge from './StateBadge';
import ValueAge from './ValueAge';

const HEIGHT = 16;

/** A panel's state and age. */
export default function PanelFooter({ panel, condition, sizes, color }) {
  const badge = badgeOf(panel, condition);
  const { note, textScale } = sizes;
  return (
    <View style={[styles.footer, { minHeight: HEIGHT * textScale }]}>
      {badge && <StateBadge look={badge} size={note} maxScale={textScale} />}
      {condition.measuredAt ? (
        <ValueAge
          at={condition.measuredAt}
          color={color}
          size={note - 1}
          maxScale={textScale}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    columnGap: 4,
  },
});
