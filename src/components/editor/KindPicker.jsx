import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/layout';
import { PANEL_KINDS } from '../../config/panelKinds';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

const ON_PAGE = {
  chosen: { ink: 'onPrimary', ground: 'primary' },
  other: { ink: 'primary', ground: 'surface' },
};
const ON_HERO = {
  chosen: { ink: 'hero', ground: 'onHeroMuted' },
  other: { ink: 'onHero', ground: 'heroCard' },
};

/** A tile for each of the `kinds` that a reading can be drawn as. */
export default function KindPicker({ kinds, value, isOnHero, onChange }) {
  const { colors } = useTheme();
  const tones = isOnHero ? ON_HERO : ON_PAGE;
  const offered = PANEL_KINDS.filter(
    ({ kind }) => kinds.includes(kind) || kind === value,
  );

  return (
    <View role="radiogroup" aria-label="Kind" style={styles.tiles}>
      {offered.map(({ kind, name, icon }) => {
        const isChosen = kind === value;
        const { ink, ground } = isChosen ? tones.chosen : tones.other;
        return (
          <Tappable
            key={kind}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onChange(kind)}
            style={[styles.tile, { backgroundColor: colors[ground] }]}
          >
            <Glyph name={icon} size={24} color={colors[ink]} />
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={1.5}
              style={{ color: colors[ink] }}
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
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingVertical: 9,
    gap: 2,
    borderRadius: CARD_RADIUS,
  },
});
