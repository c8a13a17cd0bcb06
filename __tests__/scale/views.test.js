import fc from 'fast-check';
import { adoptNote, keepUserRegions } from '../../src/scale/adopt-scale.js';
import { createScale, NOT_TO_SCALE } from '../../src/scale/scale.js';
import { addRegion } from '../../src/scale/sheet-scale.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';
import {
  analyzeContent,
  drawLine,
  drawView,
  getRatioAt,
  placeContent,
  transformContent,
} from '../../test-utils/scale-fixtures.js';
import {
  analyzeViews,
  drawViews,
  getRatios,
  LEFT_POINT,
  NOTE_12,
  NOTE_24,
  RIGHT_POINT,
  VIEW_12,
  VIEW_24,
} from '../../test-utils/two-view-fixtures.js';

const adoptFirstNote = analysis => adoptNote(analysis, analysis.notes[0]);

const drawTitleBlock = scaleText =>
  ['DRAWN', 'DATE', scaleText, 'SHEET'].map((text, index) =>
    buildTextContent(text, [1080, 110 - index * 20]),
  );

describe('tapping one note', () => {
  test.each([
    ['dimensioned views', VIEW_24, VIEW_12, [24, 12]],
    [
      'views without dimensions',
      { note: NOTE_24 },
      { note: NOTE_12 },
      [24, 12],
    ],
    [
      'a view that is not to scale',
      VIEW_24,
      { note: 'N.T.S.', ratio: 12 },
      [24, null],
    ],
    ['an untitled view with dimensions', VIEW_24, { ratio: 12 }, [24, 12]],
    [
      'an untitled view with the only dimensions',
      { note: NOTE_24 },
      { ratio: 12 },
      [24, 12],
    ],
    [
      'an untitled view with one dimension',
      VIEW_24,
      { ratio: 12, inches: [30] },
      [24, 'ambiguous'],
    ],
    [
      'a view whose note is a mistake',
      VIEW_24,
      { note: NOTE_24, ratio: 12 },
      [24, 12],
    ],
  ])(
    'gives each its own scale for %s',
    async (name, left, right, expectedRatios) => {
      expect(
        getRatios(adoptFirstNote(await analyzeViews(left, right))),
      ).toEqual(expectedRatios);
    },
  );

  test('makes no regions when all views share a scale', async () => {
    expect(
      adoptFirstNote(await analyzeViews(VIEW_24, VIEW_24)).regions,
    ).toEqual([]);
  });

  test('leaves the space between views undecided', async () => {
    const sheetScale = adoptFirstNote(await analyzeViews(VIEW_24, VIEW_12));

    expect(getRatioAt(sheetScale, [550, 250])).toBe('ambiguous');
  });

  test('gives a framed view its whole frame', async () => {
    const frames = [
      '20 20 1184 752 re S',
      drawLine(600, 20, 600, 772),
      drawLine(20, 150, 1204, 150),
      drawLine(20, 180, 1204, 180),
    ];
    const analysis = await analyzeViews(
      { note: NOTE_24 },
      { note: NOTE_12 },
      frames,
    );

    expect(
      getRatios(adoptFirstNote(analysis), [
        [590, 760],
        [610, 760],
      ]),
    ).toEqual([24, 12]);
  });

  test('gives a title to the view above it although the view below is nearer', async () => {
    const analysis = await analyzeContent([
      drawView([100, 100], { note: NOTE_24 }),
      drawView([100, 310], { note: NOTE_12 }),
    ]);

    expect(
      getRatios(adoptFirstNote(analysis), [
        [200, 200],
        [200, 400],
      ]),
    ).toEqual([24, 12]);
  });

  test('reads titles that stand above their views', async () => {
    const titles = [
      buildTextContent(NOTE_24, [100, 380]),
      buildTextContent(NOTE_12, [700, 380]),
    ];

    expect(
      getRatios(adoptFirstNote(await analyzeViews({}, {}, titles))),
    ).toEqual([24, 12]);
  });

  test('reads a drawing that lies sideways on the page', async () => {
    const content = placeContent(
      [792, 0],
      drawViews({ note: NOTE_24 }, { note: NOTE_12 }),
      90,
    );
    const analysis = await analyzeContent(content, {
      mediaBox: [0, 0, 792, 1224],
    });

    expect(
      getRatios(adoptFirstNote(analysis), [
        [572, 380],
        [572, 980],
      ]),
    ).toEqual([24, 12]);
  });

  test('is ambiguous in touching views that no dimension distinguishes', async () => {
    const analysis = await analyzeViews(
      { note: NOTE_24 },
      { note: NOTE_12 },
      drawLine(400, 200, 700, 200),
    );

    expect(getRatios(adoptFirstNote(analysis))).toEqual([
      'ambiguous',
      'ambiguous',
    ]);
  });

  test('separates an untitled touching view by its dimensions', async () => {
    const analysis = await analyzeViews(
      VIEW_24,
      { ratio: 12 },
      drawLine(400, 200, 700, 200),
    );

    expect(
      getRatios(adoptFirstNote(analysis), [
        [150, 350],
        [750, 350],
        RIGHT_POINT,
      ]),
    ).toEqual([24, 12, 'ambiguous']);
  });

  test('does not give a view to the note of a scale bar', async () => {
    const scaleBar = ['0', '5', '10m'].map((text, index) =>
      buildTextContent(text, [300 + index * 40, 175]),
    );
    const analysis = await analyzeViews(
      { note: '1:100' },
      {},
      scaleBar,
      buildTextContent('SCALE 1:200', [300, 155]),
    );

    expect([
      analysis.proposal,
      getRatioAt(adoptFirstNote(analysis), LEFT_POINT),
    ]).toEqual([null, 100]);
  });

  test('does not resize confirmed notes to fit a larger untitled view', async () => {
    const untitledView = drawView([100, 500], {
      ratio: 48,
      inches: [24, 30, 36, 42, 48],
    });
    const analysis = await analyzeViews(
      VIEW_24,
      { note: NOTE_12 },
      untitledView,
      drawTitleBlock(NOTE_24),
    );

    expect(
      getRatios(adoptFirstNote(analysis), [
        LEFT_POINT,
        RIGHT_POINT,
        [380, 520],
      ]),
    ).toEqual([24, 12, 48]);
  });

  test('is ambiguous in a view whose two dimensions contradict a note that holds elsewhere', async () => {
    const analysis = await analyzeViews(VIEW_24, {
      note: NOTE_24,
      ratio: 12,
      inches: [12, 30],
    });

    expect(getRatios(adoptFirstNote(analysis))).toEqual([24, 'ambiguous']);
  });

  test('is ambiguous where a proven CAD viewport contradicts an unverified note', async () => {
    const scale = createScale({ source: 'calibrated', ratio: 24, unit: 'in' });
    const analysis = await analyzeContent(
      drawViews(VIEW_24, { note: NOTE_12 }),
      {
        desktopViewports: [{ rect: [50, 100, 1100, 700], scale }],
      },
    );

    expect(getRatios(adoptFirstNote(analysis))).toEqual([24, 'ambiguous']);
  });

  test('finds a frame in a corner of the border', async () => {
    const frames = ['20 20 1184 752 re S', '650 20 m 650 500 l 1204 500 l S'];
    const analysis = await analyzeViews(
      { note: NOTE_24 },
      { note: NOTE_12 },
      frames,
    );

    expect(getRatioAt(adoptFirstNote(analysis), [1190, 490])).toBe(12);
  });

  test('keeps the scale to its view when the title block says NTS', async () => {
    const analysis = await analyzeViews(
      VIEW_24,
      {},
      drawTitleBlock('SCALE: NTS'),
    );

    expect(getRatios(adoptFirstNote(analysis))).toEqual([24, 'ambiguous']);
  });

  test.each([
    ['carries the correction of a reduced sheet to', 0.46, [52.174, 26.087]],
    [
      'is ambiguous, if a mistaken note would explain the reduction, in',
      0.5,
      [48, 'ambiguous'],
    ],
  ])('%s a view without dimensions', async (name, factor, expectedRatios) => {
    const content = transformContent(
      [factor, 0, 0, factor, 0, 0],
      drawViews(VIEW_24, { note: NOTE_12 }),
    );
    const analysis = await analyzeContent(content, {
      mediaBox: [0, 0, 612, 396],
    });
    const points = [LEFT_POINT, RIGHT_POINT].map(point =>
      point.map(value => value * factor),
    );

    expect(getRatios(adoptFirstNote(analysis), points)).toEqual(expectedRatios);
  });
});

