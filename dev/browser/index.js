// The browser's entry: the real app and its real clients, on stand-ins.
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { readAddresses } from './addresses';
import { scaleText } from './largeText';
import { createBrowserServices } from './services';
import { drawWithoutWebGL } from './softwareSkia';

async function startApp() {
  const query = new URLSearchParams(window.location.search);
  const [addresses, canvasKit] = await Promise.all([
    readAddresses(query),
    window.CanvasKitInit(),
    document.fonts.load('1em MaterialDesignIcons'),
  ]);
  drawWithoutWebGL(canvasKit);
  global.CanvasKit = canvasKit;

  const fontScale = Number(query.get('fontScale'));
  if (fontScale > 0) {
    scaleText(fontScale);
  }

  // Skia reads global.CanvasKit as it is imported, so the app loads only now.
  const App = require('../../App').default;
  const { createRuntime } = require('../../src/store/runtime');
  const services = createBrowserServices({
    ...addresses,
    asReleased: query.has('asReleased'),
  });
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { runtime: createRuntime(services) },
  });
}

startApp().catch(error => {
  document.getElementById('root').textContent = error.message;
  throw error;
});
