import { useEffect, useReducer } from 'react';
import { SECOND } from '../config/constants';
import { useIsAppActive } from './useIsAppActive';

const TICK = 15 * SECOND;

/** The time, for showing ages. It renders again now and then while the app is open. */
export function useNow() {
  const isActive = useIsAppActive();
  const [, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (isActive) {
      const timer = setInterval(tick, TICK);
      return () => clearInterval(timer);
    }
  }, [isActive]);

  return Date.now();
}
