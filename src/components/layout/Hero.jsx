import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeroInset } from '../../hooks/layout/useHeroInset';

/** The navy block at the top of every screen. */
export default function Hero({ children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingHorizontal: useHeroInset() };
  const circle = { backgroundColor: colors.heroCircle };

  return (
    <View style={[styles.hero, clear, { backgroundColor: colors.hero }]}>
      <View style={styles.circles}>
        <View style={[styles.largeCircle, circle]} />
        <View style={[styles.smallCircle, circle]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    overflow: 'hidden',
  },
  circles: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  largeCircle: {
    position: 'absolute',
    top: -110,
    right: -44,
    width: 190,
    height: 190,
    borderRadius: 95,
  },
  smallCircle: {
    position: 'absolute',
    bottom: -84,
    left: -36,
    width: 130,
    height: 130,
    borderRadius: 65,
  },
});
