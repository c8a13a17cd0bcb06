import {
  areRectsDisjoint,
  getRectCenter,
  isRectInRect,
} from '../../src/geometry/rect.js';
import { getDisplayListBounds } from '../../src/markups/display-list.js';
import { buildDisplayList } from '../../src/markups/markup.js';
import { getCommandPoints } from '../../src/markups/path-commands.js';
import {
  createReading,
  listTextItems,
  roundNumbers,
  saveMarkups,
} from '../../test-utils/markup-fixtures.js';
import {
  drawCenteredText,
  drawChain,
  drawDimension,
  drawEnds,
  drawLine,
  placeContent,
} from '../../test-utils/scale-fixtures.js';
import { setUpTestEditors } from '../../test-utils/test-editor.js';

const openEditor = setUpTestEditors();

// At 1/4" scale: an overall dimension on y = 318, close above a chain on y = 300.
const STACKED_DIMENSIONS = [
  placeContent([100, 318], drawDimension(`12'-0"`, 216)),
  placeContent(
    [100, 300],
    drawChain([
      [`2'-0"`, 36],
      [`2'-6"`, 45],
      [`3'-0"`, 54],
      [`4'-6"`, 81],
    ]),
  ),
].join('\n');
const OVERALL_TEXT_POINT = [208, 325];
const CHAIN_TEXT_POINTS = [118, 158, 208, 275].map(x => [x, 307]);

async function captureDimensions(textPoints, content = STACKED_DIMENSIONS) {
  const editor = await openEditor({ pages: [content] });
  editor.selectTool('capture');
  editor.tapPoints(...textPoints);
  return editor;
}

function addReading(editor, { id }, inches) {
  editor.updateDimension(id, draft => {
    draft.readings.push(createReading('typed', inches));
  });
  return editor.getMarkup(id);
}

const listLabelRects = markup =>
  listTextItems(markup).map(item => getDisplayListBounds([item], []));

function countCoveredTexts(editor) {
  const rectGroups = [
    editor.getState().linework.textRuns.map(({ bounds }) => bounds),
    ...editor.getPageMarkups().map(listLabelRects),
  ];
  return rectGroups.flatMap((rects, index) => {
    const laterRects = rectGroups.slice(index + 1).flat();
    return rects.filter(rect =>
      laterRects.some(other => !areRectsDisjoint(rect, other)),
    );
  }).length;
}

const hasHorizontalStrokeThrough = (editor, markup, [x, y]) =>
  buildDisplayList(markup, editor.getMarkupContext())
    .filter(({ stroke }) => stroke)
    .map(({ commands }) => getCommandPoints(commands))
    .some(
      ([start, end]) =>
        start[0] < x &&
        end[0] > x &&
        Math.abs(start[1] - y) < 2 &&
        Math.abs(end[1] - y) < 2,
    );

describe('automatic label placement', () => {
  test('the labels of a captured chain cover no printed value and no other label', async () => {
    const editor = await captureDimensions([
      OVERALL_TEXT_POINT,
      ...CHAIN_TEXT_POINTS,
    ]);

    expect(editor.getPageMarkups()).toHaveLength(5);
    expect(countCoveredTexts(editor)).toBe(0);
  });

  test('labels that grow with a field reading still cover nothing', async () => {
    const editor = await captureDimensions([
      OVERALL_TEXT_POINT,
      ...CHAIN_TEXT_POINTS,
    ]);

    editor
      .getPageMarkups()
      .forEach(markup => addReading(editor, markup, 23.6875));

    expect(countCoveredTexts(editor)).toBe(0);
  });

  test('one undo removes a reading and restores the label position', async () => {
    const editor = await captureDimensions(CHAIN_TEXT_POINTS);
    const original = editor.getPageMarkups()[1];
    const edited = addReading(editor, original, 29.6875);

    editor.document.undo();

    expect(edited.geometry).not.toEqual(original.geometry);
    expect(editor.getMarkup(original.id)).toMatchObject({
      geometry: original.geometry,
      readings: original.readings,
    });
  });

  test('a label with nothing under it stays at the middle of its line', async () => {
    const editor = await openEditor();

    const { geometry } = editor.drawDimension([100, 500], [280, 500]);

    expect(geometry.labelPosition).toBeUndefined();
  });

  test('a displaced label and a strikeout are the same after saving and reopening', async () => {
    const editor = await captureDimensions([OVERALL_TEXT_POINT]);
    const { geometry, readings } = addReading(
      editor,
      editor.getPageMarkups()[0],
      143.625,
    );

    const { markups } = await saveMarkups(editor.getPageMarkups());

    expect(geometry.labelPosition).toBeDefined();
    expect(roundNumbers(markups[0])).toMatchObject(
      roundNumbers({ geometry, readings }),
    );
  });
});

