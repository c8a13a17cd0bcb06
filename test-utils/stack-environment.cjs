const { TestEnvironment } = require('jest-environment-node');
const { Agent, setGlobalDispatcher } = require('undici');

// A worker is blocked while it loads a test file, and would then reuse a connection that an
// emulator has closed. So `fetch` keeps none alive. Only an environment runs outside the sandbox.
setGlobalDispatcher(new Agent({ pipelining: 0 }));

module.exports = TestEnvironment;
