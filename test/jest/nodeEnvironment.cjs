const { TestEnvironment } = require('jest-environment-node');

/** Loads the test server outside Jest's sandbox, so each worker loads the Admin SDK only once. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // firebase-functions logs each request at debug level, through the method that it finds on load.
    console.debug = () => {};
    this.global.startTestServer = async (adapterOverrides) => {
      const { startTestServer } = await import('../server/startTestServer.js');
      return startTestServer(adapterOverrides);
    };
  }
};
