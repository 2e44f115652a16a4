import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';

const BENEFITS = [
  'As many arcs, bars and rings as you like',
  'For every device and installation',
  'No subscription',
];

// On a shorter screen they would push Buy out of sight.
const HEIGHT_FOR_BENEFITS = 640;

/** What the upgrade gives, at the store's `price`. */
export default function UpgradeOffer({ price, hasFailed, onRetry }) {
  const { colors } = useTheme();
  const { scaledHeight } = useScreenSize();
  const benefits = scaledHeight >= HEIGHT_FOR_BENEFITS ? BENEFITS : [];

  return (
    <Card>
      {hasFailed && (
        <Notice tone="warning" action="Try again" onAction={onRetry}>
          The store did not give a price. Check your connection.
        </Notice>
      )}
      {!price && !hasFailed && (
        <Placeholder height={40} label="Loading the price" />
      )}
      {price ? (
        <View style={styles.priceLine}>
          <Text
            variant="headlineLarge"
            maxFontSizeMultiplier={1.5}
            style={[styles.price, { color: colors.primary }]}
          >
            {price}
          </Text>
          <MutedText>paid once</MutedText>
        </View>
      ) : null}
      {benefits.map(benefit => (
        <IconLine key={benefit} icon="check-circle" ink="good">
          {benefit}
        </IconLine>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  price: { fontWeight: '700' },
});
