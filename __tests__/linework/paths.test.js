import { PDFHexString } from '@cantoo/pdf-lib';
import { getDistance, getMidpoint } from '../../src/geometry/point.js';
import { FILLED_FLAG, STROKED_FLAG } from '../../src/linework/segment-flags.js';
import {
  readFixtureLinework,
  readFixtureSegments,
} from '../../test-utils/linework-fixtures.js';
import { createForm } from '../../test-utils/pdf-fixtures.js';

const LINE_CONTENT = '10 20 m 30 40 l S';
const LINE = [10, 20, 30, 40];

describe('syntax', () => {
  test.each([
    [
      'signs and bare decimal points',
      '+10. 20.0 m 1 0 0 1 -.5 0 cm 30.5 040 l S',
    ],
    ['a doubled minus sign', '1 0 0 1 --10 0 cm 20 20 m 40 40 l S'],
    ['operators that touch their neighbours', '10 20m30 40l S'],
    ['every kind of whitespace', '10\t20\rm\f30\u000040\r\nl S'],
    ['a comment', '10 20 m % 5 5 l (\n30 40 l S'],
    [
      'operators inside a string',
      `/Span <</Alt (0 0 m (9) 9 l S \\))>> BDC ${LINE_CONTENT} EMC`,
    ],
    [
      'keywords in a dictionary',
      `/Tag <</A true /B null /C [1 2]>> BDC ${LINE_CONTENT} EMC`,
    ],
    ['an unknown operator', `1 2 xyz ${LINE_CONTENT}`],
    ['an operator with too few operands', '10 20 m 5 l 30 40 l S'],
    ['an operator with too many operands', '10 20 m 5 30 40 l S'],
    ['an unbalanced Q', `Q Q ${LINE_CONTENT}`],
    ['an unterminated string', `${LINE_CONTENT} (1 1 m 2 2 l S`],
    ['a path split over streams', { content: ['10 20 m 30', '40 l', 'S'] }],
  ])('reads a line despite %s', async (_, page) => {
    expect(await readFixtureSegments(page)).toEqual([LINE]);
  });

  test.each([
    [
      'unfiltered data that spells EI',
      '/W 20 /H 1 /BPC 8 /CS /G',
      ' EI 1 1 m 9 9 l S   ',
    ],
    [
      'unabbreviated keys',
      '/Width 6 /Height 1 /BitsPerComponent 8 /ColorSpace /DeviceRGB',
      ' EI 1 1 m 9 9 l S ',
    ],
    [
      'filtered data that spells EI',
      '/W 9 /H 9 /BPC 8 /CS /G /F /DCT',
      '\xff EI \x80(\x81',
    ],
  ])('skips an inline image with %s', async (_, header, data) => {
    const content = `BI ${header} ID ${data}\nEI ${LINE_CONTENT}`;

    expect(await readFixtureSegments(content)).toEqual([LINE]);
  });

  test('reads a page without contents as empty', async () => {
    expect(
      await readFixtureSegments({ entries: { Contents: undefined } }),
    ).toEqual([]);
  });
});

