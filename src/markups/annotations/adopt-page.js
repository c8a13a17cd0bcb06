// A markup holds only what this version understands. Its other keys, its popup and its replies are
// in the annotations, so a merge has to take those from the other revision too.
import { getRawEntry, patchDict } from '../../pdf/pdf-objects.js';
import { loadMarkupObjects } from './markup-annotation.js';
import { writePrivateData } from './private-data.js';
import { getSourceGroup } from './read-page.js';
import { addDependents } from './write-page.js';

const getFormatVersion = source =>
  getSourceGroup(source)[0].privateData.version ?? 0;

/** The higher format version has the keys to keep, and between equal versions the later edit. */
function shouldAdoptSource(revisionSource, source) {
  if (!source) return true;
  const versionDifference =
    getFormatVersion(revisionSource) - getFormatVersion(source);
  return versionDifference === 0
    ? revisionSource.markup.updatedAt > source.markup.updatedAt
    : versionDifference > 0;
}

/** Omits what writeMarkup replaces, so that the revision's fonts and photos are not copied. */
function omitRewrittenEntries({ dict, privateData }, { appearance }, isInBase) {
  const primaryRef = getRawEntry(dict, 'IRT');
  return patchDict(dict, {
    IRT: primaryRef && isInBase(primaryRef) ? primaryRef : undefined,
    AP: appearance && getRawEntry(dict, 'AP'),
    ...writePrivateData(dict, { ...privateData, imageRefs: undefined }),
  });
}

async function copyGroup({ markup, group }, { pdfFile, isInBase, copyObject }) {
  const copies = [];
  for (const annotation of group) {
    const dict = await copyObject(
      omitRewrittenEntries(annotation, markup, isInBase),
    );
    await loadMarkupObjects(pdfFile, dict);
    copies.push({ ...annotation, dict });
  }
  return copies;
}

/** Returns `annotations` and their popups and replies, except those that `storedPage` has. */
async function restoreAnnotations(
  annotations,
  { storedPage, revisionPage, isInBase, copyObject },
) {
  const storedElements = new Set(
    storedPage.annotations.concat(annotations).map(({ element }) => element),
  );
  const dependents = [...addDependents(annotations, revisionPage.annotations)]
    .filter(({ element }) => !storedElements.has(element))
    .filter(({ ref }) => !ref || isInBase(ref));
  const copies = [];
  for (const { ref, dict: revisionDict } of dependents) {
    const dict = await copyObject(revisionDict);
    copies.push({ element: ref ?? dict, ref, dict, isChanged: Boolean(ref) });
  }
  return annotations.concat(copies);
}

/**
 * Returns `storedPage` with a `revisionGroup` for each markup whose keys are to come
 * from `revisionPage`. Annotations of the base that this file has deleted return under
 * their old references; writePage deletes them again unless the merge keeps their markup.
 */
export async function adoptPage(options) {
  const { storedPage, revisionPage, isInBase, slicer } = options;
  const sources = new Map(storedPage.sources);
  const missingAnnotations = [];
  for (const [id, revisionSource] of revisionPage.sources) {
    if (!shouldAdoptSource(revisionSource, sources.get(id))) continue;
    const storedGroup = sources.get(id)?.group ?? [];
    const revisionGroup = await copyGroup(revisionSource, options);
    const missingGroup = revisionGroup
      .slice(storedGroup.length)
      .filter(({ ref }) => ref && isInBase(ref));
    missingGroup.forEach(annotation => missingAnnotations.push(annotation));
    sources.set(id, {
      markup: revisionSource.markup,
      group: storedGroup.concat(missingGroup),
      revisionGroup,
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return {
    ...storedPage,
    sources,
    annotations: storedPage.annotations.concat(
      await restoreAnnotations(missingAnnotations, options),
    ),
    hasRestoredAnnotations:
      storedPage.hasRestoredAnnotations || missingAnnotations.length > 0,
  };
}
