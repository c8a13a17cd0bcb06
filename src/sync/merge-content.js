import isDeepEqual from 'fast-deep-equal';
import { produce } from 'immer';
import { listMarkers } from '../documents/store/count-markers.js';
import { mergeCounts } from './merge-counts.js';

function mergeTimes(localTimes, remoteTimes) {
  const times = { ...localTimes };
  for (const [key, time] of Object.entries(remoteTimes)) {
    times[key] = Math.max(times[key] ?? 0, time);
  }
  return times;
}

const isDeleted = ({ id, updatedAt = 0 }, deletedAtById) =>
  updatedAt <= deletedAtById[id];

/** A tape reading cannot be taken again from the drawing, so each typed reading follows its own last edit. */
function mergeReadings(laterReadings, earlierReadings, deletedAtById) {
  const readingsById = new Map(
    laterReadings.map(reading => [reading.id, reading]),
  );
  for (const reading of earlierReadings) {
    const other = readingsById.get(reading.id);
    if (
      reading.source === 'typed' &&
      (!other || reading.updatedAt > (other.updatedAt ?? 0))
    ) {
      readingsById.set(reading.id, reading);
    }
  }
  return [...readingsById.values()].filter(
    reading => !isDeleted(reading, deletedAtById),
  );
}

function mergeDimension(later, earlier, deletedAtById) {
  const readings = mergeReadings(
    later.readings,
    earlier.readings,
    deletedAtById,
  );
  return produce(later, draft => {
    if (!isDeepEqual(readings, later.readings)) {
      draft.readings = readings;
    }
    // Renumbering only raises a D-number, and an edit on the other device does not take it back.
    if (earlier.dNumber > later.dNumber) {
      draft.dNumber = earlier.dNumber;
      draft.previousDNumber = earlier.previousDNumber;
    }
  });
}

function mergeVersions(local, remote, deletedAtById) {
  const [later, earlier] =
    remote.updatedAt > local.updatedAt ? [remote, local] : [local, remote];
  return later.kind === 'dimension'
    ? mergeDimension(later, earlier, deletedAtById)
    : later;
}

function mergeMarkups(localMarkups, remoteMarkups, deletedAtById) {
  const markupsById = new Map(localMarkups.map(markup => [markup.id, markup]));
  for (const remote of remoteMarkups) {
    const local = markupsById.get(remote.id);
    markupsById.set(
      remote.id,
      local ? mergeVersions(local, remote, deletedAtById) : remote,
    );
  }
  return [...markupsById.values()].filter(
    markup => !isDeleted(markup, deletedAtById),
  );
}

/** Of dimensions with one D-number, another author's keeps it, and then the earliest. */
function renumberDuplicates(markups, firstFreeDNumber, userId) {
  const getRank = ({ authorId }) => (authorId === userId ? 1 : 0);
  const dimensions = markups
    .filter(({ kind }) => kind === 'dimension')
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) ||
        a.createdAt - b.createdAt ||
        (a.id < b.id ? -1 : 1),
    );
  const usedDNumbers = new Set();
  const renumberedById = new Map();
  for (const dimension of dimensions) {
    if (usedDNumbers.has(dimension.dNumber)) {
      renumberedById.set(dimension.id, {
        ...dimension,
        dNumber: firstFreeDNumber + renumberedById.size,
        previousDNumber: dimension.dNumber,
      });
    }
    usedDNumbers.add(dimension.dNumber);
  }
  return {
    markups: markups.map(markup => renumberedById.get(markup.id) ?? markup),
    nextDNumber: firstFreeDNumber + renumberedById.size,
  };
}

/** A sheet's scale and regions merge as one value: regions from two calibrations would not agree. */
function mergeSheetScales(local, remote) {
  const sheetScales = { ...local.sheetScales };
  const localTimes = local.syncState.scaleUpdatedAtByPage;
  const remoteTimes = remote.syncState.scaleUpdatedAtByPage;
  for (const [pageIndex, time] of Object.entries(remoteTimes)) {
    if (time > (localTimes[pageIndex] ?? 0)) {
      sheetScales[pageIndex] = remote.sheetScales[pageIndex];
    }
  }
  return Object.fromEntries(
    Object.entries(sheetScales).filter(([, sheetScale]) => sheetScale),
  );
}

/**
 * Merges two copies of a check set's content by markup id. Each copy's `syncState`
 * records what it deleted since their common ancestor, so a markup that is merely
 * absent from one copy is kept, and copies can be merged repeatedly in any order.
 */
export function mergeContent({ local, remote, userId }) {
  const deletedAtById = mergeTimes(
    local.syncState.deletedAtById,
    remote.syncState.deletedAtById,
  );
  const { markups, markersByCountId } = mergeCounts({
    markups: mergeMarkups(local.markups, remote.markups, deletedAtById),
    local,
    remote,
    deletedAtById,
  });
  const syncState = {
    checkSetRevision: Math.max(
      local.syncState.checkSetRevision,
      remote.syncState.checkSetRevision,
    ),
    deletedAtById,
    markersByCountId,
    scaleUpdatedAtByPage: mergeTimes(
      local.syncState.scaleUpdatedAtByPage,
      remote.syncState.scaleUpdatedAtByPage,
    ),
  };
  return {
    ...renumberDuplicates(
      markups,
      Math.max(local.nextDNumber, remote.nextDNumber),
      userId,
    ),
    sheetScales: mergeSheetScales(local, remote),
    syncState,
  };
}

function listVersions({ markups, nextDNumber, syncState }) {
  const listParts = markup =>
    markup.kind === 'count'
      ? listMarkers(markup, syncState)
      : (markup.readings ?? []);
  const formatVersion = ({ id, updatedAt = 0 }) => `${id}@${updatedAt}`;
  return [
    nextDNumber,
    markups
      .map(markup => [
        formatVersion(markup),
        markup.dNumber,
        listParts(markup).map(formatVersion).sort(),
      ])
      .sort(),
    Object.entries(syncState.deletedAtById).sort(),
    Object.entries(syncState.scaleUpdatedAtByPage).sort(),
  ];
}

/** Returns whether two copies hold the same versions of their markups, deletions and scales. */
export function hasSameVersions(a, b) {
  return JSON.stringify(listVersions(a)) === JSON.stringify(listVersions(b));
}
