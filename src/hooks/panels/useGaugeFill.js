import { useLayoutEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { observe } from '../../store/observe';

const GLIDE = { duration: 300 };

// A smaller step is a point or two on screen, and not worth twenty frames.
const SMALLEST_GLIDE = 0.01;

/**
 * A panel's fill as a shared value. Skia records a canvas again whenever its
 * children render, but reads a shared value on the UI thread, so the fill goes
 * from the store to the gauge without React.
 */
export function useGaugeFill(selectView) {
  const store = useStore();
  const isStill = useReducedMotion();
  const fill = useSharedValue(selectView(store.getState()).fill ?? 0);

  useLayoutEffect(() => {
    // There is no `from` for a first value, nor in a cell that the list has
    // just handed to another panel.
    function move(to, from = null) {
      const glides =
        !isStill &&
        to !== null &&
        from !== null &&
        Math.abs(to - from) >= SMALLEST_GLIDE;
      fill.set(glides ? withTiming(to, GLIDE) : (to ?? 0));
    }
    return observe(store, state => selectView(state).fill, move);
  }, [store, selectView, isStill, fill]);

  return fill;
}
