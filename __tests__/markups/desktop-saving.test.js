import fc from 'fast-check';
import {
  getAppearanceKey,
  hasDesktopAppearance,
} from '../../src/markups/desktop-appearance.js';
import {
  copyMarkup,
  getHandles,
  hitTestMarkup,
  moveHandle,
  translateMarkup,
} from '../../src/markups/markup.js';
import {
  CALLOUT_ANNOTATION,
  COMMON_ENTRIES,
  EXAMPLE_ANNOTATIONS,
  LENGTH_ANNOTATION,
  MARKER_ANNOTATION,
  openAnnotations,
  PICTURE_ANNOTATION,
  POLYGON_ANNOTATION,
  toPdfString,
} from '../../test-utils/desktop-annotation-fixtures.js';
import {
  completeDraft,
  getPixel,
  listAnnotations,
  renderPdf,
  UPRIGHT_CONTEXT,
} from '../../test-utils/markup-fixtures.js';
import { createIndirectObject } from '../../test-utils/pdf-fixtures.js';

test('keeps annotations that are no visible markups', async () => {
  const layer = createIndirectObject({ Type: 'OCG' });
  const parent = createIndirectObject(POLYGON_ANNOTATION);
  const others = [
    { ...COMMON_ENTRIES, Subtype: 'Link' },
    { ...COMMON_ENTRIES, Subtype: 'Popup', Parent: parent },
    {
      ...COMMON_ENTRIES,
      Subtype: 'Text',
      IRT: parent,
      State: toPdfString('Accepted'),
    },
    {
      ...COMMON_ENTRIES,
      Subtype: 'Square',
      T: toPdfString('AutoCAD SHX Text'),
    },
    { ...POLYGON_ANNOTATION, F: 2 },
    { ...POLYGON_ANNOTATION, OC: layer },
  ];
  const pdf = await openAnnotations(
    [parent, ...others],
    {},
    {
      catalogEntries: {
        OCProperties: { OCGs: [layer], D: { OFF: [layer] } },
      },
    },
  );

  const saved = await pdf.save({
    markups: [
      ...pdf.markups,
      completeDraft(copyMarkup(pdf.markups[0], [9, 9])),
    ],
  });

  expect(pdf.markups).toHaveLength(1);
  expect(listAnnotations(saved).slice(0, -1)).toEqual(listAnnotations(pdf));
});

test('remembers the D-number of a dimension without rewriting it', async () => {
  const pdf = await openAnnotations([LENGTH_ANNOTATION]);

  const saved = await (
    await pdf.save({ markups: [{ ...pdf.markups[0], dNumber: 4 }] })
  ).save();

  expect(saved.markups[0].dNumber).toBe(4);
  expect(listAnnotations(saved)).toEqual(listAnnotations(pdf));
});

test('moves the geometry with /Rect and keeps the appearance', async () => {
  const pdf = await openAnnotations([LENGTH_ANNOTATION]);

  const saved = await pdf.save({
    markups: [translateMarkup(pdf.markups[0], [5, 7])],
  });

  expect(listAnnotations(saved)[0]).toMatchObject({
    L: [15, 17, 87, 17],
    Rect: [5, 7, 205, 207],
    AP: listAnnotations(pdf)[0].AP,
  });
  expect(hasDesktopAppearance(saved.markups[0])).toBe(true);
});

describe('a reshaped dimension', () => {
  let originalAnnotation;
  let savedAnnotation;

  beforeAll(async () => {
    const pdf = await openAnnotations([
      {
        ...LENGTH_ANNOTATION,
        Subj: toPdfString('Wall A'),
        PitchRun: 12,
        RC: toPdfString(`<p>4'-0"</p>`),
      },
    ]);
    const markups = [moveHandle(pdf.markups[0], 'end', [100, 10])];
    [originalAnnotation] = listAnnotations(pdf);
    [savedAnnotation] = listAnnotations(await pdf.save({ markups }));
  });

  test('gets a new appearance stream', () => {
    expect(savedAnnotation.AP).not.toEqual(originalAnnotation.AP);
  });

  test('has its new length as its only caption', () => {
    expect(savedAnnotation.Contents).toBe(`5'-0"`);
    expect(savedAnnotation.RC).toBeUndefined();
  });

  test('keeps its /Measure and the keys that we do not own', () => {
    expect(savedAnnotation).toMatchObject({
      NM: 'LENGTH',
      Subj: 'Wall A',
      PitchRun: 12,
      Measure: originalAnnotation.Measure,
    });
  });
});

