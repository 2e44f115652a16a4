import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import logo from '../../../assets/logo.png';
import { useIsKeyboardOpen } from '../../hooks/layout/useIsKeyboardOpen';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import Hero from './Hero';
import HeroButton from './HeroButton';

const HEIGHT_FOR_TAGLINE = 480;
const HEIGHT_FOR_WELCOME = 780;

/**
 * The hero that carries the app's name. It fills the top of a tall screen, and
 * shrinks to one line for the keyboard, a short screen or large text.
 */
export default function Brand({ onBack }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { scaledHeight } = useScreenSize();
  const room = useIsKeyboardOpen() ? 0 : scaledHeight;
  const hasTagline = room >= HEIGHT_FOR_TAGLINE;

  return (
    <Hero>
      <View
        style={[
          styles.row,
          hasTagline && styles.roomy,
          room >= HEIGHT_FOR_WELCOME && { paddingVertical: height * 0.07 },
          onBack && styles.besideBack,
        ]}
      >
        {onBack && (
          <View style={styles.back}>
            <HeroButton icon="arrow-left" label="Back" onPress={onBack} />
          </View>
        )}
        <Image
          source={logo}
          style={hasTagline ? styles.logo : styles.smallLogo}
        />
        <View style={styles.words}>
          <Text
            role="heading"
            variant={hasTagline ? 'headlineMedium' : 'titleLarge'}
            maxFontSizeMultiplier={1.3}
            style={[styles.name, { color: colors.onHero }]}
          >
            Driftwatt
          </Text>
          {hasTagline && (
            <Text
              variant="bodyMedium"
              maxFontSizeMultiplier={1.3}
              style={{ color: colors.onHeroMuted }}
            >
              Know if it lasts the night
            </Text>
          )}
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 12,
    gap: 12,
  },
  roomy: { paddingVertical: 24 },
  besideBack: { paddingLeft: 44 },
  back: { position: 'absolute', top: 4, left: 8 },
  logo: { width: 56, height: 56 },
  smallLogo: { width: 32, height: 32 },
  words: { flexShrink: 1 },
  name: { fontWeight: '700' },
});
