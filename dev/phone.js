// A debug build's entry: the phone's own services, against `npm run dev`.
import 'react-native-get-random-values'; // before anything imports uuid
import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createPortalClient } from '../src/api/portalClient';
import { createDeviceServices } from '../src/services/device';
import { createBroker } from '../src/services/feed/broker';
import { createRuntime } from '../src/store/runtime';
import { createFakeBilling } from '../test/fakeBilling';
import { DEFAULT_PORTS, HOST } from './addresses';
import FakeMap from './standIns/FakeMap';
import { createFakeRadar } from './standIns/radar';
import { createFakeWeather } from './standIns/weather';

const services = {
  ...createDeviceServices(),
  portal: createPortalClient({
    baseURL: `http://${HOST}:${DEFAULT_PORTS.portal}/v2`,
  }),
  broker: createBroker({ url: `ws://${HOST}:${DEFAULT_PORTS.broker}/mqtt` }),
  billing: createFakeBilling(),
  MapView: FakeMap,
  weather: createFakeWeather(),
  radar: createFakeRadar(),
};

const runtime = createRuntime(services);

function Driftwatt() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Driftwatt);
services.background.registerHeadless(runtime.checkInBackground);
