import { getDistance, subtractPoints } from '../../geometry/point.js';
import { getRectCenter, getRectUnion } from '../../geometry/rect.js';
import { getNumber, getText } from '../../pdf/pdf-objects.js';
import { createAppearance } from '../desktop-appearance.js';
import { KINDS } from '../kind-registry.js';
import { translateMarkup } from '../markup.js';
import { readTime } from './entry-values.js';

// Desktop programs round coordinates when they save.
const POSITION_TOLERANCE_PT = 0.05;

function getInitials(name) {
  const initials = name
    .split(/[\s._]+/)
    .filter(Boolean)
    .map(word => Array.from(word)[0]);
  return (
    initials.length > 1 ? initials[0] + initials.at(-1) : initials.join('')
  ).toUpperCase();
}

/** Revu stores a rotated markup as unrotated geometry and an angle, which only its appearance applies. */
function isRotatedByRevu({ dict, subtype }) {
  return (
    (getNumber(dict, 'Rotation') ?? 0) % (subtype === 'Square' ? 90 : 360) !== 0
  );
}

function readKindFields(group, page) {
  const [annotation] = group;
  const kinds = isRotatedByRevu(annotation) ? ['desktop'] : Object.keys(KINDS);
  for (const kind of kinds) {
    const fields = KINDS[kind].readAnnotation(annotation, page, group);
    if (fields)
      return {
        ...fields,
        kind,
        geometry: { rotation: page.rotation, ...fields.geometry },
      };
  }
}

/** Simple viewers move an annotation by its /Rect alone, and leave the geometry keys behind. */
function followMovedRect(markup, { rect, privateData: { position } }) {
  if (!position?.point || !position.rect) return markup;
  const offset = subtractPoints(rect, position.rect);
  const isNear = (a, b) => getDistance(a, b) < POSITION_TOLERANCE_PT;
  const wasOnlyRectMoved =
    isNear(markup.geometry.points[0], position.point) &&
    !isNear(offset, [0, 0]) &&
    isNear(
      offset,
      subtractPoints(getRectCenter(rect), getRectCenter(position.rect)),
    );
  return wasOnlyRectMoved ? translateMarkup(markup, offset) : markup;
}

/**
 * Returns the markup of `group`: one annotation, or the markers of a count. `identity` holds the
 * id, author and D-number, which for a desktop copy are not those in its private data.
 */
export function readMarkup(group, identity, page) {
  const [annotation] = group;
  const { dict, privateData } = annotation;
  const authorName = getText(dict, 'T') ?? '';
  const markup = {
    id: identity.id,
    pageIndex: page.pageIndex,
    authorId: identity.authorId ?? null,
    authorName,
    authorInitials: identity.authorInitials ?? getInitials(authorName),
    createdAt: identity.createdAt ?? readTime(dict, 'CreationDate'),
    updatedAt: identity.updatedAt ?? readTime(dict, 'M'),
    ...(identity.isFromDesktop && { isFromDesktop: true }),
    ...readKindFields(group, page),
  };
  if (markup.kind === 'dimension') {
    markup.dNumber = identity.dNumber ?? null;
    if (identity.previousDNumber)
      markup.previousDNumber = identity.previousDNumber;
  }
  const hasOwnAppearance =
    privateData.kind === markup.kind && !privateData.appearanceSourceId;
  if (
    markup.kind === 'desktop' ||
    (!hasOwnAppearance && annotation.hasAppearanceStream)
  ) {
    const bounds = group.map(({ rect }) => rect).reduce(getRectUnion);
    const sourceId = identity.appearanceSourceId ?? markup.id;
    return {
      ...markup,
      appearance: createAppearance(markup, { bounds, sourceId }),
    };
  }
  return group.length === 1 ? followMovedRect(markup, annotation) : markup;
}
