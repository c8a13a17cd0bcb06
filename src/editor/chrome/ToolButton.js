import { useEditor, useEditorState } from '../editor-context.js';
import { useSheetScale } from '../editor-hooks.js';
import { TOOL_ICONS, TOOL_LABELS } from './tool-bar-items.js';
import { ToolBarButton } from './ToolBarButton.js';

/** Selects the tool, or calls `onOpenChooser` for a tool that needs a choice first. */
export function ToolButton({ toolId, onOpenChooser, ...buttonProps }) {
  const editor = useEditor();
  const isActive = useEditorState(state => state.toolId === toolId);
  const isAvailable = useIsToolEnabled(toolId);
  return (
    <ToolBarButton
      label={TOOL_LABELS[toolId]}
      icon={TOOL_ICONS[toolId]}
      isActive={isActive}
      isAvailable={isAvailable}
      onPress={
        isAvailable && onOpenChooser
          ? onOpenChooser
          : () => editor.selectTool(toolId)
      }
      {...buttonProps}
    />
  );
}

/** Returns `editor.isToolEnabled` and subscribes to the values that it depends on. */
function useIsToolEnabled(toolId) {
  useSheetScale();
  useEditorState(state => state.readOnlyReason);
  return useEditor().isToolEnabled(toolId);
}
