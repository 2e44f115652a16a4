import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/layout';
import { PANEL_KINDS } from '../../config/panelKinds';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

/** The `kinds` that a reading can be drawn as, all in one row of tiles. */
export default function KindPicker({ kinds, value, onChange }) {
  const { colors } = useTheme();
  const offered = PANEL_KINDS.filter(
    ({ kind }) => kinds.includes(kind) || kind === value,
  );

  return (
    <View role="radiogroup" aria-label="Kind" style={styles.row}>
      {offered.map(({ kind, name, icon }) => {
        const isChosen = kind === value;
        const color = isChosen ? colors.onPrimary : colors.primary;
        const backgroundColor = isChosen ? colors.primary : colors.surface;
        return (
          <Tappable
            key={kind}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onChange(kind)}
            style={[styles.tile, { backgroundColor }]}
          >
            <Glyph name={icon} size={24} color={color} />
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={1.4}
              style={{ color }}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 8,
    gap: 2,
    borderRadius: CARD_RADIUS,
  },
});
