import {
  expandRect,
  getBoundingRect,
  isPointInRect,
} from '../../geometry/rect.js';
import { selectCertainDimensions } from '../dimensions/find-dimensions.js';
import {
  fitRatios,
  agreesWithRatio,
  selectAgreeingSamples,
} from './ratio-fit.js';

const INSET_MARGIN_EM = 1.5;

const getDimensionBounds = dimensions =>
  expandRect(
    getBoundingRect(
      dimensions.flatMap(({ start, end, witnessPoints }) => [
        start,
        end,
        ...witnessPoints,
      ]),
    ),
    INSET_MARGIN_EM * dimensions[0].fontSize,
  );

/**
 * Drawings that touch come out as one view. If its dimensions show several scales, the boundary is
 * unknown, so each scale keeps only the area that its own dimensions cover.
 */
export function splitMixedView(view, hypothesisList) {
  const { hypothesis, dimensions } = view;
  const otherDimensions = selectCertainDimensions(dimensions).filter(
    dimension => !agreesWithRatio(dimension, hypothesis.ratio),
  );
  const ownDimensions = selectAgreeingSamples(dimensions, hypothesis.ratio);
  const parts = fitRatios(otherDimensions)
    .map(fit => ({
      fit,
      rect: getDimensionBounds(fit.samples),
      dimensions: fit.samples,
    }))
    // Overridden dimensions lie scattered among the others, and a drawing's lie together.
    .filter(
      part =>
        ownDimensions.filter(({ midpoint }) =>
          isPointInRect(midpoint, part.rect),
        ).length < part.dimensions.length,
    )
    .map(({ fit, ...part }) => ({
      ...part,
      hypothesis: hypothesisList.getFitHypothesis(fit),
    }))
    .filter(part => part.hypothesis);
  if (parts.length === 0 || ownDimensions.length === 0) return [view, ...parts];
  return [
    {
      ...view,
      rect: getDimensionBounds(ownDimensions),
      dimensions: ownDimensions,
    },
    ...parts,
  ];
}
