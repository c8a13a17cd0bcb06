import { getRawEntry, getText } from '../../pdf/pdf-objects.js';
import { isCountMarker } from '../kinds/count.js';
import { loadAnnotations } from './markup-annotation.js';
import { loadPrivateData } from './private-data.js';
import { readMarkup } from './read-markup.js';
import { readViewports } from './viewports.js';

/** A desktop copy has the private data of its original and another /NM. */
const hasOwnPrivateId = ({ dict, privateData: { id, name } }) =>
  Boolean(id) && (getText(dict, 'NM') ?? name) === name;

/** A marker belongs with its group's primary annotation. Ours also stay together once that is gone. */
function getCountKey(marker, annotationsByRef) {
  const primaryRef = getRawEntry(marker.dict, 'IRT') ?? marker.ref;
  const owner = [marker, annotationsByRef.get(primaryRef)].find(
    annotation =>
      annotation && isCountMarker(annotation) && hasOwnPrivateId(annotation),
  );
  const groupId = owner?.privateData.id ?? primaryRef;
  return groupId ? `${groupId} ${getText(marker.dict, 'Subj')}` : marker;
}

/** Returns the annotations of each markup. Only the markers of one count form a group of several. */
function groupAnnotations(annotations) {
  const annotationsByRef = new Map(
    annotations.map(annotation => [annotation.element, annotation]),
  );
  const groups = new Map();
  for (const annotation of annotations.filter(({ isMarkup }) => isMarkup)) {
    const key = isCountMarker(annotation)
      ? getCountKey(annotation, annotationsByRef)
      : annotation;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(annotation);
  }
  return [...groups.values()];
}

/** Returns an id that stays the same while the annotation is unedited, also if objects are renumbered. */
function deriveId({ dict, rect }, { pageIndex }, usedIds) {
  const baseId = `desktop-${pageIndex}-${getText(dict, 'NM') || rect.join('_')}`;
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${baseId}-${suffix}`;
  return id;
}

/** Returns the key of a derived id in its page's D-number table, which must survive reordered pages. */
export const getPageLocalId = id => id.replace(/^desktop-\d+-/, '');

/** Returns the identity of each group, and adds the ids to `usedIds`. Stored ids take precedence over derived ones. */
function assignIdentities({ groups, page, pageData, usedIds }) {
  const storedIdentities = groups.map(([annotation]) => {
    // A duplicated page repeats both the id and the /NM.
    if (!hasOwnPrivateId(annotation) || usedIds.has(annotation.privateData.id))
      return null;
    usedIds.add(annotation.privateData.id);
    return annotation.privateData;
  });
  const dNumbersByLocalId = new Map(
    pageData.dNumbers?.map(({ id, dNumber }) => [id, dNumber]),
  );
  return storedIdentities.map((identity, index) => {
    if (identity) return identity;
    const id = deriveId(groups[index][0], page, usedIds);
    usedIds.add(id);
    return {
      id,
      isFromDesktop: true,
      dNumber: dNumbersByLocalId.get(getPageLocalId(id)),
    };
  });
}

/** Returns the annotations whose other keys a rewritten markup keeps: a merged revision's, or else this file's. */
export const getSourceGroup = source =>
  source?.revisionGroup ?? source?.group ?? [];

/**
 * Returns the page as the file has it. `sources` maps each markup id to { markup, group },
 * against which the writer finds what was edited. `usedIds` is shared by all pages of the file.
 */
export async function readStoredPage({ pdfFile, page, usedIds, slicer }) {
  const annotations = await loadAnnotations({ pdfFile, page, slicer });
  const pageData = await loadPrivateData(pdfFile, page.dict);
  const viewports = await readViewports(pdfFile, page);
  const groups = groupAnnotations(annotations);
  const identities = assignIdentities({ groups, page, pageData, usedIds });
  const sources = new Map();
  for (const [index, group] of groups.entries()) {
    const markup = readMarkup(group, identities[index], page);
    sources.set(markup.id, { markup, group });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { page, annotations, pageData, viewports, sources };
}
