import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
const FUNCTION_ERROR_PATTERN = /"severity":"ERROR"|functions: .*Error/;
const DISCOVERY_TIMEOUT_SECONDS = 120;

function assertJavaInstalled() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs it: install JDK 21.',
    );
  }
}

function spawnFirebaseCli(projectDirectory, projectId) {
  return spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
    ],
    {
      cwd: projectDirectory,
      // In its own process group the CLI does not receive the terminal's Ctrl+C.
      // A second signal would make it exit without stopping Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // Holds the locator file through which two runs of one project would find each other.
        TMPDIR: projectDirectory,
      },
    },
  );
}

function subscribeToOutput(child, onLine) {
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line =>
      onLine(stripVTControlCharacters(line)),
    );
  }
}

function waitUntilReady(child) {
  const startupLines = [];
  let isReady = false;
  return new Promise((resolve, reject) => {
    const rejectWithOutput = () =>
      reject(
        new Error(
          `The Firebase emulators did not start:\n${startupLines.join('\n')}`,
        ),
      );
    subscribeToOutput(child, line => {
      if (isReady) {
        return;
      }
      startupLines.push(line);
      isReady = READY_PATTERN.test(line);
      if (isReady) {
        resolve();
      } else if (LOAD_FAILURE_PATTERN.test(line)) {
        rejectWithOutput();
      }
    });
    child.on('close', rejectWithOutput);
    child.on('error', error =>
      reject(
        error.code === 'ENOENT'
          ? new Error(
              'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools".',
            )
          : error,
      ),
    );
  });
}

/** Starts the Auth, Firestore and Functions emulators. Returns `{ ready, stop }`; `log` receives the functions' errors. */
export function startEmulators({ projectDirectory, projectId, log }) {
  assertJavaInstalled();
  const child = spawnFirebaseCli(projectDirectory, projectId);
  const closed = new Promise(resolve => child.on('close', resolve));
  subscribeToOutput(child, line => {
    if (FUNCTION_ERROR_PATTERN.test(line)) {
      log(line);
    }
  });

  function requestShutdown() {
    if (!child.killed) {
      child.kill('SIGTERM');
    }
  }

  process.on('exit', requestShutdown);
  return {
    ready: waitUntilReady(child),
    async stop() {
      requestShutdown();
      await closed;
      process.off('exit', requestShutdown);
    },
  };
}
