// CommonJS with a child process, because Jest's global setup would pass Metro's modules through Babel.
const { fork } = require('node:child_process');
const { once } = require('node:events');

let stackProcess;

/**
 * Starts the emulators and the preview, and puts their addresses into process.env.
 * If STORYPOLE_PREVIEW_URL is already set, the running `npm run dev` is used instead.
 */
async function startTestStack() {
  if (process.env.STORYPOLE_PREVIEW_URL) return;
  stackProcess = fork(require.resolve('./test-stack-process.js'), {
    execArgv: [],
  });
  const environment = await new Promise((resolve, reject) => {
    stackProcess.once('message', resolve);
    stackProcess.once('exit', exitCode =>
      reject(new Error(`The test stack exited with exitCode ${exitCode}`)),
    );
  });
  Object.assign(process.env, environment);
}

async function stopTestStack() {
  if (!stackProcess?.connected) return;
  stackProcess.disconnect();
  await once(stackProcess, 'exit');
}

module.exports = { startTestStack, stopTestStack };
