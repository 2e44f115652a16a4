import { createPortalClient } from '../../src/api/portalClient';
import { createBroker } from '../../src/services/feed/broker';
import { createStandIns } from '../standIns';
import FakeMap from '../standIns/FakeMap';
import { createFakeRadar } from '../standIns/radar';
import { presentNotifications } from './notifications';
import { openStoredMap } from './storedMap';

function followConnection(network) {
  const update = () => network.set(navigator.onLine);
  update();
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
}

function followVisibility(appState) {
  const update = () => appState.set(document.visibilityState === 'visible');
  update();
  document.addEventListener('visibilitychange', update);
}

const NO_SOURCES = { weather: null, radar: null, MapView: null };

/**
 * The real portal and broker clients, and stand-ins that follow the browser.
 * `asReleased` leaves out weather, radar and map, as on Android without a map key.
 */
export function createBrowserServices({ portalUrl, brokerUrl, asReleased }) {
  const standIns = createStandIns({ openMap: openStoredMap });
  followConnection(standIns.network);
  followVisibility(standIns.appState);
  presentNotifications(standIns.notifications);
  // For the browser's console and browser tests: `standIns.billing.refund()`.
  window.standIns = standIns;

  return {
    ...standIns,
    portal: createPortalClient({ baseURL: portalUrl }),
    broker: createBroker({ url: brokerUrl }),
    radar: createFakeRadar(),
    MapView: FakeMap,
    ...(asReleased && NO_SOURCES),
    clipboard: { read: () => navigator.clipboard.readText() },
    sharing: {
      // Desktop Chromium has no share sheet, so this is the sheet's "Copy".
      shareText: ({ text }) => navigator.clipboard.writeText(text),
      async openLink(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
  };
}
