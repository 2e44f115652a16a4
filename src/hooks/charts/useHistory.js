import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { fetchLoggedPoints } from '../../api/history';
import { MINUTE, SECOND } from '../../config/constants';
import { chartSeries } from '../../utils/chart/series';
import { useNow } from '../useNow';
import { usePortalQuery } from '../usePortalQuery';
import { useLoggedReading } from './useLoggedReading';

const floorTo = (time, step) => time - (time % step);

/**
 * A reading's `chartSeries` over one of PERIODS, in at most `columns` points,
 * renewed while its screen is in front. The period always ends now, so a curve
 * that cannot be renewed falls short of the chart's end.
 */
export function useHistory(readingId, { span, freshFor }, columns) {
  const { info, attribute, isLogged } = useLoggedReading(readingId);
  const isFocused = useIsFocused();
  const minute = floorTo(useNow(), MINUTE);

  const { data, error, isFetching, refetch } = usePortalQuery(
    ['history', readingId, attribute?.id, span, columns],
    async (get, installation) => {
      const end = floorTo(Date.now(), SECOND);
      const query = {
        attribute,
        info,
        start: end - span,
        end,
        points: columns,
      };
      return { end, points: await fetchLoggedPoints(get, installation, query) };
    },
    {
      enabled: isLogged && isFocused,
      staleTime: freshFor,
      refetchInterval: freshFor,
      structuralSharing: false,
    },
  );

  const end = Math.max(data?.end ?? 0, minute);
  const series = useMemo(
    () => chartSeries(data?.points ?? [], { start: end - span, end, columns }),
    [data, end, span, columns],
  );

  return {
    info,
    series,
    isLoading: isLogged && !data && (isFetching || !error),
    error: isFetching ? null : error,
    retry: () => refetch(),
  };
}
