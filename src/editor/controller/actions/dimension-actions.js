import { produce } from 'immer';
import { placeLabel } from '../../../markups/label-placement.js';
import { placeLine } from '../../../markups/line-placement.js';
import { getMarkupBounds } from '../../../markups/markup.js';

export function createDimensionActions(editor) {
  function getSheetContent() {
    const { linework, analysis } = editor.getState();
    return {
      context: editor.getMarkupContext(),
      markups: editor.getPageMarkups(),
      linework,
      printedDimensions: analysis?.printedDimensions ?? [],
    };
  }

  /** Like `document.updateMarkup`, for an edit that can change the size of a dimension's label. */
  function updateDimension(markupId, recipe, options) {
    const original = editor.getMarkup(markupId);
    const sheetContent = getSheetContent();
    const dimension = placeLabel(produce(original, recipe), sheetContent);
    editor.document.updateMarkup(markupId, () => dimension, options);
    // The label may have moved under the keypad.
    if (dimension.geometry !== original.geometry) {
      editor.revealUserRect(getMarkupBounds(dimension, sheetContent.context));
    }
  }

  function openNewDimensionKeypad() {
    editor.setState({
      selectedMarkupId: editor.getState().newDimensionId,
      panel: 'keypad',
    });
  }

  return {
    placeLabel: markup => placeLabel(markup, getSheetContent()),
    placeLine: dimension => placeLine(dimension, getSheetContent()),
    updateDimension,
    openNewDimensionKeypad,
  };
}
