import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAsyncValue } from '../ui/hooks/use-async-value.js';
import { colors, shadows } from '../ui/theme.js';
import { getLayerLayout, PdfLayer } from './PdfLayer.js';
import { getDisplayRect, getVisibleRect } from './viewport.js';
import { useLayerStyle } from './worklets/viewport-hooks.js';

// Outside this range of its own scale, the base layer blurs or drops thin lines.
const MIN_BASE_MAGNIFICATION = 0.85;
const MAX_BASE_MAGNIFICATION = 1.05;

/**
 * Draws the PDF: a base layer with the whole sheet, and over it a detail layer with the part that
 * `viewport` shows. Both are drawn again when `appearanceKey` changes.
 */
export const SheetLayers = memo(function SheetLayers({
  session,
  page,
  appearanceKey,
  wholeSheetScale,
  viewport,
  canvasSize,
  liveViewport,
  onStatusChange,
}) {
  // The base layer keeps its first size, since resizing a native PDF view blanks it.
  const [baseScale] = useState(wholeSheetScale);

  const loadBaseSource = useCallback(
    async () => ({
      path: await session.getSheetFile(page.pageIndex),
      displayRect: getDisplayRect(page, page.cropBox),
      pixelsPerPoint: baseScale,
      appearanceKey,
    }),
    [session, page, baseScale, appearanceKey],
  );

  const loadDetailSource = useCallback(async () => {
    const magnification = viewport.scale / baseScale;
    const visibleRect = getVisibleRect({ page, viewport, canvasSize });
    const isBaseSharp =
      magnification >= MIN_BASE_MAGNIFICATION &&
      magnification <= MAX_BASE_MAGNIFICATION;
    if (isBaseSharp || !visibleRect) {
      return null;
    }
    const region = await session.createRegionFile(page.pageIndex, visibleRect);
    return {
      path: region.path,
      displayRect: getDisplayRect(page, region.rect),
      pixelsPerPoint: viewport.scale,
      appearanceKey,
    };
  }, [session, page, baseScale, viewport, canvasSize, appearanceKey]);

  const baseSource = useAsyncValue(loadBaseSource);
  const detailSource = useAsyncValue(loadDetailSource);

  useEffect(() => {
    if (baseSource.status === 'failed') {
      onStatusChange('failed');
    }
  }, [baseSource.status, onStatusChange]);

  const paperLayout = getLayerLayout(
    getDisplayRect(page, page.cropBox),
    baseScale,
  );
  const paperStyle = useLayerStyle(liveViewport, paperLayout);
  const { width, height } = paperLayout;

  return (
    <>
      <Animated.View
        testID="sheet-paper"
        style={[styles.paper, { width, height }, paperStyle]}
      />
      <PdfLayer
        source={baseSource.value ?? null}
        isSourceLoading={baseSource.status === 'loading'}
        liveViewport={liveViewport}
        onSettle={onStatusChange}
      />
      <PdfLayer
        source={detailSource.value ?? null}
        isSourceLoading={detailSource.status === 'loading'}
        liveViewport={liveViewport}
      />
    </>
  );
});

const styles = StyleSheet.create({
  paper: {
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    left: 0,
    position: 'absolute',
    top: 0,
  },
});
