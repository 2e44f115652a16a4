import { QueryClient } from '@tanstack/react-query';
import { MINUTE } from '../config/constants';

const FRESH_FOR = 5 * MINUTE;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The portal client retries, and reports a missing network at once.
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: FRESH_FOR,
        // A timer would outlive the screen; `dropOldReplies` tidies instead.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Drops replies that no screen shows and that would be fetched again anyway. */
export function dropOldReplies(queryClient) {
  queryClient.removeQueries({
    queryKey: ['portal'],
    type: 'inactive',
    predicate: query => query.isStaleByTime(FRESH_FOR),
  });
}
