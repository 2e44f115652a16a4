import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK_PALETTE } from '../../config/palette';
import { useTextScale } from '../../hooks/layout/useTextScale';
import { usePanelView } from '../../hooks/panels/usePanelView';
import { isGreyed, lookOf } from '../../utils/panelWords';
import PanelButton from '../panels/PanelButton';
import Readout from '../panels/Readout';
import StateBadge from '../panels/StateBadge';
import ValueAge from '../panels/ValueAge';

/** The hero stays on screen, so its text grows less than the panels' does. */
export const MAX_TEXT_SCALE = 1.3;

const PADDING = 14;
const NUMBER_HEIGHT = 34;
const NOTES_WIDTH = 60;
const GREY_NOTES_WIDTH = 78;
// From here on the number stands beside the label, and not under it.
const WIDE = 280;

function inksFor(look, colors) {
  if (isGreyed(look)) {
    // The hero is dark in both themes.
    const { outOfDate, outOfDateSurface } = DARK_PALETTE;
    return { number: outOfDate, muted: outOfDate, ground: outOfDateSurface };
  }
  const levels = {
    warning: colors.warningOnHero,
    critical: colors.criticalOnHero,
  };
  return {
    number: levels[look] ?? colors.onHero,
    muted: colors.onHeroMuted,
    ground: colors.heroCard,
  };
}

/** A starred panel's value, on the hero. */
function FavouriteCard({ panel, width, onPress }) {
  const { colors } = useTheme();
  const scale = useTextScale(MAX_TEXT_SCALE);
  const { condition, selectView } = usePanelView(panel);
  const look = lookOf(condition);
  const inks = inksFor(look, colors);
  const isWide = width >= WIDE;
  const hasNotes = look !== 'normal' || Boolean(condition.measuredAt);
  const widestNote = isGreyed(look) ? GREY_NOTES_WIDTH : NOTES_WIDTH;
  const notesWidth = hasNotes ? widestNote * scale : 0;
  const inner = width - 2 * PADDING;
  const glass = {
    width,
    backgroundColor: inks.ground,
    borderColor: colors.heroOutline,
  };

  const label = (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.label, { color: inks.muted }]}
    >
      {panel.label}
    </Text>
  );
  const notes = <Notes condition={condition} inks={inks} />;
  const number = (
    <Readout
      selectView={selectView}
      width={isWide ? inner * 0.4 : inner - notesWidth}
      height={NUMBER_HEIGHT * scale}
      align={isWide ? 'right' : 'left'}
      inks={inks}
    />
  );

  return (
    <PanelButton
      testID="favourite"
      panel={panel}
      selectView={selectView}
      onPress={onPress}
      style={[styles.card, glass]}
    >
      {isWide ? (
        <View style={styles.row}>
          <View style={styles.words}>
            {label}
            <View style={styles.notesInLine}>{notes}</View>
          </View>
          {number}
        </View>
      ) : (
        <>
          {label}
          <View style={styles.row}>
            {number}
            <View style={styles.notesAtEdge}>{notes}</View>
          </View>
        </>
      )}
    </PanelButton>
  );
}

function Notes({ condition, inks }) {
  return (
    <>
      {lookOf(condition) !== 'normal' && (
        <StateBadge
          look={lookOf(condition)}
          color={inks.number}
          size={11}
          maxScale={MAX_TEXT_SCALE}
        />
      )}
      {condition.measuredAt ? (
        <ValueAge
          at={condition.measuredAt}
          color={inks.muted}
          maxScale={MAX_TEXT_SCALE}
        />
      ) : null}
    </>
  );
}

export default memo(FavouriteCard);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: PADDING - 1,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 20,
  },
  label: { fontSize: 13, fontWeight: '500' },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  notesInLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  notesAtEdge: { position: 'absolute', right: 0, alignItems: 'flex-end' },
});
