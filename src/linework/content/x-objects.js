import { PDFStream } from '@cantoo/pdf-lib';
import {
  asDict,
  getBoolean,
  getEntry,
  getName,
  getNumber,
  getNumbers,
  getRawEntry,
  getRect,
} from '../../pdf/pdf-objects.js';
import { assertLimit } from '../limits.js';
import { readContentBytes } from './content-bytes.js';
import { concatenateMatrix, isOpaqueState } from './graphics-state.js';
import { addImageMask } from './images.js';
import { isLayerHidden } from './optional-content.js';
import { createResourceHandler } from './resources.js';

const USED_KEYS = ['Subtype', 'OC', 'BBox', 'Matrix', 'ImageMask'];

const isOpaqueImage = image =>
  !getRawEntry(image, 'SMask') &&
  !getRawEntry(image, 'Mask') &&
  !getBoolean(image, 'ImageMask') &&
  !getNumber(image, 'SMaskInData');

function createFormState(parentState, { matrix, boundingBox, isGroup }) {
  const state = { ...parentState };
  if (matrix?.length === 6) concatenateMatrix(state, matrix);
  if (boundingBox) {
    state.clip = state.clip.intersectRect(boundingBox, state.matrix);
  }
  if (isGroup) state.isInTranslucentGroup = !isOpaqueState(parentState);
  return state;
}

function executeForm(context, form) {
  const formDepth = context.formDepth + 1;
  assertLimit('formDepth', formDepth);
  context.countFormCalls(1);
  const formContext = {
    ...context,
    formDepth,
    resources: form.resources ?? context.resources,
    state: createFormState(context.state, form),
    savedStates: [],
  };
  return context.executeContent(formContext, form.bytes);
}

function paintForm(context, form) {
  const isTransparent = form.isGroup && context.state.fillAlpha === 0;
  return isTransparent
    ? undefined
    : context.callForm(context, form, executeForm);
}

/** Returns the function that paints the XObject, or null if it affects no linework. */
async function loadPainter(context, stream) {
  const { pdfFile } = context;
  if (!(stream instanceof PDFStream)) return null;
  for (const key of USED_KEYS) {
    await pdfFile.loadObjectGraph(getRawEntry(stream, key));
  }
  if (await isLayerHidden(context, getEntry(stream, 'OC'))) return null;

  const subtype = getName(stream, 'Subtype');
  if (subtype !== 'Form') {
    return subtype === 'Image' && isOpaqueImage(stream) ? addImageMask : null;
  }
  const form = {
    bytes: await readContentBytes(context, [stream]),
    resources: asDict(await pdfFile.resolveEntry(stream, 'Resources')),
    matrix: getNumbers(stream, 'Matrix'),
    boundingBox: getRect(stream, 'BBox'),
    isGroup: getRawEntry(stream, 'Group') !== undefined,
  };
  return callerContext => paintForm(callerContext, form);
}

const paintXObject = createResourceHandler({
  category: 'XObject',
  loadResource: loadPainter,
  applyResource: (context, paint) => paint?.(context),
});

function paintVisibleXObject(context, _, tokenizer) {
  return context.hiddenDepth === 0
    ? paintXObject(context, tokenizer.getName(0))
    : undefined;
}

export const X_OBJECT_OPERATORS = { Do: [0, paintVisibleXObject] };
