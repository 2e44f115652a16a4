import 'react-native-get-random-values'; // before anything imports uuid
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createPortalClient } from './src/api/portalClient';
import NativeMap from './src/components/map/NativeMap';
import { createDeviceServices } from './src/services/device';
import { canShowMap } from './src/services/device/mapSupport';
import { createBroker } from './src/services/feed/broker';
import { createRuntime } from './src/store/runtime';

const services = {
  ...createDeviceServices(),
  portal: createPortalClient(),
  broker: createBroker(),
  MapView: canShowMap() ? NativeMap : null,
  // The release has no weather or radar source, and Weather & Map says so.
  weather: null,
  radar: null,
};

const runtime = createRuntime(services);

function Driftwatt() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Driftwatt);
services.background.registerHeadless(runtime.checkInBackground);
