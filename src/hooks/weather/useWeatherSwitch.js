import { useQueryClient } from '@tanstack/react-query';
import { useSetting } from '../useSetting';
import { useLocationPermission } from './useLocationPermission';
import { PLACE_KEY } from './usePlaceQuery';

/** Switching weather on asks for location. Switching it off forgets every place. */
export function useWeatherSwitch() {
  const queryClient = useQueryClient();
  const [isOn, setOn] = useSetting('weatherEnabled');
  const { isDenied, ask } = useLocationPermission();

  function change(wantsOn) {
    setOn(wantsOn);
    if (wantsOn) {
      ask();
    } else {
      queryClient.removeQueries({ queryKey: [PLACE_KEY] });
    }
  }

  return { isOn, change, isDenied: isOn && isDenied };
}
