import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolvePorts, startHttpServer } from '../../dev/backend/ports.js';
import { startDevBackend } from '../../dev/backend/start-dev-backend.js';

test.each([
  ['java', /^The Firebase CLI is not on PATH\..*$/],
  ['firebase', /^Java is not on PATH\..*$/],
])(
  'with only %s installed, one line names the missing prerequisite',
  async (programName, expectedMessage) => {
    const directory = await fs.mkdtemp(join(tmpdir(), 'programs-'));
    await fs.writeFile(join(directory, programName), '');
    const environment = jest.replaceProperty(process, 'env', {
      PATH: directory,
    });

    try {
      await expect(startDevBackend({ useFreePorts: true })).rejects.toThrow(
        expectedMessage,
      );
    } finally {
      environment.restore();
      await fs.rm(directory, { recursive: true });
    }
  },
);

test('a port in use is named', async () => {
  const host = '127.0.0.1';
  const { port, stopServer } = await startHttpServer({ host, port: 0 });

  const resolution = resolvePorts(host, { auth: port }).finally(stopServer);

  await expect(resolution).rejects.toThrow(`Port ${port} is in use.`);
});