describe('geometry', () => {
  test('applies nested transformations and restores them', async () => {
    const content = `q 2 0 0 2 100 0 cm 0 1 -1 0 0 0 cm ${LINE_CONTENT} Q ${LINE_CONTENT}`;

    expect(await readFixtureSegments(content)).toEqual([
      [60, 20, 20, 60],
      LINE,
    ]);
  });

  test('keeps default user space on a rotated page with a UserUnit and an offset origin', async () => {
    const page = {
      content: LINE_CONTENT,
      mediaBox: [-300, -200, 300, 200],
      rotation: 90,
      userUnit: 2,
    };

    expect(await readFixtureSegments(page)).toEqual([LINE]);
  });

  test('reads a rectangle as four sides', async () => {
    expect(await readFixtureSegments('10 10 30 20 re S')).toEqual([
      [10, 10, 40, 10],
      [40, 10, 40, 30],
      [40, 30, 10, 30],
      [10, 30, 10, 10],
    ]);
  });

  test('closes each subpath of a fill', async () => {
    const segments = await readFixtureSegments(
      '1 1 m 5 1 l 5 5 l 11 1 m 15 1 l 15 5 l f',
    );

    expect([segments[2], segments[5]]).toEqual([
      [5, 5, 1, 1],
      [15, 5, 11, 1],
    ]);
  });

  test('gives each subpath its own id', async () => {
    const { pathIds } = await readFixtureLinework(
      '1 1 m 5 1 l 5 5 l 9 9 m 9 20 l S',
    );

    expect(Array.from(pathIds, id => id - pathIds[0])).toEqual([0, 0, 1]);
  });

  test('scales the line width to user space', async () => {
    const { lineWidths } = await readFixtureLinework(
      `0.25 0 0 0.25 0 0 cm 6 w ${LINE_CONTENT}`,
    );

    expect(lineWidths[0]).toBe(1.5);
  });

  test('reads a straight curve as one line', async () => {
    expect(await readFixtureSegments('10 20 m 10 20 30 40 30 40 c S')).toEqual([
      LINE,
    ]);
  });

  test('keeps the chords of a curve within 0.05 pt of it', async () => {
    const segments = await readFixtureSegments(
      '100 0 m 100 55.228 55.228 100 0 100 c S',
    );

    const errors = segments.map(([x1, y1, x2, y2]) =>
      Math.abs(getDistance([0, 0], getMidpoint([x1, y1], [x2, y2])) - 100),
    );
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  test.each([
    ['50 90 90 10 v', '10 10 50 90 90 10 c'],
    ['50 90 90 10 y', '50 90 90 10 90 10 c'],
  ])('reads "%s" as "%s"', async (shortForm, longForm) => {
    expect(await readFixtureSegments(`10 10 m ${shortForm} S`)).toEqual(
      await readFixtureSegments(`10 10 m ${longForm} S`),
    );
  });
});

describe('paint', () => {
  const resources = {
    ExtGState: { Clear: { CA: 0, ca: 0 } },
    ColorSpace: {
      Spot: ['Separation', 'Black', 'DeviceGray', {}],
      NoInk: ['Separation', 'None', 'DeviceGray', {}],
      Palette: ['Indexed', 'DeviceRGB', 1, PDFHexString.of('FFFFFF000000')],
    },
  };

  test.each([
    ['', 'S', STROKED_FLAG],
    ['', 'f', FILLED_FLAG],
    ['', 'B', STROKED_FLAG | FILLED_FLAG],
    ['1 g', 'B', STROKED_FLAG],
    ['/Spot CS 1 SCN', 'S', STROKED_FLAG],
    ['/Palette CS 1 SC', 'S', STROKED_FLAG],
  ])(
    'flags a path painted with "%s %s"',
    async (color, operator, expectedFlags) => {
      const content = `${color} 10 10 5 5 re ${operator}`;

      const { flags } = await readFixtureLinework({ content, resources });

      expect(flags[0]).toBe(expectedFlags);
    },
  );

  test.each([
    ['', 'n'],
    ['1 G', 'S'],
    ['1 1 1 rg', 'f'],
    ['0 0 0 0 K', 'S'],
    ['/Clear gs', 'B'],
    ['/Spot CS 0 SCN', 'S'],
    ['/NoInk CS 1 SCN', 'S'],
    ['/Palette CS 0 SC', 'S'],
  ])('omits a path painted with "%s %s"', async (color, operator) => {
    const content = `${color} 10 10 5 5 re ${operator}`;

    expect(await readFixtureSegments({ content, resources })).toEqual([]);
  });

  test('keeps a white line on a dark background', async () => {
    expect(
      await readFixtureSegments(`0 0 200 200 re f 1 G ${LINE_CONTENT}`),
    ).toContainEqual(LINE);
  });

  test.each([
    ['one path', ''],
    ['two paths of one colour', 'b 0 g'],
  ])('omits the seam between fill triangles in %s', async (_, separator) => {
    const content = `10 10 m 90 10 l 10 20 l h ${separator} 90 10 m 10 20 l 90 20 l h b`;

    expect(await readFixtureSegments(content)).toEqual([
      [10, 10, 90, 10],
      [10, 20, 10, 10],
      [10, 20, 90, 20],
      [90, 20, 90, 10],
    ]);
  });

  test.each([
    ['of two colours', 'f 0.5 g 90 10 m 10 20 l 90 20 l f'],
    ['with a contrasting outline', '90 10 m 10 20 l 90 20 l 0.5 g b'],
    ['that coincide', '10 10 m 10 20 l 90 10 l f'],
  ])('keeps the shared edge of triangles %s', async (_, rest) => {
    const segments = await readFixtureSegments(
      `10 10 m 90 10 l 10 20 l h ${rest}`,
    );

    expect(segments).toContainEqual([90, 10, 10, 20]);
  });
});

describe('forms', () => {
  const createPage = (content, form) => ({
    content,
    resources: { XObject: { Form: form } },
  });

  test('composes the matrices of nested forms, each with its own resources', async () => {
    const inner = createForm(LINE_CONTENT, { Matrix: [2, 0, 0, 2, 0, 0] });
    const outer = createForm('/Form Do', {
      Matrix: [1, 0, 0, 1, 100, 0],
      Resources: { XObject: { Form: inner } },
    });

    expect(await readFixtureSegments(createPage('/Form Do', outer))).toEqual([
      [120, 40, 160, 80],
    ]);
  });

  test('paints a form at each call', async () => {
    const page = createPage(
      '/Form Do 1 0 0 1 5 0 cm /Form Do',
      createForm(LINE_CONTENT),
    );

    expect(await readFixtureSegments(page)).toEqual([LINE, [15, 20, 35, 40]]);
  });

  test('keeps the graphics state of a form from its caller', async () => {
    const page = createPage(
      `/Form Do ${LINE_CONTENT}`,
      createForm('Q 1 G 2 0 0 2 0 0 cm q'),
    );

    expect(await readFixtureSegments(page)).toEqual([LINE]);
  });

  test('clips a form to its BBox', async () => {
    const page = createPage(
      '/Form Do',
      createForm(LINE_CONTENT, { BBox: [0, 0, 20, 99] }),
    );

    expect(await readFixtureSegments(page)).toEqual([[10, 20, 20, 30]]);
  });

  test('ignores missing resources', async () => {
    const content = `/X Do /X gs /X CS /OC /X BDC BT /X 9 Tf (a) Tj ET ${LINE_CONTENT} EMC`;

    expect(await readFixtureSegments(content)).toEqual([LINE]);
  });
});
