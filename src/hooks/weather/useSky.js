import { HOUR, MINUTE } from '../../config/constants';
import { roundTo } from '../../utils/rounding';
import { useServices } from '../useRuntime';
import { usePlaceQuery } from './usePlaceQuery';

const RENEW_EVERY = 5 * MINUTE;
const WEATHER_HOLDS_FOR = HOUR;
const RADAR_HOLDS_FOR = 30 * MINUTE;

const rounded = ({ latitude, longitude }, decimals) => ({
  latitude: roundTo(latitude, decimals),
  longitude: roundTo(longitude, decimals),
});

// A source learns the place to about 1 km, and is asked again after about 10 km.
function useReport(name, fetchReport, place, oldBefore) {
  const position = place?.fix.position;
  const { data, isError, refetch } = usePlaceQuery(
    [name, place?.id, position && rounded(position, 1)],
    () => fetchReport(rounded(position, 2)),
    { enabled: Boolean(fetchReport && position), refetchInterval: RENEW_EVERY },
  );

  return {
    hasSource: Boolean(fetchReport),
    report: data,
    isOld: data?.at < oldBefore,
    hasFailed: isError,
    retry: () => refetch(),
  };
}

/**
 * The `weather` and the rain `radar` over a place, each as `{hasSource, report,
 * isOld, hasFailed, retry}`.
 */
export function useSky(place, now) {
  const { weather, radar } = useServices();
  const fetchWeather = weather && (position => weather.getCurrent(position));
  const fetchRadar = radar && (position => radar.getLatest(position));

  return {
    weather: useReport('weather', fetchWeather, place, now - WEATHER_HOLDS_FOR),
    radar: useReport('radar', fetchRadar, place, now - RADAR_HOLDS_FOR),
  };
}
