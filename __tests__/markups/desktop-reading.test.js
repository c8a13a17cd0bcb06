import { isPointOnPhoto } from '../../src/markups/kinds/photo.js';
import { buildDisplayList, describeMarkup } from '../../src/markups/markup.js';
import {
  AREA,
  createMeasure,
  EXAMPLES,
  LENGTH,
  MARKER,
  MEASURE,
  openAnnotations,
  PICTURE,
  toText,
} from '../../test-utils/desktop-annotation-fixtures.js';
import {
  FEET_AND_INCHES,
  UPRIGHT_CONTEXT,
} from '../../test-utils/markup-fixtures.js';
import { createIndirectObject } from '../../test-utils/pdf-fixtures.js';

test.each(EXAMPLES)('opens %s', async (description, annotation, kind, text) => {
  const [markup] = (await openAnnotations([annotation])).markups;

  expect([markup.kind, describeMarkup(markup, FEET_AND_INCHES).text]).toEqual([
    kind,
    text,
  ]);
});

test.each([
  ['a sloped length', { ...LENGTH, Slope: 4 }],
  [
    'a length with different x and y scales',
    { ...LENGTH, Measure: { ...MEASURE, Y: [{ C: 2 }] } },
  ],
  [
    'a length in an unknown unit',
    { ...LENGTH, Measure: createMeasure('cubit', 1) },
  ],
  ['a dimension with a free-text caption', { ...LENGTH, Measure: undefined }],
  ['an area with a cutout', { ...AREA, Cutouts: [[9, 9, 50, 9, 50, 50]] }],
  ['a volume', { ...AREA, IT: 'PolygonVolume' }],
])(
  'shows the caption of %s, and computes no value',
  async (description, annotation) => {
    const [markup] = (
      await openAnnotations([{ ...annotation, Contents: toText('Caption') }])
    ).markups;

    expect(describeMarkup(markup, FEET_AND_INCHES).text).toBe('Caption');
  },
);

test('measures the curved edge of an area', async () => {
  // The bottom edge is a parabola 45 pt deep, which adds 2/3 x 10 ft x 2.5 ft.
  const curves = [0, 0, 0, 60, -60, 1, 120, -60, 180, 0];

  const [area] = (await openAnnotations([{ ...AREA, Curves: curves }])).markups;

  expect(describeMarkup(area, FEET_AND_INCHES).text).toMatch(/^116\.6/);
});

test('joins the grouped markers of a count', async () => {
  const first = createIndirectObject(MARKER);

  const { markups } = await openAnnotations([
    { ...MARKER, IRT: first, RT: 'Group' },
    first,
    MARKER,
  ]);

  expect(markups.map(({ geometry }) => geometry.points.length)).toEqual([2, 1]);
});

test('draws an annotation that has no appearance stream', async () => {
  const [line] = (
    await openAnnotations([
      { Subtype: 'Line', Rect: [5, 5, 50, 50], L: [10, 10, 40, 40] },
    ])
  ).markups;

  expect(buildDisplayList(line, UPRIGHT_CONTEXT)[0].commands).toEqual([
    ['M', 10, 10],
    ['L', 40, 40],
  ]);
});

test('treats a picture as a photo', async () => {
  expect(
    isPointOnPhoto((await openAnnotations([PICTURE])).markups[0], [50, 50]),
  ).toBe(true);
});

test('gives annotations with the same name different ids', async () => {
  const { markups } = await openAnnotations([LENGTH, LENGTH]);

  expect(markups[0].id).not.toBe(markups[1].id);
});

test.each([
  [`4'-0"`, 'dimension', LENGTH],
  [`4'-3"`, 'desktop', LENGTH],
  ['100 sf', 'area', AREA],
  ['91.5 sf', 'desktop', AREA],
])(
  'opens a measurement captioned %s as kind %s',
  async (caption, kind, annotation) => {
    const [markup] = (
      await openAnnotations([{ ...annotation, Contents: toText(caption) }])
    ).markups;

    expect(markup.kind).toBe(kind);
  },
);

describe('viewports', () => {
  const readRatiosAndRects = async (viewports, page) => {
    const { pages } = await openAnnotations([], {
      entries: { VP: viewports },
      ...page,
    });
    return pages[0].desktopViewports.map(({ scale, rect }) => [
      Math.round(scale.ratio),
      rect,
    ]);
  };

  test("reads Revu's boxes from the MediaBox origin", async () => {
    const viewport = {
      BBox: [0, 0, 100, 50],
      NM: toText('A'),
      Measure: MEASURE,
    };

    expect(
      await readRatiosAndRects([viewport], {
        mediaBox: [-300, -200, 300, 200],
      }),
    ).toEqual([[48, [-300, -200, -200, -150]]]);
  });

  test("takes AutoCAD's blank unit from its full-size viewport, and drops that one and repeats", async () => {
    const view = {
      BBox: [200, 200, 0, 0],
      Measure: createMeasure(' ', 17.6389),
    };
    const paper = {
      BBox: [0, 0, 612, 792],
      Measure: createMeasure(' ', 0.35278),
    };

    expect(await readRatiosAndRects([paper, view, view])).toEqual([
      [50, [0, 0, 200, 200]],
    ]);
  });

  test('adopts no desktop viewport by itself, and keeps it beside our scale', async () => {
    const pdf = await openAnnotations([], {
      entries: { VP: [{ BBox: [0, 0, 612, 792], Measure: MEASURE }] },
    });
    const { desktopViewports, sheetScale } = pdf.pages[0];

    const saved = await pdf.save({
      sheetScales: { 0: { scale: desktopViewports[0].scale, regions: [] } },
    });

    expect(sheetScale).toBeUndefined();
    expect(saved.pages[0].desktopViewports).toEqual(desktopViewports);
  });
});
