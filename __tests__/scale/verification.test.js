import { adoptClaim, adoptNote } from '../../src/scale/adopt-scale.js';
import { createScale } from '../../src/scale/scale.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';
import {
  analyzeContent,
  drawCenteredText,
  drawChain,
  drawView,
  getRatioAt,
  placeContent,
  transformContent,
} from '../../test-utils/scale-fixtures.js';

const NOTE_16 = `SCALE: 3/4" = 1'-0"`;

const analyzeView = (view, options) =>
  analyzeContent(drawView([100, 100], view), options);

const analyzeChain = (links, { note = '', ...options } = {}) =>
  analyzeContent(
    [
      placeContent([100, 300], drawChain(links)),
      buildTextContent(note, [100, 200]),
    ],
    options,
  );

const analyzeResizedView = factor =>
  analyzeContent(
    transformContent(
      [factor, 0, 0, factor, 0, 0],
      drawView([50, 100], { note: NOTE_16, ratio: 16, inches: [48, 60, 104] }),
    ),
  );

const getProposedRatio = ({ proposal }) =>
  getRatioAt(proposal?.sheetScale, [150, 150]);

describe('a note', () => {
  test('is adopted exactly when the spans miss it by plot rounding', async () => {
    const analysis = await analyzeChain(
      [
        ['12"', 54.1],
        ['24"', 108.12],
        ['36"', 162.1],
      ],
      { note: NOTE_16 },
    );

    expect(analysis.claims).toMatchObject([
      {
        label: `3/4" = 1'-0"`,
        verdict: 'confirmed',
        dimensionCount: 3,
        scale: { ratio: 16, source: 'note' },
      },
    ]);
  });

  test.each([
    [1.001, 15.984, 100.1],
    [0.98, 16.327, 98],
    [0.5, 32, 50],
    [0.46, 34.783, 46],
  ])(
    'is corrected on a sheet printed at factor %d',
    async (factor, expectedRatio, expectedPercent) => {
      const analysis = await analyzeResizedView(factor);

      expect(
        getRatioAt(adoptNote(analysis, analysis.notes[0]), [150, 150]),
      ).toBe(expectedRatio);
      expect(analysis.proposal).toMatchObject({
        printPercent: expectedPercent,
        dimensionCount: 3,
      });
    },
  );

  test('is not corrected by an overridden dimension', async () => {
    const analysis = await analyzeChain(
      [
        ['12"', 54],
        ['24"', 108],
        ['97"', 432],
      ],
      { note: NOTE_16 },
    );

    expect(analysis.claims).toMatchObject([
      { verdict: 'confirmed', dimensionCount: 2, scale: { ratio: 16 } },
    ]);
  });

  test('is contradicted, and not corrected, by one repeated value', async () => {
    const analysis = await analyzeView({
      note: NOTE_16,
      ratio: 32,
      inches: [24, 24, 24, 24],
    });

    expect(analysis).toMatchObject({
      proposal: null,
      claims: [{ verdict: 'contradicted' }],
    });
  });

  test('is proposed as unverified on a sheet without dimensions', async () => {
    const analysis = await analyzeView({ note: NOTE_16 });

    expect([analysis.claims[0].verdict, getProposedRatio(analysis)]).toEqual([
      'unverified',
      16,
    ]);
  });

  test('is read from a value under a separate label', async () => {
    const analysis = await analyzeContent([
      buildTextContent('SCALE', [900, 60], { fontSize: 7 }),
      buildTextContent('SHEET', [970, 60], { fontSize: 7 }),
      buildTextContent('1 / 3', [970, 44]),
      buildTextContent('1 / 15', [900, 44]),
    ]);

    expect(analysis.notes).toMatchObject([{ ratio: 15 }]);
  });

  test('with two paper sizes uses the size of the page', async () => {
    const analysis = await analyzeView(
      { note: '1:200 AT A1 SHEET | 1:400 AT A3 SHEET' },
      { mediaBox: [0, 0, 1191, 842] },
    );

    expect(getProposedRatio(analysis)).toBe(400);
  });

  test('for other paper is converted and not proposed', async () => {
    const analysis = await analyzeView({
      note: `1/4" = 1'-0" (PRINTED ON 22X34)`,
    });

    expect(analysis).toMatchObject({
      proposal: null,
      claims: [
        {
          verdict: 'other-paper',
          paperSize: '22X34',
          scale: { ratio: expect.closeTo(96, 6) },
        },
      ],
    });
  });

  test('takes UserUnit into account', async () => {
    const analysis = await analyzeView(
      { note: NOTE_16, ratio: 32 },
      { userUnit: 2 },
    );

    expect(analysis.claims).toMatchObject([
      {
        verdict: 'confirmed',
        scale: { ratio: 16, mmPerPoint: expect.closeTo(11.2889, 4) },
      },
    ]);
  });
});