test('no arrangement of views is measured at a wrong scale after one tap', async () => {
  const origins = [
    [100, 100],
    [700, 100],
    [100, 480],
    [700, 480],
  ];
  const viewArbitrary = fc.record({
    ratio: fc.constantFrom(15, 20, 25, 50),
    evidence: fc.constantFrom(
      { hasNote: true, inches: [] },
      { hasNote: true, inches: [12, 18, 30] },
      { hasNote: false, inches: [12, 18, 30] },
      { hasNote: false, inches: [18, 30] },
      { hasNote: false, inches: [36] },
    ),
  });
  const property = fc.asyncProperty(
    fc.array(viewArbitrary, { minLength: 2, maxLength: 4 }),
    async views => {
      const { layout } = await analyzeContent(
        views.map(({ ratio, evidence: { hasNote, inches } }, index) =>
          drawView(origins[index], {
            ratio,
            inches,
            note: hasNote && `SCALE 1:${ratio}`,
          }),
        ),
      );
      views.forEach(({ ratio }, index) => {
        const [x, y] = origins[index];
        expect([ratio, 'ambiguous', 'uncalibrated']).toContain(
          getRatioAt(layout, [x + 150, y + 75]),
        );
      });
    },
  );

  await fc.assert(property, { seed: 16, numRuns: 100 });
});

