import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectIsUnlimited } from '../../store/slices/entitlement';
import { useRuntime } from '../useRuntime';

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
