import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, CARD_SHADOW, TOUCH_TARGET } from '../../config/layout';
import { PANEL_KINDS } from '../../config/panelKinds';
import Glyph from '../common/Glyph';
import IconDisc from '../common/IconDisc';
import Tappable from '../common/Tappable';
import { stepActions } from './stepActions';

const BORDER = 2;
const INSET = 10;
const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 1.3;

/** Every tile has one height, so the edit mode is laid out without measuring. */
export function tileSizeAt(fontScale) {
  const labelLines = fontScale > 1.2 ? 3 : 2;
  const label = labelLines * LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const height = 2 * BORDER + INSET + Math.ceil(label) + TOUCH_TARGET;
  return { height, labelLines };
}

/** A panel while it is being arranged: its name, kind and colour, and no value. */
function PanelTile({ panel, index, count, size, isMarked, onPlace, onMove }) {
  const { colors } = useTheme();
  const kind = PANEL_KINDS.find(each => each.kind === panel.kind);
  const frame = {
    height: size.height,
    backgroundColor: colors.surface,
    borderColor: isMarked ? colors.accent : colors.surface,
  };

  return (
    <View style={[styles.tile, frame]}>
      <View
        accessible
        testID="tile"
        aria-label={`${panel.label}, ${kind.name}, ${index + 1} of ${count}`}
        {...stepActions(index, count, to => onPlace(panel, to))}
        style={styles.name}
      >
        <Text
          variant="titleSmall"
          numberOfLines={size.labelLines}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {panel.label}
        </Text>
        <Glyph name="drag" color={colors.outline} />
      </View>
      <View style={styles.foot}>
        <IconDisc
          name={kind.icon}
          size={18}
          color={colors.onHero}
          diameter={28}
          ground={panel.colour}
        />
        <Tappable
          aria-label={`Move to…, ${panel.label}`}
          onPress={() => onMove(panel.id)}
          style={styles.move}
        >
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.2}
            style={{ color: colors.secondary }}
          >
            Move to…
          </Text>
        </Tappable>
      </View>
    </View>
  );
}

export default memo(PanelTile);

const styles = StyleSheet.create({
  tile: {
    borderWidth: BORDER,
    borderRadius: CARD_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    paddingTop: INSET,
    paddingLeft: INSET,
    paddingRight: 4,
  },
  label: { flex: 1, fontWeight: '700', lineHeight: LINE_HEIGHT },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: INSET,
  },
  move: {
    justifyContent: 'center',
    height: TOUCH_TARGET,
    paddingLeft: 4,
    paddingRight: INSET,
  },
});
