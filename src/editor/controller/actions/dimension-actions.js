import { produce } from 'immer';
import { placeLabel } from '../../../markups/label-placement.js';
import { placeLine } from '../../../markups/line-placement.js';

export function createDimensionActions(editor) {
  function getSheet() {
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
      getSheet(),
    );
    editor.document.updateMarkup(markupId, () => dimension, options);
  }

  return {
    placeLabel: markup => placeLabel(markup, getSheet()),
    placeLine: dimension => placeLine(dimension, getSheet()),
    updateDimension,
  };
}
