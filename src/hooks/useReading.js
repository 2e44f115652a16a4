import { shallowEqual, useSelector } from 'react-redux';
import { selectPanelReading, selectReading } from '../store/selectors/readings';

/** `{info, value, presence, measuredAt}`. A reading that no panel shows also needs `useWatch`. */
export function useReading(readingId) {
  return useSelector(state => selectReading(state, readingId), shallowEqual);
}

/** `useReading` with the panel's `level`. */
export function usePanelReading(panel) {
  return useSelector(state => selectPanelReading(state, panel), shallowEqual);
}
