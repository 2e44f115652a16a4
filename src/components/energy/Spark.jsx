import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { distancesAlong } from '../../utils/energy/wires';

const SIZE = 10;
const POINTS_A_SECOND = 55;

/** A dot that travels along a wire. Reanimated plays its keyframes, so no JavaScript runs per frame. */
export default function Spark({ points, colour }) {
  const distances = distancesAlong(points);
  const length = distances[distances.length - 1];
  const keyframes = points.map(([x, y], index) => [
    `${(100 * (distances[index] / length)).toFixed(2)}%`,
    {
      opacity: index === 0 || index === points.length - 1 ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }],
    },
  ]);
  const travel = {
    backgroundColor: colour,
    animationName: Object.fromEntries(keyframes),
    animationDuration: Math.round((1000 * length) / POINTS_A_SECOND),
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  };

  return <Animated.View testID="spark" style={[styles.spark, travel]} />;
}

const styles = StyleSheet.create({
  spark: {
    position: 'absolute',
    top: -SIZE / 2,
    left: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    opacity: 0,
  },
});
