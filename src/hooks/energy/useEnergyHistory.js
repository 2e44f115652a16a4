import { useIsFocused } from '@react-navigation/native';
import { fetchDays, fetchForecast, fetchNights } from '../../api/energy';
import { HOUR, MINUTE } from '../../config/constants';
import { useNow } from '../useNow';
import { usePortalQuery } from '../usePortalQuery';

export function useEnergyDays(count) {
  return useEnergyReply('days', fetchDays, { freshFor: 15 * MINUTE, count });
}

export function useSolarForecast() {
  return useEnergyReply('forecast', fetchForecast, { freshFor: HOUR });
}

export function useNights() {
  return useEnergyReply('nights', fetchNights, { freshFor: 15 * MINUTE });
}

/** A reply that is renewed while it shows, and `isOld` once that has not worked. */
function useEnergyReply(name, fetchReply, { freshFor, ...query }) {
  const now = useNow();
  const { data, dataUpdatedAt, error, isFetching, refetch } = usePortalQuery(
    ['energy', name, query],
    (get, installation) =>
      fetchReply(get, installation, { ...query, now: Date.now() }),
    { enabled: useIsFocused(), staleTime: freshFor, refetchInterval: freshFor },
  );
  return {
    data,
    now,
    fetchedAt: dataUpdatedAt,
    isLoading: !data && (isFetching || !error),
    isOld: Boolean(error) || now - dataUpdatedAt > 2 * freshFor,
    error: isFetching ? null : error,
    retry: () => refetch(),
  };
}
