import { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import { readLatin1Text } from './byte-source.js';
import { createDecryptor } from './decryption.js';
import { writePdfFile } from './file-writer.js';
import {
  FileStream,
  measureStream,
  readIndirectObject,
} from './indirect-object.js';
import { parseAtOffset } from './object-parser.js';
import { createObjectReader } from './object-reader.js';
import { createMalformedError, ignoreContentError } from './pdf-errors.js';
import { getName, getNumber, getRawEntry } from './pdf-objects.js';

const SCAN_BYTE_COUNT = 512;
const MAX_MARKER_LENGTH = 32;
const MARKER_PATTERN = /\d{1,7}\s{1,4}\d{1,5}\s{0,4}obj|trailer(?=\s{0,8}<<)/;
const MAX_DAMAGED_OBJECT_COUNT = 100;

/** Returns the offset and the text of the next object header or `trailer` keyword, or null. */
async function findMarker(source, startOffset, slicer) {
  const stride = SCAN_BYTE_COUNT - MAX_MARKER_LENGTH;
  for (let offset = startOffset; offset < source.length; offset += stride) {
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
    const match = MARKER_PATTERN.exec(
      await readLatin1Text(source, offset, SCAN_BYTE_COUNT),
    );
    if (match) {
      return { offset: offset + match.index, text: match[0] };
    }
  }
  return null;
}

/** Returns readIndirectObject's result. A trailer has no objectNumber. */
async function readMarkedObject({ source, context, offset, text }) {
  if (text === 'trailer') {
    return parseAtOffset({ source, context, offset }, parser => {
      parser.expectKeyword(text);
      return { object: parser.readObject(), endOffset: offset + parser.offset };
    });
  }
  const result = await readIndirectObject({ source, context, offset });
  if (!(result.object instanceof FileStream)) {
    return result;
  }
  // The data is skipped, since an embedded PDF has object headers of its own.
  const { dataOffset, dict } = result.object;
  const declaredLength = getNumber(dict, 'Length');
  const byteCount = await measureStream({ source, dataOffset, declaredLength });
  return { ...result, endOffset: dataOffset + byteCount };
}

/** Finds the newest trailer and, in file order, every object definition, without using the cross-reference. */
async function scanFile({ source, onProgress, signal }) {
  const context = PDFContext.create();
  const slicer = createTimeSlicer({ signal });
  const definitions = [];
  let trailer;
  let damagedCount = 0;
  let nextOffset = 0;
  let marker;
  while ((marker = await findMarker(source, nextOffset, slicer))) {
    const result = await readMarkedObject({ source, context, ...marker }).catch(
      ignoreContentError,
    );
    if (!result && ++damagedCount > MAX_DAMAGED_OBJECT_COUNT) {
      throw createMalformedError(
        `damagedCount exceeds ${MAX_DAMAGED_OBJECT_COUNT}`,
      );
    }
    const { objectNumber, generationNumber, object, endOffset } = result ?? {};
    const type = getName(object, 'Type');
    if (objectNumber && type !== 'XRef') {
      definitions.push({
        objectNumber,
        generationNumber,
        offset: marker.offset,
        type,
      });
    } else if (getRawEntry(object, 'Root')) {
      trailer = object;
    }
    nextOffset = endOffset ?? marker.offset + marker.text.length;
    onProgress(nextOffset / source.length);
  }
  const catalog = definitions.filter(({ type }) => type === 'Catalog').pop();
  if (!trailer && !catalog) {
    throw createMalformedError('the file has neither a trailer nor a catalog');
  }
  return {
    definitions,
    trailer: trailer ?? context.obj({ Root: PDFRef.of(catalog.objectNumber) }),
  };
}

/** Returns a reader for which a later definition of an object replaces an earlier one. */
async function createScannedReader({
  source,
  definitions,
  decryptObject,
  signal,
}) {
  const context = PDFContext.create();
  const entriesByNumber = new Map(
    definitions.map(entry => [entry.objectNumber, entry]),
  );
  const crossReference = { findEntry: number => entriesByNumber.get(number) };
  const reader = createObjectReader({
    source,
    context,
    crossReference,
    decryptObject,
  });
  const slicer = createTimeSlicer({ signal });
  for (const definition of definitions) {
    const { objectNumber, type } = definition;
    entriesByNumber.set(objectNumber, definition);
    if (type === 'ObjStm') {
      const objectStream = await reader
        .readObjectStream(objectNumber)
        .catch(ignoreContentError);
      objectStream?.objectNumbers.forEach(number =>
        entriesByNumber.set(number, { containerNumber: objectNumber }),
      );
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return { context, ...reader };
}

/**
 * Writes a copy of the PDF in `source` with a rebuilt cross-reference and without encryption.
 * `requestPassword({ isRetry })` resolves to a password, or to null if the user cancels.
 */
export async function rewritePdfFile({
  source,
  requestPassword,
  onProgress,
  ...output
}) {
  const { signal } = output;
  const { definitions, trailer } = await scanFile({
    source,
    onProgress: fraction => onProgress(fraction / 4),
    signal,
  });
  const decryptObject =
    getRawEntry(trailer, 'Encrypt') &&
    (await createDecryptor({
      source,
      reader: await createScannedReader({
        source,
        definitions: definitions.filter(({ type }) => type !== 'ObjStm'),
      }),
      trailer,
      requestPassword,
      signal,
    }));
  const reader = await createScannedReader({
    source,
    definitions,
    decryptObject,
    signal,
  });
  await writePdfFile({
    pdfFile: { source, trailer, ...reader },
    onProgress: fraction => onProgress((1 + 3 * fraction) / 4),
    ...output,
  });
}
