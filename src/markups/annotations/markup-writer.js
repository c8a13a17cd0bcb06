import isDeepEqual from 'fast-deep-equal';
import { getUnitsKey } from '../markup-cache.js';
import { writeMarkup } from './write-markup.js';

function isEdited(markup, storedMarkup) {
  // The D-number that the store gives a desktop dimension is kept in the page, not in the annotation.
  const isNumberedByPage =
    storedMarkup.dNumber === null && storedMarkup.appearance;
  return !isDeepEqual(
    isNumberedByPage ? { ...markup, dNumber: null } : markup,
    storedMarkup,
  );
}

/** The user's own labels follow their units setting. Another author's stay as that author wrote them. */
const hasOutdatedUnits = ({ authorId }, { privateData }, { units, userId }) =>
  authorId === userId &&
  privateData.units &&
  privateData.units !== getUnitsKey(units);

function shouldWriteMarkup(markup, source, options) {
  if (!source || source.revisionGroup) return true;
  const [annotation] = source.group;
  return (
    isEdited(markup, source.markup) ||
    hasOutdatedUnits(markup, annotation, options) ||
    (options.isAppearanceRequired && !annotation.hasAppearanceStream)
  );
}

/**
 * Returns `writeIfEdited(markup, storedPage, { units, userId, isAppearanceRequired, slicer })`, which resolves to the result
 * of writeMarkup, or null if the file already has the markup. Repeated calls return the same objects.
 */
export function createMarkupWriter({ sharedObjects, allocateRef }) {
  const entriesById = new Map();

  return async function writeMarkupIfEdited(
    markup,
    { sources, page },
    options,
  ) {
    const entry = entriesById.get(markup.id);
    const source = sources.get(markup.id);
    const canLackAppearance = markup.isFromDesktop || markup.kind === 'desktop';
    const optionsKey = `${getUnitsKey(options.units)} ${canLackAppearance && options.isAppearanceRequired}`;
    if (
      entry?.markup === markup &&
      entry.source === source &&
      entry.optionsKey === optionsKey
    )
      return entry.writtenMarkup;

    // Each version of a markup reuses the references of the last, so editing does not use up object numbers.
    const refs = entry?.refs ?? [];
    let refCount = 0;
    const reuseRef = () => (refs[refCount++] ??= allocateRef());
    const writtenMarkup = shouldWriteMarkup(markup, source, options)
      ? await writeMarkup(markup, {
          ...options,
          sources,
          page,
          sharedObjects,
          allocateRef: reuseRef,
        })
      : null;
    entriesById.set(markup.id, {
      markup,
      source,
      optionsKey,
      refs,
      writtenMarkup,
    });
    return writtenMarkup;
  };
}
