import { useEffect, useState } from 'react';
import { setToastInset } from '../../ui/overlays/toast.js';
import { useEditor } from '../editor-context.js';

/**
 * Reports how much of the canvas the hint bar and the panel cover. Returns the `onLayout`
 * handlers of the canvas, of the bar and of the view that fills the uncovered rest.
 */
export function useViewInsets() {
  const editor = useEditor();
  const [canvasLayout, onCanvasLayout] = useMeasuredLayout();
  const [barLayout, onBarLayout] = useMeasuredLayout();
  const [uncoveredLayout, onUncoveredLayout] = useMeasuredLayout();

  useEffect(() => {
    if (!canvasLayout || !uncoveredLayout) {
      return undefined;
    }
    const top = barLayout?.height ?? 0;
    const right = Math.max(0, canvasLayout.width - uncoveredLayout.width);
    const bottom = Math.max(
      0,
      canvasLayout.height - top - uncoveredLayout.height,
    );
    editor.setViewInsets({ top, right, bottom });
    setToastInset(bottom);
    return () => setToastInset(0);
  }, [editor, canvasLayout, barLayout, uncoveredLayout]);

  return { onCanvasLayout, onBarLayout, onUncoveredLayout };
}

function useMeasuredLayout() {
  const [layout, setLayout] = useState(null);
  return [layout, event => setLayout(event.nativeEvent.layout)];
}
