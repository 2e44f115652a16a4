import { QueryObserver } from '@tanstack/react-query';
import { PortalError } from '../../api/PortalError';
import { SECOND } from '../../config/constants';
import { pollFailed } from '../slices/live';
import { applyPoll, pollQuery } from './polls';

/** Polls at once and then at the interval, until it is stopped. */
export function startPolling(runtime, installation, pollSeconds) {
  const { store, queryClient } = runtime;
  const interval = pollSeconds * SECOND;
  const observer = new QueryObserver(queryClient, {
    ...pollQuery(runtime, installation),
    refetchInterval: interval,
  });
  let latest = null;
  let expiry = null;

  function succeed(poll) {
    latest = poll;
    clearTimeout(expiry);
    expiry = setTimeout(fail, 3 * interval, new PortalError('timeout'));
    store.dispatch(applyPoll(poll));
  }

  function fail({ kind, message }) {
    latest = null;
    clearTimeout(expiry);
    store.dispatch(pollFailed({ kind, message }));
  }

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
    stop() {
      clearTimeout(expiry);
      unsubscribe();
    },
  };
}
