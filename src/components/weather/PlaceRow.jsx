import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { coordinatesLabel, describeFix } from '../../utils/places/words';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import { placeColour } from './placeColour';

const ICONS = { installation: 'map-marker', phone: 'cellphone-marker' };

/** A place, `{id, title, fix}`, with its coordinates and their age. */
export default function PlaceRow({ place, now }) {
  const { colors } = useTheme();
  const { id, title, fix } = place;
  const color = fix.isCurrent ? colors.onSurface : colors.outOfDate;
  // The app asks the phone only for its neighbourhood.
  const isRough = id === 'phone' && fix.position !== null;

  return (
    <View testID={`place-${id}`} style={styles.row}>
      <Glyph name={ICONS[id]} size={28} color={placeColour(place, colors)} />
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        {fix.position && (
          <Text
            selectable
            variant="bodyMedium"
            style={[styles.figures, { color }]}
          >
            {coordinatesLabel(fix.position)}
          </Text>
        )}
        <MutedText>
          {describeFix(fix, now)}
          {isRough && ' · approximate'}
        </MutedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  words: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
