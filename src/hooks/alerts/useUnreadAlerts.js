import { useSelector } from 'react-redux';
import { selectUnreadIds } from '../../store/slices/alertLog';

/** How many times something got worse since the owner last viewed the log. */
export function useUnreadAlerts() {
  return useSelector(state => selectUnreadIds(state).length);
}
