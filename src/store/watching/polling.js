import { QueryObserver } from '@tanstack/react-query';
import { PortalError } from '../../api/PortalError';
import { SECOND } from '../../config/constants';
import { pollFailed } from '../slices/live';
import { applyPoll, pollKey, pollOnce } from './polls';

/** Polls at once and then at the interval, until it is closed. */
export function startPolling(runtime, installation, pollSeconds) {
  const { store, queryClient } = runtime;
  const interval = pollSeconds * SECOND;
  const observer = new QueryObserver(queryClient, {
    queryKey: pollKey(installation),
    queryFn: ({ signal }) => pollOnce(runtime, installation, signal),
    staleTime: 0,
    // The last poll counts as fresh once the clock has been set back.
    refetchOnMount: 'always',
    refetchInterval: interval,
    structuralSharing: false,
  });
  let latest = null;
  let expiry = null;

  function expectPoll() {
    clearTimeout(expiry);
    expiry = setTimeout(fail, 3 * interval, new PortalError('timeout'));
  }

  function succeed(poll) {
    latest = poll;
    expectPoll();
    store.dispatch(applyPoll(poll));
  }

  function fail({ kind, message }) {
    latest = null;
    clearTimeout(expiry);
    store.dispatch(pollFailed({ kind, message }));
  }

  expectPoll();
  const unsubscribe = observer.subscribe(({ isFetching, error, data }) => {
    if (isFetching) {
      return;
    }
    if (error) {
      fail(error);
    } else {
      succeed(data);
    }
  });

  return {
    /** Gives newly watched readings their value from the latest poll. */
    refill: () => latest && store.dispatch(applyPoll(latest)),
    close() {
      clearTimeout(expiry);
      unsubscribe();
    },
  };
}
