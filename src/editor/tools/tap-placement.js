import { moveOntoPage } from '../controller/page-bounds.js';

/** Adds a photo or a stamp in its tool's style and selects it, ready to be moved or resized. */
export function placeMarkup(editor, draft) {
  const { toolStyles } = editor.settings.store.getState();
  const style = editor.applyInkColor({
    ...draft.style,
    ...toolStyles[draft.kind],
  });
  editor.commitMarkup(moveOntoPage(editor, { ...draft, style }), {
    onCommit: ({ id }) => editor.showHandles(id),
  });
}
