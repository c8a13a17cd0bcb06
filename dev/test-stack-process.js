// Runs a stack on free ports until the parent process disconnects. See test-stack.cjs.
import { once } from 'node:events';
import { startStack } from './start-stack.js';

const disconnection = once(process, 'disconnect');
// Ctrl+C ends the parent, and the resulting disconnect stops the stack.
process.on('SIGINT', () => {});

const stack = await startStack({ useFreePorts: true }).catch(error => {
  console.error(error.message);
  process.exit(1);
});
if (process.connected) {
  process.send({
    STORYPOLE_PREVIEW_URL: stack.previewUrl,
    STORYPOLE_BACKEND: JSON.stringify(stack.backend.addresses),
  });
}
await disconnection;
await stack.stopStack();
process.exit();
