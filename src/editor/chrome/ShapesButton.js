import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import { Menu } from '../../ui/overlays/Menu.js';
import { useMenu } from '../../ui/overlays/use-menu.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { TOOL_ICONS, TOOL_LABELS } from './tool-bar-items.js';
import { ToolButton } from './ToolButton.js';

const SHAPE_TOOL_IDS = ['region', 'polyline', 'polygon'];

export function ShapesButton() {
  const editor = useEditor();
  const menu = useMenu();
  const activeShapeId = useEditorState(state =>
    SHAPE_TOOL_IDS.find(toolId => toolId === state.toolId),
  );
  const items = SHAPE_TOOL_IDS.map(toolId => ({
    label: TOOL_LABELS[toolId],
    icon: TOOL_ICONS[toolId],
    isSelected: toolId === activeShapeId,
    onPress: () => editor.selectTool(toolId),
  }));
  const styleItem = {
    label: 'Style',
    icon: Palette,
    onPress: () => editor.openPanel('style'),
  };

  return (
    <>
      <ToolButton
        ref={menu.anchorRef}
        toolId={activeShapeId ?? SHAPE_TOOL_IDS[0]}
        label="Shapes"
        icon={TOOL_ICONS[activeShapeId] ?? Shapes}
        onOpenChooser={menu.openMenu}
      />
      <Menu
        anchor={menu.anchor}
        items={activeShapeId ? [...items, styleItem] : items}
        onClose={menu.closeMenu}
      />
    </>
  );
}
