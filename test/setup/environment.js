const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, with a Skia that draws real pixels. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
