import { fork, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findProgram } from '../find-program.js';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
const FUNCTION_ERROR_PATTERN = /"severity":"ERROR"|functions: .*Error/;
const DISCOVERY_TIMEOUT_SECONDS = 120;

export function assertPrerequisites() {
  if (!findProgram('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools".',
    );
  }
  // macOS has a `java` command even when no runtime is installed.
  if (!findProgram('java') || spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs it: install JDK 21.',
    );
  }
}

function startFirebaseCli({ projectDirectory, projectId, exportDirectory }) {
  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${projectId}`,
    ...(exportDirectory
      ? [`--import=${exportDirectory}`, '--export-on-exit']
      : []),
  ];
  return fork(
    path.resolve('dev/backend/emulator-supervisor.js'),
    cliArguments,
    {
      cwd: projectDirectory,
      execArgv: [],
      // In its own process group the CLI does not receive the terminal's Ctrl+C.
      // A second signal would make it exit without stopping Java.
      detached: true,
      stdio: 'ignore',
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

function waitUntilReady(supervisor) {
  const outputLines = [];
  return new Promise((resolve, reject) => {
    const rejectWithOutput = () =>
      reject(
        new Error(
          `The Firebase emulators did not start:\n${outputLines.join('\n')}`,
        ),
      );
    supervisor.on('exit', rejectWithOutput);
    supervisor.on('message', function handleLine(line) {
      outputLines.push(line);
      if (READY_PATTERN.test(line)) {
        supervisor.off('message', handleLine);
        resolve();
      } else if (LOAD_FAILURE_PATTERN.test(line)) {
        rejectWithOutput();
      }
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators. Returns `{ readyPromise, stopEmulators }`; `logLine` receives the functions' errors. */
export function startEmulators({ logLine, ...cliOptions }) {
  const supervisor = startFirebaseCli(cliOptions);
  const exitPromise = once(supervisor, 'exit');
  supervisor.on('message', line => {
    if (FUNCTION_ERROR_PATTERN.test(line)) {
      logLine(line);
    }
  });
  return {
    readyPromise: waitUntilReady(supervisor),
    async stopEmulators() {
      if (supervisor.connected) {
        supervisor.disconnect();
      }
      await exitPromise;
    },
  };
}
