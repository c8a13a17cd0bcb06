import { PNG } from 'pngjs';
import { createPhoto } from '../../src/markups/kinds/photo.js';
import { translateMarkup } from '../../src/markups/markup.js';
import {
  addJpegExif,
  assemblePng,
  buildExif,
  buildJpeg,
  buildRgbaPng,
} from '../../test-utils/image-fixtures.js';
import {
  completeDraft,
  getPixel,
  openMarkupPdf,
  prepareTestPhoto,
  renderPdf,
  UPRIGHT_PAGE,
} from '../../test-utils/markup-fixtures.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';
import { rewriteWithQpdf } from '../../test-utils/pdf-tools.js';

const GREEN_PAGE = {
  content: '0 1 0 rg 0 0 80 80 re f',
  mediaBox: [0, 0, 80, 80],
};
const COLOR_NAMES = {
  100: 'red',
  '010': 'page',
  '001': 'blue',
  '000': 'black',
  111: 'white',
};
const [RED, BLUE, CLEAR] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [9, 9, 9, 0],
];
const QUADRANT_POINTS = [
  [28, 28],
  [52, 28],
  [28, 52],
  [52, 52],
];

async function savePhoto(bytes) {
  const photo = await prepareTestPhoto(bytes);
  const pdf = await openMarkupPdf(await buildPdf([GREEN_PAGE]));
  pdf.markupFile.addPhoto(photo);
  const draft = createPhoto({
    page: UPRIGHT_PAGE,
    center: [40, 40],
    maxSize: 80,
    image: photo.image,
  });
  return pdf.save({ markups: [completeDraft(draft)] });
}

/** Returns the colours that poppler draws at the top left, top right, bottom left and bottom right. */
async function renderQuadrants(bytes) {
  const pageImage = renderPdf(await savePhoto(bytes));
  return QUADRANT_POINTS.map(
    point =>
      COLOR_NAMES[
        getPixel(pageImage, point)
          .map(level => Math.round(level / 255))
          .join('')
      ],
  ).join(' ');
}

test.each([
  [1, 'red blue blue blue'],
  [2, 'blue red blue blue'],
  [3, 'blue blue blue red'],
  [4, 'blue blue red blue'],
  [5, 'red blue blue blue'],
  [6, 'blue red blue blue'],
  [7, 'blue blue blue red'],
  [8, 'blue blue red blue'],
])(
  'turns a JPEG with EXIF orientation %i upright',
  async (orientation, expected) => {
    expect(
      await renderQuadrants(
        addJpegExif(await buildJpeg(), buildExif(orientation)),
      ),
    ).toBe(expected);
  },
);

test('swaps the size of a sideways JPEG', async () => {
  const { image } = await prepareTestPhoto(
    addJpegExif(await buildJpeg(), buildExif(6)),
  );

  expect([image.width, image.height]).toEqual([32, 64]);
});

test('removes the EXIF segment and appended data of a JPEG, and nothing else', async () => {
  const jpeg = await buildJpeg();
  const cameraFile = Uint8Array.from([
    ...addJpegExif(jpeg, buildExif(1, 'GPS 47.6N')),
    ...Buffer.from('video GPS 47.6N'),
  ]);

  expect((await prepareTestPhoto(cameraFile)).bytes).toEqual(jpeg);
});

test('removes the metadata chunks of a PNG, and nothing else', async () => {
  const format = { width: 1, height: 1, colorType: 0, rows: [[0]] };
  const chunks = [
    ['eXIf', buildExif(1, 'GPS 47.6N')],
    ['iTXt', Buffer.from('GPS 47.6N')],
  ];

  expect(
    (await prepareTestPhoto(assemblePng({ ...format, chunks }))).bytes,
  ).toEqual(assemblePng(format));
});

