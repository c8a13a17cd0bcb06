import fc from 'fast-check';
import {
  buildPolylineContent,
  getArcPoints,
  readFixtureLinework,
  readFixtureSegments,
  readFixtureTexts,
} from '../../test-utils/linework-fixtures.js';
import {
  buildTextContent,
  createForm,
  createIndirectObject,
  createStream,
} from '../../test-utils/pdf-fixtures.js';

const LINE_CONTENT = '100 100 m 400 100 l S';
const BOX_PATH = '200 50 100 100 re';
const WHOLE_LINE = [[100, 400]];
const INSIDE_BOX = [[200, 300]];
const OUTSIDE_BOX = [
  [100, 200],
  [300, 400],
];

const createImage = entries =>
  createStream('x', { Subtype: 'Image', Width: 1, Height: 1, ...entries });
const resources = {
  ExtGState: {
    Half: { ca: 0.5 },
    Full: { ca: 1 },
    Darken: { BM: 'Darken' },
    Soft: { SMask: { S: 'Alpha' } },
  },
  XObject: {
    Photo: createImage(),
    Cutout: createImage({ SMask: createImage() }),
    Group: createForm(`/Full gs 1 g ${BOX_PATH} f`, {
      Group: { S: 'Transparency' },
    }),
  },
};

/** Resolves to the x ranges that remain of LINE_CONTENT. */
async function readVisibleRanges(content, pageOptions) {
  const segments = await readFixtureSegments({
    content,
    resources,
    ...pageOptions,
  });
  return segments
    .filter(([, y1, , y2]) => y1 === 100 && y2 === 100)
    .map(([x1, , x2]) => [x1, x2]);
}

describe('clips', () => {
  test.each([
    ['a rectangle', `${BOX_PATH} W n`, INSIDE_BOX],
    ['a triangle', '150 0 m 350 0 l 250 200 l W n', INSIDE_BOX],
    [
      'a diamond whose vertices lie on the line',
      '200 100 m 250 50 l 300 100 l 250 150 l W n',
      INSIDE_BOX,
    ],
    ['two nested clips', '0 0 300 300 re W n 200 0 300 300 re W n', INSIDE_BOX],
    ['an even-odd hole', `0 0 500 500 re ${BOX_PATH} W* n`, OUTSIDE_BOX],
    ['a nonzero hole', '0 0 500 500 re 300 50 -100 100 re W n', OUTSIDE_BOX],
    [
      'overlapping nonzero rectangles',
      `0 0 500 500 re ${BOX_PATH} W n`,
      WHOLE_LINE,
    ],
    ['a clip whose edge carries the line', '0 100 500 100 re W n', WHOLE_LINE],
    ['a restored clip', `q ${BOX_PATH} W n Q`, WHOLE_LINE],
    ['disjoint clips', `${BOX_PATH} W n 0 0 10 10 re W n`, []],
    ['an empty path', 'W n', []],
  ])('cuts a line to %s', async (_, clip, expected) => {
    expect(await readVisibleRanges(`${clip} ${LINE_CONTENT}`)).toEqual(
      expected,
    );
  });

  test('cuts a line to the CropBox', async () => {
    expect(
      await readVisibleRanges(LINE_CONTENT, { cropBox: [200, 0, 300, 500] }),
    ).toEqual(INSIDE_BOX);
  });
});

