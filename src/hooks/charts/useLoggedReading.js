import { useSelector } from 'react-redux';
import { selectInfo } from '../../store/selectors/readings';
import { selectCatalog } from '../../store/slices/catalogs';
import { hasHistory } from '../../utils/hasHistory';

/** A reading's `info` and portal `attribute`, and whether the portal logs it. */
export function useLoggedReading(readingId) {
  const info = useSelector(state => selectInfo(state, readingId));
  const attribute = useSelector(
    state => selectCatalog(state).readings[readingId]?.attribute,
  );
  return { info, attribute, isLogged: hasHistory(info, attribute) };
}
