// A coarse raster of the linework, whose connected components are the separate drawings on a sheet.
import {
  expandRect,
  getRectHeight,
  getRectIntersection,
  getRectLongSide,
  getRectWidth,
} from '../../geometry/rect.js';

const CELLS_PER_SHORT_SIDE = 160;
const MAX_CELLS_PER_SIDE = 640;
// The clock is read once per batch.
const BATCH_COORDINATE_COUNT = 1024;
const [EMPTY, MASKED, INKED, VISITED] = [0, 1, 2, 3];

function createGrid(pageRect, pageSize) {
  const cellSize = Math.max(
    pageSize / CELLS_PER_SHORT_SIDE,
    getRectLongSide(pageRect) / MAX_CELLS_PER_SIDE,
  );
  // An empty margin keeps the neighbours of every inked cell inside the grid.
  const rect = expandRect(pageRect, 2 * cellSize);
  const columnCount = Math.ceil(getRectWidth(rect) / cellSize);
  const rowCount = Math.ceil(getRectHeight(rect) / cellSize);
  const cells = new Uint8Array(columnCount * rowCount);
  return {
    pageRect,
    left: rect[0],
    bottom: rect[1],
    cellSize,
    columnCount,
    cells,
  };
}

function fillRect(
  { pageRect, left, bottom, cellSize, columnCount, cells },
  rect,
  value,
) {
  const visibleRect = getRectIntersection(rect, pageRect);
  if (!visibleRect) return;
  const [minColumn, minRow, maxColumn, maxRow] = visibleRect.map(
    (coordinate, index) =>
      Math.floor((coordinate - (index % 2 === 0 ? left : bottom)) / cellSize),
  );
  for (let row = minRow; row <= maxRow; row += 1) {
    cells.fill(
      value,
      row * columnCount + minColumn,
      row * columnCount + maxColumn + 1,
    );
  }
}

async function drawLinework(grid, { coordinates, segmentCount }, slicer) {
  const { left, bottom, cellSize, columnCount, cells } = grid;
  for (let offset = 0; offset < segmentCount * 4; offset += 4) {
    if (offset % BATCH_COORDINATE_COUNT === 0 && slicer.isSliceExpired())
      await slicer.yieldToEventLoop();
    const x = (coordinates[offset] - left) / cellSize;
    const y = (coordinates[offset + 1] - bottom) / cellSize;
    const width = (coordinates[offset + 2] - left) / cellSize - x;
    const height = (coordinates[offset + 3] - bottom) / cellSize - y;
    const length = Math.max(Math.abs(width), Math.abs(height));
    const stepCount = length < 1 ? 0 : Math.ceil(length);
    for (let step = 0; step <= stepCount; step += 1) {
      const progress = step === 0 ? 0 : step / stepCount;
      const index =
        Math.floor(y + height * progress) * columnCount +
        Math.floor(x + width * progress);
      if (cells[index] === EMPTY) cells[index] = INKED;
    }
  }
}

/** Flood-fills the component at `startIndex` and returns its bounding rectangle in user space. */
function traceComponent(
  { left, bottom, cellSize, columnCount, cells },
  startIndex,
) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  const stack = [startIndex];
  cells[startIndex] = VISITED;
  while (stack.length > 0) {
    const index = stack.pop();
    const column = index % columnCount;
    const row = (index - column) / columnCount;
    bounds[0] = Math.min(bounds[0], column);
    bounds[1] = Math.min(bounds[1], row);
    bounds[2] = Math.max(bounds[2], column + 1);
    bounds[3] = Math.max(bounds[3], row + 1);
    for (
      let middle = index - columnCount;
      middle <= index + columnCount;
      middle += columnCount
    ) {
      for (let neighbor = middle - 1; neighbor <= middle + 1; neighbor += 1) {
        if (cells[neighbor] !== INKED) continue;
        cells[neighbor] = VISITED;
        stack.push(neighbor);
      }
    }
  }
  return bounds.map(
    (value, index) => value * cellSize + (index % 2 === 0 ? left : bottom),
  );
}

/**
 * Returns the bounding rectangle of each connected component of linework. Linework under
 * `maskedRects` is ignored, and `inkedRects` count as linework.
 */
export async function findComponents({
  linework,
  pageRect,
  pageSize,
  maskedRects,
  inkedRects,
  slicer,
}) {
  const grid = createGrid(pageRect, pageSize);
  for (const rect of maskedRects) fillRect(grid, rect, MASKED);
  for (const rect of inkedRects) fillRect(grid, rect, INKED);
  await drawLinework(grid, linework, slicer);

  const components = [];
  for (
    let index = grid.cells.indexOf(INKED);
    index >= 0;
    index = grid.cells.indexOf(INKED, index)
  ) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    components.push(traceComponent(grid, index));
  }
  return components;
}
