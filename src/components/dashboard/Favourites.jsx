import { ScrollView, StyleSheet } from 'react-native';
import { useTextScale } from '../../hooks/layout/useTextScale';
import FavouriteCard, { MAX_TEXT_SCALE } from './FavouriteCard';

const GAP = 8;
const NARROWEST_CARD = 156;
// How much of the next card shows, to say that the row scrolls.
const PEEK = 28;

function cardWidth(count, room, narrowest) {
  const shared = (room - GAP * (count - 1)) / count;
  if (shared >= narrowest) {
    return shared;
  }
  const whole = Math.max(1, Math.floor((room - PEEK) / (narrowest + GAP)));
  return Math.min((room - PEEK) / whole - GAP, narrowest * 1.2);
}

/** The starred panels in one row `width` wide, however many there are. */
export default function Favourites({ panels, width, inset = 0, onPress }) {
  const scale = useTextScale(MAX_TEXT_SCALE);
  const room = width - 2 * inset;
  const each = cardWidth(panels.length, room, NARROWEST_CARD * scale);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { width }]}
      contentContainerStyle={[styles.cards, { paddingHorizontal: inset }]}
    >
      {panels.map(panel => (
        <FavouriteCard
          key={panel.id}
          panel={panel}
          width={each}
          onPress={onPress}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cards: { gap: GAP },
});