describe('with no note', () => {
  test('the dimensions propose a Calibrated scale', async () => {
    const analysis = await analyzeView({ ratio: 12.984 });

    expect(analysis.proposal.sheetScale.scale).toMatchObject({
      source: 'calibrated',
      ratio: expect.closeTo(12.984, 3),
      dimensionCount: 3,
    });
  });

  test('two distinct values propose nothing', async () => {
    const analysis = await analyzeView({ ratio: 12, inches: [12, 12, 18] });

    expect(analysis).toMatchObject({ proposal: null, claims: [] });
  });

  test('a ratio that most dimensions miss is not proposed', async () => {
    const spansPt = [60, 66, 72, 150, 30, 200, 120];
    const analysis = await analyzeChain(
      spansPt.map((spanPt, index) => [`${10 + index}"`, spanPt]),
    );

    expect(analysis.proposal).toBeNull();
  });

  test('numbers in boxes propose nothing', async () => {
    const boxes = [101, 102, 103, 104, 105].map((number, index) =>
      placeContent(
        [100 + index * 120, 300],
        ['0 0 40 14 re S', drawCenteredText(`${number}`, 20, 3)],
      ),
    );

    expect(await analyzeContent(boxes)).toMatchObject({
      proposal: null,
      printedDimensions: [],
    });
  });
});

describe('bare numbers', () => {
  const createLinks = pointsPerUnit =>
    [300, 450, 600].map(value => [`${value}`, value * pointsPerUnit]);

  test.each([
    ['mm', 72 / 25.4 / 20],
    ['cm', 72 / 2.54 / 200],
  ])(
    'are read as %s where the note says so',
    async (bareUnit, pointsPerUnit) => {
      const note = bareUnit === 'mm' ? '1:20' : '1:200';
      const analysis = await analyzeChain(createLinks(pointsPerUnit), { note });

      expect(analysis.claims).toMatchObject([
        { verdict: 'confirmed', bareUnit },
      ]);
    },
  );

  test('stay millimetres on a reduced metric sheet', async () => {
    const analysis = await analyzeChain(createLinks(72 / 25.4 / 20), {
      note: '1:10',
    });

    expect(analysis.proposal.printPercent).toBe(50);
  });

  test.each(['in', 'mm'])(
    'follow the unit setting %s when nothing else decides',
    async unit => {
      const analysis = await analyzeChain(createLinks(0.331), { unit });

      expect(analysis.claims).toMatchObject([{ bareUnit: unit }]);
    },
  );
});

describe('a desktop viewport', () => {
  const PAGE_RECT = [0, 0, 1224, 792];
  const VIEW_RECT = [80, 80, 500, 400];
  const analyzeViewport = (rect, ratio, view = {}) =>
    analyzeView(view, {
      desktopViewports: [
        {
          rect,
          scale: createScale({ source: 'calibrated', ratio, unit: 'in' }),
        },
      ],
    });

  test('that covers the page is proposed', async () => {
    expect(getProposedRatio(await analyzeViewport(PAGE_RECT, 48))).toBe(48);
  });

  test('at 1:1 is not offered', async () => {
    expect((await analyzeViewport(PAGE_RECT, 1)).claims).toEqual([]);
  });

  test('loses to the printed dimensions', async () => {
    const analysis = await analyzeViewport(PAGE_RECT, 48, { ratio: 12 });

    expect([getProposedRatio(analysis), analysis.claims[1].verdict]).toEqual([
      12,
      'contradicted',
    ]);
  });

  test('over part of the page is not proposed without a dimension', async () => {
    expect((await analyzeViewport(VIEW_RECT, 48)).proposal).toBeNull();
  });

  test('applies only inside its rectangle', async () => {
    const analysis = await analyzeViewport(VIEW_RECT, 48);
    const sheetScale = adoptClaim(analysis, analysis.claims[0]);

    expect([
      getRatioAt(sheetScale, [150, 150]),
      getRatioAt(sheetScale, [900, 150]),
    ]).toEqual([48, 'ambiguous']);
  });
});

test('an aborted analysis rejects with ABORTED', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    analyzeView({ ratio: 12 }, { signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'ABORTED' });
});
