import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWatch } from '../useWatch';

const SETTLES_AFTER = 250;

/**
 * Keeps the readings in view current, once the list has stood still, so that a
 * fling or a typed word asks the gateway for nothing on the way. Returns the
 * list's `onViewableItemsChanged`.
 */
export function useWatchInView(rows) {
  const isFocused = useIsFocused();
  const [placesInView, setPlacesInView] = useState([]);
  const [settledIds, setSettledIds] = useState([]);

  useEffect(() => {
    const ids = placesInView
      .map(place => rows[place])
      .filter(row => row?.type === 'reading')
      .map(({ id }) => id);
    const timer = setTimeout(setSettledIds, SETTLES_AFTER, ids);
    return () => clearTimeout(timer);
  }, [rows, placesInView]);

  useWatch(isFocused ? settledIds : []);

  return useCallback(
    ({ viewableItems }) =>
      setPlacesInView(viewableItems.map(({ index }) => index)),
    [],
  );
}
