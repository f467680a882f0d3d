const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NodeEnvironment = require('./nodeEnvironment.cjs');

let canvasKitPromise;

module.exports = class PhoneEnvironment extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];
  timerIds = [];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
    // Expo replaces these with versions that need native modules; phoneSetup.js restores them.
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response };
    this.global.setTimeout = (...parameters) => {
      const timerId = setTimeout(...parameters);
      this.timerIds.push(timerId);
      return timerId;
    };
  }

  // A test of a loading state ends while its request's timeout is pending, which would keep the
  // worker alive.
  async teardown() {
    this.timerIds.forEach((timerId) => clearTimeout(timerId));
    await super.teardown();
  }
};
