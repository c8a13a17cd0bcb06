import { generateSampleSet } from '../../dev/sample-set/sample-set.js';
import { readLinework } from '../../src/linework/read-linework.js';
import { analyzeSheet } from '../../src/scale/analyze-sheet.js';
import { openPdfBytes } from '../../test-utils/pdf-syntax.js';

let pdfFile;

beforeAll(async () => {
  pdfFile = await openPdfBytes(await generateSampleSet());
});

test.each([
  ['plan', 0, [48]],
  ['elevation', 1, [16, 12, 12, null]],
  ['metric', 2, [20]],
  ['scanned', 3, []],
])(
  'proposes the scales of the %s sheet',
  async (name, pageIndex, expectedRatios) => {
    const page = await pdfFile.getPage(pageIndex);
    const linework = await readLinework({ pdfFile, page });

    const { proposal } = await analyzeSheet({
      linework,
      page,
      units: { unit: 'ft-in' },
    });

    const { scale, regions = [] } = proposal?.sheetScale ?? {};
    const scales = scale ? [scale] : regions.map(region => region.scale);
    expect(scales.map(({ ratio }) => ratio)).toEqual(expectedRatios);
  },
);
