import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_ADDRESSES, getServiceUrl } from './addresses.js';
import { createDirectoryStorage } from './directory-storage.js';
import { createEmulatorAdmin } from './emulator-admin.js';
import { writeEmulatorProject } from './emulator-project.js';
import { startEmulators } from './emulators.js';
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
async function startServices({ addresses, log, cleanups }) {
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
      log(`Mail to ${message.to}: ${message.subject}`);
    },
    onError: error => log(`SMTP server error: ${error.message}`),
  });
  cleanups.push(smtpServer.stop);

  const mediaStorage = createDirectoryStorage(join(projectDirectory, 'media'));
  for (const [port, handleRequest] of [
    [ports.mailbox, createMailboxApp(messages)],
    [ports.media, createMediaApp(mediaStorage)],
  ]) {
    const server = await startHttpServer({ host, port, handleRequest });
    cleanups.push(server.stop);
  }

  await writeEmulatorProject({
    projectDirectory,
    addresses,
    smtpUrl: smtpServer.url,
  });
  const emulators = startEmulators({ projectDirectory, projectId, log });
  cleanups.push(emulators.stop);
  await emulators.ready;
}

async function createSeedAccounts(addresses) {
  const admin = createEmulatorAdmin(addresses);
  const accounts = [];
  // One at a time, so that each account gets the same ink colour on every run.
  for (const account of SEED_ACCOUNTS) {
    accounts.push(await admin.createAccount(account));
  }
  return accounts;
}

/**
 * Starts the Firebase emulators, an SMTP server with its mailbox page, and the media directory,
 * and creates the seed accounts. All data is temporary. The working directory must be the
 * repository root. `log` receives one line per email and per function error.
 */
export async function startDevBackend({
  useFreePorts = false,
  log = () => {},
} = {}) {
  const addresses = await resolveAddresses(useFreePorts);
  const cleanups = [];
  let shutdown;

  async function runCleanups() {
    for (const cleanup of cleanups.toReversed()) {
      await cleanup();
    }
  }
  const stop = () => (shutdown ??= runCleanups());

  try {
    await startServices({ addresses, log, cleanups });
    return {
      addresses,
      mailboxUrl: getServiceUrl(addresses, 'mailbox'),
      accounts: await createSeedAccounts(addresses),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
