import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectIsTokenSettled } from '../store/selectors/status';
import { selectInstallation } from '../store/slices/connection';
import { useIsAppActive } from './useIsAppActive';
import { useRuntime } from './useRuntime';

/**
 * `useQuery` for a reply about the active installation. `fetchReply(get,
 * installation)` is a function of api/. The query rests while the app sleeps.
 */
export function usePortalQuery(key, fetchReply, options = {}) {
  const { account } = useRuntime();
  const installation = useSelector(selectInstallation);
  const isActive = useIsAppActive();
  const isTokenSettled = useSelector(selectIsTokenSettled);

  return useQuery({
    ...options,
    queryKey: ['portal', installation?.id, ...key],
    queryFn: ({ signal }) => fetchReply(account.reader(signal), installation),
    enabled:
      Boolean(installation) && isTokenSettled && options.enabled !== false,
    subscribed: isActive,
  });
}
