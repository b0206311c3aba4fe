const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { loadEngines } = require('../../scripts/headless/engines');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The engines live outside the sandbox and check their arguments with `instanceof`.
    Object.assign(this.global, await loadEngines(), { Float32Array, Uint8Array, ArrayBuffer });
    Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray, configurable: true });
  }
};
