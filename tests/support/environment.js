const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { loadEngines } = require('../../scripts/headless/engines');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // Timers end with the test file, or an app that is left with a failed save would retry for ever and hang Jest.
    this.global.setTimeout = (...values) => {
      this.timers?.push(setTimeout(...values));
      return this.timers?.at(-1);
    };
    // The engines live outside the sandbox and check their arguments with `instanceof`.
    Object.assign(this.global, await loadEngines(), { Float32Array, Uint8Array, ArrayBuffer });
    Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray, configurable: true });
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    this.timers = null;
    await super.teardown();
  }
};
