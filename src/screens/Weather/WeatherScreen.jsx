import Choices from '../../components/common/Choices';
import Notice from '../../components/common/Notice';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import LocationDeniedNotice from '../../components/weather/LocationDeniedNotice';
import MapCard from '../../components/weather/MapCard';
import PositionsCard from '../../components/weather/PositionsCard';
import WeatherCard from '../../components/weather/WeatherCard';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { usePlaces } from '../../hooks/weather/usePlaces';
import { useSky } from '../../hooks/weather/useSky';

const PLACE_CHOICES = [
  { value: 'installation', label: 'Installation', icon: 'map-marker' },
  { value: 'phone', label: 'This phone', icon: 'cellphone-marker' },
];

export default function WeatherScreen() {
  const { MapView } = useServices();
  const [units] = useSetting('units');
  const now = useNow();
  const { installation, phone, located, place, choose, locatePhone } =
    usePlaces(now);
  const { weather, radar } = useSky(place, now);

  return (
    <Page title="Weather & Map">
      <PageScroll>
        {phone.fix.state === 'denied' && <LocationDeniedNotice />}
        {weather.hasSource && located.length > 1 && (
          <Choices
            label="Weather for"
            options={PLACE_CHOICES}
            value={place.id}
            onChange={choose}
          />
        )}
        {weather.hasSource ? (
          <WeatherCard
            place={place}
            weather={weather}
            units={units}
            now={now}
          />
        ) : (
          <Notice>This version has no weather or radar source.</Notice>
        )}
        {MapView && located.length > 0 && (
          <MapCard MapView={MapView} places={located} radar={radar} now={now} />
        )}
        <PositionsCard
          installation={installation}
          phone={phone}
          speedUnit={units.speed}
          now={now}
          onLocate={locatePhone}
        />
      </PageScroll>
    </Page>
  );
}
