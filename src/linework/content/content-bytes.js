import { concatenateBytes, encodeLatin1 } from '../../pdf/bytes.js';
import { assertLimit } from '../limits.js';

const SEPARATOR_BYTES = encodeLatin1('\n');

/** Decodes and joins `streams`. The result ends with whitespace, as Tokenizer requires. */
export async function readContentBytes({ pdfFile, signal, slicer }, streams) {
  const chunks = [];
  let byteCount = 0;
  for (const stream of streams) {
    const bytes = await pdfFile.readStreamBytes(stream, { signal });
    byteCount += bytes.length;
    assertLimit('contentByteCount', byteCount);
    chunks.push(bytes, SEPARATOR_BYTES);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return concatenateBytes(chunks);
}
