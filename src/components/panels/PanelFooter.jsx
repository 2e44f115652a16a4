import { StyleSheet, View } from 'react-native';
import { lookOf } from '../../utils/panelWords';
import { THRESHOLD_FIELDS } from '../../utils/thresholds';
import StateBadge from './StateBadge';
import ValueAge from './ValueAge';

const HEIGHT = 16;

const hasLimits = panel =>
  panel.alertStates?.length > 0 ||
  THRESHOLD_FIELDS.some(field => Number.isFinite(panel[field]));

/**
 * A panel's state and age. It keeps its line when there is nothing to say, so
 * that cards stay put. Only a value that is held to limits is called normal.
 */
export default function PanelFooter({ panel, condition, textScale, color }) {
  const hasState = lookOf(condition) !== 'normal' || hasLimits(panel);
  return (
    <View style={[styles.footer, { minHeight: HEIGHT * textScale }]}>
      {hasState && <StateBadge reading={condition} maxScale={textScale} />}
      {condition.measuredAt ? (
        <ValueAge
          at={condition.measuredAt}
          color={color}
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
