import { findMarkupAt } from '../controller/markup-index.js';
import { clampToPage } from '../controller/page-bounds.js';
import { findOwnKindAt } from './touch-targets.js';

function handleTap(editor, pointer) {
  const points = [clampToPage(editor, pointer.point)];
  editor.openTextPrompt(
    findOwnKindAt(editor, pointer) ?? editor.createDraft('text', { points }),
  );
}

export const textTool = {
  getHint: () => 'Tap where the text goes',
  handleTap,
  findMenuTarget: findMarkupAt,
};
