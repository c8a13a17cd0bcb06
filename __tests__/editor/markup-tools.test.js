import {
  setUpTestEditors,
  TWO_SCALE_SHEET,
} from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();
// 4 ft by 4 ft at 1/4" scale.
const SQUARE = [
  [100, 100],
  [172, 100],
  [172, 172],
  [100, 172],
];

async function openTool(toolId, options) {
  const editor = await openEditor(options);
  editor.selectTool(toolId);
  return editor;
}

const getOnlyMarkup = editor => {
  expect(editor.getPageMarkups()).toHaveLength(1);
  return editor.getPageMarkups()[0];
};

describe('outlines', () => {
  test('an area closes on its first point', async () => {
    const editor = await openTool('area');

    editor.tapPoints(...SQUARE, [103, 104]);

    expect(editor.listValues()).toEqual(['16.00 sq ft']);
  });

  test('a self-crossing area has no value and says why', async () => {
    const editor = await openTool('area');
    editor.tapPoints(SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]);

    editor.finishDraft();

    expect(editor.listValues()).toEqual([null]);
    expect(editor.getLastToast().message).toMatch('crosses itself');
  });

  test.each(['polyline', 'polygon', 'cloud'])(
    'Done finishes a %s',
    async kind => {
      const editor = await openTool(kind);
      editor.tapPoints(...SQUARE);

      editor.finishDraft();

      expect(getOnlyMarkup(editor)).toMatchObject({
        kind,
        geometry: { points: SQUARE },
      });
    },
  );

  test('Undo removes the last point of a draft', async () => {
    const editor = await openTool('polygon');
    editor.tapPoints(...SQUARE);

    editor.undo();

    expect(editor.getState().draftPoints).toEqual(SQUARE.slice(0, 3));
  });

  test('Cancel discards the draft', async () => {
    const editor = await openTool('polygon');
    editor.tapPoints(...SQUARE);

    editor.cancelDraft();
    editor.selectTool('select');

    expect(editor.listKinds()).toEqual([]);
  });

  test("the toast's Undo restores a cancelled draft", async () => {
    const editor = await openTool('polygon');
    editor.tapPoints(...SQUARE);
    editor.cancelDraft();

    editor.getLastToast().action.onPress();

    expect(editor.getState().draftPoints).toEqual(SQUARE);
  });

  test.each(['region', 'cloud'])(
    'one drag draws a rectangular %s',
    async kind => {
      const editor = await openTool(kind);

      editor.dragPoint([100, 100], [172, 172]);

      expect(getOnlyMarkup(editor).geometry.points).toEqual(
        expect.arrayContaining([
          [100, 100],
          [172, 172],
        ]),
      );
    },
  );
});

describe.each([
  ['changing tool', editor => editor.selectTool('pen')],
  ['changing sheet', editor => editor.goToPage(1)],
  ['going back', editor => editor.handleBack()],
  ['leaving', editor => editor.dispose()],
  [
    'the turn passing to another reviewer',
    editor => editor.setReview({ readOnlyReason: 'Sent.' }),
  ],
])('%s', (description, interruptWork) => {
  const pages = ['', ''];
  const listMarkups = editor => editor.document.getContent().markups;

  test('keeps a half-drawn outline', async () => {
    const editor = await openTool('polygon', { pages });
    editor.tapPoints(...SQUARE);

    await interruptWork(editor);

    expect(listMarkups(editor)).toMatchObject([
      { kind: 'polygon', pageIndex: 0 },
    ]);
  });

  test('keeps typed text', async () => {
    const editor = await openTool('text', { pages });
    editor.tapPoints([100, 400]);
    editor.setPromptText('Scribe to wall');

    await interruptWork(editor);

    expect(listMarkups(editor)).toMatchObject([
      { text: 'Scribe to wall', pageIndex: 0 },
    ]);
  });
});

test('an unfinished area across two scales is kept as a polyline, with no value', async () => {
  const editor = await openTool('area', { sheetScale: TWO_SCALE_SHEET });
  editor.tapPoints([200, 100], [400, 100], [400, 200]);

  editor.selectTool('select');

  expect(editor.listKinds()).toEqual(['polyline']);
  expect(editor.listValues()).toEqual([null]);
});

describe('count', () => {
  test('works on an Uncalibrated sheet and shows its running total', async () => {
    const editor = await openTool('count', { sheetScale: null });

    editor.tapPoints(...SQUARE);

    expect(getOnlyMarkup(editor).geometry.points).toEqual(SQUARE);
    expect(editor.getState().hint).toMatch(': 4');
  });

  test('a tap on a marker removes it and says so', async () => {
    const editor = await openTool('count');

    editor.tapPoints(...SQUARE, [174, 102]);

    expect(editor.getLastToast().message).toBe(
      'Marker removed. The count is 3.',
    );
  });

  test('cancelling a resumed count keeps its earlier markers', async () => {
    const editor = await openTool('count');
    editor.tapPoints(...SQUARE);
    editor.finishDraft();
    editor.resumeCount(getOnlyMarkup(editor).id);
    editor.tapPoints([300, 300]);

    editor.cancelDraft();

    expect(getOnlyMarkup(editor).geometry.points).toEqual(SQUARE);
  });
});

