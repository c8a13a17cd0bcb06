import { PDFRef } from '@cantoo/pdf-lib';
import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';
import { encodeLatin1 } from './bytes.js';
import { serializeCrossReference } from './cross-reference-writer.js';
import { createFileSink, TRANSFER_BYTE_COUNT } from './file-sink.js';
import { FileStream } from './indirect-object.js';
import {
  serializeIndirectObject,
  serializeStreamHeader,
  STREAM_FOOTER,
} from './object-serializer.js';
import { ignoreContentError } from './pdf-errors.js';
import { getRawEntry } from './pdf-objects.js';

const FILE_HEADER = encodeLatin1('%PDF-1.7\n%\xE2\xE3\xCF\xD3\n');

/** Collects objects that writePdfFile writes in addition to, or instead of, those of `pdfFile`. */
export function createObjectOverlay({ context, crossReference }) {
  const objectsByNumber = new Map();
  let nextObjectNumber = crossReference.objectCount;
  const setObject = (ref, literal) =>
    objectsByNumber.set(ref.objectNumber, context.obj(literal));
  return {
    getObject: ref => objectsByNumber.get(ref.objectNumber),
    setObject,
    addObject(literal) {
      const ref = PDFRef.of(nextObjectNumber++);
      setObject(ref, literal);
      return ref;
    },
  };
}

/** Numbers objects from 1 in the order of their first reference. */
function createRenumbering() {
  const outputNumbers = new Map();
  const pendingRefs = [];
  function getOutputNumber(sourceRef) {
    if (!outputNumbers.has(sourceRef.objectNumber)) {
      outputNumbers.set(sourceRef.objectNumber, outputNumbers.size + 1);
      pendingRefs.push(sourceRef);
    }
    return outputNumbers.get(sourceRef.objectNumber);
  }
  return { getOutputNumber, pendingRefs };
}

/**
 * Writes the objects that `trailer` reaches to a new file at `path`. Stream data is copied
 * unchanged and in pieces, so memory use does not depend on the file's size. An object that
 * is missing, damaged or matched by `isExcluded` is written as null.
 */
export async function writePdfFile({
  pdfFile,
  trailer = pdfFile.trailer,
  overlay,
  isExcluded,
  fileSystem,
  path,
  onProgress,
  signal,
}) {
  const { source, context } = pdfFile;
  const sink = createFileSink({ fileSystem, path });
  const slicer = createTimeSlicer({ signal });
  const { getOutputNumber, pendingRefs } = createRenumbering();
  const formatRef = sourceRef => `${getOutputNumber(sourceRef)} 0 R`;

  async function writeChunks(chunks) {
    await sink.writeChunks(chunks);
    if (slicer.isSliceExpired()) {
      onProgress?.(Math.min(1, sink.getByteCount() / source.length));
      await slicer.yieldToEventLoop();
    }
  }

  async function copyStream(ref, stream) {
    const { dict, dataOffset } = stream;
    const byteCount = await pdfFile.getStreamLength(stream);
    await writeChunks([
      serializeStreamHeader({ ref, dict, byteCount, formatRef }),
    ]);
    for (let offset = 0; offset < byteCount; offset += TRANSFER_BYTE_COUNT) {
      const chunkLength = Math.min(TRANSFER_BYTE_COUNT, byteCount - offset);
      await writeChunks([
        await source.readBytes(dataOffset + offset, chunkLength),
      ]);
    }
    await writeChunks([STREAM_FOOTER]);
  }

  async function readSourceObject(sourceRef) {
    const object =
      overlay?.getObject(sourceRef) ??
      context.lookup(sourceRef) ??
      (await pdfFile.readObject(sourceRef).catch(ignoreContentError));
    return isExcluded?.(object) ? undefined : object;
  }

  function renumberTrailerEntry(key) {
    const entry = getRawEntry(trailer, key);
    return entry instanceof PDFRef
      ? PDFRef.of(getOutputNumber(entry))
      : undefined;
  }

  const outputTrailer = context.obj({
    Root: renumberTrailerEntry('Root'),
    Info: renumberTrailerEntry('Info'),
    ID: renumberTrailerEntry('ID') ?? getRawEntry(trailer, 'ID'),
  });
  const rows = [];
  await writeChunks([FILE_HEADER]);
  // Depth first, since the objects of one page are adjacent in most files.
  while (pendingRefs.length > 0) {
    const sourceRef = pendingRefs.pop();
    const object = await readSourceObject(sourceRef);
    const objectNumber = getOutputNumber(sourceRef);
    const ref = { objectNumber, generationNumber: 0 };
    rows[objectNumber - 1] = { ...ref, offset: sink.getByteCount() };
    await (object instanceof FileStream
      ? copyStream(ref, object)
      : writeChunks(serializeIndirectObject({ ref, object, formatRef })));
  }
  throwIfAborted(signal);
  await sink.writeChunks(
    serializeCrossReference({
      form: 'table',
      rows,
      trailer: outputTrailer,
      objectCount: rows.length + 1,
      offset: sink.getByteCount(),
    }),
  );
  await sink.finishFile();
}
