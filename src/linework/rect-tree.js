import Flatbush from 'flatbush';

/** Returns an R-tree whose item ids are the indices of `rects`, or null if there are none. */
export function createRectTree(rects) {
  if (rects.length === 0) return null;
  const tree = new Flatbush(rects.length);
  rects.forEach(rect => tree.add(rect[0], rect[1], rect[2], rect[3]));
  tree.finish();
  return tree;
}

/** Returns the ids of the items that touch `rect`, in no order. */
export const searchRectTree = (tree, rect) =>
  tree ? tree.search(rect[0], rect[1], rect[2], rect[3]) : [];
