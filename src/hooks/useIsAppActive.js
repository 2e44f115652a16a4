import { useSelector } from 'react-redux';

/** False while the app is in the background, where nothing may tick or fetch. */
export function useIsAppActive() {
  return useSelector(state => state.session.isActive);
}
