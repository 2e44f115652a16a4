import { memo } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS, CARD_SHADOW, GAP } from '../../config/layout';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import { usePanelView } from '../../hooks/panels/usePanelView';
import { panelSizes } from '../../utils/panelSizes';
import { LOOKS, lookOf } from '../../utils/panelWords';
import BarBody from './BarBody';
import ChartBody from './ChartBody';
import DialBody from './DialBody';
import PanelButton from './PanelButton';
import PanelFooter from './PanelFooter';
import { readoutInks } from './readoutInks';
import ValueBody from './ValueBody';

const BODIES = {
  gaugeArc: DialBody,
  gaugeRing: DialBody,
  gaugeBar: BarBody,
  value: ValueBody,
  chart: ChartBody,
};

/**
 * A panel of any kind with its live value. Without `onPress` it is a preview.
 * The card renders when its state changes, and leaves values to its leaves.
 */
function LivePanel({ panel, width, onPress, onLongPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useScreenSize();
  const sizes = panelSizes(width, { fontScale, isTablet });
  const { condition, selectView } = usePanelView(panel);
  const look = lookOf(condition);
  const inks = readoutInks(colors, look);
  const card = {
    width,
    paddingHorizontal: sizes.padding,
    backgroundColor: colors[LOOKS[look].ground],
  };
  const Body = BODIES[panel.kind];

  return (
    <PanelButton
      testID="panel"
      panel={panel}
      selectView={selectView}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, card]}
    >
      <Text
        numberOfLines={sizes.textScale > 1 ? 3 : 2}
        maxFontSizeMultiplier={sizes.textScale}
        style={[styles.label, { color: inks.muted, fontSize: sizes.label }]}
      >
        {panel.label}
      </Text>
      <Body
        panel={panel}
        look={look}
        sizes={sizes}
        inks={inks}
        selectView={selectView}
      />
      <PanelFooter
        panel={panel}
        condition={condition}
        sizes={sizes}
        color={inks.muted}
      />
    </PanelButton>
  );
}

export default memo(LivePanel);

const styles = StyleSheet.create({
  card: {
    paddingVertical: GAP,
    gap: 4,
    borderRadius: CARD_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  label: { fontWeight: '600' },
});