test.each([
  ['the same note', NOTE_24],
  ['another note', NOTE_12],
])(
  'a view with %s, which its only dimension contradicts, is ambiguous',
  async (name, note) => {
    const analysis = await analyzeViews(VIEW_24, {
      note,
      ratio: 8,
      inches: [30],
    });

    expect(getRatios(adoptFirstNote(analysis))).toEqual([24, 'ambiguous']);
  },
);

describe('a view without note or dimensions in a desktop viewport at another scale', () => {
  const createViewport = (rect, ratio) => ({
    rect,
    scale: createScale({ source: 'calibrated', ratio, unit: 'in' }),
  });
  const detailViewport = createViewport([680, 180, 1020, 370], 4);

  test.each([
    [
      "takes that scale beside the main view's viewport",
      [80, 150, 420, 400],
      24,
      [24, 4],
    ],
    ['takes that scale inside a page scale', [0, 0, 1224, 792], 24, [24, 4]],
    [
      "ignores a viewport that overlaps the main view's",
      [80, 150, 800, 400],
      24,
      [24, 24],
    ],
    [
      "ignores viewports of which none has the sheet's scale",
      [80, 150, 420, 400],
      96,
      [24, 24],
    ],
  ])('%s', async (name, mainRect, mainRatio, expectedRatios) => {
    const { proposal } = await analyzeContent(drawViews(VIEW_24, {}), {
      desktopViewports: [createViewport(mainRect, mainRatio), detailViewport],
    });

    expect(getRatios(proposal.sheetScale)).toEqual(expectedRatios);
  });
});

describe('adopting a note', () => {
  test('keeps a region that the user drew', async () => {
    const analysis = await analyzeViews(VIEW_24, {});
    const sheetScale = addRegion(undefined, {
      rect: [680, 180, 1020, 370],
      scale: NOT_TO_SCALE,
    });
    const adoptedSheetScale = adoptFirstNote(analysis);

    expect(
      getRatios(keepUserRegions({ analysis, sheetScale, adoptedSheetScale })),
    ).toEqual([24, null]);
  });

  test('again adds no regions', async () => {
    const analysis = await analyzeViews(VIEW_24, VIEW_12);
    const sheetScale = adoptFirstNote(analysis);

    expect(
      keepUserRegions({ analysis, sheetScale, adoptedSheetScale: sheetScale })
        .regions,
    ).toHaveLength(2);
  });
});
