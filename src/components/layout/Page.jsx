import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Hero from './Hero';
import HeroButton from './HeroButton';

/**
 * A screen: a hero with Back, a title and `actions`, then `heroContent`, over
 * a body that stays clear of the keyboard.
 */
export default function Page({
  title,
  subtitle,
  actions,
  heroContent,
  children,
}) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Hero>
        <View style={styles.bar}>
          {canGoBack && (
            <HeroButton
              icon="arrow-left"
              label="Back"
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={[styles.titles, !canGoBack && styles.firstInBar]}>
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={[styles.title, { color: colors.onHero }]}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="bodySmall"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={{ color: colors.onHeroMuted }}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {heroContent}
      </Hero>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    padding: 8,
    gap: 4,
  },
  titles: { flex: 1 },
  firstInBar: { paddingLeft: 16 },
  title: { fontWeight: '700' },
});
