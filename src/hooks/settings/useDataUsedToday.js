import { DateTime } from 'luxon';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../useNow';
import { useRuntime } from '../useRuntime';

/** Roughly how many bytes the app has moved since midnight on this phone. */
export function useDataUsedToday() {
  const { dataMeter } = useRuntime();
  const today = DateTime.fromMillis(useNow()).toISODate();

  useEffect(() => {
    dataMeter.commit();
  }, [dataMeter]);

  return useSelector(({ dataUsage }) =>
    dataUsage.day === today ? dataUsage.bytes : 0,
  );
}
