import { createScale } from '../../src/scale/scale.js';
import {
  OTHER_AUTHOR,
  setUpTestEditors,
  TWO_SCALE_SHEET,
} from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();
// The dimension from [100, 100] to [244, 100] is 8'-0", with its line at y = 144.
const LINE_POINT = [130, 144];
const STROKE = [
  [300, 500],
  [400, 500],
];

async function openSelectedDimension(options) {
  const editor = await openEditor(options);
  const { id } = editor.drawDimension([100, 100], [244, 100]);
  editor.selectTool('select');
  editor.tapPoints(LINE_POINT);
  return { editor, id, getPoints: () => editor.getMarkup(id).geometry.points };
}

function longPressPoint(editor, point, ...path) {
  jest.useFakeTimers();
  editor.pressPoint(point);
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();
  path.forEach(editor.slideToPoint);
  editor.releasePoint();
}

test('a tap selects a dimension and opens its inspector', async () => {
  const { editor, id } = await openSelectedDimension();

  expect(editor.getState()).toMatchObject({
    selectedMarkupId: id,
    panel: 'inspector',
  });
});

test('a tap on the background deselects and closes the inspector', async () => {
  const { editor } = await openSelectedDimension();

  editor.tapPoints([500, 500]);

  expect(editor.getState()).toMatchObject({
    selectedMarkupId: null,
    panel: null,
  });
});

test('a drag across an unselected dimension does not change it', async () => {
  const { editor, getPoints } = await openSelectedDimension();
  editor.selectMarkup(null);

  editor.dragPoint([244, 100], [300, 100]);

  expect(getPoints()).toEqual([
    [100, 100],
    [244, 100],
  ]);
});

test('a press that stays within the tap slop does not move a handle', async () => {
  const { editor } = await openSelectedDimension();

  editor.dragPoint([244, 100], [249, 102]);

  expect(editor.listValues()).toEqual([`8'-0"`]);
});

test('a handle keeps its grab offset', async () => {
  const { editor, getPoints } = await openSelectedDimension();

  editor.dragPoint([254, 92], [290, 92]);

  expect(getPoints()[1]).toEqual([280, 100]);
});

test('dragging an end reports the old and the new value', async () => {
  const { editor } = await openSelectedDimension();

  editor.dragPoint([244, 100], [280, 100]);

  expect(editor.getLastToast().message).toBe(`D1 changed from 8'-0" to 10'-0"`);
});

test('a drag of many moves is one undo step', async () => {
  const { editor } = await openSelectedDimension();
  editor.dragPoint([244, 100], [260, 100], [270, 100], [280, 100]);

  editor.undo();

  expect(editor.listValues()).toEqual([`8'-0"`]);
});

test("a toast's Undo does not revert a later edit", async () => {
  const { editor } = await openSelectedDimension();
  editor.dragPoint([244, 100], [280, 100]);
  const { action } = editor.getLastToast();
  editor.drawDimension([100, 400], [172, 400]);

  action.onPress();

  expect(editor.listValues()).toEqual([`10'-0"`, `4'-0"`]);
});

test('moving a dimension into a region of another scale asks which scale applies', async () => {
  const { editor } = await openSelectedDimension({
    sheetScale: TWO_SCALE_SHEET,
  });

  editor.dragPoint(LINE_POINT, [430, 144]);

  const { candidates } = editor.getState().prompt;
  expect(candidates.map(({ valueText }) => valueText)).toEqual([
    `2'-0"`,
    `8'-0"`,
  ]);
});

test('moving a dimension whose scale was chosen asks again', async () => {
  const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
  editor.drawDimension([200, 100], [400, 100]);
  editor.chooseScale(editor.getState().prompt.candidates[0]);
  editor.showHandles(editor.getPageMarkups()[0].id);

  editor.dragPoint([240, 144], [240, 500]);

  expect(editor.getState().prompt.type).toBe('scale-choice');
});

