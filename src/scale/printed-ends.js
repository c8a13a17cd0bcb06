import { findMaxBy } from '../core/arrays.js';
import { getDistance } from '../geometry/point.js';

// Points closer together than this fraction of the snap tolerance look like one on screen.
const MAX_GAP_FRACTION = 0.5;

/**
 * Returns `snap`, moved to the end of a printed dimension that lies right beside it. The edge of a
 * tick, or a hatch line, crosses the dimension line next to that end and is often nearer to the finger.
 * `analysis` and `snap` can be null. `point` and `tolerance` are those of the snap query.
 */
export function preferPrintedEnd({ analysis, snap, point, tolerance }) {
  if (!analysis || !snap) return snap;
  const ends = analysis.printedDimensions
    .flatMap(({ start, end }) => [start, end])
    .filter(
      end => getDistance(end, snap.point) <= MAX_GAP_FRACTION * tolerance,
    );
  const printedEnd = findMaxBy(
    ends,
    end => -getDistance(end, point),
    -tolerance,
  );
  return printedEnd ? { kind: 'intersection', point: printedEnd } : snap;
}
