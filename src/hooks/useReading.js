import { shallowEqual, useSelector } from 'react-redux';
import { selectReading } from '../store/selectors/readings';

/** `{info, value, presence, measuredAt}`. A reading that no panel shows also needs `useWatch`. */
export function useReading(readingId) {
  return useSelector(state => selectReading(state, readingId), shallowEqual);
}
