import { PDFStream } from '@cantoo/pdf-lib';
import { multiplyMatrices } from '../../geometry/matrix.js';
import { isPointInRect } from '../../geometry/rect.js';
import { getName } from '../../pdf/pdf-objects.js';
import { readContents } from '../annotations/entry-values.js';
import { readStampFields, writeStamp } from '../annotations/stamp-entries.js';
import { INK_COLORS } from '../colors.js';
import { createBoxPoints, createDraft } from '../draft.js';
import { getUprightBox } from '../frames.js';
import { getBoxRect, PROPORTIONAL_BOX_HANDLES } from '../handles.js';

const DEFAULT_STYLE = { color: INK_COLORS.gray, width: 0, opacity: 1 };

// By EXIF orientation: the matrix that turns the stored pixels upright within the y-up unit square.
const ORIENTATION_MATRICES = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

/** `maxSize` is the length of the photo's longer side in user space. */
export function createPhoto({ page, center, maxSize, image }) {
  const pointsPerPixel = maxSize / Math.max(image.width, image.height);
  const points = createBoxPoints({
    center,
    width: image.width * pointsPerPixel,
    height: image.height * pointsPerPixel,
    rotation: page.rotation,
  });
  return createDraft('photo', DEFAULT_STYLE, {
    page,
    image,
    text: '',
    geometry: { points },
  });
}

/** Accepts any markup. A picture from a desktop program counts as a photo. */
export const isPointOnPhoto = (markup, point) =>
  (markup.kind === 'photo' || markup.isPicture === true) &&
  isPointInRect(point, getBoxRect(markup));

function buildDisplayList(markup) {
  const { image, geometry, style } = markup;
  const { frame, width, height } = getUprightBox(
    getBoxRect(markup),
    geometry.rotation,
  );
  const unitSquareToBox = [width, 0, 0, height, -width / 2, -height / 2];
  const matrix = [
    ORIENTATION_MATRICES[image.orientation],
    unitSquareToBox,
    frame,
  ].reduce(multiplyMatrices);
  return [{ type: 'image', imageId: image.id, matrix, opacity: style.opacity }];
}

/** False once a PDF optimizer has dropped or recoded the file. The photo then keeps its appearance stream. */
function hasImageFile({ dict, privateData: { image, imageRefs } }) {
  if (
    !image?.id ||
    !ORIENTATION_MATRICES[image.orientation] ||
    !imageRefs?.xObject
  )
    return false;
  const file = dict.context.lookup(imageRefs.file);
  return imageRefs.file === imageRefs.xObject
    ? getName(file, 'Filter') === 'DCTDecode'
    : file instanceof PDFStream;
}

export const PHOTO_KIND = {
  label: 'Photo',
  defaultStyle: DEFAULT_STYLE,
  styleFields: ['opacity'],
  completeDraft: draft => ({ text: '', ...draft }),
  buildDisplayList,
  ...PROPORTIONAL_BOX_HANDLES,
  getText: markup => markup.text,
  writeAnnotation: markup =>
    writeStamp(markup, 'Storypole-photo', { image: markup.image }),
  readAnnotation(annotation) {
    const { image } = annotation.privateData;
    const fields = hasImageFile(annotation)
      ? readStampFields(annotation)
      : null;
    return (
      fields && {
        ...fields,
        image: { hasAlpha: false, ...image },
        text: readContents(annotation.dict),
      }
    );
  },
};
