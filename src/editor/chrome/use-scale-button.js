import { useEditor, useEditorState } from '../editor-context.js';
import { useSheetScale } from '../editor-hooks.js';
import { summarizeEffectiveScale } from '../panels/scale/scale-text.js';

/** Returns the scale status to display, and the props of a button that toggles the scale panel. */
export function useScaleButton() {
  const editor = useEditor();
  const activeScale = useEditorState(state => state.activeScale);
  const isPanelOpen = useEditorState(state => state.panel === 'scale');
  const summary = summarizeEffectiveScale(useSheetScale(), activeScale);
  return {
    summary,
    buttonProps: {
      'aria-label': `Scale: ${[summary.title, summary.detail].filter(Boolean).join(', ')}`,
      'aria-expanded': isPanelOpen,
      onPress: () => editor.togglePanel('scale'),
    },
  };
}
