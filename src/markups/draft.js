import { transformRect } from '../geometry/rect.js';
import { createCenteredRect, createUprightFrame } from './frames.js';
import { getBoxPoints } from './handles.js';

/** Returns the points of a box that is `width` by `height` as displayed with /Rotate `rotation`. */
export const createBoxPoints = ({ center, width, height, rotation }) =>
  getBoxPoints(
    transformRect(
      createUprightFrame(center, rotation),
      createCenteredRect(width, height),
    ),
  );

/** Returns a markup without id, author and times. Its style has exactly the keys of `defaultStyle`. */
export function createDraft(
  kind,
  defaultStyle,
  { page, style, geometry, ...fields },
) {
  const styleEntries = Object.entries(defaultStyle).map(
    ([key, defaultValue]) => [key, style?.[key] ?? defaultValue],
  );
  return {
    ...fields,
    kind,
    pageIndex: page.pageIndex,
    style: {
      ...Object.fromEntries(styleEntries),
      color: (style?.color ?? defaultStyle.color).toUpperCase(),
    },
    geometry: { ...geometry, rotation: page.rotation },
  };
}

const IDENTITY_KEYS = [
  'id',
  'authorId',
  'authorName',
  'authorInitials',
  'createdAt',
  'updatedAt',
  'isFromDesktop',
];

/** Returns { identity, draft }: who made `markup` and when, and the rest of it. */
export function separateIdentity(markup) {
  const identity = {};
  const draft = { ...markup };
  for (const key of IDENTITY_KEYS) {
    identity[key] = markup[key];
    delete draft[key];
  }
  return { identity, draft };
}
