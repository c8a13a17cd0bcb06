// A revision cloud: the outer boundary of overlapping circles whose centres lie on a polygon.
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getPointOnCircle,
  offsetPoint,
} from '../../geometry/point.js';
import {
  getPolygonEdges,
  getPolylineLength,
  getSignedArea,
  removeRepeatedVertices,
} from '../../geometry/polygon.js';
import { getRectCorners } from '../../geometry/rect.js';
import {
  hasCloudyBorder,
  readPolygonFields,
  writePolygonEntries,
} from '../annotations/vertex-entries.js';
import { createShapeItems } from '../display-list.js';
import { getBoxRect, patchGeometry } from '../handles.js';
import { createArcCommands, createCircleCommands } from '../path-commands.js';
import { POLYGON_KIND } from './polygon.js';

const RADIUS_IN_LINE_WIDTHS = 5.5;
const MIN_RADIUS_PT = 0.1;
const SPACING_IN_RADII = 1.75;
const MAX_ARC_COUNT = 600;

function getCircleCenters(vertices, radius) {
  const counterclockwiseVertices =
    getSignedArea(vertices) < 0 ? [...vertices].reverse() : vertices;
  return getPolygonEdges(counterclockwiseVertices).flatMap(([start, end]) => {
    const length = getDistance(start, end);
    const direction = getDirection(start, end);
    const circleCount = Math.ceil(length / (radius * SPACING_IN_RADII));
    return Array.from({ length: circleCount }, (_, index) =>
      offsetPoint(start, direction, (index * length) / circleCount),
    );
  });
}

/** Returns the arc around `center` between its outer intersections with the two neighbouring circles. */
function getOuterArc(previous, center, next, radius) {
  const incoming = getDirection(previous, center);
  const outgoing = getDirection(center, next);
  const getOverlapAngle = neighbor =>
    Math.acos(getDistance(center, neighbor) / (2 * radius));
  const turnAngle = Math.atan2(
    getCrossProduct(incoming, outgoing),
    getDotProduct(incoming, outgoing),
  );
  return {
    center,
    startAngle:
      Math.atan2(-incoming[1], -incoming[0]) + getOverlapAngle(previous),
    sweepAngle: Math.max(
      Math.PI + turnAngle - getOverlapAngle(previous) - getOverlapAngle(next),
      0,
    ),
  };
}

function createCloudCommands(points, lineWidth) {
  const perimeter = getPolylineLength([...points, points[0]]);
  const radius = Math.max(
    lineWidth * RADIUS_IN_LINE_WIDTHS,
    perimeter / (MAX_ARC_COUNT * SPACING_IN_RADII),
    MIN_RADIUS_PT,
  );
  const centers = getCircleCenters(removeRepeatedVertices(points), radius);
  if (centers.length === 0) return createCircleCommands(points[0], radius);
  const commands = centers
    .map((center, index) =>
      getOuterArc(
        centers.at(index - 1),
        center,
        centers[(index + 1) % centers.length],
        radius,
      ),
    )
    .flatMap(({ center, startAngle, sweepAngle }, index) => [
      [
        index === 0 ? 'M' : 'L',
        ...getPointOnCircle(center, radius, startAngle),
      ],
      ...createArcCommands(center, radius, startAngle, sweepAngle),
    ]);
  return [...commands, ['Z']];
}

export const CLOUD_KIND = {
  ...POLYGON_KIND,
  label: 'Cloud',
  defaultStyle: { ...POLYGON_KIND.defaultStyle, fillOpacity: 0 },
  completeDraft: draft =>
    POLYGON_KIND.completeDraft(
      draft.geometry.points.length === 2
        ? patchGeometry(draft, { points: getRectCorners(getBoxRect(draft)) })
        : draft,
    ),
  buildDisplayList: ({ geometry, style }) =>
    createShapeItems(createCloudCommands(geometry.points, style.width), style),
  writeAnnotation: markup => ({
    entries: {
      ...writePolygonEntries(markup),
      IT: 'PolygonCloud',
      BE: { S: 'C', I: 2 },
    },
  }),
  readAnnotation(annotation) {
    const { dict, intent } = annotation;
    const isCloud = intent ? intent === 'PolygonCloud' : hasCloudyBorder(dict);
    return isCloud ? readPolygonFields(annotation) : null;
  },
};
