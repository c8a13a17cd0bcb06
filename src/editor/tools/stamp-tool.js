import { createStamp } from '../../markups/kinds/stamp.js';
import { findMarkupAt } from '../controller/markup-index.js';
import { placeMarkup } from './tap-placement.js';

const STAMP_HEIGHT_PX = 56;

function handleTap(editor, pointer) {
  const { page, stampId } = editor.getState();
  const draft = createStamp({
    page,
    center: pointer.point,
    height: STAMP_HEIGHT_PX * editor.getSizeFactor(),
    stampId,
    authorName: editor.user.displayName,
    time: Date.now(),
  });
  placeMarkup(editor, draft);
}

export const stampTool = {
  getHint: () => 'Tap where the stamp goes',
  handleTap,
  findMenuTarget: findMarkupAt,
};
