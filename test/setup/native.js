// MQTT.js picks its React Native transport by this.
global.navigator = { product: 'ReactNative' };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The container that draws without the native module.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container', () =>
  jest.requireActual('@shopify/react-native-skia/lib/module/sksg/Container.js'),
);
