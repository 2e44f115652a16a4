import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { SECOND } from '../../config/constants';

// A finger that moves this far sideways reads the chart; up or down, it scrolls the page.
const SLACK = 7;

/** The gesture that calls `onTouch({x})` for a tap or a sideways drag on a chart. */
export function useChartTouch(onTouch) {
  return useCompetingGestures(
    usePanGesture({
      testID: 'chart-drag',
      activeOffsetX: [-SLACK, SLACK],
      failOffsetY: [-SLACK, SLACK],
      runOnJS: true,
      onActivate: onTouch,
      onUpdate: onTouch,
    }),
    useTapGesture({
      maxDuration: 10 * SECOND,
      maxDistance: SLACK,
      runOnJS: true,
      onActivate: onTouch,
    }),
  );
}
