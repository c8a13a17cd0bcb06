import { PDFHexString } from '@cantoo/pdf-lib';
import { resolvePrintedLength } from '../../src/scale/printed-length.js';
import { createScale } from '../../src/scale/scale.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';
import {
  analyzeContent,
  drawCenteredText,
  drawChain,
  drawDimension,
  drawEnds,
  drawLine,
  placeContent,
  TERMINATORS,
} from '../../test-utils/scale-fixtures.js';

// At this scale one inch is 6 pt.
const NOTE = buildTextContent(`SCALE: 1" = 1'-0"`, [300, 200]);

const analyzeDrawing = (content, angleDegrees) =>
  analyzeContent([
    NOTE,
    placeContent([300, 300], content.flat(), angleDegrees),
  ]);

const roundPoint = point => point.map(value => Number(value.toFixed(1)));

const listSpans = ({ printedDimensions }) =>
  printedDimensions.map(({ text, start, end }) => [
    text,
    ...[start, end].map(roundPoint).sort((a, b) => a[0] - b[0] || a[1] - b[1]),
  ]);

const createSpan = (text, startX, endX) => [text, [startX, 300], [endX, 300]];

describe('spans', () => {
  test.each(Object.keys(TERMINATORS))(
    'finds a span that ends in a %s',
    async name => {
      const analysis = await analyzeDrawing(
        drawDimension('24"', 144, TERMINATORS[name]),
      );

      expect(listSpans(analysis)).toEqual([createSpan('24"', 300, 444)]);
      expect(analysis.claims[0].dimensionCount).toBe(1);
    },
  );

  test.each([
    [30, [424.7, 372]],
    [45, [401.8, 401.8]],
    [90, [300, 444]],
  ])('finds a span at %d degrees', async (angleDegrees, expectedEnd) => {
    const analysis = await analyzeDrawing(
      drawDimension('24"', 144),
      angleDegrees,
    );

    expect(listSpans(analysis)).toEqual([['24"', [300, 300], expectedEnd]]);
  });

  test('keeps the drawn span of an overridden dimension', async () => {
    const analysis = await analyzeDrawing(
      drawChain([
        ['36"', 144],
        ['12"', 72],
      ]),
    );

    expect(listSpans(analysis)).toEqual([
      createSpan('36"', 300, 444),
      createSpan('12"', 444, 516),
    ]);
  });

  test('reports the far ends of the witness lines', async () => {
    const analysis = await analyzeDrawing(drawDimension('24"', 144));

    expect(analysis.printedDimensions[0].witnessPoints).toEqual([
      [300, 270],
      [444, 270],
    ]);
  });

  test('finds a short span whose line stops at the arrowheads', async () => {
    const analysis = await analyzeDrawing([
      drawEnds(36, TERMINATORS['filled arrow']),
      drawLine(8, 0, 28, 0),
      drawCenteredText('6"', 18, 3),
    ]);

    expect(listSpans(analysis)).toEqual([createSpan('6"', 300, 336)]);
  });

  test('finds horizontal text in a gap of a vertical line', async () => {
    const brokenLine = [
      ...drawEnds(144),
      drawLine(0, 0, 64, 0),
      drawLine(80, 0, 144, 0),
    ];
    const analysis = await analyzeDrawing([
      placeContent([0, 0], brokenLine, 90),
      drawCenteredText('25"', 0, 68),
    ]);

    expect(listSpans(analysis)).toEqual([['25"', [300, 300], [300, 444]]]);
  });

  test('gives text beside a short span of a chain to that span', async () => {
    const analysis = await analyzeDrawing([
      drawChain([
        ['', 4.5],
        ['24"', 144],
      ]),
      drawCenteredText('3/4"', 22, 3),
    ]);

    expect(listSpans(analysis)).toContainEqual(createSpan('3/4"', 300, 304.5));
  });

  test('finds a span between arrowheads that stand outside it', async () => {
    const outsideArrow = placeContent(
      [0, 0],
      [TERMINATORS['filled arrow'], drawLine(0, 0, 16, 0)],
      180,
    );
    const analysis = await analyzeDrawing([
      drawEnds(12, outsideArrow),
      drawCenteredText('2"', 36, -3.5),
    ]);

    expect(listSpans(analysis)).toEqual([createSpan('2"', 300, 312)]);
  });

  test('does not split a span at hatching that crosses it', async () => {
    const hatching = [20, 26, 32, 38].map(x => drawLine(x - 3, -3, x + 3, 3));
    const analysis = await analyzeDrawing([
      drawDimension('24"', 144),
      hatching,
    ]);

    expect(listSpans(analysis)).toEqual([createSpan('24"', 300, 444)]);
  });

  test('takes the edge under a label without terminators if the scale confirms it', async () => {
    const analysis = await analyzeDrawing([
      '0 -90 144 90 re S',
      drawCenteredText('24"', 72, 3),
    ]);

    expect(listSpans(analysis)).toEqual([createSpan('24"', 300, 444)]);
  });

  test('does not confirm a long value on a span shorter than the tolerance', async () => {
    const analysis = await analyzeDrawing([
      [drawLine(-10, 0, 40, 0), drawLine(0, -30, 0, 4), TERMINATORS.tick],
      [drawLine(0.5, -30, 0.5, 4), placeContent([0.5, 0], TERMINATORS.tick)],
      buildTextContent('48"', [8, 2], { fontSize: 5 }),
    ]);

    expect(analysis.printedDimensions).toEqual([]);
  });

  test('keeps the value of a label whose span is unclear', async () => {
    const analysis = await analyzeDrawing([
      '0 -90 144 90 re S',
      drawCenteredText('10" VIF', 72, 3),
    ]);

    expect(analysis).toMatchObject({
      printedDimensions: [],
      unclearDimensions: [{ printedLengthMm: 254, tags: ['VIF'] }],
    });
  });
});

