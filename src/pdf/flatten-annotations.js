import { PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import { IDENTITY_MATRIX, multiplyMatrices } from '../geometry/matrix.js';
import { getDisplayAxes } from '../geometry/page-transform.js';
import {
  getRectHeight,
  getRectWidth,
  transformRect,
} from '../geometry/rect.js';
import { FileStream } from './indirect-object.js';
import {
  createContentStream,
  formatMatrixOperator,
  listRawElements,
} from './page-content.js';
import {
  asDict,
  getDict,
  getEntry,
  getName,
  getNumber,
  getNumbers,
  getRawEntry,
  getRect,
  patchDict,
} from './pdf-objects.js';

const PLACEMENT_KEYS = ['AP', 'AS', 'BM', 'F', 'Rect'];
const HIDDEN_FLAG = 2;
const NO_ROTATE_FLAG = 16;
const NO_VIEW_FLAG = 32;
// Page content can end with unmatched q operators. With this many q before it and Q after
// it, the initial graphics state returns all the same, and the content needs no decoding.
const STATE_GUARD_DEPTH = 8;

const hasFlag = (annotation, flags) =>
  ((getNumber(annotation, 'F') ?? 0) & flags) !== 0;

export const isAnnotationHidden = annotation =>
  hasFlag(annotation, HIDDEN_FLAG | NO_VIEW_FLAG);

/** Loads the objects that are needed to find and place the appearance of `annotation`. */
export async function loadAppearance(pdfFile, annotation) {
  const entries = PLACEMENT_KEYS.map(key => getRawEntry(annotation, key));
  await pdfFile.loadObjectGraph(pdfFile.context.obj(entries), {
    skipKeys: ['Resources'],
  });
}

/** Returns { ref, stream } for the normal appearance of a loaded annotation, or null. */
export function findAppearance(annotation) {
  const appearances = getDict(annotation, 'AP');
  const normal = getEntry(appearances, 'N');
  const ref =
    normal instanceof PDFStream
      ? getRawEntry(appearances, 'N')
      : getRawEntry(normal, getName(annotation, 'AS') ?? '');
  const stream = annotation.context.lookup(ref);
  return ref instanceof PDFRef && stream instanceof FileStream
    ? { ref, stream }
    : null;
}

/** Returns the matrix that fits the appearance into /Rect (ISO 32000, 12.5.5), or null if either has no area. */
function getPlacementMatrix(annotation, stream, rotation) {
  const rect = getRect(annotation, 'Rect');
  const formBox = getRect(stream, 'BBox');
  if (!rect || !formBox) {
    return null;
  }
  const formMatrix = getNumbers(stream, 'Matrix') ?? IDENTITY_MATRIX;
  const box = transformRect(formMatrix, formBox);
  const scaleX = getRectWidth(rect) / getRectWidth(box);
  const scaleY = getRectHeight(rect) / getRectHeight(box);
  // A NoRotate annotation stays upright by pivoting on its top left corner.
  const { right, up } = getDisplayAxes(
    hasFlag(annotation, NO_ROTATE_FLAG) ? rotation : 0,
  );
  const matrix = multiplyMatrices(
    [scaleX, 0, 0, scaleY, -box[0] * scaleX, -box[3] * scaleY],
    [...right, ...up, rect[0], rect[3]],
  );
  return matrix.every(Number.isFinite) ? matrix : null;
}

async function createResourceBuilder(pdfFile, resources) {
  const dictsByCategory = {};
  const additionsByCategory = { XObject: {}, ExtGState: {}, Properties: {} };
  for (const category of Object.keys(additionsByCategory)) {
    dictsByCategory[category] =
      asDict(await pdfFile.resolveEntry(resources, category)) ??
      pdfFile.context.obj({});
  }
  let nameCount = 0;
  return {
    /** Returns a name for `value` that the page does not use yet. */
    addResource(category, value) {
      let name;
      do {
        name = `Annot${nameCount++}`;
      } while (getRawEntry(dictsByCategory[category], name));
      additionsByCategory[category][name] = value;
      return `/${name}`;
    },
    buildResources() {
      const categories = Object.entries(additionsByCategory).map(
        ([category, additions]) => [
          category,
          patchDict(dictsByCategory[category], additions),
        ],
      );
      return patchDict(resources, Object.fromEntries(categories));
    },
  };
}

function formatAnnotationContent({ annotation, page, overlay, addResource }) {
  const appearance = findAppearance(annotation);
  if (!appearance || isAnnotationHidden(annotation)) {
    return '';
  }
  const { ref, stream } = appearance;
  const matrix = getPlacementMatrix(annotation, stream, page.rotation);
  if (!matrix) {
    return '';
  }
  // Viewers accept an appearance without /Subtype, but the Do operator needs it.
  const formDict = patchDict(stream.dict, { Type: 'XObject', Subtype: 'Form' });
  overlay.setObject(ref, new FileStream(formDict, stream.dataOffset));

  const blendMode = getName(annotation, 'BM');
  const layerRef = getRawEntry(annotation, 'OC');
  return [
    layerRef && `/OC ${addResource('Properties', layerRef)} BDC`,
    'q',
    blendMode && `${addResource('ExtGState', { BM: blendMode })} gs`,
    formatMatrixOperator(matrix),
    `${addResource('XObject', ref)} Do`,
    'Q',
    layerRef && 'EMC',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns the changed page entries (Contents, Resources) that draw the appearances of the
 * dictionaries `annotations` over the content of `page`. New objects go into `overlay`.
 */
export async function flattenAnnotations({
  pdfFile,
  page,
  annotations,
  overlay,
  signal,
}) {
  if (annotations.length === 0) {
    return {};
  }
  const contentRefs = await listRawElements(pdfFile, page.dict, 'Contents');
  const { addResource, buildResources } = await createResourceBuilder(
    pdfFile,
    page.resources,
  );
  const slicer = createTimeSlicer({ signal });
  const lines = ['Q '.repeat(STATE_GUARD_DEPTH)];
  for (const annotation of annotations) {
    await loadAppearance(pdfFile, annotation);
    lines.push(
      formatAnnotationContent({ annotation, page, overlay, addResource }),
    );
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  const addContent = content =>
    overlay.addObject(createContentStream(pdfFile.context, content));
  return {
    Contents: [addContent('q '.repeat(STATE_GUARD_DEPTH))].concat(
      contentRefs,
      addContent(lines.join('\n')),
    ),
    Resources: buildResources(),
  };
}
