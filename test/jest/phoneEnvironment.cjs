const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NodeEnvironment = require('./nodeEnvironment.cjs');

let canvasKitPromise;

module.exports = class PhoneEnvironment extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
    // Expo replaces these with versions that need native modules; phoneSetup.js restores them.
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response };
  }
};
