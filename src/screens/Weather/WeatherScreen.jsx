import { useState } from 'react';
import Choices from '../../components/common/Choices';
import Notice from '../../components/common/Notice';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import LocationDeniedNotice from '../../components/weather/LocationDeniedNotice';
import MapCard from '../../components/weather/MapCard';
import PositionsCard from '../../components/weather/PositionsCard';
import WeatherCard from '../../components/weather/WeatherCard';
import { useInstallationFix } from '../../hooks/useInstallationFix';
import { useInstallationName } from '../../hooks/useInstallationName';
import { useNow } from '../../hooks/useNow';
import { usePhoneFix } from '../../hooks/usePhoneFix';
import { useServices } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { useSky } from '../../hooks/useSky';

const PLACE_CHOICES = [
  { value: 'installation', label: 'Installation', icon: 'map-marker' },
  { value: 'phone', label: 'This phone', icon: 'cellphone-marker' },
];

export default function WeatherScreen() {
  const { MapView } = useServices();
  const name = useInstallationName();
  const [units] = useSetting('units');
  const [chosenId, choose] = useState('installation');
  const now = useNow();
  const installationFix = useInstallationFix(now);
  const { fix: phoneFix, retry } = usePhoneFix(now);

  const installation = {
    id: 'installation',
    title: name,
    fix: installationFix,
  };
  const phone = { id: 'phone', title: 'This phone', fix: phoneFix };
  const located = [installation, phone].filter(({ fix }) => fix.position);
  const place = located.find(({ id }) => id === chosenId) ?? located[0];
  const { weather, radar } = useSky(place, now);

  return (
    <Page title="Weather & Map">
      <PageScroll>
        {phoneFix.state === 'denied' && <LocationDeniedNotice />}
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
          onLocate={retry}
        />
      </PageScroll>
    </Page>
  );
}
