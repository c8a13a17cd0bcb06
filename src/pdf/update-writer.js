import { PDFRef } from '@cantoo/pdf-lib';
import { createTimeSlicer } from '../core/time-slicer.js';
import { concatenateBytes, countBytes, encodeLatin1 } from './bytes.js';
import { serializeCrossReference } from './cross-reference-writer.js';
import { listReferences } from './object-reader.js';
import { serializeIndirectObject } from './object-serializer.js';
import { getRawEntry } from './pdf-objects.js';

// A base can end without a line end after %%EOF.
const SEPARATOR = encodeLatin1('\n');

function createEntry(
  ref,
  object,
  chunks = serializeIndirectObject({ ref, object }),
) {
  const byteCount = countBytes(chunks);
  return { ref, object, chunks, byteCount, childRefs: listReferences(object) };
}

/** Maps the object numbers of an update to { ref, offset, endOffset }. serializeUpdate writes them in ascending order. */
function locateUpdateObjects({ crossReference }) {
  const rows = crossReference
    .listNewestObjectNumbers()
    .map(objectNumber => ({
      objectNumber,
      ...crossReference.findEntry(objectNumber),
    }))
    .filter(({ offset }) => offset);
  return new Map(
    rows.map(({ objectNumber, generationNumber, offset }, index) => [
      objectNumber,
      {
        ref: PDFRef.of(objectNumber, generationNumber),
        offset,
        endOffset: rows[index + 1]?.offset ?? crossReference.startOffset,
      },
    ]),
  );
}

function serializeUpdate({ basePdfFile, entries, trailerEntries }) {
  const { source, context, trailer, crossReference } = basePdfFile;
  const chunks = [SEPARATOR];
  const rows = [];
  let offset = source.length + SEPARATOR.length;
  let { objectCount } = crossReference;
  entries.sort((a, b) => a.ref.objectNumber - b.ref.objectNumber);
  for (const entry of entries) {
    const { objectNumber, generationNumber } = entry.ref;
    rows.push({ objectNumber, generationNumber, offset });
    chunks.push(...entry.chunks);
    offset += entry.byteCount;
    objectCount = Math.max(objectCount, objectNumber + 1);
  }
  const endChunks = serializeCrossReference({
    form: crossReference.form,
    rows,
    offset,
    objectCount,
    trailer: context.obj({
      Root: getRawEntry(trailer, 'Root'),
      Info: getRawEntry(trailer, 'Info'),
      ID: getRawEntry(trailer, 'ID'),
      Prev: crossReference.startOffset,
      ...trailerEntries,
    }),
  });
  return concatenateBytes(chunks.concat(endChunks));
}

/**
 * Builds the single incremental update that follows `basePdfFile`. `pdfFile` is either the
 * base or the base plus the update that is being replaced.
 */
export function createUpdateWriter({ basePdfFile, pdfFile = basePdfFile }) {
  const baseObjectCount = basePdfFile.crossReference.objectCount;
  const hasOldUpdate = pdfFile.source.length > basePdfFile.source.length;
  const oldEntriesByNumber = new Map();
  let changedEntriesByNumber = new Map();
  let nextObjectNumber = pdfFile.crossReference.objectCount;
  let oldLocationsByNumber;

  const isInBase = ref => ref.objectNumber < baseObjectCount;

  async function loadOldEntry(ref) {
    const location = oldLocationsByNumber.get(ref.objectNumber);
    const chunks = location && [
      await pdfFile.source.readBytes(
        location.offset,
        location.endOffset - location.offset,
      ),
    ];
    const entry = createEntry(ref, await pdfFile.resolveObject(ref), chunks);
    oldEntriesByNumber.set(ref.objectNumber, entry);
    return entry;
  }

  async function serializeChangedObjects(objects, slicer) {
    const entriesByNumber = new Map();
    for (const [ref, object] of objects) {
      const cachedEntry = changedEntriesByNumber.get(ref.objectNumber);
      entriesByNumber.set(
        ref.objectNumber,
        cachedEntry?.object === object ? cachedEntry : createEntry(ref, object),
      );
      if (slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    }
    changedEntriesByNumber = entriesByNumber;
    return entriesByNumber;
  }

  /**
   * Returns the update's bytes. `objects` holds every [ref, object] that differs from
   * `pdfFile`; an instance is serialized once. Added objects that no replaced base object
   * reaches are dropped, so the update does not grow from save to save.
   */
  async function buildUpdate(objects, { trailerEntries } = {}) {
    const slicer = createTimeSlicer();
    const entriesByNumber = await serializeChangedObjects(objects, slicer);
    oldLocationsByNumber ??= hasOldUpdate
      ? locateUpdateObjects(pdfFile)
      : new Map();
    const rootRefs = Array.from(oldLocationsByNumber.values(), ({ ref }) => ref)
      .concat(objects.map(([ref]) => ref))
      .filter(isInBase);
    const refsByNumber = new Map(rootRefs.map(ref => [ref.objectNumber, ref]));
    const entries = [];
    for (const ref of refsByNumber.values()) {
      const entry =
        entriesByNumber.get(ref.objectNumber) ??
        oldEntriesByNumber.get(ref.objectNumber) ??
        (await loadOldEntry(ref));
      entries.push(entry);
      for (const childRef of entry.childRefs) {
        if (!isInBase(childRef) && childRef.objectNumber < nextObjectNumber) {
          refsByNumber.set(childRef.objectNumber, childRef);
        }
      }
      if (slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    }
    return serializeUpdate({ basePdfFile, entries, trailerEntries });
  }

  return { allocateRef: () => PDFRef.of(nextObjectNumber++), buildUpdate };
}