describe('text', () => {
  test('a callout takes its tip, its position and its text', async () => {
    const editor = await openTool('callout');
    editor.tapPoints([100, 100], [200, 200]);
    editor.setPromptText('Outlet here');

    editor.submitText();

    expect(getOnlyMarkup(editor)).toMatchObject({
      text: 'Outlet here',
      geometry: {
        points: [
          [100, 100],
          [200, 200],
        ],
      },
    });
  });

  test('a tap on the sheet submits the text and starts no other', async () => {
    const editor = await openTool('text');
    editor.tapPoints([100, 400]);
    editor.setPromptText('Filler');

    editor.tapPoints([300, 200]);

    expect(getOnlyMarkup(editor).text).toBe('Filler');
    expect(editor.getState().prompt).toBeNull();
  });

  test('text typed near the edge stays on the page', async () => {
    const editor = await openTool('text');
    editor.tapPoints([580, 400]);
    editor.setPromptText('Hold for field dimensions');

    editor.submitText();

    expect(getOnlyMarkup(editor).geometry.points[0][0]).toBeLessThan(450);
  });

  test('blank text adds no markup', async () => {
    const editor = await openTool('text');
    editor.tapPoints([100, 400]);
    editor.setPromptText('  ');

    editor.submitText();

    expect(editor.listKinds()).toEqual([]);
  });

  test('text that was saved on backgrounding and then finished is one markup', async () => {
    const editor = await openTool('text');
    editor.tapPoints([100, 400]);
    editor.setPromptText('Scribe');
    editor.saveTypedText();
    editor.setPromptText('Scribe to wall');

    editor.submitText();

    expect(getOnlyMarkup(editor).text).toBe('Scribe to wall');
  });
});

test('a stamp carries the name of the user and is selected', async () => {
  const editor = await openEditor();
  editor.selectStamp('hold');

  editor.tapPoints([300, 300]);

  const { id, byline } = getOnlyMarkup(editor);
  expect(byline).toMatch('Field Lead');
  expect(editor.getState()).toMatchObject({
    toolId: 'select',
    selectedMarkupId: id,
  });
});

test('a merge that arrives during a stroke does not lose it', async () => {
  const editor = await openTool('pen');
  editor.pressPoint([100, 100]);
  editor.slideToPoint([200, 120]);

  editor.document.replaceContent(editor.document.getContent());
  editor.releasePoint();

  expect(editor.listKinds()).toEqual(['pen']);
});

test('the first stylus stroke turns Stylus only on, and later ones respect the toggle', async () => {
  const editor = await openTool('pen');
  const drawDot = () => {
    editor.pressPoint([100, 100]);
    editor.releasePoint({ isStylus: true });
    return editor.getState().isStylusOnly;
  };

  const isOnAfterFirstStroke = drawDot();
  editor.setStylusOnly(false);

  expect([isOnAfterFirstStroke, drawDot()]).toEqual([true, false]);
});

describe('styles', () => {
  function drawStroke(editor) {
    editor.dragPoint([100, 100], [150, 130], [200, 100]);
    return editor.getPageMarkups().at(-1);
  }

  test('each tool keeps its own style', async () => {
    const editor = await openTool('pen');
    editor.setStyle({ color: '#11704F' });
    editor.selectTool('highlighter');
    editor.setStyle({ color: '#0B66CC' });

    editor.selectTool('pen');

    expect(drawStroke(editor).style.color).toBe('#11704F');
  });

  test('a stroke has the same screen width at any zoom', async () => {
    const editor = await openTool('pen');
    editor.setStyle({ width: 4 });

    editor.zoomBy(2);

    expect(drawStroke(editor).style.width).toBe(2);
  });

  test("a review draws in the reviewer's ink, whatever colour is asked for", async () => {
    const editor = await openTool('pen');
    editor.setReview({ inkColor: '#6B3FC4' });

    editor.setStyle({ color: '#11704F' });

    expect(drawStroke(editor).style.color).toBe('#6B3FC4');
  });
});

test('a read-only review refuses a tool and gives the reason', async () => {
  const editor = await openEditor();
  editor.setReview({ readOnlyReason: 'Shop Foreman has this set.' });

  editor.selectTool('pen');

  expect(editor.getState().toolId).toBe('select');
  expect(editor.getLastToast().message).toBe('Shop Foreman has this set.');
});