test('keeps the id and appearance of an annotation that gets an author', async () => {
  const pdf = await openAnnotations([CALLOUT_ANNOTATION]);
  const markups = [{ ...pdf.markups[0], authorId: 'project-lead' }];

  expect((await pdf.save({ markups })).markups).toEqual(markups);
});

test('keeps a moved picture transparent, and does not write its image again', async () => {
  const pdf = await openAnnotations([PICTURE_ANNOTATION], {
    content: '0 1 0 rg 0 0 200 100 re f',
    mediaBox: [0, 0, 200, 100],
  });

  const saved = await pdf.save({
    markups: [translateMarkup(pdf.markups[0], [100, 0])],
  });

  const picture = renderPdf(saved);
  expect([10, 110, 190].map(x => getPixel(picture, [x, 50]))).toEqual([
    [0, 255, 0],
    [0, 0, 0],
    [0, 255, 0],
  ]);
  expect(Buffer.from(saved.updateBytes).includes('stream')).toBe(false);
});

test('keeps the duplicate of a picture whose original is deleted', async () => {
  const pdf = await openAnnotations([PICTURE_ANNOTATION]);

  const saved = await pdf.save({
    markups: [completeDraft(copyMarkup(pdf.markups[0], [10, 0]))],
  });

  expect(listAnnotations(saved)).toMatchObject([
    { Rect: [10, 0, 110, 100], AP: listAnnotations(pdf)[0].AP },
  ]);
});

test('keeps the duplicate of a saved duplicate whose original is deleted', async () => {
  const pdf = await openAnnotations([PICTURE_ANNOTATION]);
  const reopened = await pdf.save({
    markups: [completeDraft(copyMarkup(pdf.markups[0], [10, 0]), 'first')],
  });
  const [first] = reopened.markups;

  const saved = await reopened.save({
    markups: [first, completeDraft(copyMarkup(first, [10, 0]), 'second')],
  });

  expect(listAnnotations(saved)).toMatchObject([
    { Rect: [10, 0, 110, 100] },
    { Rect: [20, 0, 120, 100], AP: listAnnotations(pdf)[0].AP },
  ]);
});

test.each([
  ['duplicated', picture => completeDraft(copyMarkup(picture, [10, 0]))],
  ['moved', picture => translateMarkup(picture, [10, 0])],
])(
  'keeps a picture that was deleted here and %s in another revision',
  async (name, editPicture) => {
    const base = await openAnnotations([PICTURE_ANNOTATION]);
    const local = await base.save({ markups: [] });
    const remote = await base.save({ markups: [editPicture(base.markups[0])] });

    await local.markupFile.adoptAnnotations(
      remote.markupFile,
      base.markupFile.pdfFile,
    );
    const merged = await local.save({ markups: remote.markups });

    expect(listAnnotations(merged)).toMatchObject([
      { Rect: [10, 0, 110, 100], AP: listAnnotations(base)[0].AP },
    ]);
  },
);

test('adds missing appearance streams for flattening only', async () => {
  const pdf = await openAnnotations([
    { ...POLYGON_ANNOTATION, AP: undefined },
    { ...COMMON_ENTRIES, Subtype: 'Circle', AP: undefined },
  ]);
  const countAppearances = saved =>
    listAnnotations(saved).filter(({ AP }) => AP).length;

  expect(countAppearances(await pdf.save({ isAppearanceRequired: true }))).toBe(
    2,
  );
  expect(countAppearances(await pdf.save())).toBe(0);
});

