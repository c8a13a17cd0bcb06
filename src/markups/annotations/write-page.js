import { PDFNull } from '@cantoo/pdf-lib';
import isDeepEqual from 'fast-deep-equal';
import { getRawEntry, patchDict } from '../../pdf/pdf-objects.js';
import { isGroupMember } from './markup-annotation.js';
import { writePrivateData } from './private-data.js';
import { getPageLocalId } from './read-page.js';
import { writeViewports } from './viewports.js';

/** Returns the stored annotations with the written ones in their positions or appended, and those to delete. */
function applyEdits({ annotations, sources }, markups, writtenMarkupsById) {
  const replacements = new Map();
  const addedAnnotations = [];
  const deletedAnnotations = [];
  const markupIds = new Set(markups.map(({ id }) => id));
  sources.forEach(({ group }, id) => {
    const keptCount = markupIds.has(id)
      ? (writtenMarkupsById.get(id)?.annotations.length ?? group.length)
      : 0;
    group
      .slice(keptCount)
      .forEach(annotation => deletedAnnotations.push(annotation));
  });
  writtenMarkupsById.forEach((writtenMarkup, id) => {
    writtenMarkup.annotations.forEach(({ ref, dict }, index) => {
      const annotation = { element: ref, ref, dict, isChanged: true };
      const replacedAnnotation = sources.get(id)?.group[index];
      if (replacedAnnotation) replacements.set(replacedAnnotation, annotation);
      else addedAnnotations.push(annotation);
    });
  });
  return {
    annotations: annotations
      .map(annotation => replacements.get(annotation) ?? annotation)
      .concat(addedAnnotations),
    deletedAnnotations,
  };
}

/** Returns `deletedAnnotations` with the popups and replies that belong to them, at any depth. */
export function addDependents(deletedAnnotations, annotations) {
  const dependentsByOwnerRef = new Map();
  for (const annotation of annotations) {
    const { dict } = annotation;
    const ownerRef = getRawEntry(dict, 'Parent') ?? getRawEntry(dict, 'IRT');
    if (ownerRef && !isGroupMember(dict)) {
      dependentsByOwnerRef.set(ownerRef, [
        ...(dependentsByOwnerRef.get(ownerRef) ?? []),
        annotation,
      ]);
    }
  }
  const deletedWithDependents = new Set(deletedAnnotations);
  // forEach also visits the elements that are added while it runs.
  deletedWithDependents.forEach(({ ref }) =>
    dependentsByOwnerRef
      .get(ref)
      ?.forEach(dependent => deletedWithDependents.add(dependent)),
  );
  // A popup need not name its parent.
  const popupRefs = new Set(
    [...deletedWithDependents].map(({ dict }) => getRawEntry(dict, 'Popup')),
  );
  annotations
    .filter(({ element }) => popupRefs.has(element))
    .forEach(popup => deletedWithDependents.add(popup));
  return deletedWithDependents;
}

/** The first remaining member of a group takes over from a deleted primary annotation. */
function replaceDeletedPrimaries(annotations, deletedRefs) {
  const successorsByRef = new Map();
  return annotations.map(annotation => {
    const { ref, dict } = annotation;
    const primaryRef = getRawEntry(dict, 'IRT');
    if (!ref || !deletedRefs.has(primaryRef)) return annotation;
    const successorRef = successorsByRef.get(primaryRef);
    if (!successorRef) successorsByRef.set(primaryRef, ref);
    const entries = { IRT: successorRef, RT: successorRef && 'Group' };
    return { ...annotation, dict: patchDict(dict, entries), isChanged: true };
  });
}

function writeAnnotations(storedPage, markups, writtenMarkupsById) {
  const edits = applyEdits(storedPage, markups, writtenMarkupsById);
  const deletedAnnotations = addDependents(
    edits.deletedAnnotations,
    edits.annotations,
  );
  const deletedRefs = new Set(
    [...deletedAnnotations].map(({ ref }) => ref).filter(Boolean),
  );
  const annotations = replaceDeletedPrimaries(
    edits.annotations.filter(annotation => !deletedAnnotations.has(annotation)),
    deletedRefs,
  );
  return {
    elements: annotations.map(({ element }) => element),
    objects: annotations
      .filter(({ isChanged }) => isChanged)
      .map(({ ref, dict }) => [ref, dict])
      .concat(
        [...deletedRefs].map(ref => [ref, PDFNull]),
        [...writtenMarkupsById.values()].flatMap(({ streams }) => streams),
      ),
  };
}

/** The page holds the D-numbers of desktop dimensions, so that numbering them rewrites no annotation. */
const listDesktopDNumbers = (markups, writtenMarkupsById) =>
  markups
    .filter(
      ({ id, dNumber, appearance }) =>
        dNumber && appearance && !writtenMarkupsById.has(id),
    )
    .map(({ id, dNumber }) => ({ id: getPageLocalId(id), dNumber }));

/**
 * Returns the [ref, object] pairs in which the page differs from `storedPage`.
 * `writtenMarkupsById` holds the result of writeMarkup for each of `markups` that is new or edited.
 */
export function writePage({
  storedPage,
  markups,
  writtenMarkupsById,
  sheetScale,
  units,
}) {
  const { page, annotations, pageData, viewports } = storedPage;
  const { elements, objects } = writeAnnotations(
    storedPage,
    markups,
    writtenMarkupsById,
  );
  const dNumbers = listDesktopDNumbers(markups, writtenMarkupsById);
  const changes = {};
  if (
    storedPage.hasRestoredAnnotations ||
    elements.length !== annotations.length ||
    elements.some((element, index) => element !== annotations[index].element)
  ) {
    changes.Annots = elements.length > 0 ? elements : undefined;
  }
  if (!isDeepEqual(sheetScale, viewports.sheetScale)) {
    changes.VP = writeViewports({ sheetScale, viewports, page, units });
  }
  if (!isDeepEqual(dNumbers, pageData.dNumbers ?? [])) {
    Object.assign(changes, writePrivateData(page.dict, { dNumbers }));
  }
  return Object.keys(changes).length > 0
    ? [...objects, [page.ref, patchDict(page.dict, changes)]]
    : objects;
}
