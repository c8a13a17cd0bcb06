import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { DEFAULT_ADDRESSES, getServiceUrl } from './addresses.js';
import { createDirectoryStorage } from './directory-storage.js';
import { createEmulatorAdmin } from './emulator-admin.js';
import { writeEmulatorProject } from './emulator-project.js';
import { assertPrerequisites, startEmulators } from './emulators.js';
import { createMailboxApp } from './mailbox/mailbox-app.js';
import { startSmtpServer } from './mailbox/smtp-server.js';
import { createMediaApp } from './media-app.js';
import { resolvePorts, startHttpServer } from './ports.js';
import { SEED_ACCOUNTS } from './seed-accounts.js';

async function resolveAddresses(useFreePorts) {
  const { host, ports } = DEFAULT_ADDRESSES;
  const requestedPorts = useFreePorts
    ? Object.fromEntries(Object.keys(ports).map(name => [name, 0]))
    : ports;
  return {
    ...DEFAULT_ADDRESSES,
    ports: await resolvePorts(host, requestedPorts),
  };
}

/** Starts each service and appends the function that stops it to `cleanups`. */
async function startServices({
  addresses,
  admin,
  dataDirectory,
  logLine,
  cleanups,
}) {
  const { projectId, host, ports } = addresses;
  const projectDirectory = await fs.mkdtemp(join(tmpdir(), 'storypole-'));
  cleanups.push(() =>
    fs.rm(projectDirectory, { recursive: true, force: true }),
  );

  const messages = [];
  const smtpServer = await startSmtpServer({
    host,
    onMessage(message) {
      messages.push(message);
      logLine(`Mail to ${message.to}: ${message.subject}`);
    },
    onError: error => logLine(`SMTP server error: ${error.message}`),
  });
  cleanups.push(smtpServer.stopServer);

  const { resetSignInLimits } = admin;
  const mediaStorage = createDirectoryStorage(
    resolve(dataDirectory ?? projectDirectory, 'media'),
  );
  for (const [port, handleRequest] of [
    [ports.mailbox, createMailboxApp({ messages, resetSignInLimits })],
    [ports.media, createMediaApp(mediaStorage)],
  ]) {
    const server = await startHttpServer({ host, port, handleRequest });
    cleanups.push(server.stopServer);
  }

  await writeEmulatorProject({
    projectDirectory,
    addresses,
    smtpUrl: smtpServer.url,
  });
  const emulators = startEmulators({
    projectDirectory,
    projectId,
    exportDirectory: dataDirectory && resolve(dataDirectory, 'emulators'),
    logLine,
  });
  cleanups.push(emulators.stopEmulators);
  await emulators.readyPromise;
}

async function createSeedAccounts(admin) {
  const accounts = [];
  // One at a time, so that each account gets the same ink colour on every run.
  for (const account of SEED_ACCOUNTS) {
    const savedEntry = await admin.readDocument(`users/${account.id}`);
    accounts.push(savedEntry ?? (await admin.createAccount(account)));
  }
  return accounts;
}

/**
 * Starts the Firebase emulators, an SMTP server with its mailbox page, and the media directory,
 * and creates the seed accounts. Data is kept between runs only if `dataDirectory` is given.
 * `logLine` receives one line per email and per function error. The working directory must be the
 * repository root.
 */
export async function startDevBackend({
  useFreePorts = false,
  dataDirectory,
  logLine = () => {},
} = {}) {
  assertPrerequisites();
  const addresses = await resolveAddresses(useFreePorts);
  const admin = createEmulatorAdmin(addresses);
  const cleanups = [];
  let shutdownPromise;

  async function runCleanups() {
    for (const cleanup of cleanups.toReversed()) {
      await cleanup();
    }
  }
  const stopBackend = () => (shutdownPromise ??= runCleanups());

  try {
    await startServices({ addresses, admin, dataDirectory, logLine, cleanups });
    return {
      addresses,
      mailboxUrl: getServiceUrl(addresses, 'mailbox'),
      accounts: await createSeedAccounts(admin),
      stopBackend,
    };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
