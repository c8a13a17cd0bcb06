import { produce } from 'immer';
import { placeLabel } from '../../../markups/label-placement.js';
import { placeLine } from '../../../markups/line-placement.js';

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
    const dimension = placeLabel(
      produce(editor.getMarkup(markupId), recipe),
      getSheetContent(),
    );
    editor.document.updateMarkup(markupId, () => dimension, options);
  }

  return {
    placeLabel: markup => placeLabel(markup, getSheetContent()),
    placeLine: dimension => placeLine(dimension, getSheetContent()),
    updateDimension,
  };
}
