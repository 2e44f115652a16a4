import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectReadingIndex } from '../../store/selectors/readingIndex';
import { selectPanelsByReading } from '../../store/slices/dashboards';
import {
  deviceTypesIn,
  listReadings,
  NO_FILTERS,
} from '../../utils/readingList';

/** Discovery's rows, with the search, filters and folds that pick them. */
export function useReadingList() {
  const index = useSelector(selectReadingIndex);
  const added = useSelector(selectPanelsByReading);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [unfolded, setUnfolded] = useState(() => new Set());

  // Not deferred: FlashList takes in new rows as it renders, and throws if that is interrupted.
  const { rows, count } = useMemo(
    () => listReadings(index, filters, { added, unfolded }),
    [index, filters, added, unfolded],
  );
  const types = useMemo(() => deviceTypesIn(index), [index]);

  const toggleFold = useCallback(deviceId => {
    setUnfolded(before => {
      const after = new Set(before);
      return after.delete(deviceId) ? after : after.add(deviceId);
    });
  }, []);

  return {
    hasReadings: index.length > 0,
    rows,
    count,
    types,
    added,
    filters,
    filter: changes => setFilters(before => ({ ...before, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
    toggleFold,
  };
}
