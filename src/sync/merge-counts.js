import isDeepEqual from 'fast-deep-equal';
import {
  getMarkerVersion,
  listMarkers,
} from '../documents/store/count-markers.js';

const POSITION_DECIMAL_COUNT = 2;

function findMarkers({ markups, syncState }, countId) {
  const count = markups.find(({ id }) => id === countId);
  return count ? listMarkers(count, syncState) : [];
}

const getPositionKey = ({ point }) =>
  point.map(value => value.toFixed(POSITION_DECIMAL_COUNT)).join();

function mergeMarkers(localMarkers, remoteMarkers, deletedAtById) {
  const isLive = ({ id }) => !(id in deletedAtById);
  const markersById = new Map(
    localMarkers.filter(isLive).map(marker => [marker.id, marker]),
  );
  // Both devices can add a marker at one point, and the hidden one would inflate the total.
  const remoteIds = new Set(remoteMarkers.map(({ id }) => id));
  const localOnlyPositions = new Set(
    [...markersById.values()]
      .filter(({ id }) => !remoteIds.has(id))
      .map(getPositionKey),
  );
  for (const remote of remoteMarkers.filter(isLive)) {
    const local = markersById.get(remote.id);
    if (
      local
        ? remote.updatedAt > local.updatedAt
        : !localOnlyPositions.has(getPositionKey(remote))
    ) {
      markersById.set(remote.id, remote);
    }
  }
  return [...markersById.values()];
}

/**
 * Gives each count among the merged `markups` the markers of both copies, and drops one
 * that has none left. Returns `{ markups, markersByCountId }`.
 */
export function mergeCounts({ markups, local, remote, deletedAtById }) {
  const markersByCountId = {};
  function mergeCount(count) {
    const markers = mergeMarkers(
      findMarkers(local, count.id),
      findMarkers(remote, count.id),
      deletedAtById,
    );
    if (markers.length === 0) {
      return [];
    }
    markersByCountId[count.id] = markers.map(getMarkerVersion);
    const geometry = {
      ...count.geometry,
      points: markers.map(({ point }) => point),
    };
    return isDeepEqual(geometry, count.geometry)
      ? count
      : { ...count, geometry };
  }
  return {
    markups: markups.flatMap(markup =>
      markup.kind === 'count' ? mergeCount(markup) : markup,
    ),
    markersByCountId,
  };
}
