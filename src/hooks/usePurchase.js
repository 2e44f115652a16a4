import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectIsUnlimited } from '../store/slices/entitlement';
import { useRuntime, useServices } from './useRuntime';

const FAILURES = { buy: 'buyFailed', restore: 'restoreFailed' };

/**
 * Buying and restoring the upgrade. `busyWith` is 'buy', 'restore' or null, and
 * `outcome` is how the last of them ended.
 */
export function usePurchase() {
  const runtime = useRuntime();
  const isUnlimited = useSelector(selectIsUnlimited);
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: step => runtime.purchases[step](),
  });

  return {
    isUnlimited,
    buy: () => mutate('buy'),
    restore: () => mutate('restore'),
    busyWith: isPending ? variables : null,
    outcome: isError ? FAILURES[variables] : data,
  };
}

/** The store's price, asked anew each time: it follows the store account's country. */
export function useUpgradePrice() {
  const { billing } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['upgradePrice'],
    queryFn: () => billing.getPrice(),
    gcTime: 0,
  });
  return {
    price: data,
    hasFailed: isError && !isFetching && !data,
    retry: () => refetch(),
  };
}
