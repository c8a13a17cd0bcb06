import { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import { readText } from './byte-source.js';
import { writePdfFile } from './file-writer.js';
import {
  FileStream,
  measureStream,
  readIndirectObject,
} from './indirect-object.js';
import { parseAtOffset } from './object-parser.js';
import { createObjectReader } from './object-reader.js';
import {
  assertUnencrypted,
  createMalformedError,
  ignoreContentError,
} from './pdf-errors.js';
import { getName, getNumber, getRawEntry } from './pdf-objects.js';

const SCAN_BYTE_COUNT = 512;
const MAX_MARKER_LENGTH = 32;
const MARKER_PATTERN = /\d{1,7}\s{1,4}\d{1,5}\s{0,4}obj|trailer/;

/** Returns the offset and the text of the next object header or `trailer` keyword, or null. */
async function findMarker(source, startOffset, slicer) {
  const stride = SCAN_BYTE_COUNT - MAX_MARKER_LENGTH;
  for (let offset = startOffset; offset < source.length; offset += stride) {
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
    const match = MARKER_PATTERN.exec(
      await readText(source, offset, SCAN_BYTE_COUNT),
    );
    if (match) {
      return { offset: offset + match.index, text: match[0] };
    }
  }
  return null;
}

/** Returns { objectNumber, object, endOffset }. A trailer has no objectNumber, and only a stream has an endOffset. */
async function readMarkedObject({ source, context, marker }) {
  const { offset, text } = marker;
  if (text === 'trailer') {
    const location = { source, context, offset: offset + text.length };
    return parseAtOffset(location, parser => ({ object: parser.readObject() }));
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

/** Finds the objects and trailers of `source` without its cross-reference. A later definition replaces an earlier one. */
async function scanFile({ source, context, onProgress, signal }) {
  const entriesByNumber = new Map();
  const crossReference = { findEntry: number => entriesByNumber.get(number) };
  const reader = createObjectReader({ source, context, crossReference });
  const slicer = createTimeSlicer({ signal });
  let trailer;
  let catalogRef;

  async function indexMarkedObject(marker) {
    const { objectNumber, object, endOffset } = await readMarkedObject({
      source,
      context,
      marker,
    });
    const type = getName(object, 'Type');
    if (objectNumber === undefined || type === 'XRef') {
      assertUnencrypted(object);
      trailer = getRawEntry(object, 'Root') ? object : trailer;
      return endOffset;
    }
    entriesByNumber.set(objectNumber, { offset: marker.offset });
    if (type === 'Catalog') {
      catalogRef = PDFRef.of(objectNumber);
    } else if (type === 'ObjStm') {
      const objectStream = await reader.readObjectStream(objectNumber);
      for (const number of objectStream.objectNumbers) {
        entriesByNumber.set(number, { containerNumber: objectNumber });
      }
    }
    return endOffset;
  }

  let marker = await findMarker(source, 0, slicer);
  while (marker) {
    const endOffset = await indexMarkedObject(marker).catch(ignoreContentError);
    onProgress(marker.offset / source.length);
    const nextOffset = endOffset ?? marker.offset + marker.text.length;
    marker = await findMarker(source, nextOffset, slicer);
  }
  if (!trailer && !catalogRef) {
    throw createMalformedError('the file has neither a trailer nor a catalog');
  }
  return { ...reader, trailer: trailer ?? context.obj({ Root: catalogRef }) };
}

/** Writes a copy of the PDF in `source` with a rebuilt cross-reference. */
export async function repairPdfFile({ source, onProgress, ...output }) {
  const context = PDFContext.create();
  const scannedFile = await scanFile({
    source,
    context,
    onProgress: fraction => onProgress(fraction / 2),
    signal: output.signal,
  });
  await writePdfFile({
    pdfFile: { source, context, ...scannedFile },
    onProgress: fraction => onProgress((1 + fraction) / 2),
    ...output,
  });
}
