import { useServices } from '../../hooks/useRuntime';
import { useWeatherSwitch } from '../../hooks/weather/useWeatherSwitch';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import LocationDeniedNotice from '../weather/LocationDeniedNotice';

export default function WeatherSwitchCard() {
  const { weather } = useServices();
  const { isOn, change, isDenied } = useWeatherSwitch();
  const offer = weather ? 'the weather and how far' : 'how far';

  return (
    <Card title="Location">
      <SwitchRow
        label="Weather & Map"
        description={`Adds a screen to the dashboard’s menu that shows ${offer} you are from your installation. This phone’s position is never stored. Switching off erases all stored locations.`}
        value={isOn}
        onChange={change}
      />
      {isDenied && <LocationDeniedNotice />}
    </Card>
  );
}
