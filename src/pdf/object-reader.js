import {
  PDFArray,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import {
  FileStream,
  indexObjectStream,
  measureStream,
  readIndirectObject,
} from './indirect-object.js';
import {
  assertWithinLimit,
  createMalformedError,
  ignoreContentError,
} from './pdf-errors.js';
import { asDict, asNumber, getRawEntry, toPdfName } from './pdf-objects.js';
import { createPromiseCache } from './promise-cache.js';
import { decodeStreamBytes, MAX_STREAM_BYTE_COUNT } from './stream-filters.js';

const MAX_REFERENCE_CHAIN_LENGTH = 32;
const CACHED_OBJECT_STREAM_COUNT = 32;

/** Returns the references directly inside `object`, except under the PDFNames `skippedNames`. */
export function listReferences(object, skippedNames = [], refs = []) {
  if (object instanceof PDFNumber || object instanceof PDFName) {
    return refs;
  }
  if (object instanceof PDFRef) {
    refs.push(object);
  } else if (object instanceof PDFArray) {
    object
      .asArray()
      .forEach(element => listReferences(element, skippedNames, refs));
  } else {
    asDict(object)
      ?.asMap()
      .forEach((value, name) => {
        if (!skippedNames.includes(name)) {
          listReferences(value, skippedNames, refs);
        }
      });
  }
  return refs;
}

/**
 * Reads objects on demand. Resolved objects are kept in `context`, where the accessors of
 * pdf-objects.js find them. `decryptObject` is given only for an encrypted file.
 */
export function createObjectReader({
  source,
  context,
  crossReference,
  decryptObject,
}) {
  const getOrLoadObjectStream = createPromiseCache(CACHED_OBJECT_STREAM_COUNT);

  async function readUncompressedObject(objectNumber, { offset }) {
    const result = await readIndirectObject({ source, offset, context });
    if (result.objectNumber !== objectNumber) {
      throw createMalformedError(
        `objectNumber ${objectNumber} is not at offset ${offset}`,
      );
    }
    return decryptObject ? decryptObject(result.object, result) : result.object;
  }

  const isCompressed = ({ objectNumber }) =>
    crossReference.findEntry(objectNumber)?.containerNumber !== undefined;

  async function readObjectStream(objectNumber) {
    const ref = PDFRef.of(objectNumber);
    // An object stream that depends on a compressed object could wait for itself.
    const stream = isCompressed(ref) ? undefined : await readObject(ref);
    if (
      !(stream instanceof PDFStream) ||
      listReferences(stream).some(isCompressed)
    ) {
      throw createMalformedError(`${ref} is not a valid object stream`);
    }
    for (const entryRef of listReferences(stream)) {
      const object = await readObject(entryRef);
      context.assign(entryRef, context.lookup(entryRef) ?? object);
    }
    const decodedBytes = await decodeStream(stream);
    return indexObjectStream({ stream, decodedBytes, context });
  }

  async function readCompressedObject(objectNumber, { containerNumber }) {
    const objectStream = await getOrLoadObjectStream(containerNumber, () =>
      readObjectStream(containerNumber),
    );
    return objectStream.readObject(objectNumber);
  }

  /** Parses the target of `ref` without keeping it. A free or null object is undefined. */
  async function readObject({ objectNumber }) {
    const entry = crossReference.findEntry(objectNumber);
    if (!entry) {
      return undefined;
    }
    const object = await (entry.containerNumber === undefined
      ? readUncompressedObject(objectNumber, entry)
      : readCompressedObject(objectNumber, entry));
    return object === PDFNull ? undefined : object;
  }

  /** Returns the target of a reference, and any other value unchanged. */
  async function resolveObject(value) {
    const loadedObject = context.lookup(value);
    if (loadedObject || !(value instanceof PDFRef)) {
      return loadedObject;
    }
    let object = value;
    for (let length = 1; object instanceof PDFRef; length++) {
      assertWithinLimit('reference chain', length, MAX_REFERENCE_CHAIN_LENGTH);
      object = await readObject(object);
    }
    // Concurrent calls must agree on one instance.
    if (object && !context.lookup(value)) {
      context.assign(value, object);
    }
    return context.lookup(value);
  }

  /** Like `resolveObject`, but a damaged object is undefined. */
  const resolveIntactObject = value =>
    resolveObject(value).catch(ignoreContentError);

  /** Resolves `value` and every intact object that it reaches, except through `skipKeys` and other pages. Reads no stream data. */
  async function loadObjectGraph(value, { skipKeys = ['Parent', 'P'] } = {}) {
    const skippedNames = skipKeys.map(toPdfName);
    const slicer = createTimeSlicer();
    const refs = new Set(listReferences(value, skippedNames));
    for (const ref of refs) {
      const object = context.lookup(ref) ?? (await resolveIntactObject(ref));
      // A link's destination is a page, whose links lead to the rest of the file.
      if (ref === value || getRawEntry(object, 'Type') !== PDFName.Page) {
        listReferences(object, skippedNames).forEach(child => refs.add(child));
      }
      if (slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    }
    return context.lookup(value);
  }

  async function getStreamLength(stream) {
    const declaredLength = asNumber(
      await resolveIntactObject(getRawEntry(stream, 'Length')),
    );
    const { dataOffset } = stream;
    return measureStream({ source, dataOffset, declaredLength });
  }

  async function readRawStreamBytes(stream) {
    if (stream instanceof PDFRawStream) {
      return stream.contents;
    }
    if (!(stream instanceof FileStream)) {
      throw createMalformedError('expected a stream');
    }
    const byteCount = await getStreamLength(stream);
    assertWithinLimit('stream byteCount', byteCount, MAX_STREAM_BYTE_COUNT);
    return source.readBytes(stream.dataOffset, byteCount);
  }

  async function decodeStream(stream, signal) {
    const encodedBytes = await readRawStreamBytes(stream);
    return decodeStreamBytes({ dict: stream.dict, encodedBytes, signal });
  }

  async function readStreamBytes(stream, { signal } = {}) {
    await loadObjectGraph(getRawEntry(stream, 'Filter'));
    await loadObjectGraph(getRawEntry(stream, 'DecodeParms'));
    return decodeStream(stream, signal);
  }

  return {
    readObject,
    readObjectStream,
    resolveObject,
    resolveIntactObject,
    resolveEntry: (container, key) =>
      resolveObject(getRawEntry(container, key)),
    loadObjectGraph,
    getStreamLength,
    readRawStreamBytes,
    readStreamBytes,
  };
}
