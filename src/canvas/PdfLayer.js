import { memo, useCallback, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  getRectCenter,
  getRectHeight,
  getRectWidth,
} from '../geometry/rect.js';
import { useServices } from '../ui/services-context.js';
import { EMPTY_BUFFERS, reduceBuffers } from './pdf-buffers.js';
import { getFitScale } from './viewport.js';
import { useLayerStyle } from './worklets/viewport-hooks.js';

/** Returns the whole-pixel size of a view of `displayRect`, and the scale at which a page fits that size. */
export function getLayerLayout(displayRect, requestedPixelsPerPoint) {
  const width = Math.ceil(getRectWidth(displayRect) * requestedPixelsPerPoint);
  const height = Math.ceil(
    getRectHeight(displayRect) * requestedPixelsPerPoint,
  );
  return {
    center: getRectCenter(displayRect),
    width,
    height,
    pixelsPerPoint: getFitScale(displayRect, [0, 0, width, height]),
  };
}

const PdfBuffer = memo(function PdfBuffer({
  source,
  isShown,
  liveViewport,
  dispatch,
  onSettle,
}) {
  const { PdfPageView } = useServices();
  const layout = getLayerLayout(source.displayRect, source.pixelsPerPoint);
  const { width, height } = layout;
  const layerStyle = useLayerStyle(liveViewport, layout);
  const handleLoad = useCallback(() => {
    dispatch({ type: 'load', source });
    onSettle?.('ready');
  }, [dispatch, source, onSettle]);
  const handleError = useCallback(
    error => {
      console.warn(`${source.path} failed to render`, error);
      dispatch({ type: 'error', source });
      onSettle?.('failed');
    },
    [dispatch, source, onSettle],
  );

  return (
    <Animated.View
      style={[
        styles.buffer,
        { width, height },
        !isShown && styles.rendering,
        layerStyle,
      ]}
    >
      <PdfPageView
        path={source.path}
        width={width}
        height={height}
        onLoad={handleLoad}
        onError={handleError}
      />
    </Animated.View>
  );
});

/**
 * Shows `source`, a one-page PDF as `{ path, displayRect, pixelsPerPoint }` or null, registered to
 * the sheet. `onSettle` receives 'ready' or 'failed' after each render.
 */
export function PdfLayer({ source, isSourceLoading, liveViewport, onSettle }) {
  const [{ shown, rendering }, dispatch] = useReducer(
    reduceBuffers,
    EMPTY_BUFFERS,
  );

  useLayoutEffect(() => {
    if (!isSourceLoading) {
      dispatch({ type: 'request', source });
    }
  }, [source, isSourceLoading]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      aria-busy={isSourceLoading || rendering !== null}
    >
      {[shown, rendering].filter(Boolean).map(bufferSource => (
        <PdfBuffer
          key={bufferSource.path}
          source={bufferSource}
          isShown={bufferSource === shown}
          liveViewport={liveViewport}
          dispatch={dispatch}
          onSettle={onSettle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buffer: { left: 0, position: 'absolute', top: 0 },
  // Not 0, since a platform may skip drawing a fully transparent view.
  rendering: { opacity: 0.02 },
});
