import { decodePDFRawStream, PDFRawStream } from '@cantoo/pdf-lib';
import { Inflate, Z_NO_FLUSH, Z_SYNC_FLUSH } from 'pako';
import { createTimeSlicer } from '../core/time-slicer.js';
import { concatenateBytes } from './bytes.js';
import { assertWithinLimit, createMalformedError } from './pdf-errors.js';
import { asArray, asName, getEntry } from './pdf-objects.js';
import { reversePredictor } from './predictors.js';

export const MAX_STREAM_BYTE_COUNT = 128 * 1024 * 1024;
const MAX_FILTER_COUNT = 8;
const STEP_BYTE_COUNT = 4 * 1024;
const ZLIB_HEADER_BYTE_COUNT = 2;

// A decoder is a function that returns the next decoded chunk, or null at the end.

/** Like viewers, accepts data that lacks the final block or the checksum. */
function createFlateDecoder(bytes) {
  let offset = ZLIB_HEADER_BYTE_COUNT;
  const inflater = new Inflate({ raw: true });
  return () => {
    if (offset >= bytes.length) {
      return null;
    }
    const decodedChunks = [];
    inflater.onData = chunk => decodedChunks.push(chunk);
    const encodedChunk = bytes.subarray(offset, offset + STEP_BYTE_COUNT);
    offset += STEP_BYTE_COUNT;
    const flushMode = offset < bytes.length ? Z_NO_FLUSH : Z_SYNC_FLUSH;
    if (!inflater.push(encodedChunk, flushMode)) {
      throw new Error(inflater.msg);
    }
    return concatenateBytes(decodedChunks);
  };
}

function createPdfLibDecoder(bytes, filterDict) {
  let stream;
  return () => {
    stream ??= decodePDFRawStream(PDFRawStream.of(filterDict, bytes));
    const chunk = stream.getBytes(STEP_BYTE_COUNT);
    return chunk.length > 0 ? chunk.slice() : null;
  };
}

function decodeNextChunk(decoder) {
  try {
    return decoder();
  } catch (error) {
    throw createMalformedError(`stream filter failed: ${error.message}`, error);
  }
}

async function drainDecoder(decoder, slicer) {
  const chunks = [];
  let byteCount = 0;
  let chunk;
  while ((chunk = decodeNextChunk(decoder))) {
    chunks.push(chunk);
    byteCount += chunk.length;
    assertWithinLimit('decoded byteCount', byteCount, MAX_STREAM_BYTE_COUNT);
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return concatenateBytes(chunks);
}

function getEntryAsList(dict, key) {
  const entry = getEntry(dict, key);
  return asArray(entry) ?? (entry ? [entry] : []);
}

/** Applies the /Filter chain of the stream dictionary `dict`. Image codecs are rejected as PDF_MALFORMED. */
export async function decodeStreamBytes({ dict, encodedBytes, signal }) {
  const filters = getEntryAsList(dict, 'Filter');
  assertWithinLimit('filter count', filters.length, MAX_FILTER_COUNT);
  const slicer = createTimeSlicer({ signal });
  let bytes = encodedBytes;
  for (const [index, filter] of filters.entries()) {
    const parameters = getEntryAsList(dict, 'DecodeParms')[index];
    const decoder =
      asName(filter) === 'FlateDecode'
        ? createFlateDecoder(bytes)
        : createPdfLibDecoder(
            bytes,
            dict.context.obj({ Filter: filter, DecodeParms: parameters }),
          );
    bytes = await drainDecoder(decoder, slicer);
    bytes = await reversePredictor(bytes, parameters, slicer);
  }
  return bytes;
}
