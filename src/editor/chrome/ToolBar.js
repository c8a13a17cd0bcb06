import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../ui/layout/use-layout.js';
import { colors, spacing } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { useStyleTarget } from '../editor-hooks.js';
import { ColorDot } from '../panels/style/ColorDot.js';
import { PhotoButton } from './PhotoButton.js';
import { ShapesButton } from './ShapesButton.js';
import { StampButton } from './StampButton.js';
import { PANEL_BUTTONS } from './tool-bar-items.js';
import { ToolBarButton } from './ToolBarButton.js';
import { ToolButton } from './ToolButton.js';

/** In the compact layout, Sheets and Schedule move to the header's menu. */
export function ToolBar() {
  const { isWide, isCompact } = useLayout();
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      style={[styles.bar, !isCompact && styles.regularBar]}
    >
      {!isCompact && <PanelButton panel="sheets" />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.tools, isWide && styles.wideTools]}
      >
        <ToolButton toolId="select" />
        <Divider />
        <ToolButton toolId="dimension" />
        <ToolButton toolId="capture" />
        <ToolButton toolId="area" />
        <ToolButton toolId="count" />
        <Divider />
        <ToolButton toolId="pen" />
        <ToolButton toolId="highlighter" />
        <ShapesButton />
        <ToolButton toolId="cloud" />
        <Divider />
        <ToolButton toolId="callout" />
        <ToolButton toolId="text" />
        <PhotoButton />
        <StampButton />
        <Divider />
        <StyleButton />
      </ScrollView>
      {!isCompact && <PanelButton panel="schedule" />}
    </View>
  );
}

function Divider() {
  const { isWide } = useLayout();
  return isWide ? <View style={styles.divider} /> : null;
}

function PanelButton({ panel, ...buttonProps }) {
  const editor = useEditor();
  const isOpen = useEditorState(state => state.panel === panel);
  return (
    <ToolBarButton
      isActive={isOpen}
      onPress={() => editor.togglePanel(panel)}
      {...PANEL_BUTTONS[panel]}
      {...buttonProps}
    />
  );
}

function StyleButton() {
  const target = useStyleTarget();
  const inkColor = useEditorState(state => state.inkColor);
  return (
    <PanelButton panel="style" label="Style">
      <ColorDot
        color={target?.style.color ?? inkColor ?? colors.accent}
        size={24}
        hasRing
      />
    </PanelButton>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: 64,
  },
  regularBar: { paddingHorizontal: spacing.md },
  tools: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  wideTools: { gap: 6 },
  divider: {
    backgroundColor: colors.border,
    height: 32,
    marginHorizontal: 2,
    width: 1,
  },
});