test.each([
  [
    'RGB',
    {
      colorType: 2,
      rows: [
        [255, 0, 0, 0, 0, 255],
        [0, 0, 0, 255, 255, 255],
      ],
    },
    'red blue black white',
  ],
  [
    'RGBA',
    {
      colorType: 6,
      rows: [
        [...RED, ...CLEAR],
        [...CLEAR, ...BLUE],
      ],
    },
    'red page page blue',
  ],
  [
    'interlaced RGBA',
    { colorType: 6, isInterlaced: true, rows: [RED, CLEAR, [...BLUE, ...RED]] },
    'red page blue red',
  ],
  [
    '16-bit gray with alpha',
    {
      colorType: 4,
      bitDepth: 16,
      rows: [
        [0, 0, 255, 255, 0, 0, 0, 0],
        [0, 0, 0, 0, 255, 255, 255, 255],
      ],
    },
    'black page page white',
  ],
  [
    '2-bit palette with transparency',
    {
      colorType: 3,
      bitDepth: 2,
      chunks: [
        ['PLTE', [9, 9, 9, 255, 0, 0, 0, 0, 255]],
        ['tRNS', [0]],
      ],
      rows: [[0b01000000], [0b00100000]],
    },
    'red page page blue',
  ],
  [
    'gray with a transparent level',
    {
      colorType: 0,
      chunks: [['tRNS', [0, 7]]],
      rows: [
        [0, 7],
        [7, 255],
      ],
    },
    'black page page white',
  ],
])('draws a PNG in %s', async (description, format, expected) => {
  expect(
    await renderQuadrants(assemblePng({ width: 2, height: 2, ...format })),
  ).toBe(expected);
});

test('keeps the pixels of a PNG whose rows are filtered', async () => {
  const bytes = buildRgbaPng(80, 80, (x, y) => [
    x * 3,
    (x * y) / 26,
    250 - y * 3,
    255,
  ]);

  const pixel = getPixel(renderPdf(await savePhoto(bytes)), [60, 50]);

  const expected = getPixel(PNG.sync.read(Buffer.from(bytes)), [60, 50]);
  expect(pixel).toEqual(expected.map(level => expect.closeTo(level, -1)));
});

describe.each([0, 1, 2, 3, 4])(
  'an RGBA PNG with filter type %i',
  filterType => {
    function buildPngWithAlphas(alphas) {
      const data = Buffer.from(alphas.flatMap(alpha => [9, 99, 199, alpha]));
      return new Uint8Array(
        PNG.sync.write({ width: 2, height: 2, data }, { filterType }),
      );
    }

    test('gets no soft mask if it is opaque', async () => {
      const photo = await prepareTestPhoto(
        buildPngWithAlphas([255, 255, 255, 255]),
      );

      expect(photo.alphaStream).toBeUndefined();
    });

    test.each([0, 1, 2, 3])(
      'gets a soft mask if pixel %i is translucent',
      async pixelIndex => {
        const alphas = [255, 255, 255, 255].with(pixelIndex, 254);

        const photo = await prepareTestPhoto(buildPngWithAlphas(alphas));

        expect(photo.alphaStream).toBeDefined();
      },
    );
  },
);

test('returns the bytes of a transparent PNG after it is moved and saved again', async () => {
  const bytes = buildRgbaPng(4, 4, x => (x < 2 ? RED : CLEAR));
  const pdf = await savePhoto(bytes);

  const { markups, markupFile } = await pdf.save({
    markups: [translateMarkup(pdf.markups[0], [5, 5])],
  });

  expect(await markupFile.loadImage(markups[0].image.id)).toEqual(bytes);
});

test('returns the bytes of a PNG after another program has compressed every stream', async () => {
  const bytes = buildRgbaPng(4, 4, () => RED);
  const pdfBytes = rewriteWithQpdf((await savePhoto(bytes)).bytes, [
    '--compress-streams=y',
    '--object-streams=generate',
  ]);

  const { markups, markupFile } = await openMarkupPdf(pdfBytes);

  expect(await markupFile.loadImage(markups[0].image.id)).toEqual(bytes);
});

test.each([
  [
    'a HEIC file',
    () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'),
    'UNSUPPORTED_IMAGE',
  ],
  ['an empty file', () => new Uint8Array(), 'UNSUPPORTED_IMAGE'],
  [
    'a truncated JPEG',
    async () => (await buildJpeg()).subarray(0, -20),
    'DAMAGED_IMAGE',
  ],
  [
    'a truncated PNG',
    () => buildRgbaPng(4, 4, () => RED).subarray(0, -20),
    'DAMAGED_IMAGE',
  ],
  [
    'a PNG with missing rows',
    () => assemblePng({ width: 1, height: 2, colorType: 6, rows: [RED] }),
    'DAMAGED_IMAGE',
  ],
  [
    'a PNG of 10 gigapixels',
    () => assemblePng({ width: 1e5, height: 1e5, colorType: 6, rows: [RED] }),
    'IMAGE_TOO_LARGE',
  ],
])('refuses %s', async (description, buildBytes, code) => {
  await expect(prepareTestPhoto(await buildBytes())).rejects.toMatchObject({
    code,
  });
});
