// AutoCAD plots SHX fonts as strokes, and stores each string in an invisible annotation.
import { getDisplayAxes } from '../../geometry/page-transform.js';
import { getNormal, offsetPoint } from '../../geometry/point.js';
import {
  getRectCenter,
  getRectHeight,
  getRectWidth,
  isPointInRect,
} from '../../geometry/rect.js';
import { listRawElements } from '../../pdf/page-content.js';
import { getRect, getText } from '../../pdf/pdf-objects.js';

const SHX_AUTHOR = 'AutoCAD SHX Text';
// Horizontal text with fewer characters can be taller than wide.
const MIN_VERTICAL_CHARACTER_COUNT = 3;

export const isShxAnnotation = annotation =>
  getText(annotation, 'T') === SHX_AUTHOR;

const getExtent = (rect, axis) =>
  axis[0] === 0 ? getRectHeight(rect) : getRectWidth(rect);

/** The annotation gives only a rectangle, so the direction is inferred and characters are evenly spaced. */
function createShxRun(text, bounds, { right, up }) {
  const isVertical =
    text.length >= MIN_VERTICAL_CHARACTER_COUNT &&
    getExtent(bounds, up) > getExtent(bounds, right);
  const direction = isVertical ? up : right;
  const normal = getNormal(direction);
  const width = getExtent(bounds, direction);
  const fontSize = getExtent(bounds, normal);
  const start = offsetPoint(getRectCenter(bounds), direction, -width / 2);
  return {
    text,
    origin: offsetPoint(start, normal, -fontSize / 2),
    direction,
    fontSize,
    width,
    bounds,
    offsets: Array.from(
      { length: text.length + 1 },
      (_, index) => (width * index) / text.length,
    ),
    isShx: true,
  };
}

export async function readShxRuns({ pdfFile, page, slicer }) {
  const refs = await listRawElements(pdfFile, page.dict, 'Annots');
  const axes = getDisplayAxes(page.rotation);
  const runs = [];
  for (const ref of refs) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const annotation = await pdfFile.resolveIntactObject(ref);
    if (!isShxAnnotation(annotation)) continue;
    const text = getText(annotation, 'Contents')?.replace(/\s+/g, ' ').trim();
    const bounds = getRect(annotation, 'Rect');
    if (text && bounds && isPointInRect(getRectCenter(bounds), page.cropBox)) {
      runs.push(createShxRun(text, bounds, axes));
    }
  }
  return runs;
}
