import { findMarkupAt } from '../controller/markup-index.js';
import { clampToPage } from '../controller/page-bounds.js';
import { findOwnKindAt } from './touch-targets.js';

function handleTap(editor, pointer) {
  const markup = findOwnKindAt(editor, pointer);
  if (!markup) {
    const points = [clampToPage(editor, pointer.point)];
    editor.openTextPrompt(editor.createDraft('text', { points }));
  } else if (editor.document.canEditMarkup(markup)) {
    editor.openTextPrompt(markup);
  } else {
    editor.showLockNotice(markup);
  }
}

export const textTool = {
  getHint: () => 'Tap where the text goes',
  handleTap,
  findMenuTarget: findMarkupAt,
};
