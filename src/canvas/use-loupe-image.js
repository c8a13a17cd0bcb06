import { useEffect, useState } from 'react';
import { useServices } from '../ui/services-context.js';
import { getLoupeScale } from './loupe-layout.js';
import { decodeImage } from './skia-renderer.js';
import { getVisibleRect } from './viewport.js';

// Lets the detail layer render first, and skips the views that a series of pinches passes through.
const RENDER_DELAY_MS = 250;

/**
 * While `isNeeded`, renders the visible part of the sheet at the loupe's scale. Returns the
 * latest `{ image, rect }`, or null.
 */
export function useLoupeImage({
  session,
  page,
  viewport,
  canvasSize,
  isNeeded,
}) {
  const { fileSystem } = useServices();
  const [result, setResult] = useState(null);
  const shouldRender = isNeeded && result?.viewport !== viewport;

  useEffect(() => {
    const visibleRect = getVisibleRect({ page, viewport, canvasSize });
    if (!shouldRender || !visibleRect) {
      return undefined;
    }
    async function renderImage() {
      const { path, rect } = await session.renderRegionImage(
        page.pageIndex,
        visibleRect,
        getLoupeScale(viewport),
      );
      const image = decodeImage(await fileSystem.readFile(path));
      setResult({ image, rect, viewport });
    }
    const timer = setTimeout(
      () =>
        renderImage().catch(error =>
          console.warn(`loupe image of ${visibleRect} failed`, error),
        ),
      RENDER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [session, fileSystem, page, viewport, canvasSize, shouldRender]);

  return result;
}
