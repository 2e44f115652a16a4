import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useIsAppActive } from '../useIsAppActive';

/** Starts the key of all that is cached for Weather & Map. None of it is stored. */
export const PLACE_KEY = 'place';

/** `useQuery` that runs only with weather switched on and the app in view. */
export function usePlaceQuery(key, queryFn, options = {}) {
  const isWeatherOn = useSelector(state => state.settings.weatherEnabled);
  const isActive = useIsAppActive();

  return useQuery({
    ...options,
    queryKey: [PLACE_KEY, ...key],
    queryFn,
    enabled: isWeatherOn && options.enabled !== false,
    subscribed: isActive,
  });
}
