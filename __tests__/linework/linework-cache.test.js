import { findSnap } from '../../src/linework/find-snap.js';
import {
  deserializeLinework,
  serializeLinework,
} from '../../src/linework/linework-cache.js';
import { readFixtureLinework } from '../../test-utils/linework-fixtures.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';

const VERSION_OFFSET = 4;
const CONTENT = `2 w 100 100 50 50 re B 10 10 m 20 40 40 40 50 10 c S ${buildTextContent('34½"', [9, 9])}`;

const serializeFixture = async (content = CONTENT) =>
  serializeLinework(await readFixtureLinework(content));

test.each([
  'segmentCount',
  'coordinates',
  'flags',
  'pathIds',
  'lineWidths',
  'textRuns',
])('restores %s', async field => {
  const linework = await readFixtureLinework(CONTENT);

  expect(deserializeLinework(serializeLinework(linework))[field]).toEqual(
    linework[field],
  );
});

test.each([0, 3, 8])(
  'restores the index from bytes at byteOffset %d',
  async byteOffset => {
    const bytes = await serializeFixture();
    const paddedBytes = new Uint8Array(byteOffset + bytes.length);
    paddedBytes.set(bytes, byteOffset);

    const linework = deserializeLinework(paddedBytes.subarray(byteOffset));

    expect(
      findSnap({ linework, point: [152, 153], tolerance: 12 }).point,
    ).toEqual([150, 150]);
  },
);

test('restores a sheet without linework', async () => {
  const linework = deserializeLinework(await serializeFixture(''));

  expect(linework.searchSegments([0, 0, 612, 792])).toEqual([]);
});

test('rejects another format version', async () => {
  const bytes = await serializeFixture();
  bytes[VERSION_OFFSET] += 1;

  expect(deserializeLinework(bytes)).toBeNull();
});

test('rejects every truncation', async () => {
  const bytes = await serializeFixture();

  const results = Array.from(bytes, (_, length) =>
    deserializeLinework(bytes.subarray(0, length)),
  );

  expect(results.filter(Boolean)).toEqual([]);
});

test('rejects a file whose end was never written', async () => {
  const bytes = await serializeFixture();

  expect(deserializeLinework(bytes.fill(0, bytes.length / 2))).toBeNull();
});

test('restores an index of several trees', async () => {
  // Lines that alternate between two distant positions each form a group of their own.
  const content = `${'9 9 m 9 10 l 500 9 m 500 10 l '.repeat(7000)} 300 300 m 310 300 l S`;

  const linework = deserializeLinework(await serializeFixture(content));

  expect(linework.searchSegments([299, 299, 301, 301])).toEqual([14_000]);
});
