import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/status/EmptyState.js';
import { colors } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { SheetCanvas } from './SheetCanvas.js';

function useKeyboardHeight(onChange) {
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        onChange(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => onChange(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [onChange]);
}

/** The area under the tool bar: the current sheet, or its loading or failed state. */
export function SheetArea() {
  const editor = useEditor();
  const pageIndex = useEditorState(state => state.pageIndex);
  const hasViewport = useEditorState(state => state.viewport !== null);
  const isRendered = useEditorState(state => state.renderStatus === 'ready');
  const hasFailed = useEditorState(
    state => state.pageStatus === 'failed' || state.renderStatus === 'failed',
  );
  useKeyboardHeight(editor.setKeyboardHeight);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can be laid out at zero size.
    if (width > 0 && height > 0) {
      editor.setCanvasSize({ width, height });
    }
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      {hasViewport && !hasFailed && <SheetCanvas key={pageIndex} />}
      {hasFailed && (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={`Sheet ${pageIndex + 1} can't be shown`}
          message="The sheet may be damaged, or the device may be out of storage. Your marks are safe."
          action={{
            label: 'Try again',
            onPress: () => editor.openView({ pageIndex }),
          }}
        />
      )}
      {!hasFailed && !isRendered && (
        <EmptyState
          isLoading
          message={`Opening sheet ${pageIndex + 1}…`}
          style={styles.loading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { backgroundColor: colors.canvas, flex: 1, overflow: 'hidden' },
  loading: { pointerEvents: 'none' },
});
