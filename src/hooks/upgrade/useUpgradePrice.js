import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useRuntime';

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
