import { PDFRef } from '@cantoo/pdf-lib';
import { isLayerHidden } from '../../linework/content/optional-content.js';
import { isShxAnnotation } from '../../linework/text/shx-text.js';
import { isAnnotationHidden } from '../../pdf/flatten-annotations.js';
import { listRawElements } from '../../pdf/page-content.js';
import { ignoreContentError } from '../../pdf/pdf-errors.js';
import {
  asDict,
  getDict,
  getEntries,
  getEntry,
  getName,
  getRawEntry,
  getRect,
} from '../../pdf/pdf-objects.js';
import { readPrivateData } from './private-data.js';

const NON_MARKUP_SUBTYPES = ['Popup', 'Link', 'Widget'];
// These lead to other annotations, to pages, or to data that no kind reads.
const SKIPPED_KEYS = [
  'P',
  'Parent',
  'Popup',
  'IRT',
  'A',
  'AA',
  'N',
  'Image',
  'BBMeasure',
];

export const isGroupMember = dict => getName(dict, 'RT') === 'Group';

/** Returns false for links, form fields, popups, replies and AutoCAD's searchable text. */
export const isMarkupAnnotation = dict =>
  !NON_MARKUP_SUBTYPES.includes(getName(dict, 'Subtype')) &&
  !getRawEntry(dict, 'State') &&
  (!getRawEntry(dict, 'IRT') || isGroupMember(dict)) &&
  !isShxAnnotation(dict);

function containsImage(form, visitedForms = new Set()) {
  if (visitedForms.has(form)) return false;
  visitedForms.add(form);
  return getEntries(getDict(getDict(form, 'Resources'), 'XObject')).some(
    ([, xObject]) =>
      getName(xObject, 'Subtype') === 'Image' ||
      containsImage(xObject, visitedForms),
  );
}

async function loadStampAppearance(pdfFile, dict) {
  const appearances = getDict(dict, 'AP');
  await pdfFile.loadObjectGraph(getRawEntry(appearances, 'N'), {
    skipKeys: ['Font'],
  });
  return getEntry(appearances, 'N');
}

async function isVisible(pdfFile, dict) {
  const layer = getEntry(dict, 'OC');
  return (
    !isAnnotationHidden(dict) &&
    !(
      layer &&
      (await isLayerHidden({ pdfFile }, layer).catch(ignoreContentError))
    )
  );
}

/** Resolves the references of `dict` that reading and writing a markup follow. */
export const loadMarkupObjects = (pdfFile, dict) =>
  pdfFile.loadObjectGraph(dict, { skipKeys: SKIPPED_KEYS });

async function loadAnnotation(pdfFile, element) {
  const dict = asDict(await pdfFile.resolveIntactObject(element));
  const annotation = {
    element,
    ref: element instanceof PDFRef ? element : undefined,
    dict,
    isMarkup: false,
  };
  if (!dict || !isMarkupAnnotation(dict)) return annotation;

  await loadMarkupObjects(pdfFile, dict);
  const rect = getRect(dict, 'Rect');
  if (!rect || !(await isVisible(pdfFile, dict))) return annotation;
  const subtype = getName(dict, 'Subtype');
  const intent = getName(dict, 'IT');
  return {
    ...annotation,
    isMarkup: true,
    subtype,
    intent,
    rect,
    privateData: readPrivateData(dict),
    hasAppearanceStream: Boolean(getRawEntry(getDict(dict, 'AP'), 'N')),
    isPicture:
      subtype === 'Stamp'
        ? containsImage(await loadStampAppearance(pdfFile, dict))
        : intent === 'SquareImage',
  };
}

/**
 * Returns { element, ref, dict, isMarkup } for every element of the page's /Annots, damaged ones too.
 * A visible markup also has the values that the kinds read.
 */
export async function loadAnnotations({ pdfFile, page, slicer }) {
  const elements = await listRawElements(pdfFile, page.dict, 'Annots').catch(
    ignoreContentError,
  );
  const annotations = [];
  for (const element of new Set(elements)) {
    annotations.push(await loadAnnotation(pdfFile, element));
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return annotations;
}
