import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';
import { SheetLayers } from '../../canvas/SheetLayers.js';
import { useCanvasGesture } from '../../canvas/worklets/use-canvas-gesture.js';
import { selectPageMarkups } from '../../documents/store/document-store.js';
import { getPageTransform } from '../../geometry/page-transform.js';
import { getAppearanceKey } from '../../markups/desktop-appearance.js';
import { formatCount } from '../../ui/format-count.js';
import { colors } from '../../ui/theme.js';
import {
  getScaleLimits,
  getWholeSheetScale,
} from '../controller/view-layout.js';
import {
  useDocumentState,
  useEditor,
  useEditorState,
} from '../editor-context.js';
import { MarkupLayers } from './MarkupLayers.js';

const selectLayout = ({ page, canvasSize, viewInsets, keyboardHeight }) => ({
  page,
  canvasSize,
  viewInsets,
  keyboardHeight,
});

function useTouchOptions(layout) {
  const editor = useEditor();
  const isStylusOnly = useEditorState(state => state.isStylusOnly);
  const isInkTool = useEditorState(
    state => Boolean(editor.getTool().isInkTool) && !state.prompt,
  );
  return useMemo(() => {
    const { width, height } = getPageTransform(layout.page);
    const limits = {
      ...getScaleLimits(layout),
      pageSize: { width, height },
      canvasSize: layout.canvasSize,
    };
    return { limits, isInkTool, isStylusOnly };
  }, [layout, isInkTool, isStylusOnly]);
}

/** One sheet with its layers and its gesture. Mount it with a `key` per page, once the viewport is known. */
export function SheetCanvas() {
  const editor = useEditor();
  const layout = useEditorState(useShallow(selectLayout));
  const { page, canvasSize } = layout;
  const viewport = useEditorState(state => state.viewport);
  const requestedViewport = useEditorState(state => state.requestedViewport);
  const isAnalyzing = useEditorState(
    state => state.analysisStatus === 'loading',
  );
  const markups = useDocumentState(
    useShallow(state => selectPageMarkups(state, page.pageIndex)),
  );
  const appearanceKey = useMemo(() => getAppearanceKey(markups), [markups]);
  const { manualGesture, liveViewport, liveStrokes } = useCanvasGesture({
    page,
    input: editor,
    requestedViewport,
    touchOptions: useTouchOptions(layout),
  });

  return (
    <GestureDetector gesture={manualGesture}>
      <View
        accessible
        role="img"
        aria-label={`Drawing sheet ${page.pageIndex + 1}, ${formatCount(markups.length, 'markup')}`}
        aria-busy={isAnalyzing}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.layers}>
          <SheetLayers
            session={editor.session}
            page={page}
            appearanceKey={appearanceKey}
            wholeSheetScale={getWholeSheetScale(layout)}
            viewport={viewport}
            canvasSize={canvasSize}
            liveViewport={liveViewport}
            onStatusChange={editor.setRenderStatus}
          />
          <MarkupLayers
            markups={markups}
            liveViewport={liveViewport}
            liveStrokes={liveStrokes}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: {
    backgroundColor: colors.canvas,
    flex: 1,
    isolation: 'isolate',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