describe('the printed value of a captured dimension', () => {
  test.each([
    ['is struck out by a reading that contradicts it', 143.625, true],
    ['is not struck out by a reading that confirms it', 144, false],
  ])('%s', async (description, inches, expected) => {
    const editor = await captureDimensions([OVERALL_TEXT_POINT]);

    const markup = addReading(editor, editor.getPageMarkups()[0], inches);

    expect(hasHorizontalStrokeThrough(editor, markup, OVERALL_TEXT_POINT)).toBe(
      expected,
    );
  });

  test('is not crossed by the line if it is set in a gap of the line', async () => {
    const content = placeContent(
      [100, 300],
      [
        ...drawEnds(216),
        drawLine(0, 0, 88, 0),
        drawLine(128, 0, 216, 0),
        drawCenteredText(`12'-0"`, 108, -3.5),
      ],
    );

    const editor = await captureDimensions([[208, 300]], content);

    const [markup] = editor.getPageMarkups();
    expect(hasHorizontalStrokeThrough(editor, markup, [150, 300])).toBe(true);
    expect(hasHorizontalStrokeThrough(editor, markup, [208, 300])).toBe(false);
  });
});

describe('dragging a label', () => {
  async function dragNewLabel(endPoint) {
    const editor = await openEditor();
    const original = editor.drawDimension([100, 500], [280, 500]);
    editor.showHandles(original.id);
    // The badge is the part of the label that is farthest from the line's handle.
    editor.dragPoint(getRectCenter(listLabelRects(original)[0]), endPoint);
    return { editor, original, dragged: editor.getMarkup(original.id) };
  }

  test('moves the label and keeps the measured points', async () => {
    const { original, dragged } = await dragNewLabel([350, 620]);

    expect(dragged.geometry.points).toEqual(original.geometry.points);
    expect(roundNumbers(getRectCenter(listLabelRects(dragged)[0]))).toEqual([
      350, 620,
    ]);
  });

  test('pins it, so that a reading does not move it back', async () => {
    const { editor, dragged } = await dragNewLabel([350, 620]);

    expect(addReading(editor, dragged, 119).geometry).toEqual(dragged.geometry);
  });

  test('stops at the edge of the page', async () => {
    const { dragged } = await dragNewLabel([610, 790]);

    expect(
      listLabelRects(dragged).filter(
        rect => !isRectInRect(rect, [0, 0, 612, 792]),
      ),
    ).toEqual([]);
  });
});

describe('line placement', () => {
  test('a dimension over the span of another is stacked outside it', async () => {
    const editor = await openEditor();
    const inner = editor.drawDimension([100, 500], [208, 500]);

    const outer = editor.drawDimension([100, 500], [280, 500]);

    expect(outer.geometry.offset - inner.geometry.offset).toBeGreaterThan(25);
    expect(countCoveredTexts(editor)).toBe(0);
  });

  test('the dimensions of a chain stay on one line', async () => {
    const editor = await openEditor();
    const first = editor.drawDimension([100, 500], [208, 500]);

    const second = editor.drawDimension([208, 500], [352, 500]);

    expect(second.geometry.offset).toBeCloseTo(first.geometry.offset);
  });
});
