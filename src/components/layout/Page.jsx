import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GUTTER } from '../../config/layout';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import Hero from './Hero';
import HeroButton from './HeroButton';

/**
 * A screen: a hero with Back, a title and `actions`, then `heroContent`, over
 * a body that stays clear of the keyboard. Its `control`, a search field or
 * tabs, stands under the title, or beside it on a phone held sideways.
 */
export default function Page({
  title,
  subtitle,
  actions,
  control,
  heroContent,
  children,
}) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  const { isShort } = useScreenSize();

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
                maxFontSizeMultiplier={1.3}
                style={{ color: colors.onHeroMuted }}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {control && isShort ? (
            <View style={styles.beside}>{control}</View>
          ) : null}
          {actions}
        </View>
        {control && !isShort ? (
          <View style={styles.below}>{control}</View>
        ) : null}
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
  firstInBar: { paddingLeft: 12 },
  beside: { flex: 1.4, paddingRight: 8 },
  below: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  title: { fontWeight: '700' },
});
