import isDeepEqual from 'fast-deep-equal';
import { getUnitsKey } from '../markup-cache.js';
import { writeMarkup } from './write-markup.js';

function isUnedited(markup, source) {
  // The D-number that the store gives a desktop dimension is kept in the page, not in the annotation.
  const isNumberedByPage =
    source.markup.dNumber === null && source.markup.appearance;
  return isDeepEqual(
    isNumberedByPage ? { ...markup, dNumber: null } : markup,
    source.markup,
  );
}

/** The user's own labels follow their units setting. Another author's stay as that author wrote them. */
function hasOutdatedUnits(
  markup,
  { group: [{ privateData }] },
  { units, userId },
) {
  return (
    markup.authorId === userId &&
    Boolean(privateData.units) &&
    privateData.units !== getUnitsKey(units)
  );
}

/**
 * Returns `writeIfEdited(markup, storedPage, { units, userId })`, which gives the result of
 * writeMarkup, or null if the file already has the markup. Repeated calls return the same objects.
 */
export function createMarkupWriter({ sharedObjects, allocateRef }) {
  const entriesById = new Map();

  /** `refs` are those of the markup's earlier versions, so that editing does not use up object numbers. */
  function writeWithRefs(markup, { sources, page }, units, refs) {
    let refCount = 0;
    const reuseRef = () => (refs[refCount++] ??= allocateRef());
    return writeMarkup(markup, {
      sources,
      page,
      units,
      sharedObjects,
      allocateRef: reuseRef,
    });
  }

  return function writeIfEdited(markup, storedPage, settings) {
    const entry = entriesById.get(markup.id);
    const unitsKey = getUnitsKey(settings.units);
    if (entry?.markup === markup && entry.unitsKey === unitsKey)
      return entry.written;

    const source = storedPage.sources.get(markup.id);
    const isStored =
      source &&
      isUnedited(markup, source) &&
      !hasOutdatedUnits(markup, source, settings);
    const refs = entry?.refs ?? [];
    const written = isStored
      ? null
      : writeWithRefs(markup, storedPage, settings.units, refs);
    entriesById.set(markup.id, { markup, unitsKey, refs, written });
    return written;
  };
}
