import { getToolOverlay } from '../../src/editor/controller/tool-overlay.js';
import { getMarkupBounds } from '../../src/markups/markup.js';
import { NOT_TO_SCALE } from '../../src/scale/scale.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { buildRgbaPng } from '../../test-utils/image-fixtures.js';
import { prepareTestPhoto } from '../../test-utils/markup-fixtures.js';
import {
  setUpTestEditors,
  TWO_SCALE_SHEET,
} from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();
const CROSSING_LINES = '100 300 m 300 300 l 200 200 m 200 400 l S';

/** Places a photo of about 275 pt square. */
async function placePhoto(editor, center) {
  editor.selectPhoto(
    await prepareTestPhoto(buildRgbaPng(2, 2, () => [0, 0, 0, 255])),
  );
  editor.tapPoints(center);
}

test('two taps 72 pt apart at 1/4" scale measure 4 feet', async () => {
  const editor = await openEditor();

  editor.drawDimension([100, 100], [172, 100]);

  expect(editor.listValues()).toEqual([`4'-0"`]);
});

test.each([
  ['aligned', 0, `5'-0"`],
  ['horizontal', 0, `4'-0"`],
  ['vertical', 0, `3'-0"`],
  ['horizontal', 90, `3'-0"`],
  ['vertical', 270, `4'-0"`],
])(
  '%s on a page rotated %d degrees measures %s',
  async (orientation, rotation, expected) => {
    const editor = await openEditor({ pages: [{ rotation }] });
    editor.setOrientation(orientation);

    editor.drawDimension([100, 100], [172, 154]);

    expect(editor.listValues()).toEqual([expected]);
  },
);

test('shows the live value while the second point slides', async () => {
  const editor = await openEditor();
  editor.selectTool('dimension');
  editor.tapPoints([100, 100]);

  editor.pressPoint([120, 100]);
  editor.slideToPoint([136, 100]);

  expect(getToolOverlay(editor).valueText).toBe(`2'-0"`);
  expect(editor.getState().hint).toBe('Lift to set the second point');
});

test('a cancelled press places no point and leaves no history entry', async () => {
  const editor = await openEditor();
  editor.selectTool('dimension');
  editor.tapPoints([100, 100]);

  editor.pressPoint([172, 100]);
  editor.handlePointerCancel();
  editor.releasePoint();

  expect(editor.getState().draftPoints).toEqual([[100, 100]]);
  expect(editor.document.store.getState().canUndo).toBe(false);
});

test('a double tap makes no dimension', async () => {
  const editor = await openEditor();

  editor.drawDimension([100, 100], [103, 101]);

  expect(editor.listKinds()).toEqual([]);
});

test('refuses a vertical dimension between level points', async () => {
  const editor = await openEditor();
  editor.setOrientation('vertical');

  editor.drawDimension([100, 100], [172, 100]);

  expect(editor.listKinds()).toEqual([]);
  expect(editor.getLastToast().message).toMatch('no vertical distance');
});

test('keeps the line and label of a dimension at the top edge on the page', async () => {
  const editor = await openEditor();

  const dimension = editor.drawDimension([100, 780], [300, 780]);

  expect(getMarkupBounds(dimension, editor.getMarkupContext())[3]).toBeLessThan(
    792,
  );
});

describe('snapping', () => {
  test.each([
    [1, 11, [200, 300]],
    [4, 2.9, [200, 300]],
    [4, 3.1, [203.1, 300]],
  ])(
    'at %d px per point, a tap %d pt from an intersection lands on %j',
    async (zoom, distance, expected) => {
      const editor = await openEditor({ pages: [CROSSING_LINES] });
      editor.zoomBy(zoom);
      editor.selectTool('dimension');

      editor.tapPoints([200 + distance, 300]);

      expect(editor.getState().draftPoints).toEqual([
        expected.map(value => expect.closeTo(value)),
      ]);
    },
  );

  test.each([
    [
      'tracks square from the first point on a vector sheet',
      CROSSING_LINES,
      600,
    ],
    ['does not track square on a sheet without linework', '', 605],
  ])('%s', async (description, content, expectedY) => {
    const editor = await openEditor({ pages: [content] });

    const dimension = editor.drawDimension([100, 600], [300, 605]);

    expect(dimension.geometry.points[1]).toEqual([300, expectedY]);
  });

  test('can be switched off', async () => {
    const editor = await openEditor({ pages: [CROSSING_LINES] });
    editor.selectTool('dimension');
    editor.setSnapEnabled(false);

    editor.tapPoints([204, 303]);

    expect(editor.getState().draftPoints).toEqual([[204, 303]]);
  });

  test("reaches the ends of the user's own dimensions", async () => {
    const editor = await openEditor();
    editor.drawDimension([100, 100], [172, 100]);

    const dimension = editor.drawDimension([176, 95], [300, 200]);

    expect(dimension.geometry.points[0]).toEqual([172, 100]);
  });

  test('ignores linework that a photo hides', async () => {
    const editor = await openEditor({ pages: [CROSSING_LINES] });
    await placePhoto(editor, [200, 300]);
    editor.selectTool('dimension');

    editor.tapPoints([204, 303]);

    expect(editor.getState().draftPoints).toEqual([[204, 303]]);
  });
});

