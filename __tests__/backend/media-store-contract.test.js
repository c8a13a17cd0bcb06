import { setLogLevel } from 'firebase/app';
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '../../dev/backend/wait-until.js';
import { createNodeServices, nodeCrypto } from '../../dev/node/services.js';
import { createBackendServices } from '../../src/backend/backend-services.js';
import { createFirestorePartStorage } from '../../src/backend/firestore-part-storage.js';
import {
  createTestCheckSet,
  describeFile,
  postAction,
} from './support/test-check-sets.js';
import { getResultCode, setUpTestDevices } from './support/test-devices.js';

const { openDevice, signInDevice, signInNewUser } = setUpTestDevices();

const THREE_CHUNK_BYTE_COUNT = 1_500_000;

let directory;
let projectLead;
let fieldLead;
let checkSet;
let destinationPath;

beforeAll(async () => {
  // The SDK logs each request that the rules deny.
  setLogLevel('silent');
  projectLead = await signInNewUser('Project Lead');
  fieldLead = await signInNewUser('Field Lead');
});

beforeEach(async () => {
  directory = await fs.mkdtemp(join(tmpdir(), 'media-store-'));
  destinationPath = join(directory, 'download.pdf');
  checkSet = await createTestCheckSet(projectLead, [projectLead, fieldLead]);
});

afterEach(() => fs.rm(directory, { recursive: true }));

const hashDownload = async () =>
  nodeCrypto.hashBytes(await fs.readFile(destinationPath));

const getFakeStore = client => client.mediaStore;
const getProductionStore = ({ firebase }) =>
  createBackendServices({ firebase, ...createNodeServices(directory) })
    .mediaStore;

async function writeTestFile(byteCount, uploader = projectLead) {
  const bytes = createHash('shake128', { outputLength: byteCount })
    .update(String(byteCount))
    .digest();
  const path = join(directory, randomUUID());
  await fs.writeFile(path, bytes);
  const hash = await nodeCrypto.hashBytes(bytes);
  return { ...describeFile(checkSet, uploader, hash), path };
}

describe.each([
  ['fake', getFakeStore],
  ['production', getProductionStore],
])('the %s MediaStore', (name, getStore) => {
  let store;

  beforeEach(() => {
    store = getStore(projectLead);
  });

  function abortAfterFirstChunk() {
    const controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: fraction => fraction > 0 && controller.abort(),
    };
  }

  async function recordProgress(transferFile, key, path) {
    const fractions = [];
    await transferFile(key, path, {
      onProgress: fraction => fractions.push(fraction),
    });
    return fractions;
  }

  test.each([0, 1, 700_000, 700_001])(
    'gives the next person a file of %i bytes unchanged',
    async byteCount => {
      const base = await writeTestFile(byteCount);
      await store.put(base.key, base.path);
      await postAction(projectLead, checkSet, 'sent', {
        revision: { base, update: null },
      });

      await getStore(fieldLead).get(base.key, destinationPath);

      expect(await hashDownload()).toBe(base.hash);
    },
  );

  test('reports a key as existing only once its upload is complete', async () => {
    const { key, path } = await writeTestFile(THREE_CHUNK_BYTE_COUNT);

    await getResultCode(store.put(key, path, abortAfterFirstChunk()));
    const existsAfterAbort = await store.exists(key);
    await store.put(key, path);

    expect([existsAfterAbort, await store.exists(key)]).toEqual([false, true]);
  });

  test('resumes an interrupted upload', async () => {
    const { key, path, hash } = await writeTestFile(THREE_CHUNK_BYTE_COUNT);
    await getResultCode(store.put(key, path, abortAfterFirstChunk()));

    const fractions = await recordProgress(store.put, key, path);
    await store.get(key, destinationPath);

    expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
    expect(await hashDownload()).toBe(hash);
  });

  test('uploads nothing for a key that exists', async () => {
    const { key, path } = await writeTestFile(10);
    await store.put(key, path);

    expect(await recordProgress(store.put, key, path)).toEqual([1]);
  });

  test('reports download progress', async () => {
    const { key, path } = await writeTestFile(THREE_CHUNK_BYTE_COUNT);
    await store.put(key, path);

    expect(await recordProgress(store.get, key, destinationPath)).toEqual([
      0,
      1 / 3,
      2 / 3,
      1,
    ]);
  });

  test('keeps the destination and leaves no partial file when a download is interrupted', async () => {
    const { key, path } = await writeTestFile(THREE_CHUNK_BYTE_COUNT);
    await store.put(key, path);
    await fs.writeFile(destinationPath, 'previous');

    const download = store.get(key, destinationPath, abortAfterFirstChunk());

    expect(await getResultCode(download)).toBe('ABORTED');
    expect(await fs.readFile(destinationPath, 'utf8')).toBe('previous');
    expect(await fs.readdir(directory)).toHaveLength(2);
  });

  test('rejects a missing key with FILE_NOT_FOUND', async () => {
    const { key } = await writeTestFile(10);

    expect(await getResultCode(store.get(key, destinationPath))).toBe(
      'FILE_NOT_FOUND',
    );
  });

  test('refuses to store bytes that do not match the key', async () => {
    const { key, path } = await writeTestFile(10);
    await fs.appendFile(path, 'changed');

    expect(await getResultCode(store.put(key, path))).toBe('FILE_CORRUPT');
  });
});

