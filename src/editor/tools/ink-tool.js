import { isPointInRect } from '../../geometry/rect.js';
import { clampToPage } from '../controller/page-bounds.js';
import { findOwnKindAt } from './touch-targets.js';

/** The canvas draws the stroke in progress on the UI thread, so the drag has no preview. */
export function createInkTool(kind, hint) {
  function commitStroke(editor, trail) {
    const { cropBox } = editor.getState().page;
    if (trail.some(point => isPointInRect(point, cropBox))) {
      const points = trail.map(point => clampToPage(editor, point));
      editor.commitMarkup(editor.createDraft(kind, { points }));
    }
  }

  return {
    isInkTool: true,
    getHint: () => hint,
    startDrag: editor => ({
      startsOnPress: true,
      commitDrag: (preview, { trail }) => commitStroke(editor, trail),
    }),
    // Slow, small handwriting with a stylus would pass for a long press.
    findMenuTarget: (editor, pointer) =>
      pointer.isStylus ? undefined : findOwnKindAt(editor, pointer),
  };
}