describe('labels', () => {
  const drawSmallText = (text, x, y) =>
    buildTextContent(text, [x, y], { fontSize: 7 });

  test.each([
    [
      'stacked',
      [
        drawSmallText('11', 68, 9.5),
        drawSmallText('16', 68, 2),
        drawLine(68, 8, 76, 8),
      ],
    ],
    [
      'diagonal',
      [
        drawSmallText('11', 67, 7),
        buildTextContent('/', [74, 4]),
        drawSmallText('16', 76, 3),
      ],
    ],
  ])('reads a %s fraction', async (name, fraction) => {
    const analysis = await analyzeDrawing([
      drawDimension('', 136.125),
      buildTextContent('22', [56, 4]),
      fraction,
    ]);

    expect(analysis.printedDimensions).toMatchObject([
      { text: '22 11/16', printedLengthMm: expect.closeTo(576.2625, 6) },
    ]);
  });

  test('keeps a mixed number together across a wide space', async () => {
    const analysis = await analyzeDrawing([
      buildTextContent('2', [0, 0]),
      buildTextContent('1/2"', [20, 0]),
    ]);

    expect(analysis.unclearDimensions).toMatchObject([
      { printedLengthMm: 63.5 },
    ]);
  });

  test('reads a tag under the dimension line', async () => {
    const analysis = await analyzeDrawing([
      drawDimension('24"', 144),
      drawCenteredText('V.I.F.', 72, -11),
    ]);

    expect(analysis.printedDimensions).toMatchObject([{ tags: ['VIF'] }]);
  });

  test('reports text that is printed twice once', async () => {
    const analysis = await analyzeDrawing([
      drawDimension('24"', 144),
      drawDimension('24"', 144),
    ]);

    expect([
      ...analysis.printedDimensions,
      ...analysis.unclearDimensions,
    ]).toHaveLength(1);
  });

  test('reads a label from an AutoCAD SHX comment', async () => {
    const comment = {
      Subtype: 'Square',
      T: PDFHexString.fromText('AutoCAD SHX Text'),
      Contents: PDFHexString.fromText(`2'-0"`),
      Rect: [358, 302, 386, 312],
    };
    const analysis = await analyzeContent(
      placeContent([300, 300], drawDimension('', 144)),
      {
        annotations: [comment],
      },
    );

    expect(listSpans(analysis)).toEqual([createSpan(`2'-0"`, 300, 444)]);
  });

  test('ignores a room number on a sheet whose dimensions have units', async () => {
    const analysis = await analyzeDrawing([
      drawDimension('24"', 144),
      drawCenteredText('104', 72, 80),
    ]);

    expect(analysis.unclearDimensions).toEqual([]);
  });
});

test.each([
  [60, 1524],
  [60 / 25.4, 60],
  [600 / 25.4, 600],
])('a bare 60 on a one-inch span at ratio %d is %d mm', (ratio, expectedMm) => {
  const scale = createScale({ source: 'calibrated', ratio, unit: 'in' });
  const dimension = { bareNumber: 60, printedLengthMm: 1524 };

  expect(
    resolvePrintedLength(dimension, {
      scale,
      points: [
        [0, 0],
        [72, 0],
      ],
    }),
  ).toBe(expectedMm);
});

test('an overridden bare number keeps the unit of its sheet', async () => {
  // 61 cm would fit the 24 inch span.
  const analysis = await analyzeDrawing(
    drawChain([
      ['61', 144],
      ['12', 72],
      ['15', 90],
    ]),
  );
  const [dimension] = analysis.printedDimensions;
  const points = [dimension.start, dimension.end];

  expect(
    resolvePrintedLength(dimension, { scale: analysis.layout.scale, points }),
  ).toBeCloseTo(1549.4, 6);
});
