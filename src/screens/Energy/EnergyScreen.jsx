import { useState } from 'react';
import { useSelector } from 'react-redux';
import DaysView from '../../components/energy/DaysView';
import EnergyTabs from '../../components/energy/EnergyTabs';
import NightsView from '../../components/energy/NightsView';
import NowView from '../../components/energy/NowView';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { selectInstallation } from '../../store/slices/connection';

// Only the view that shows is mounted, so the others neither fetch nor subscribe.
const VIEWS = { Now: NowView, Days: DaysView, Nights: NightsView };

export default function EnergyScreen() {
  const installation = useSelector(selectInstallation);
  const [shown, setShown] = useState('Now');
  const ShownView = VIEWS[shown];

  return (
    <Page
      title="Energy"
      subtitle={installation?.name}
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
