import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import { PANEL_COLOURS } from '../../config/panelColours';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

export default function ColourPicker({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {PANEL_COLOURS.map(({ name, hex }) => {
        const isChosen = hex === value.toUpperCase();
        const borderColor = isChosen ? colors.onSurface : hex;
        return (
          <Tappable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onChange(hex)}
            style={[styles.swatch, { backgroundColor: hex, borderColor }]}
          >
            {isChosen && <Glyph name="check-bold" color={colors.onHero} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
    borderWidth: 2,
    borderRadius: 12,
  },
});
