import { PDFDict } from '@cantoo/pdf-lib';
import { decodeLatin1 } from './bytes.js';
import { createObjectOverlay, writePdfFile } from './file-writer.js';
import { flattenAnnotations } from './flatten-annotations.js';
import { listRawElements } from './page-content.js';
import { ignoreContentError } from './pdf-errors.js';
import { getName, getRawEntry, patchDict, toPdfName } from './pdf-objects.js';

const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]+/g;

/** Returns the entries of `xObjects` that the page's content names, directly or in a form without resources of its own. */
async function selectUsedXObjects(pdfFile, page, xObjects) {
  const usedXObjects = pdfFile.context.obj({});
  const streamRefs = await listRawElements(pdfFile, page.dict, 'Contents');
  for (const streamRef of streamRefs) {
    const stream = await pdfFile.resolveObject(streamRef);
    const content = decodeLatin1(await pdfFile.readStreamBytes(stream));
    for (const token of new Set(content.match(NAME_PATTERN))) {
      const name = toPdfName(token.slice(1));
      const ref = xObjects.get(name);
      if (!ref || usedXObjects.has(name)) {
        continue;
      }
      usedXObjects.set(name, ref);
      const xObject = await pdfFile.resolveObject(ref);
      const isForm = getName(xObject, 'Subtype') === 'Form';
      if (isForm && !getRawEntry(xObject, 'Resources')) {
        streamRefs.push(ref);
      }
    }
  }
  return usedXObjects;
}

/** Some producers list the images of all pages in one dictionary, which would put the whole set into each sheet file. */
async function pruneSharedResources(pdfFile, page) {
  const { pageIndex, resources } = page;
  const xObjects = await pdfFile.resolveEntry(resources, 'XObject');
  if (!(xObjects instanceof PDFDict) || pdfFile.pageCount === 1) {
    return resources;
  }
  const neighbor = await pdfFile.getPage(pageIndex === 0 ? 1 : pageIndex - 1);
  if (
    xObjects !== (await pdfFile.resolveEntry(neighbor.resources, 'XObject'))
  ) {
    return resources;
  }
  const usedXObjects = await selectUsedXObjects(pdfFile, page, xObjects).catch(
    ignoreContentError,
  );
  return patchDict(resources, { XObject: usedXObjects ?? xObjects });
}

/**
 * Writes `page` as a one-page PDF for the native renderers, with the dictionaries
 * `annotations` drawn into its content and no /Annots. Its MediaBox is the page's CropBox.
 * /UserUnit is left out: renderers disagree on it, and the view fits the page anyway.
 */
export async function writeSheetFile({
  pdfFile,
  page,
  annotations,
  fileSystem,
  path,
}) {
  const { context, catalog } = pdfFile;
  const overlay = createObjectOverlay(pdfFile);
  const resources = await pruneSharedResources(pdfFile, page);
  const pageTree = context.obj({ Type: 'Pages', Kids: [page.ref], Count: 1 });
  const pageTreeRef = overlay.addObject(pageTree);
  const pageDict = context.obj({
    Type: 'Page',
    Parent: pageTreeRef,
    MediaBox: page.cropBox,
    Rotate: page.rotation,
    Group: getRawEntry(page.dict, 'Group'),
    Contents: getRawEntry(page.dict, 'Contents'),
    Resources: resources,
    ...(await flattenAnnotations({
      pdfFile,
      page: { ...page, resources },
      annotations,
      overlay,
    })),
  });
  overlay.setObject(page.ref, pageDict);
  const catalogRef = overlay.addObject({
    Type: 'Catalog',
    Pages: pageTreeRef,
    OCProperties: getRawEntry(catalog, 'OCProperties'),
  });
  const isOtherPageTreeNode = object =>
    object !== pageDict &&
    object !== pageTree &&
    ['Page', 'Pages'].includes(getName(object, 'Type'));
  await writePdfFile({
    pdfFile,
    trailer: context.obj({ Root: catalogRef }),
    overlay,
    isExcluded: isOtherPageTreeNode,
    fileSystem,
    path,
  });
}
