import { PDFArray, PDFDict, PDFRef } from '@cantoo/pdf-lib';
import { normalizeDegrees } from '../geometry/angle.js';
import { getRectArea, getRectIntersection } from '../geometry/rect.js';
import { assertWithinLimit, createMalformedError } from './pdf-errors.js';
import {
  asDict,
  asNumber,
  getNumber,
  getRawEntry,
  getRect,
} from './pdf-objects.js';
import { createPromiseCache } from './promise-cache.js';

const MAX_TREE_DEPTH = 64;
const MAX_PAGE_COUNT = 10_000;
const LETTER_MEDIA_BOX = [0, 0, 612, 792];

const isLeaf = dict => getRawEntry(dict, 'Kids') === undefined;

const getNonEmptyRect = rect => (rect && getRectArea(rect) > 0 ? rect : null);

function normalizeRotation(degrees) {
  return degrees % 90 === 0 ? normalizeDegrees(degrees) : 0;
}

/** `nodes` holds the page's dictionary followed by its ancestors. */
async function describePage(reader, nodes) {
  const findInherited = key =>
    nodes.map(node => getRawEntry(node, key)).find(Boolean);
  const [dict] = nodes;
  const attributes = await reader.loadObjectGraph(
    dict.context.obj({
      MediaBox: findInherited('MediaBox'),
      CropBox: findInherited('CropBox'),
      Rotate: findInherited('Rotate'),
      UserUnit: getRawEntry(dict, 'UserUnit'),
    }),
  );
  const mediaBox =
    getNonEmptyRect(getRect(attributes, 'MediaBox')) ?? LETTER_MEDIA_BOX;
  const declaredCropBox = getRect(attributes, 'CropBox') ?? mediaBox;
  const userUnit = getNumber(attributes, 'UserUnit');
  const resources = await reader.resolveObject(findInherited('Resources'));
  return {
    dict,
    resources: asDict(resources) ?? dict.context.obj({}),
    mediaBox,
    cropBox:
      getNonEmptyRect(getRectIntersection(declaredCropBox, mediaBox)) ??
      mediaBox,
    rotation: normalizeRotation(getNumber(attributes, 'Rotate') ?? 0),
    userUnit: userUnit > 0 ? userUnit : 1,
  };
}

/** Returns { pageCount, getPage }. getPage reads only the nodes on the way to its page. */
export async function openPageTree(reader, catalog) {
  async function readNode(ref) {
    const dict = await reader.resolveObject(ref);
    if (!(ref instanceof PDFRef && dict instanceof PDFDict)) {
      throw createMalformedError('page tree node is no indirect dictionary');
    }
    const leafCount = isLeaf(dict)
      ? 1
      : asNumber(await reader.resolveEntry(dict, 'Count'));
    if (!Number.isInteger(leafCount) || leafCount < 0) {
      throw createMalformedError(`page tree node ${ref} has no valid /Count`);
    }
    return { ref, dict, leafCount };
  }

  /** Returns the child of `parent` that holds leaf `leafIndex`, and the leaf's index within that child. */
  async function findChild(parent, leafIndex) {
    const kids = await reader.resolveEntry(parent.dict, 'Kids');
    const childRefs = kids instanceof PDFArray ? kids.asArray() : [];
    if (childRefs.length === parent.leafCount) {
      const child = await readNode(childRefs[leafIndex]);
      if (isLeaf(child.dict)) {
        return [child, 0];
      }
    }
    let remainingIndex = leafIndex;
    for (const childRef of childRefs) {
      const child = await readNode(childRef);
      if (remainingIndex < child.leafCount) {
        return [child, remainingIndex];
      }
      remainingIndex -= child.leafCount;
    }
    throw createMalformedError(`${parent.ref} lacks leafIndex ${leafIndex}`);
  }

  const root = await readNode(getRawEntry(catalog, 'Pages'));
  assertWithinLimit('pageCount', root.leafCount, MAX_PAGE_COUNT);

  async function readPage(pageIndex) {
    if (!(pageIndex >= 0 && pageIndex < root.leafCount)) {
      throw new RangeError(
        `pageIndex ${pageIndex} is outside pageCount ${root.leafCount}`,
      );
    }
    const nodes = [root.dict];
    let node = root;
    let leafIndex = pageIndex;
    while (!isLeaf(node.dict)) {
      assertWithinLimit('page tree depth', nodes.length, MAX_TREE_DEPTH);
      [node, leafIndex] = await findChild(node, leafIndex);
      nodes.unshift(node.dict);
    }
    return { pageIndex, ref: node.ref, ...(await describePage(reader, nodes)) };
  }

  const getOrLoadPage = createPromiseCache();
  return {
    pageCount: root.leafCount,
    getPage: pageIndex => getOrLoadPage(pageIndex, () => readPage(pageIndex)),
  };
}