describe('only the fake MediaStore', () => {
  test('can be unreachable', async () => {
    const { mediaStore } = openDevice();
    const { key, path } = await writeTestFile(10);

    mediaStore.setUnreachable(true);

    await expect(mediaStore.put(key, path)).rejects.toMatchObject({
      code: 'UNAVAILABLE',
      message: expect.stringContaining('unreachable'),
    });
  });

  test('can be slow, so that a test can cut a request in progress', async () => {
    const { mediaStore } = openDevice();
    const { key } = await writeTestFile(10);
    mediaStore.setDelayMs(10);

    const request = mediaStore.exists(key);
    mediaStore.setUnreachable(true);

    expect(await getResultCode(request)).toBe('UNAVAILABLE');
  });

  test('records the bytes that it sends', async () => {
    const { key, path } = await writeTestFile(700_010, fieldLead);

    await fieldLead.mediaStore.put(key, path);

    expect(fieldLead.mediaStore.uploads).toEqual([
      { key, byteCount: 700_000 },
      { key, byteCount: 10 },
    ]);
  });
});

describe('only the production MediaStore', () => {
  async function uploadFile(byteCount, uploader) {
    const file = await writeTestFile(byteCount, uploader);
    await getProductionStore(uploader).put(file.key, file.path);
    return file;
  }

  const downloadFile = (client, { key }) =>
    getResultCode(getProductionStore(client).get(key, destinationPath));

  test("shares an unpublished file with the uploader's devices and nobody else", async () => {
    const draft = await uploadFile(10, projectLead);
    const secondDevice = await signInDevice(projectLead.user);

    expect(await downloadFile(secondDevice, draft)).toBe('OK');
    expect(await downloadFile(fieldLead, draft)).toBe('PERMISSION_DENIED');
  });

  test('rejects stored chunks that do not match the key', async () => {
    const file = await writeTestFile(3);
    const storage = createFirestorePartStorage(projectLead.firebase);
    await storage.writePart(file.key, '0', { base64: 'AAAA' });
    await storage.writePart(file.key, 'manifest', { chunkCount: 1 });

    expect(await downloadFile(projectLead, file)).toBe('FILE_CORRUPT');
  });

  test('loses the drafts and keeps the revisions of a completed set', async () => {
    const base = await uploadFile(10, projectLead);
    const draft = await uploadFile(20, fieldLead);
    const sent = await postAction(projectLead, checkSet, 'sent', {
      revision: { base, update: null },
    });

    await postAction(fieldLead, sent.checkSet, 'completed');

    await waitUntil(
      async () => (await downloadFile(fieldLead, draft)) === 'FILE_NOT_FOUND',
      'the draft to be deleted',
    );
    expect(await downloadFile(fieldLead, base)).toBe('OK');
  });
});
