// A count stores only its markers' points. So that markers can merge one by one, a check
// set's `syncState.markersByCountId` holds an `{ id, updatedAt }` for each point.

/** Returns `{ id, updatedAt, point }` for each marker. Until a count is edited, its markers are identified by index. */
export function listMarkers(count, syncState) {
  const versions = syncState.markersByCountId[count.id] ?? [];
  return count.geometry.points.map((point, index) => ({
    id: `${count.id}/${index}`,
    updatedAt: 0,
    ...versions[index],
    point,
  }));
}

export const getMarkerVersion = ({ id, updatedAt }) => ({ id, updatedAt });

/** Records which markers an edit moved, added or removed. Mutates the draft `syncState`. */
export function stampMarkers({ count, previousMarkers, syncState, changedAt }) {
  const { points } = count.geometry;
  const unmatchedMarkers = new Set(previousMarkers);
  const isAtPoint = (marker, [x, y]) =>
    marker.point[0] === x && marker.point[1] === y;

  // An edit either moves markers or changes their number.
  const findPreviousMarker = (point, index) =>
    points.length === previousMarkers.length
      ? previousMarkers[index]
      : previousMarkers.find(
          marker => isAtPoint(marker, point) && unmatchedMarkers.has(marker),
        );

  syncState.markersByCountId[count.id] = points.map((point, index) => {
    const marker = findPreviousMarker(point, index);
    unmatchedMarkers.delete(marker);
    return {
      id: marker?.id ?? `${count.id}/${index}@${changedAt}`,
      updatedAt:
        marker && isAtPoint(marker, point) ? marker.updatedAt : changedAt,
    };
  });
  unmatchedMarkers.forEach(({ id }) => {
    syncState.deletedAtById[id] = changedAt;
  });
}
