import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { getHostedPageUrl } from './addresses.js';
import { resolvePorts } from './ports.js';

async function buildFirebaseConfig({
  host,
  ports: { auth, firestore, functions },
}) {
  // The CLI also starts these internal emulators, whose default ports would collide between two runs.
  const { websocket, ...ports } = await resolvePorts(host, {
    auth,
    firestore,
    functions,
    hub: 0,
    logging: 0,
    eventarc: 0,
    tasks: 0,
    websocket: 0,
  });
  const emulators = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host, port }]),
  );
  emulators.firestore.websocketPort = websocket;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project into `projectDirectory` that links to the repository's rules and
 * functions. The CLI reads ports and secrets only from files, so each run needs its own project.
 */
export async function writeEmulatorProject({
  projectDirectory,
  addresses,
  smtpUrl,
}) {
  const entryUrl = pathToFileURL(resolve('functions/index.js'));
  const linesByPath = {
    'firebase.json': [JSON.stringify(await buildFirebaseConfig(addresses))],
    // The process that discovers the functions does not inherit the CLI's environment.
    'functions/environment.js': [
      "process.env.METADATA_SERVER_DETECTION = 'none';",
    ],
    'functions/index.js': [
      "import './environment.js';",
      `export * from ${JSON.stringify(entryUrl)};`,
    ],
    'functions/.env.local': [`HOSTED_PAGE_URL=${getHostedPageUrl(addresses)}`],
    // The emulator requests any secret that is missing here from Secret Manager.
    'functions/.secret.local': [
      `SMTP_URL=${smtpUrl}`,
      `SIGN_IN_CODE_KEY=${randomBytes(32).toString('hex')}`,
    ],
  };
  const linkedPaths = [
    'firestore.rules',
    'node_modules',
    'functions/node_modules',
    'functions/package.json',
  ];

  await fs.mkdir(join(projectDirectory, 'functions'));
  for (const [path, lines] of Object.entries(linesByPath)) {
    await fs.writeFile(join(projectDirectory, path), lines.join('\n'));
  }
  for (const path of linkedPaths) {
    await fs.symlink(resolve(path), join(projectDirectory, path));
  }
}
