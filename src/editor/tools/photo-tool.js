import { getRectShortSide } from '../../geometry/rect.js';
import { createPhoto } from '../../markups/kinds/photo.js';
import { findMarkupAt } from '../controller/markup-index.js';
import { placeMarkup } from './tap-placement.js';

// The longer side of a new photo, as a fraction of the shorter side of the canvas or the page.
const PHOTO_SIZE_RATIO = 0.45;

function handleTap(editor, pointer) {
  const { photo, page, canvasSize } = editor.getState();
  const shortestSide = Math.min(
    Math.min(canvasSize.width, canvasSize.height) / pointer.pixelsPerPoint,
    getRectShortSide(page.cropBox),
  );
  const draft = createPhoto({
    page,
    center: pointer.point,
    maxSize: PHOTO_SIZE_RATIO * shortestSide,
    image: photo.image,
  });
  editor.session.addPhoto(photo);
  placeMarkup(editor, draft);
}

export const photoTool = {
  getHint: () => 'Tap where the photo goes',
  handleTap,
  findMenuTarget: findMarkupAt,
};
