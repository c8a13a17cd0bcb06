// Runs the Firebase CLI with this process's arguments, sends its output lines to the parent, and
// stops it when the parent disconnects or dies. Without a reader for its output the CLI would
// crash during shutdown and leave Java running.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const cli = spawn('firebase', process.argv.slice(2), {
  stdio: ['ignore', 'pipe', 'pipe'],
});
const ignoreClosedChannel = () => {};

for (const input of [cli.stdout, cli.stderr]) {
  createInterface({ input }).on('line', line =>
    process.send(stripVTControlCharacters(line), ignoreClosedChannel),
  );
}
process.on('disconnect', () => cli.kill('SIGTERM'));
cli.on('close', () => process.exit());
