import { CodedError } from '../core/coded-error.js';
import { createTimeSlicer } from '../core/time-slicer.js';
import { readLatin1Text } from './byte-source.js';
import { createMalformedError } from './pdf-errors.js';

const HEADER_BYTE_COUNT = 1024;
const TAIL_BYTE_COUNT = 128 * 1024;
const OBJECT_HEADER_BYTE_COUNT = 40;

/** Rejects with NOT_A_PDF or FILE_TRUNCATED. */
export async function checkFileMarkers(source) {
  const header = await readLatin1Text(source, 0, HEADER_BYTE_COUNT);
  if (!header.includes('%PDF-')) {
    throw new CodedError('NOT_A_PDF', 'the %PDF- header is missing');
  }
  const tailOffset = Math.max(0, source.length - TAIL_BYTE_COUNT);
  const tail = await readLatin1Text(source, tailOffset, TAIL_BYTE_COUNT);
  const markerIndex = tail.lastIndexOf('%%EOF');
  // An object after the last marker belongs to an update that was cut off, with its markups.
  if (markerIndex < 0 || /\d obj/.test(tail.slice(markerIndex))) {
    throw new CodedError('FILE_TRUNCATED', 'the final %%EOF is missing');
  }
}

/** Rejects with PDF_MALFORMED unless each object is at the offset that the cross-reference names. */
export async function checkObjectOffsets({ pdfFile, onProgress, signal }) {
  const { source, crossReference } = pdfFile;
  const slicer = createTimeSlicer({ signal });
  const numbersByOffset = new Map();
  for (
    let objectNumber = 1;
    objectNumber < crossReference.objectCount;
    objectNumber++
  ) {
    const offset = crossReference.findEntry(objectNumber)?.offset;
    if (numbersByOffset.has(offset)) {
      throw createMalformedError(`two objects share offset ${offset}`);
    }
    if (offset) {
      numbersByOffset.set(offset, objectNumber);
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  // In file order, each block is read once.
  for (const offset of Float64Array.from(numbersByOffset.keys()).sort()) {
    const objectNumber = numbersByOffset.get(offset);
    const text = await readLatin1Text(source, offset, OBJECT_HEADER_BYTE_COUNT);
    if (Number(/^\s*(\d+)\s+\d+\s*obj/.exec(text)?.[1]) !== objectNumber) {
      throw createMalformedError(
        `object ${objectNumber} is not at offset ${offset}`,
      );
    }
    if (slicer.isSliceExpired()) {
      onProgress(offset / source.length);
      await slicer.yieldToEventLoop();
    }
  }
}
