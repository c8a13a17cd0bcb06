import { PDFRef } from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import { isMarkupAnnotation } from '../markups/annotations/markup-annotation.js';
import { PRIVATE_KEY } from '../markups/annotations/private-data.js';
import {
  findAppearance,
  flattenAnnotations,
  isAnnotationHidden,
  loadAppearance,
} from '../pdf/flatten-annotations.js';
import { listRawElements } from '../pdf/page-content.js';
import {
  asArray,
  asDict,
  getName,
  getRawEntry,
  patchDict,
} from '../pdf/pdf-objects.js';
import { createCompactionOverlay } from './compaction-overlay.js';

const removePrivateData = dict =>
  patchDict(dict, { [PRIVATE_KEY.decodeText()]: undefined });

/** Returns { element, dict } for each annotation of `page`, with its appearance loaded. */
export async function loadAnnotationAppearances(pdfFile, page) {
  const slicer = createTimeSlicer();
  const annotations = [];
  for (const element of await listRawElements(pdfFile, page.dict, 'Annots')) {
    const dict = asDict(await pdfFile.resolveIntactObject(element));
    if (dict) {
      await loadAppearance(pdfFile, dict);
      annotations.push({ element, dict });
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return annotations;
}

/**
 * Links, form fields and AutoCAD's searchable text stay annotations. So does a desktop markup
 * without an appearance, which viewers draw themselves. Popups and replies go with their markup.
 */
function shouldKeepAnnotation(dict, shouldOmitMarkups) {
  if (isMarkupAnnotation(dict)) {
    return (
      !shouldOmitMarkups && !findAppearance(dict) && !isAnnotationHidden(dict)
    );
  }
  return getName(dict, 'Subtype') !== 'Popup' && !getRawEntry(dict, 'IRT');
}

async function flattenPage({
  pdfFile,
  page,
  overlay,
  shouldOmitMarkups,
  signal,
}) {
  const keptElements = [];
  const annotations = [];
  for (const { element, dict } of await loadAnnotationAppearances(
    pdfFile,
    page,
  )) {
    const keptDict = shouldKeepAnnotation(dict, shouldOmitMarkups)
      ? removePrivateData(dict)
      : null;
    if (element instanceof PDFRef) {
      // Also for the structure tree and others that refer to the annotation.
      overlay.setObject(element, keptDict);
    }
    if (keptDict) {
      keptElements.push(element instanceof PDFRef ? element : keptDict);
    } else if (isMarkupAnnotation(dict) && !shouldOmitMarkups) {
      annotations.push(dict);
    }
  }
  const viewports = await pdfFile.loadObjectGraph(getRawEntry(page.dict, 'VP'));
  overlay.setObject(
    page.ref,
    patchDict(removePrivateData(page.dict), {
      ...(await flattenAnnotations({
        pdfFile,
        page,
        annotations,
        overlay,
        signal,
      })),
      Annots: keptElements.length > 0 ? keptElements : undefined,
      VP: asArray(viewports)
        ?.map(asDict)
        .filter(Boolean)
        .map(removePrivateData),
    }),
  );
}

/** Returns the overlay that removes our private data and draws every markup into its page's content, unless `shouldOmitMarkups`. */
export async function buildFlattenedOverlay({
  pdfFile,
  shouldOmitMarkups,
  onProgress,
  signal,
}) {
  const overlay = await createCompactionOverlay({
    pdfFile,
    catalog: removePrivateData(pdfFile.catalog),
  });
  const slicer = createTimeSlicer({ signal });
  for (let pageIndex = 0; pageIndex < pdfFile.pageCount; pageIndex++) {
    const page = await pdfFile.getPage(pageIndex);
    await flattenPage({ pdfFile, page, overlay, shouldOmitMarkups, signal });
    onProgress((pageIndex + 1) / pdfFile.pageCount);
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return overlay;
}