test('cancelling the scale choice leaves the dimension where it was', async () => {
  const { editor, getPoints } = await openSelectedDimension({
    sheetScale: TWO_SCALE_SHEET,
  });
  editor.dragPoint([244, 100], [400, 100]);

  editor.cancelPrompt();

  expect(getPoints()).toEqual([
    [100, 100],
    [244, 100],
  ]);
});

test("reshaping a desktop program's measurement keeps its own scale", async () => {
  const editor = await openEditor();
  const scale = createScale({ source: 'calibrated', ratio: 96, unit: 'in' });
  const { id } = editor.loadMarkup(
    'dimension',
    [
      [100, 100],
      [172, 100],
    ],
    { scale, authorId: null, isFromDesktop: true },
  );
  editor.selectMarkup(id);

  editor.dragPoint([172, 100], [244, 100]);

  expect(editor.listValues()).toEqual([`16'-0"`]);
});

test('a markup cannot be dragged off the page', async () => {
  const editor = await openEditor();
  const { id } = editor.loadMarkup('polyline', STROKE);
  editor.selectMarkup(id);

  editor.dragPoint([350, 500], [2000, 500]);

  expect(editor.getMarkup(id).geometry.points[1][0]).toBeLessThanOrEqual(612);
});

test('a small markup inside a filled region can be selected', async () => {
  const editor = await openEditor();
  const { id } = editor.loadMarkup('polyline', STROKE);
  editor.loadMarkup(
    'region',
    [
      [200, 400],
      [500, 600],
    ],
    { style: { fillOpacity: 0.5 } },
  );

  editor.tapPoints([350, 500]);

  expect(editor.getState().selectedMarkupId).toBe(id);
});

test('undoing the creation of the selected markup closes its inspector', async () => {
  const { editor } = await openSelectedDimension();

  editor.undo();

  expect(editor.getState()).toMatchObject({
    selectedMarkupId: null,
    panel: null,
  });
});

test('a long press opens the menu of the markup', async () => {
  const { editor, id } = await openSelectedDimension();

  longPressPoint(editor, LINE_POINT);

  expect(editor.getState().prompt).toMatchObject({
    type: 'markup-menu',
    markupId: id,
  });
});

test('a drag that starts after a long press still drags', async () => {
  const { editor } = await openSelectedDimension();

  longPressPoint(editor, [244, 100], [280, 100]);

  expect(editor.listValues()).toEqual([`10'-0"`]);
  expect(editor.getState().prompt).toBeNull();
});

test("holding still on a dimension's end with the Dimension tool places a point", async () => {
  const { editor } = await openSelectedDimension();
  editor.selectTool('dimension');

  longPressPoint(editor, [244, 100]);

  expect(editor.getState()).toMatchObject({
    prompt: null,
    draftPoints: [[244, 100]],
  });
});

test('a duplicate gets the next D-number and is selected', async () => {
  const { editor, id } = await openSelectedDimension();

  editor.duplicateMarkup(id);

  expect(editor.getMarkup(editor.getState().selectedMarkupId).dNumber).toBe(2);
});

describe("another author's ink", () => {
  const LOCK_MESSAGE = 'This ink is locked. Only Project Lead can change it.';

  test.each([
    ['tap', editor => editor.tapPoints([350, 500])],
    ['drag', editor => editor.dragPoint([350, 500], [350, 600])],
    ['long press', editor => longPressPoint(editor, [350, 500])],
  ])(
    'answers a %s with a toast and is not selected',
    async (gestureName, performGesture) => {
      const editor = await openEditor();
      editor.loadMarkup('pen', STROKE, OTHER_AUTHOR);

      performGesture(editor);

      expect(editor.getState()).toMatchObject({
        selectedMarkupId: null,
        prompt: null,
      });
      expect(editor.getLastToast().message).toBe(LOCK_MESSAGE);
    },
  );
});
