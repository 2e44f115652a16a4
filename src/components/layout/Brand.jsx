import { Image, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import logo from '../../../assets/logo.png';
import Hero from './Hero';
import HeroButton from './HeroButton';

/** The hero that carries the app's name. */
export default function Brand({ onBack }) {
  const { colors } = useTheme();
  return (
    <Hero>
      <View style={[styles.row, onBack && styles.withBack]}>
        {onBack && (
          <HeroButton icon="arrow-left" label="Back" onPress={onBack} />
        )}
        <Image source={logo} style={styles.logo} />
        <View style={styles.words}>
          <Text
            role="heading"
            variant="headlineMedium"
            maxFontSizeMultiplier={1.2}
            style={[styles.name, { color: colors.onHero }]}
          >
            Driftwatt
          </Text>
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={1.2}
            style={{ color: colors.onHeroMuted }}
          >
            Know if it lasts the night
          </Text>
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 24, gap: 14 },
  withBack: { paddingLeft: 8, gap: 8 },
  logo: { width: 56, height: 56 },
  words: { flex: 1 },
  name: { fontWeight: '700' },
});
