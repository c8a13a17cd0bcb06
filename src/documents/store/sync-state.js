import { produce } from 'immer';
import { listMarkers, stampMarkers } from './count-markers.js';

/**
 * Returns the `syncState` of a document that has just become a check set. It is
 * saved in the PDF with the markups, so the two cannot disagree after a crash.
 * `deletedAtById` holds the ids of markups, typed readings and count markers.
 */
export function createSyncState() {
  return {
    checkSetRevision: 0,
    deletedAtById: {},
    scaleUpdatedAtByPage: {},
    markersByCountId: {},
  };
}

/** Returns `time`, or the next millisecond if the clock is not past `previousTime`. */
export function getLaterTime(time, previousTime) {
  return Math.max(time, (previousTime ?? 0) + 1);
}

const indexTypedReadings = markup =>
  new Map(
    (markup?.readings ?? [])
      .filter(({ source }) => source === 'typed')
      .map(reading => [reading.id, reading]),
  );

/** Typed readings merge one by one, so each has its own times. Mutates the drafts `markup` and `deletedAtById`. */
function stampReadings({ markup, previousMarkup, deletedAtById, changedAt }) {
  const previousReadingsById = indexTypedReadings(previousMarkup);
  const readingsById = indexTypedReadings(markup);
  readingsById.forEach((reading, id) => {
    const previousReading = previousReadingsById.get(id);
    const isUnchanged =
      previousReading?.lengthMm === reading.lengthMm &&
      previousReading?.label === reading.label;
    // Undo restores the reading with an older time, which must not replace the current one.
    reading.updatedAt =
      previousReading && isUnchanged
        ? (previousReading.updatedAt ?? 0)
        : changedAt;
  });
  previousReadingsById.forEach((reading, id) => {
    if (!readingsById.has(id)) deletedAtById[id] = changedAt;
  });
}

/**
 * Returns `content` with a timestamp on every markup, deletion and sheet scale
 * that `patches` touched. Undo and redo are stamped too, since to a merge they
 * are new edits. A document outside a check set is returned unchanged.
 */
export function stampChanges({ content, previousContent, patches, time }) {
  if (content.syncState === null) {
    return content;
  }
  const { deletedAtById, scaleUpdatedAtByPage } = content.syncState;
  return produce(content, draft => {
    for (const { path } of patches) {
      const [collectionName, key] = path;
      if (collectionName === 'sheetScales') {
        draft.syncState.scaleUpdatedAtByPage[key] = getLaterTime(
          time,
          scaleUpdatedAtByPage[key],
        );
        continue;
      }
      const changedAt = getLaterTime(
        time,
        previousContent.markups[key]?.updatedAt ?? deletedAtById[key],
      );
      if (key in content.markups) {
        draft.markups[key].updatedAt = changedAt;
        stampReadings({
          markup: draft.markups[key],
          previousMarkup: previousContent.markups[key],
          deletedAtById: draft.syncState.deletedAtById,
          changedAt,
        });
        if (previousContent.markups[key]?.kind === 'count') {
          stampMarkers({
            count: content.markups[key],
            previousMarkers: listMarkers(
              previousContent.markups[key],
              content.syncState,
            ),
            syncState: draft.syncState,
            changedAt,
          });
        }
      } else {
        draft.syncState.deletedAtById[key] = changedAt;
      }
    }
  });
}
