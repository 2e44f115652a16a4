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

// A list on a 390 by 844 screen, with rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

// Sortables follows a scroll view by its native tag, which the preset's one lacks.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;

// What a library causes by itself. The same words still print for our own code.
const LIBRARY_WARNINGS = [
  {
    library: 'react-native-sortables',
    words: 'Dependencies should only be used on the web',
  },
  {
    library: 'react-native-modal',
    words: 'InteractionManager has been deprecated',
  },
];

const printWarning = console.warn;
console.warn = (message, ...details) => {
  const { stack } = new Error();
  const isKnown = LIBRARY_WARNINGS.some(
    ({ library, words }) =>
      String(message).includes(words) && stack.includes(library),
  );
  if (!isKnown) {
    printWarning(message, ...details);
  }
};