describe('masks', () => {
  const imageMatrix = '100 0 0 100 200 50 cm';

  test.each([
    ['a white rectangle', `1 g ${BOX_PATH} f`],
    [
      'white triangles',
      '1 g 200 50 m 300 50 l 200 150 l h 300 50 m 200 150 l 300 150 l f',
    ],
    [
      'two abutting white rectangles',
      '1 g 200 50 50 100 re f 250 50 50 100 re f',
    ],
    ['a clipped white fill', `${BOX_PATH} W n 1 g 0 0 600 600 re f`],
    ['a grey fill', `0.5 g ${BOX_PATH} f`],
    ['an image', `${imageMatrix} /Photo Do`],
    ['an inline image', `${imageMatrix} BI /W 1 /H 1 /BPC 8 /CS /G ID x EI`],
  ])('hides the part of a line under %s', async (_, mask) => {
    expect(await readVisibleRanges(`${LINE_CONTENT} ${mask}`)).toEqual(
      OUTSIDE_BOX,
    );
  });

  test.each([
    ['a translucent fill', `/Half gs 1 g ${BOX_PATH} f`],
    ['a blended fill', `/Darken gs 1 g ${BOX_PATH} f`],
    ['a soft-masked fill', `/Soft gs 1 g ${BOX_PATH} f`],
    ['an opaque fill in a translucent group', '/Half gs /Group Do'],
    ['a pattern fill', `/Pattern cs /Hatch scn ${BOX_PATH} f`],
    ['an image with transparency', `${imageMatrix} /Cutout Do`],
    ['an inline stencil', `${imageMatrix} BI /W 1 /H 1 /IM true ID x EI`],
    ['an arrowhead', '100 100 m 110 102 l 110 98 l f'],
    ['the edge of a white fill', '1 g 200 100 100 100 re f'],
  ])('keeps a line under %s', async (_, paint) => {
    expect(await readVisibleRanges(`${LINE_CONTENT} ${paint}`)).toEqual(
      WHOLE_LINE,
    );
  });

  test('keeps a line painted after the mask', async () => {
    expect(
      await readVisibleRanges(`1 g ${BOX_PATH} f ${LINE_CONTENT}`),
    ).toEqual(WHOLE_LINE);
  });

  test('leaves exactly the points that no later disc covers findable in the index', async () => {
    const coordinate = fc.integer({ min: 10, max: 600 });
    const layer = fc.record({
      lineY: coordinate,
      center: fc.tuple(coordinate, coordinate),
      radius: fc.integer({ min: 5, max: 200 }),
    });
    const drawLayer = ({ lineY, ...disc }) =>
      `0 ${lineY} m 612 ${lineY} l S ${buildPolylineContent(getArcPoints({ ...disc, chordCount: 64 }))} f`;

    const property = fc.asyncProperty(
      fc.uniqueArray(layer, {
        selector: ({ lineY }) => lineY,
        minLength: 8,
        maxLength: 20,
      }),
      coordinate,
      async (layers, x) => {
        const linework = await readFixtureLinework(
          `1 g ${layers.map(drawLayer).join('\n')}`,
        );
        layers.forEach(({ lineY: y }, index) => {
          const clearance = Math.min(
            ...layers
              .slice(index)
              .map(
                ({ center, radius }) =>
                  Math.hypot(x - center[0], y - center[1]) - radius,
              ),
          );
          // Next to a disc's edge, either answer is right.
          if (Math.abs(clearance) < 0.5) return;
          expect(linework.searchSegments([x, y, x, y])).toHaveLength(
            clearance > 0 ? 1 : 0,
          );
        });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('text', () => {
  const text = buildTextContent('24"', [240, 100]);

  test.each([
    ['under a white mask', `${text} 1 g ${BOX_PATH} f`],
    ['outside the clip', `0 0 50 50 re W n ${text}`],
  ])('omits text %s', async (_, content) => {
    expect(await readFixtureTexts(content)).toEqual([]);
  });

  test.each([
    ['over a white mask', `1 g ${BOX_PATH} f 0 g ${text}`],
    ['in the invisible rendering mode', `3 Tr ${text}`],
    ['under a scan', `${text} 600 0 0 600 0 0 cm /Photo Do`],
  ])('keeps text %s', async (_, content) => {
    expect(await readFixtureTexts({ content, resources })).toEqual(['24"']);
  });
});

describe('layers', () => {
  const visibleLayer = createIndirectObject({ Type: 'OCG' });
  const hiddenLayer = createIndirectObject({ Type: 'OCG' });
  const createOptions = (configuration = { OFF: [hiddenLayer] }) => ({
    catalogEntries: {
      OCProperties: { OCGs: [visibleLayer, hiddenLayer], D: configuration },
    },
  });
  const createPage = (
    layer,
    content = `/OC /Layer BDC ${LINE_CONTENT} EMC`,
  ) => ({
    content,
    resources: {
      Properties: { Layer: layer },
      XObject: { Form: createForm(LINE_CONTENT, { OC: layer }) },
    },
  });
  const createMembership = entries => ({
    Type: 'OCMD',
    OCGs: [visibleLayer, hiddenLayer],
    ...entries,
  });

  test.each([
    ['a group that is on', visibleLayer, 1],
    ['a group that is off', hiddenLayer, 0],
    [
      'a group that is not for viewing',
      { Type: 'OCG', Usage: { View: { ViewState: 'OFF' } } },
      0,
    ],
    ['the default policy', createMembership(), 1],
    ['policy AllOn', createMembership({ P: 'AllOn' }), 0],
    ['policy AnyOff', createMembership({ P: 'AnyOff' }), 1],
    ['policy AllOff', createMembership({ P: 'AllOff' }), 0],
    [
      'a true expression',
      createMembership({ VE: ['And', visibleLayer, ['Not', hiddenLayer]] }),
      1,
    ],
    [
      'a false expression',
      createMembership({ VE: ['Or', hiddenLayer, ['Not', visibleLayer]] }),
      0,
    ],
  ])('follows %s', async (_, layer, expectedCount) => {
    expect(
      await readFixtureSegments(createPage(layer), createOptions()),
    ).toHaveLength(expectedCount);
  });

  test('hides an unlisted group if the base state is off', async () => {
    const options = createOptions({ BaseState: 'OFF', ON: [visibleLayer] });

    expect(await readFixtureSegments(createPage(hiddenLayer), options)).toEqual(
      [],
    );
  });

  test('ends a hidden layer at its own EMC', async () => {
    const page = createPage(
      hiddenLayer,
      `/OC /Layer BDC /Tag BMC EMC ${LINE_CONTENT} EMC 1 2 m 3 4 l S`,
    );

    expect(await readFixtureSegments(page, createOptions())).toEqual([
      [1, 2, 3, 4],
    ]);
  });

  test('omits a form on a hidden layer', async () => {
    expect(
      await readFixtureSegments(
        createPage(hiddenLayer, '/Form Do'),
        createOptions(),
      ),
    ).toEqual([]);
  });

  test('omits text on a hidden layer', async () => {
    const page = createPage(
      hiddenLayer,
      `/OC /Layer BDC ${buildTextContent('A', [9, 9])} EMC`,
    );

    expect(await readFixtureTexts(page, createOptions())).toEqual([]);
  });
});
