import { getRectIntersection } from '../../geometry/rect.js';
import { addRegion, ensureRegionSize } from '../sheet-scale.js';
import { coversPage } from './claims.js';
import { isSimilarRatio } from './ratio-fit.js';

/**
 * A detail without a note or a dimension would take the scale of a sheet that prints only one. If a
 * desktop viewport has that scale, the viewports describe this page, so the others become regions.
 * Returns `layout` with those regions.
 */
export function addViewportInsets({
  layout,
  viewportClaims,
  desktopViewports,
  page,
}) {
  const mainRects = desktopViewports
    .filter(({ scale }) => isSimilarRatio(scale.ratio, layout?.scale?.ratio))
    .map(({ rect }) => rect);
  if (mainRects.length === 0) return layout;

  // AutoCAD can repeat the overlapping viewports of all its layouts on every page.
  const overlapsMainView = rect =>
    mainRects.some(
      mainRect =>
        !coversPage(mainRect, page) && getRectIntersection(rect, mainRect),
    );
  const insets = viewportClaims
    .filter(({ verdict, rects }) => rects && verdict !== 'contradicted')
    .flatMap(({ rects, scale }) =>
      rects.map(rect => ({ rect: ensureRegionSize(rect), scale })),
    )
    .filter(({ rect }) => !overlapsMainView(rect));
  return insets.length === 0
    ? layout
    : [
        { rect: page.cropBox, scale: layout.scale },
        ...layout.regions,
        ...insets,
      ].reduce(addRegion, { ...layout, regions: [] });
}
