import {
  buildLineworkItems,
  getLoupeLayout,
} from '../../canvas/loupe-layout.js';
import { useLoupeImage } from '../../canvas/use-loupe-image.js';
import { getUncoveredArea } from '../controller/view-layout.js';
import { useEditor } from '../editor-context.js';

// A sheet with fewer segments is taken for a scan, at most with a vector border or stamp.
const MIN_VECTOR_SEGMENT_COUNT = 500;

/** Returns the props of the loupe, or null while no point is being placed. */
export function useLoupe(state) {
  const editor = useEditor();
  const { page, viewport, canvasSize, linework, lineworkStatus } = state;
  const cursor = state.preview?.cursor;
  const layout =
    cursor &&
    getLoupeLayout({ cursor, page, viewport, area: getUncoveredArea(state) });
  const lineworkItems =
    layout && linework ? buildLineworkItems(linework, layout) : [];

  const isScan =
    lineworkStatus !== 'loading' &&
    (linework?.segmentCount ?? 0) < MIN_VECTOR_SEGMENT_COUNT;
  const canPlacePoint =
    state.controls.hasSnap || state.selectedMarkupId !== null;
  const isLoupeEmpty = Boolean(layout) && lineworkItems.length === 0;
  const sheetImage = useLoupeImage({
    session: editor.session,
    page,
    viewport,
    canvasSize,
    isNeeded: (isScan && canPlacePoint) || isLoupeEmpty,
  });
  return layout
    ? {
        cursor,
        layout,
        page,
        lineworkItems,
        sheetImage: isScan || isLoupeEmpty ? sheetImage : null,
      }
    : null;
}