test('deletes the popup and the thread of replies with their markup', async () => {
  const parent = createIndirectObject({ ...POLYGON_ANNOTATION });
  const reply = createIndirectObject({
    ...COMMON_ENTRIES,
    Subtype: 'Text',
    IRT: parent,
  });
  const dependents = [
    { ...COMMON_ENTRIES, Subtype: 'Popup', Parent: reply },
    { ...COMMON_ENTRIES, Subtype: 'Text', IRT: reply },
    reply,
  ];
  const pdf = await openAnnotations([
    ...dependents,
    parent,
    { ...COMMON_ENTRIES, Subtype: 'Link' },
  ]);

  expect(listAnnotations(await pdf.save({ markups: [] }))).toMatchObject([
    { Subtype: 'Link' },
  ]);
});

test('keeps the cloud of a group whose callout is deleted', async () => {
  const callout = createIndirectObject(CALLOUT_ANNOTATION);
  const pdf = await openAnnotations([
    callout,
    { ...POLYGON_ANNOTATION, IT: 'PolygonCloud', IRT: callout, RT: 'Group' },
  ]);

  const annotations = listAnnotations(
    await pdf.save({ markups: [pdf.markups[1]] }),
  );

  expect(annotations.map(({ IT, IRT }) => [IT, IRT])).toEqual([
    ['PolygonCloud', undefined],
  ]);
});

test('changes the appearance key when an annotation moves or is restyled', async () => {
  const [polygon] = (await openAnnotations([POLYGON_ANNOTATION])).markups;
  const versions = [
    polygon,
    translateMarkup(polygon, [1, 0]),
    { ...polygon, style: { ...polygon.style, width: 9 } },
  ];

  expect(new Set(versions.map(markup => getAppearanceKey([markup]))).size).toBe(
    3,
  );
});

test('keeps a count together when its primary marker is removed', async () => {
  const primary = createIndirectObject(MARKER_ANNOTATION);
  const member = { ...MARKER_ANNOTATION, IRT: primary, RT: 'Group' };
  const pdf = await openAnnotations([member, member, primary]);
  const [count] = pdf.markups;
  const geometry = {
    ...count.geometry,
    points: count.geometry.points.slice(1),
  };

  const [first, second] = listAnnotations(
    await pdf.save({ markups: [{ ...count, geometry }] }),
  );

  expect([first.IRT, second.IRT]).toEqual([undefined, first.ref]);
});

test('opens, edits and saves annotations whose entries have wrong values', async () => {
  const keys =
    'Rect L LL LE Vertices Curves InkList CL RD C IC CA BS BE DS DA Measure Rotate Contents T NM M IT AP Subtype Storypole'.split(
      ' ',
    );
  const privateData = {
    id: toPdfString('id'),
    kind: toPdfString('dimension'),
    legs: [7, { tags: [1] }],
    readings: [{}],
    scale: { mmPerPoint: -1 },
    projection: { axis: [0, 0] },
  };
  const values = [
    undefined,
    null,
    0,
    -1,
    1e12,
    'Name',
    'Circle',
    toPdfString(''),
    [],
    [0],
    [0, 0, 0, 0],
    [[]],
    ['A', 'B'],
    {},
    { W: -1, S: 'D', D: [0] },
    privateData,
  ];
  const anyAnnotation = fc
    .tuple(
      fc.constantFrom(...EXAMPLE_ANNOTATIONS),
      fc.dictionary(fc.constantFrom(...keys), fc.constantFrom(...values), {
        maxKeys: 5,
      }),
    )
    .map(([[, annotation], changes]) => ({ ...annotation, ...changes }));

  const property = fc.asyncProperty(
    fc.array(anyAnnotation, { minLength: 10, maxLength: 10 }),
    async annotations => {
      const pdf = await openAnnotations(annotations);
      const markups = pdf.markups.map(markup => {
        const [handle] = getHandles(markup);
        hitTestMarkup(markup, [10, 10], 5, UPRIGHT_CONTEXT);
        return handle
          ? moveHandle(markup, handle.id, [-20, -30])
          : translateMarkup(markup, [1, 1]);
      });
      const saved = await pdf.save({ markups });
      expect(saved.markups.map(({ id }) => id)).toEqual(
        markups.map(({ id }) => id),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
