import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PREVIEW_PORT } from './preview/address.js';
import { startStack } from './start-stack.js';

const DEVICE_METRO_PORT = 8081;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function startDeviceMetro() {
  const args = [
    'start',
    '--port',
    String(DEVICE_METRO_PORT),
    '--no-interactive',
  ];
  return fork('node_modules/react-native/cli.js', args, {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

function printInstructions({ backend, previewUrl }) {
  const ports = [
    DEVICE_METRO_PORT,
    PREVIEW_PORT,
    ...Object.values(backend.addresses.ports),
  ];
  console.log(`
Storypole is running. Ctrl+C stops it.

  Browser preview  ${previewUrl}
  Sign in as       ${backend.accounts.map(account => account.email).join(', ')}
  Sign-in codes    below, and at ${backend.mailboxUrl}

  iPad simulator   npm run ios
  Android          for port in ${ports.join(' ')}; do adb reverse tcp:$port tcp:$port; done
                   npm run android
`);
}

// Listening from the start lets an early Ctrl+C stop the emulators too.
const stopRequest = new Promise(resolve =>
  STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
);

console.log(
  'Starting the emulators and building the preview. The first run takes about a minute.',
);
const stack = await startStack({
  dataDirectory: 'build/dev-data',
  logLine: console.log,
}).catch(error => {
  console.error(error.message);
  process.exit(1);
});
const deviceMetro = startDeviceMetro();
printInstructions(stack);

await Promise.race([stopRequest, once(deviceMetro, 'exit')]);
deviceMetro.kill();
await stack.stopStack();
process.exit();
