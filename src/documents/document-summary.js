import { CodedError } from '../core/coded-error.js';
import { createTimeSlicer } from '../core/time-slicer.js';
import { createMarkupFile } from '../markups/annotations/markup-file.js';
import { isMarkupAnnotation } from '../markups/annotations/markup-annotation.js';
import { PRIVATE_KEY } from '../markups/annotations/private-data.js';
import { listRawElements } from '../pdf/page-content.js';
import { createMalformedError } from '../pdf/pdf-errors.js';
import { asArray, asDict, getRawEntry } from '../pdf/pdf-objects.js';
import { summarizeScales } from './scale-summary.js';

async function hasMarkups(pdfFile, pageIndex, slicer) {
  const page = await pdfFile.getPage(pageIndex);
  for (const element of await listRawElements(pdfFile, page.dict, 'Annots')) {
    const dict = asDict(await pdfFile.resolveIntactObject(element));
    if (dict && isMarkupAnnotation(dict)) {
      return true;
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return false;
}

/** Reads the page's markups only if one of its viewports is ours. */
async function readSheetScale(pdfFile, page) {
  const viewports = await pdfFile.loadObjectGraph(getRawEntry(page.dict, 'VP'));
  if (asArray(viewports)?.some(entry => asDict(entry)?.has(PRIVATE_KEY))) {
    return (await createMarkupFile({ pdfFile }).readPage(page)).sheetScale;
  }
  return undefined;
}

/** Proves that every page can be read, and returns the record fields that describe the content. */
export async function summarizeDocument({
  basePdfFile,
  pdfFile,
  onProgress,
  signal,
}) {
  const { pageCount } = pdfFile;
  if (pageCount === 0) {
    throw new CodedError('NO_PAGES', 'pageCount is 0');
  }
  const slicer = createTimeSlicer({ signal });
  const pageRefs = new Set();
  let hasOriginalMarkups = false;
  let sheetScale;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = await pdfFile.getPage(pageIndex);
    // Marks on a page that occurs twice would overwrite each other.
    if (pageRefs.has(page.ref)) {
      throw createMalformedError(`page ${page.ref} occurs twice in the tree`);
    }
    pageRefs.add(page.ref);
    hasOriginalMarkups ||= await hasMarkups(basePdfFile, pageIndex, slicer);
    sheetScale ??= await readSheetScale(pdfFile, page);
    if (slicer.isSliceExpired()) {
      onProgress?.(pageIndex / pageCount);
      await slicer.yieldToEventLoop();
    }
  }
  return {
    sheetCount: pageCount,
    hasOriginalMarkups,
    ...summarizeScales([sheetScale]),
  };
}
