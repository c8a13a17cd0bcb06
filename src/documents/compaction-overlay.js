import { createObjectOverlay } from '../pdf/file-writer.js';
import { asDict, getRawEntry, patchDict } from '../pdf/pdf-objects.js';

/**
 * Returns an overlay that writes `catalog` without its /AP name tree. Acrobat lists the
 * appearance of each stamp there, which would keep a deleted stamp reachable.
 */
export async function createCompactionOverlay({
  pdfFile,
  catalog = pdfFile.catalog,
}) {
  const overlay = createObjectOverlay(pdfFile);
  const names = asDict(
    await pdfFile.resolveIntactObject(getRawEntry(catalog, 'Names')),
  );
  overlay.setObject(
    getRawEntry(pdfFile.trailer, 'Root'),
    patchDict(catalog, { Names: names && patchDict(names, { AP: undefined }) }),
  );
  return overlay;
}
