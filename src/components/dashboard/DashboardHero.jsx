import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP, GUTTER } from '../../config/layout';
import { useHeroInset } from '../../hooks/layout/useHeroInset';
import Hero from '../layout/Hero';
import Favourites from './Favourites';
import LastUpdate from './LastUpdate';
import MoreMenu from './MoreMenu';
import StatusPill from './StatusPill';

// From here on the favourites stand beside the name, and take no height.
const WIDE = 560;

export default function DashboardHero({
  name,
  favourites,
  onOpen,
  onOpenPanel,
}) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * useHeroInset();
  const hasFavourites = favourites.length > 0;
  const isWide = width >= WIDE;

  return (
    <Hero>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.name, { color: colors.onHero }]}
          >
            {name}
          </Text>
          <View style={styles.status}>
            <StatusPill />
            <LastUpdate />
          </View>
        </View>
        {hasFavourites && isWide && (
          <Favourites
            panels={favourites}
            width={Math.min(width * 0.45, favourites.length * 290)}
            onPress={onOpenPanel}
          />
        )}
        <MoreMenu onOpen={onOpen} />
      </View>
      {hasFavourites && !isWide && (
        <View style={styles.below}>
          <Favourites
            panels={favourites}
            width={width}
            inset={GUTTER}
            onPress={onOpenPanel}
          />
        </View>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 20,
    paddingRight: 8,
    gap: 4,
  },
  titles: { flex: 1, paddingTop: 8 },
  name: { fontWeight: '700' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  below: { paddingBottom: GAP + 2 },
});
