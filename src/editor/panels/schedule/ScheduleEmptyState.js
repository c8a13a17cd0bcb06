import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { EmptyState } from '../../../ui/status/EmptyState.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { KIND_ICONS } from '../../kind-icons.js';

const EMPTY_STATES_BY_TAB = {
  dimensions: {
    toolId: 'dimension',
    message: 'Dimensions from every sheet are listed here.',
    label: 'Draw a dimension',
  },
  markups: {
    toolId: 'cloud',
    message: 'Clouds, notes and other marks from every sheet are listed here.',
    label: 'Draw a cloud',
  },
};

export function ScheduleEmptyState({ tab, isLoading, onShowAll }) {
  const editor = useEditor();
  const activeToolId = useEditorState(state => state.toolId);
  if (isLoading) {
    return <EmptyState isLoading message="Reading the other sheets…" />;
  }
  if (tab === 'flagged') {
    const action = {
      label: 'Show all dimensions',
      variant: 'secondary',
      onPress: onShowAll,
    };
    return (
      <EmptyState
        icon={BadgeCheck}
        tone="success"
        message="No dimension is flagged."
        action={action}
      />
    );
  }

  const { toolId, message, label } = EMPTY_STATES_BY_TAB[tab];

  function startDrawing() {
    editor.closePanel();
    if (toolId !== activeToolId) {
      editor.selectTool(toolId);
    }
  }

  return (
    <EmptyState
      icon={KIND_ICONS[toolId]}
      message={message}
      action={{ label, onPress: startDrawing }}
    />
  );
}
