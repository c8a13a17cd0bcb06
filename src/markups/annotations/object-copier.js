import {
  PDFArray,
  PDFDict,
  PDFNull,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

/**
 * Returns `copyObject(value)`, which copies a value of `revisionPdfFile` into `context`. Both files
 * have one base but number their added objects independently, so each added object that `value`
 * reaches is passed to `setObject(ref, object)` under a new reference.
 */
export function createObjectCopier({
  revisionPdfFile,
  context,
  isInBase,
  allocateRef,
  setObject,
}) {
  const copiedRefs = new Map();

  async function copyTarget(ref) {
    if (!copiedRefs.has(ref)) {
      copiedRefs.set(ref, allocateRef());
      const target = await revisionPdfFile.resolveIntactObject(ref);
      setObject(copiedRefs.get(ref), await copyObject(target ?? PDFNull));
    }
    return copiedRefs.get(ref);
  }

  async function copyObject(value) {
    if (value instanceof PDFRef) {
      return isInBase(value) ? value : copyTarget(value);
    }
    if (value instanceof PDFStream) {
      const bytes = await revisionPdfFile.readRawStreamBytes(value);
      return PDFRawStream.of(await copyObject(value.dict), bytes);
    }
    if (value instanceof PDFArray) {
      const array = context.obj([]);
      for (const element of value.asArray()) {
        array.push(await copyObject(element));
      }
      return array;
    }
    if (value instanceof PDFDict) {
      const dict = context.obj({});
      for (const [name, entry] of value.entries()) {
        dict.set(name, await copyObject(entry));
      }
      return dict;
    }
    return value;
  }

  return copyObject;
}
