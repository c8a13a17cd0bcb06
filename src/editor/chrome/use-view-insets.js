import { useEffect, useState } from 'react';
import { setToastInset } from '../../ui/toast.js';
import { useEditor } from '../editor-context.js';

/**
 * Reports how much of the canvas the hint bar and the panel cover. Returns the `onLayout`
 * handlers of the canvas, of the bar and of the view that fills the uncovered rest.
 */
export function useViewInsets() {
  const editor = useEditor();
  const [canvas, onCanvasLayout] = useMeasuredLayout();
  const [bar, onBarLayout] = useMeasuredLayout();
  const [uncovered, onUncoveredLayout] = useMeasuredLayout();

  useEffect(() => {
    if (!canvas || !uncovered) {
      return undefined;
    }
    const top = bar?.height ?? 0;
    const right = Math.max(0, canvas.width - uncovered.width);
    const bottom = Math.max(0, canvas.height - top - uncovered.height);
    editor.setViewInsets({ top, right, bottom });
    setToastInset(bottom);
    return () => setToastInset(0);
  }, [editor, canvas, bar, uncovered]);

  return { onCanvasLayout, onBarLayout, onUncoveredLayout };
}

function useMeasuredLayout() {
  const [layout, setLayout] = useState(null);
  return [layout, event => setLayout(event.nativeEvent.layout)];
}
