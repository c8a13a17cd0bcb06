import { getRawEntry, getText, patchDict } from '../../pdf/pdf-objects.js';
import { separateIdentity } from '../draft.js';
import { createParts } from './annotation-parts.js';
import { createAppearanceStream } from './appearance-stream.js';
import { encodeText, encodeTime } from './entry-values.js';
import { writePrivateData } from './private-data.js';

const PRINT_FLAG = 4;

/** A new annotation inherits no link from the one that it duplicates. After its markup's `firstAnnotation`, it joins that one's group. */
const getLinkEntries = firstAnnotation => ({
  Popup: undefined,
  GroupNesting: undefined,
  StructParent: undefined,
  IRT:
    firstAnnotation &&
    (getRawEntry(firstAnnotation.dict, 'IRT') ?? firstAnnotation.ref),
  RT: firstAnnotation && 'Group',
});

/** A replacement keeps the links that it has in this file, whichever annotation its other keys come from. */
const copyLinkEntries = ({ dict }) =>
  Object.fromEntries(
    Object.keys(getLinkEntries()).map(key => [key, getRawEntry(dict, key)]),
  );

function buildAnnotationDict({
  markup,
  part,
  name,
  page,
  extraEntries,
  imageRefs,
}) {
  const { identity } = separateIdentity(markup);
  const { authorName, createdAt, updatedAt } = identity;
  const dict =
    part.source?.dict ??
    page.dict.context.obj({ Type: 'Annot', F: PRINT_FLAG });
  return patchDict(dict, {
    ...part.entries,
    ...extraEntries,
    P: page.ref,
    NM: encodeText(name),
    T: authorName ? encodeText(authorName) : undefined,
    CreationDate: encodeTime(createdAt),
    M: encodeTime(updatedAt),
    ...writePrivateData(dict, {
      imageRefs,
      ...part.privateData,
      ...identity,
      name,
    }),
  });
}

/**
 * Returns { annotations: [{ ref, dict }], streams: [[ref, stream]] }. The annotation at each index
 * replaces the one at that index of the markup's group in the file, under the same reference.
 */
export async function writeMarkup(markup, options) {
  const { sources, page, sharedObjects, allocateRef, slicer } = options;
  const ownGroup = sources.get(markup.id)?.group ?? [];
  const imageRefs = markup.image && sharedObjects.getImageRefs(markup.image.id);
  const annotations = [];
  const streams = [];
  for (const [index, part] of createParts(markup, options).entries()) {
    const replacedAnnotation = ownGroup[index];
    const extraEntries = replacedAnnotation
      ? copyLinkEntries(replacedAnnotation)
      : getLinkEntries(annotations[0]);
    if (part.displayList) {
      const streamRef = allocateRef();
      streams.push([
        streamRef,
        createAppearanceStream({
          ...part,
          context: page.dict.context,
          sharedObjects,
        }),
      ]);
      extraEntries.AP = { N: streamRef };
    }
    const name =
      getText(replacedAnnotation?.dict, 'NM') ??
      (index === 0 ? markup.id : `${markup.id}-${index}`);
    const dict = buildAnnotationDict({
      markup,
      part,
      name,
      page,
      extraEntries,
      imageRefs,
    });
    annotations.push({ ref: replacedAnnotation?.ref ?? allocateRef(), dict });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { annotations, streams };
}
