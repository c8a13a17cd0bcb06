import { isMeasurable } from '../../../scale/scale.js';
import {
  describeMeasurementChange,
  getMeasuredText,
} from '../markup-messages.js';
import { getScaleFields, resolveMarkupScale } from '../measurement-scale.js';
import { movePhotoMarkups } from '../photo-markups.js';

const needsTypedReading = markup =>
  markup.kind === 'dimension' &&
  !isMeasurable(markup.scale) &&
  markup.readings.length === 0;

export function createMeasurementActions(editor) {
  const { document, getState, setState } = editor;

  function updateMarkup(markup, original) {
    const coalesceKey = `drag/${document.store.getState().revision}`;
    for (const changedMarkup of [
      markup,
      ...movePhotoMarkups(editor, original, markup),
    ]) {
      document.updateMarkup(changedMarkup.id, () => changedMarkup, {
        coalesceKey,
      });
    }
    const message = describeMeasurementChange(
      original,
      markup,
      editor.getUnits(),
    );
    if (message) {
      editor.showUndoToast(message);
    }
    return editor.getMarkup(markup.id);
  }

  function storeMarkup(markup, { original, onCommit }) {
    editor.resetTool();
    const placedMarkup = editor.placeLabel(markup);
    const storedMarkup = markup.id
      ? updateMarkup(placedMarkup, original)
      : document.addMarkup(placedMarkup);
    onCommit?.(storedMarkup);
    if (needsTypedReading(storedMarkup)) {
      setState({ selectedMarkupId: storedMarkup.id, panel: 'keypad' });
    }
  }

  /**
   * Adds `markup` to the document, or replaces the markup that has its id, in one history entry.
   * A measurement whose scale is in doubt waits for `chooseScale`. `options` are the `original`
   * that it was dragged or copied from, and `onCommit(storedMarkup)`.
   */
  function commitMarkup(markup, options = {}) {
    const resolution = resolveMarkupScale(editor, markup, options.original);
    if (resolution.fields) {
      storeMarkup({ ...markup, ...resolution.fields }, options);
      return;
    }
    const candidates = resolution.candidates.map(({ scale, regionId }) => ({
      scale,
      regionId,
      valueText: getMeasuredText({ ...markup, scale }, editor.getUnits()),
    }));
    setState({
      prompt: {
        type: 'scale-choice',
        candidates,
        markup: { ...markup, scale: null },
        options,
      },
    });
  }

  function chooseScale({ scale }) {
    const { prompt } = getState();
    if (prompt?.type === 'scale-choice') {
      const { markup, options } = prompt;
      storeMarkup({ ...markup, ...getScaleFields(markup, scale) }, options);
    }
  }

  return { commitMarkup, chooseScale };
}
