import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CARD_RADIUS, GAP } from '../../config/layout';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A skeleton: `rows` blocks of the `height` of what is loading. */
export default function Placeholder({ rows = 1, height, label = 'Loading' }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const block = { height, backgroundColor: colors.surfaceVariant };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.rows, !isStill && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, block]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP },
  block: { borderRadius: CARD_RADIUS },
});
