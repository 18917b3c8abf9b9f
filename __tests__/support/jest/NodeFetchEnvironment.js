const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'structuredClone',
];

/** Saves the Node globals that jest-expo replaces, for restoreNodeFetch.ts. */
module.exports = class NodeFetchEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = Object.fromEntries(
      GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
  }
};
