import { findPerpendicular } from './snapping/perpendicular-snap.js';
import {
  findIntersection,
  findNearestPoint,
  listEndpoints,
} from './snapping/vertex-snap.js';

/**
 * Returns the snap within `tolerance` of `point` as { kind, point, guide? }, or null. The kinds
 * rank intersection, endpoint, perpendicular; within a kind the nearest wins.
 *
 * `extraPoints` are the user's own points, which snap as endpoints. `anchor` is the previous point
 * of a measurement; a snap that is square from it has `guide`, [anchor, point].
 * `linework` is null on a sheet whose linework is not available.
 */
export function findSnap(query) {
  const { linework, point, tolerance, extraPoints = [] } = query;
  const { intersection, segments } = findIntersection(
    linework,
    point,
    tolerance,
  );
  if (intersection) return { kind: 'intersection', point: intersection };

  const endpoints = listEndpoints(linework, segments).concat(extraPoints);
  const endpoint = findNearestPoint(endpoints, point, tolerance);
  if (endpoint) return { kind: 'endpoint', point: endpoint };

  return findPerpendicular(query, segments);
}
