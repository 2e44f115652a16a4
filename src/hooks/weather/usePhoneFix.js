import { MINUTE } from '../../config/constants';
import { missingFix, phoneFix } from '../../utils/places/fixes';
import { useServices } from '../useRuntime';
import { useLocationPermission } from './useLocationPermission';
import { usePlaceQuery } from './usePlaceQuery';

/** Where this phone is. The position stays in memory, out of the store. */
export function usePhoneFix(now) {
  const { location } = useServices();
  const { isAllowed, isDenied } = useLocationPermission();
  const { data, isError, refetch } = usePlaceQuery(
    ['phone'],
    () => location.getPosition(),
    { enabled: isAllowed, staleTime: 0, refetchInterval: MINUTE },
  );

  function currentFix() {
    if (isDenied) {
      return missingFix('denied');
    }
    if (data) {
      return phoneFix(data, now);
    }
    return missingFix(isError ? 'notFound' : 'locating');
  }

  return { fix: currentFix(), retry: () => refetch() };
}
