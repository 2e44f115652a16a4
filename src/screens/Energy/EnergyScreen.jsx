import { useState } from 'react';
import DaysView from '../../components/energy/DaysView';
import EnergyTabs from '../../components/energy/EnergyTabs';
import NightsView from '../../components/energy/NightsView';
import NowView from '../../components/energy/NowView';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { useInstallationName } from '../../hooks/useInstallationName';

// Only the view that shows is mounted, so the others neither fetch nor subscribe.
const VIEWS = { Now: NowView, Days: DaysView, Nights: NightsView };

export default function EnergyScreen() {
  const name = useInstallationName();
  const [shown, setShown] = useState('Now');
  const ShownView = VIEWS[shown];

  return (
    <Page
      title="Energy"
      subtitle={name}
      control={
        <EnergyTabs
          names={Object.keys(VIEWS)}
          shown={shown}
          onChange={setShown}
        />
      }
    >
      <PageScroll key={shown}>
        <ShownView />
      </PageScroll>
    </Page>
  );
}