describe('on a sheet with two scales', () => {
  test('each dimension uses the region that holds its points', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });

    editor.drawDimension([100, 100], [172, 100]);
    editor.drawDimension([400, 100], [472, 100]);

    expect(editor.listValues()).toEqual([`4'-0"`, `1'-0"`]);
  });

  test('points in different regions ask which scale applies', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });

    editor.drawDimension([270, 100], [342, 100]);

    const { candidates } = editor.getState().prompt;
    expect(candidates.map(({ valueText }) => valueText)).toEqual([
      `4'-0"`,
      `1'-0"`,
    ]);
    expect(editor.listKinds()).toEqual([]);
  });

  test('the chosen scale measures the dimension', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
    editor.drawDimension([270, 100], [342, 100]);

    editor.chooseScale(editor.getState().prompt.candidates[1]);

    expect(editor.listValues()).toEqual([`1'-0"`]);
  });

  test('no live value shows while the scale is undecided', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
    editor.selectTool('dimension');
    editor.tapPoints([270, 100]);

    editor.pressPoint([342, 100]);

    expect(getToolOverlay(editor).valueText).toBeNull();
  });
});

test('a dimension on a sheet that is not to scale has no value and opens the keypad', async () => {
  const editor = await openEditor({
    sheetScale: createSheetScale(NOT_TO_SCALE),
  });

  const { id } = editor.drawDimension([100, 100], [172, 100]);

  expect(editor.listValues()).toEqual([null]);
  expect(editor.getState()).toMatchObject({
    panel: 'keypad',
    selectedMarkupId: id,
  });
});

test('a dimension over a photo has no scale and opens the keypad', async () => {
  const editor = await openEditor();
  await placePhoto(editor, [150, 150]);

  const dimension = editor.drawDimension([100, 100], [172, 100]);

  expect(dimension).toMatchObject({ scale: null, isOverPhoto: true });
  expect(editor.getState().panel).toBe('keypad');
});

describe('a dimension over a dragged photo', () => {
  async function dragPhotoWithDimension() {
    const editor = await openEditor();
    await placePhoto(editor, [150, 150]);
    const { id } = editor.drawDimension([100, 100], [172, 100]);
    editor.selectTool('select');
    editor.tapPoints([220, 240]);

    editor.dragPoint([220, 240], [420, 540]);
    return { editor, getPoints: () => editor.getMarkup(id).geometry.points };
  }

  test('moves with the photo', async () => {
    const { getPoints } = await dragPhotoWithDimension();

    expect(getPoints().flat().map(Math.round)).toEqual([300, 400, 372, 400]);
  });

  test('moves back in one undo step', async () => {
    const { editor, getPoints } = await dragPhotoWithDimension();

    editor.undo();

    expect(getPoints()[0]).toEqual([100, 100]);
  });
});

test('a photo cannot be dragged under a scaled dimension', async () => {
  const editor = await openEditor();
  await placePhoto(editor, [150, 150]);
  const [photo] = editor.getPageMarkups();
  editor.drawDimension([300, 500], [372, 500]);
  editor.showHandles(photo.id);

  editor.dragPoint([150, 150], [340, 500]);

  expect(editor.getMarkup(photo.id)).toBe(photo);
  expect(editor.getLastToast().message).toMatch('D1 measures the drawing here');
});
