import { createScale, NOT_TO_SCALE } from '../../src/scale/scale.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';
import {
  setUpTestEditors,
  TWO_SCALE_SHEET,
} from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();
const NOTE_SHEET = {
  pages: [buildTextContent(`SCALE: 1/4" = 1'-0"`, [100, 50])],
  sheetScale: null,
};
const NOTE_POINT = [150, 53];
const TEN_FEET = { knownLengthMm: 3048, unit: 'ft-in' };

test('Dimension on an Uncalibrated sheet opens the scale panel', async () => {
  const editor = await openEditor(NOTE_SHEET);

  editor.selectTool('dimension');

  expect(editor.getState()).toMatchObject({
    panel: 'scale',
    hint: 'Tap a highlighted scale note',
  });
});

test('tapping the note adopts it and activates the tool that was asked for', async () => {
  const editor = await openEditor(NOTE_SHEET);
  editor.selectTool('dimension');

  editor.tapPoints(NOTE_POINT, [100, 300], [172, 300]);

  expect(editor.listValues()).toEqual([`4'-0"`]);
});

test('undoing the scale leaves the measuring tool', async () => {
  const editor = await openEditor(NOTE_SHEET);
  editor.selectTool('dimension');
  editor.tapPoints(NOTE_POINT);

  editor.undo();

  expect(editor.getState().toolId).toBe('select');
});

test('a measuring tool is left on turning to an Uncalibrated sheet', async () => {
  const editor = await openEditor({ pages: ['', ''] });
  editor.selectTool('dimension');

  await editor.goToPage(1);

  expect(editor.getState().toolId).toBe('select');
});

describe('calibration', () => {
  async function calibrateSheet(editor) {
    editor.selectTool('calibrate');
    editor.tapPoints([100, 500], [244, 500]);
    await editor.applyCalibration(TEN_FEET);
  }

  test('says that an unverified calibration covers the whole sheet', async () => {
    const editor = await openEditor({ sheetScale: null });

    await calibrateSheet(editor);

    expect(editor.getLastToast().message).toMatch('covers the whole sheet');
  });

  test('144 pt as 10 ft makes 72 pt measure 5 ft', async () => {
    const editor = await openEditor({ sheetScale: null });
    await calibrateSheet(editor);

    editor.drawDimension([100, 300], [172, 300]);

    expect(editor.listValues()).toEqual([`5'-0"`]);
  });

  test('refuses a second point under 10 pt from the first', async () => {
    const editor = await openEditor({ sheetScale: null });
    editor.selectTool('calibrate');

    editor.tapPoints([100, 500], [109, 500]);

    expect(editor.getState().calibrationPoints).toBeNull();
    expect(editor.getLastToast().message).toBe(
      'Pick two points farther apart.',
    );
  });

  test('a stray tap does not move the placed points', async () => {
    const editor = await openEditor({ sheetScale: null });
    editor.selectTool('calibrate');

    editor.tapPoints([100, 500], [244, 500], [400, 200]);

    expect(editor.getState().calibrationPoints).toEqual([
      [100, 500],
      [244, 500],
    ]);
  });

  test('says how many measurements it changed', async () => {
    const editor = await openEditor();
    editor.drawDimension([100, 300], [172, 300]);

    await calibrateSheet(editor);

    expect(editor.getLastToast().message).toMatch('1 measurement changed.');
  });

  test('works on a sheet whose linework cannot be read', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const loadLinework = () =>
      Promise.reject(new Error('content stream is damaged'));
    const editor = await openEditor({
      sheetScale: null,
      sessionOverrides: { loadLinework },
    });
    warn.mockRestore();
    await calibrateSheet(editor);

    editor.drawDimension([100, 300], [172, 300]);

    expect(editor.getState().lineworkStatus).toBe('failed');
    expect(editor.listValues()).toEqual([`5'-0"`]);
  });
});

describe('scale regions', () => {
  test('a new region is stored only once it has a scale', async () => {
    const editor = await openEditor();
    editor.selectTool('scale-region');
    editor.dragPoint([300, 300], [500, 500]);
    expect(editor.getSheetScale().regions).toEqual([]);

    editor.setScale(createScale({ source: 'note', ratio: 12, unit: 'in' }));

    expect(editor.getSheetScale().regions).toMatchObject([
      { rect: [300, 300, 500, 500], scale: { ratio: 12 } },
    ]);
  });

  test('adopting a note keeps a region that the user drew', async () => {
    const editor = await openEditor(NOTE_SHEET);
    editor.selectTool('scale-region');
    editor.dragPoint([300, 300], [500, 500]);
    editor.setScale(NOT_TO_SCALE);

    editor.selectTool('scale-note');
    editor.tapPoints(NOTE_POINT);

    expect(editor.getSheetScale()).toMatchObject({
      scale: { ratio: 48 },
      regions: [{ scale: NOT_TO_SCALE }],
    });
  });

  test('a corner resizes the selected region', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
    editor.selectTool('scale-region');
    editor.tapPoints([100, 100]);

    editor.dragPoint([295, 787], [245, 395]);

    expect(editor.getSheetScale().regions[0].rect).toEqual([0, 0, 250, 400]);
  });

  test('calibrating a selected region leaves the others alone', async () => {
    const editor = await openEditor({ sheetScale: TWO_SCALE_SHEET });
    editor.selectTool('calibrate');
    editor.selectRegion('left');
    editor.tapPoints([100, 500], [244, 500]);

    await editor.applyCalibration(TEN_FEET);

    expect(
      editor
        .getSheetScale()
        .regions.map(({ scale }) => Math.round(scale.ratio)),
    ).toEqual([60, 12]);
  });
});

describe('capture', () => {
  // A 144 pt span with witness lines and ticks, which is 8'-0" at 1/4" scale.
  const SPAN =
    '100 300 m 244 300 l 100 260 m 100 306 l 244 260 m 244 306 l 97 297 m 103 303 l 241 297 m 247 303 l S';
  const TEXT_POINT = [172, 307];

  async function captureText(text, linework = SPAN) {
    const editor = await openEditor({
      pages: [`${linework} ${buildTextContent(text, [152, 303])}`],
    });
    editor.selectTool('capture');
    editor.tapPoints(TEXT_POINT);
    return editor;
  }

  test('measures the span from geometry and keeps the printed value as a reading', async () => {
    const editor = await captureText(`8'-1" VIF`);

    expect(editor.listValues()).toEqual([`8'-0"`]);
    expect(editor.getPageMarkups()[0]).toMatchObject({
      readings: [{ source: 'captured', lengthMm: expect.closeTo(2463.8) }],
      legs: [{ tags: [] }, { tags: ['VIF'] }],
    });
  });

  test('a second tap on a captured dimension makes no copy', async () => {
    const editor = await captureText(`8'-0" VIF`);

    editor.tapPoints(TEXT_POINT);

    expect(editor.listKinds()).toEqual(['dimension']);
  });

  test('asks for the two ends if the span is unclear', async () => {
    const editor = await captureText(`8'-0"`, '');
    expect(editor.getState().hint).toBe(`Tap the first end of 8'-0"`);

    editor.tapPoints([100, 200], [244, 200]);

    expect(editor.getPageMarkups()[0].readings).toMatchObject([
      { lengthMm: expect.closeTo(2438.4) },
    ]);
  });
});
