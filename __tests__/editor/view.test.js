import { getUserToScreenMatrix } from '../../src/canvas/viewport.js';
import { transformRect } from '../../src/geometry/rect.js';
import { getMarkupBounds } from '../../src/markups/markup.js';
import {
  setUpTestEditors,
  TWO_SCALE_SHEET,
} from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();

function getScreenBounds(editor, markup) {
  const { page, viewport } = editor.getState();
  return transformRect(
    getUserToScreenMatrix(page, viewport),
    getMarkupBounds(markup, editor.getMarkupContext()),
  );
}

test('the hint bar does not move the sheet', async () => {
  const editor = await openEditor();
  const { viewport } = editor.getState();

  editor.setViewInsets({ top: 96 });

  expect(editor.getState().viewport).toBe(viewport);
});

test('a panel does not move the sheet under a finger', async () => {
  const editor = await openEditor();
  const { viewport } = editor.getState();
  editor.pressPoint([100, 100]);

  editor.setViewInsets({ right: 340 });

  expect(editor.getState().viewport).toBe(viewport);
});

test('a panel that leaves the selection visible does not move the sheet', async () => {
  const editor = await openEditor();
  const { viewport } = editor.getState();
  editor.selectMarkup(editor.drawDimension([100, 100], [200, 100]).id);

  editor.setViewInsets({ right: 340 });

  expect(editor.getState().viewport).toBe(viewport);
});

test('a bottom panel does not cover the selected markup', async () => {
  const editor = await openEditor();
  const dimension = editor.drawDimension([100, 100], [200, 100]);
  editor.selectMarkup(dimension.id);

  editor.setViewInsets({ bottom: 400 });

  expect(getScreenBounds(editor, dimension)[3]).toBeLessThan(872 - 400);
});

test('the scale panel does not cover the selected region', async () => {
  const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
  editor.zoomBy(1);
  editor.setViewInsets({ right: 300 });

  editor.selectRegion('right');

  const { x, scale } = editor.getState().viewport;
  expect(x + 612 * scale).toBeLessThan(644 - 300);
});

test('zoom stops at 30x', async () => {
  const editor = await openEditor();

  editor.zoomBy(1000);

  expect(editor.getView().zoom).toBeCloseTo(30);
});

test('a jump opens the sheet of the markup, selects it and flashes it', async () => {
  const editor = await openEditor({ pages: ['', ''] });
  const { id } = editor.drawDimension([100, 100], [200, 100]);
  await editor.goToPage(1);

  await editor.jumpToMarkup(id);

  expect(editor.getState()).toMatchObject({
    pageIndex: 0,
    selectedMarkupId: id,
    flash: expect.any(Object),
  });
  expect(editor.getView().center[0]).toBeCloseTo(150);
});

test('undo shows the sheet that it changes', async () => {
  const editor = await openEditor({ pages: ['', ''] });
  editor.drawDimension([100, 100], [200, 100]);
  await editor.goToPage(1);

  editor.undo();

  expect(editor.getState().pageIndex).toBe(0);
});

test('text that grows past the edge of the canvas is kept in view', async () => {
  const editor = await openEditor();
  await editor.openView({ pageIndex: 0, zoom: 4, center: [200, 300] });
  editor.selectTool('text');
  editor.tapPoints([260, 300]);

  editor.setPromptText('Notch the back panel for the outlet');

  const { prompt, canvasSize } = editor.getState();
  expect(getScreenBounds(editor, prompt.markup)[2]).toBeLessThan(
    canvasSize.width,
  );
});

test('a view from another device opens at the same sheet, zoom and centre', async () => {
  const editor = await openEditor({ pages: ['', { rotation: 90 }] });

  await editor.openView({ pageIndex: 1, zoom: 4, center: [200, 300] });

  expect(editor.getView()).toEqual({
    pageIndex: 1,
    zoom: expect.closeTo(4),
    center: [expect.closeTo(200), expect.closeTo(300)],
  });
});

test('a slow sheet does not replace the one that the user went on to', async () => {
  const editor = await openEditor({ pages: ['', '0 0 m 50 50 l S', ''] });

  await Promise.all([editor.goToPage(1), editor.goToPage(2)]);

  expect(editor.getState()).toMatchObject({
    page: { pageIndex: 2 },
    lineworkStatus: 'empty',
  });
});
