import {
  getBoundingRect,
  getRectCorners,
  getRectHeight,
  getRectWidth,
} from '../../geometry/rect.js';
import { findRegion, MIN_REGION_SIZE_PT } from '../../scale/sheet-scale.js';
import { clampToPage } from '../controller/page-bounds.js';
import { applyGrabOffset } from './cursor.js';
import { findHandleAt } from './touch-targets.js';

const PENDING_REGION_ID = 'pending';

/** Returns the sheet's regions as they are to be drawn, with the one being added or resized. */
export function listRegions(editor) {
  const { preview, pendingRegion, selectedRegionId } = editor.getState();
  const editedRegion = preview?.region ?? pendingRegion;
  const storedRegions = editor.getSheetScale()?.regions ?? [];
  const regions = editedRegion
    ? [
        ...storedRegions.filter(({ id }) => id !== editedRegion.id),
        editedRegion,
      ]
    : storedRegions;
  const activeId = editedRegion?.id ?? selectedRegionId;
  return regions.map(region => ({
    ...region,
    isSelected: region.id === activeId,
  }));
}

function listCornerHandles(region) {
  const corners = region ? getRectCorners(region.rect) : [];
  return corners.map((point, index) => ({
    point,
    oppositePoint: corners[(index + 2) % corners.length],
  }));
}

function commitRegion(editor, { id, rect }) {
  if (Math.min(getRectWidth(rect), getRectHeight(rect)) < MIN_REGION_SIZE_PT) {
    editor.showToast('Drag a larger box around the view.');
  } else if (id === PENDING_REGION_ID) {
    editor.setState({ pendingRegion: { id, rect }, selectedRegionId: id });
  } else {
    editor.resizeRegion(id, rect);
  }
}

function startDrag(editor, startPointer) {
  const selectedRegion = editor.getSelectedRegion();
  const handle = findHandleAt(listCornerHandles(selectedRegion), startPointer);
  const region = handle ? selectedRegion : { id: PENDING_REGION_ID };
  const fixedCorner = handle?.oppositePoint ?? startPointer.point;
  const grabbedCorner = handle?.point ?? startPointer.point;
  return {
    getPreview(pointer) {
      const { point } = applyGrabOffset(pointer, startPointer, grabbedCorner);
      const rect = getBoundingRect(
        [fixedCorner, point].map(corner => clampToPage(editor, corner)),
      );
      return { region: { ...region, rect } };
    },
    commitDrag: preview => commitRegion(editor, preview.region),
  };
}

function getHint(editor) {
  const { pendingRegion, selectedRegionId } = editor.getState();
  if (pendingRegion) {
    return 'Choose the scale of the new region';
  }
  return selectedRegionId
    ? 'Drag a corner to resize the region'
    : 'Drag a box around a view, or tap a region';
}

function getOverlay(editor) {
  const regions = listRegions(editor);
  const selectedRegion = regions.find(({ isSelected }) => isSelected);
  return {
    regions,
    handlePoints: listCornerHandles(selectedRegion).map(({ point }) => point),
  };
}

export const scaleRegionTool = {
  isScaleTool: true,
  getHint,
  startDrag,
  handleTap: (editor, { point }) =>
    editor.selectRegion(findRegion(editor.getSheetScale(), point)?.id ?? null),
  getOverlay,
};
