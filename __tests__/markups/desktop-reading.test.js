import { isPointOnPhoto } from '../../src/markups/kinds/photo.js';
import { buildDisplayList, describeMarkup } from '../../src/markups/markup.js';
import { FEET_AND_INCHES } from '../../test-utils/constants.js';
import {
  AREA_ANNOTATION,
  createMeasure,
  EXAMPLE_ANNOTATIONS,
  LENGTH_ANNOTATION,
  MARKER_ANNOTATION,
  MEASURE_IN_FEET,
  openAnnotations,
  PICTURE_ANNOTATION,
  toPdfString,
} from '../../test-utils/desktop-annotation-fixtures.js';
import { UPRIGHT_CONTEXT } from '../../test-utils/markup-fixtures.js';
import { createIndirectObject } from '../../test-utils/pdf-fixtures.js';

test.each(EXAMPLE_ANNOTATIONS)(
  'opens %s',
  async (description, annotation, kind, text) => {
    const [markup] = (await openAnnotations([annotation])).markups;

    expect([markup.kind, describeMarkup(markup, FEET_AND_INCHES).text]).toEqual(
      [kind, text],
    );
  },
);

test.each([
  ['a sloped length', { ...LENGTH_ANNOTATION, Slope: 4 }],
  [
    'a length with different x and y scales',
    { ...LENGTH_ANNOTATION, Measure: { ...MEASURE_IN_FEET, Y: [{ C: 2 }] } },
  ],
  [
    'a length in an unknown unit',
    { ...LENGTH_ANNOTATION, Measure: createMeasure('cubit', 1) },
  ],
  [
    'a dimension with a free-text caption',
    { ...LENGTH_ANNOTATION, Measure: undefined },
  ],
  [
    'an area with a cutout',
    { ...AREA_ANNOTATION, Cutouts: [[9, 9, 50, 9, 50, 50]] },
  ],
  ['a volume', { ...AREA_ANNOTATION, IT: 'PolygonVolume' }],
])(
  'shows the caption of %s, and computes no value',
  async (description, annotation) => {
    const [markup] = (
      await openAnnotations([
        { ...annotation, Contents: toPdfString('Caption') },
      ])
    ).markups;

    expect(describeMarkup(markup, FEET_AND_INCHES).text).toBe('Caption');
  },
);

test('measures the curved edge of an area', async () => {
  // The bottom edge is a parabola 45 pt deep, which adds 2/3 x 10 ft x 2.5 ft.
  const curves = [0, 0, 0, 60, -60, 1, 120, -60, 180, 0];

  const [area] = (
    await openAnnotations([{ ...AREA_ANNOTATION, Curves: curves }])
  ).markups;

  expect(describeMarkup(area, FEET_AND_INCHES).text).toMatch(/^116\.6/);
});

test('joins the grouped markers of a count', async () => {
  const first = createIndirectObject(MARKER_ANNOTATION);

  const { markups } = await openAnnotations([
    { ...MARKER_ANNOTATION, IRT: first, RT: 'Group' },
    first,
    MARKER_ANNOTATION,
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
    isPointOnPhoto(
      (await openAnnotations([PICTURE_ANNOTATION])).markups[0],
      [50, 50],
    ),
  ).toBe(true);
});

test('gives annotations with the same name different ids', async () => {
  const { markups } = await openAnnotations([
    LENGTH_ANNOTATION,
    LENGTH_ANNOTATION,
  ]);

  expect(markups[0].id).not.toBe(markups[1].id);
});

test.each([
  [`4'-0"`, 'dimension', LENGTH_ANNOTATION],
  [`4'-3"`, 'desktop', LENGTH_ANNOTATION],
  ['100 sf', 'area', AREA_ANNOTATION],
  ['91.5 sf', 'desktop', AREA_ANNOTATION],
])(
  'opens a measurement captioned %s as kind %s',
  async (caption, kind, annotation) => {
    const [markup] = (
      await openAnnotations([{ ...annotation, Contents: toPdfString(caption) }])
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
      NM: toPdfString('A'),
      Measure: MEASURE_IN_FEET,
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

  const openWithPageViewport = () =>
    openAnnotations([], {
      entries: { VP: [{ BBox: [0, 0, 612, 792], Measure: MEASURE_IN_FEET }] },
    });

  test('does not adopt a desktop viewport as the sheet scale', async () => {
    const pdf = await openWithPageViewport();

    expect(pdf.pages[0].sheetScale).toBeUndefined();
  });

  test('keeps a desktop viewport when a sheet scale is saved', async () => {
    const pdf = await openWithPageViewport();
    const { desktopViewports } = pdf.pages[0];

    const saved = await pdf.save({
      sheetScales: { 0: { scale: desktopViewports[0].scale, regions: [] } },
    });

    expect(saved.pages[0].desktopViewports).toEqual(desktopViewports);
  });
});
