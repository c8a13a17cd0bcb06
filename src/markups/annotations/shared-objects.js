// The fonts and images that appearance streams share. Each is stored once per file.
import { CodedError } from '../../core/coded-error.js';
import { getName } from '../../pdf/pdf-objects.js';
import { addFontObjects, getBaseFontName } from './font-objects.js';

function addImageObjects(
  { bytes, colorStream, alphaStream },
  context,
  addObject,
) {
  const addImage = ({ data, entries }, softMaskRef) =>
    addObject(
      context.stream(data, {
        Type: 'XObject',
        Subtype: 'Image',
        ...entries,
        SMask: softMaskRef,
      }),
    );
  const xObject = addImage(colorStream, alphaStream && addImage(alphaStream));
  // A JPEG file is its own image stream. A PNG file is stored beside its image, to keep its bytes.
  return {
    xObject,
    file:
      colorStream.data === bytes ? xObject : addObject(context.stream(bytes)),
  };
}

export function createSharedObjects({ pdfFile, allocateRef }) {
  const { context } = pdfFile;
  const objects = [];
  const fontRefs = {};
  const imageRefsById = new Map();
  const photosById = new Map();

  function addObject(literal) {
    const ref = allocateRef();
    objects.push([ref, context.obj(literal)]);
    return ref;
  }

  /** Adds an object copied from another revision, and lets dictionaries follow `ref` to it. */
  function setCopiedObject(ref, object) {
    objects.push([ref, object]);
    context.assign(ref, object);
  }

  /** Reuses the fonts of an earlier save, unless another program has replaced them by a smaller subset. */
  function registerFonts(storedFontRefs = {}) {
    for (const [weight, ref] of Object.entries(storedFontRefs)) {
      if (getName(context.lookup(ref), 'BaseFont') === getBaseFontName(weight))
        fontRefs[weight] ??= ref;
    }
  }

  function getPhoto(imageId) {
    if (!photosById.has(imageId)) {
      throw new CodedError(
        'IMAGE_NOT_FOUND',
        `imageId ${imageId} is neither in the file nor added by addPhoto`,
      );
    }
    return photosById.get(imageId);
  }

  function getImageRefs(imageId) {
    if (!imageRefsById.has(imageId)) {
      imageRefsById.set(
        imageId,
        addImageObjects(getPhoto(imageId), context, addObject),
      );
    }
    return imageRefsById.get(imageId);
  }

  async function loadImage(imageId) {
    if (photosById.has(imageId) || !imageRefsById.has(imageId))
      return getPhoto(imageId).bytes;
    const { file, xObject } = imageRefsById.get(imageId);
    const stream = await pdfFile.resolveObject(file);
    // Another program can have compressed the stream of a PNG file.
    return file === xObject
      ? pdfFile.readRawStreamBytes(stream)
      : pdfFile.readStreamBytes(stream);
  }

  return {
    objects,
    fontRefs,
    registerFonts,
    setCopiedObject,
    getFontRef: weight =>
      (fontRefs[weight] ??= addFontObjects(weight, context, addObject)),
    registerImage: (imageId, refs) => imageRefsById.set(imageId, refs),
    addPhoto(photo) {
      photosById.set(photo.image.id, photo);
    },
    getImageRefs,
    loadImage,
  };
}
