import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/controls/IconButton.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Menu } from '../../ui/overlays/Menu.js';
import { useMenu } from '../../ui/overlays/use-menu.js';
import { HEADER_HEIGHT_PX, spacing } from '../../ui/theme.js';
import { useDocumentState, useEditor } from '../editor-context.js';
import { ExportSheet } from '../panels/export/ExportSheet.js';
import { CompactHeaderTitle, HeaderTitle } from './HeaderTitle.js';
import { ScalePill } from './ScalePill.js';
import { PANEL_BUTTONS } from './tool-bar-items.js';

/** `action` is an optional element, such as a review's routing button. */
export function EditorHeader({ action, onClose }) {
  const editor = useEditor();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const [isExportVisible, setIsExportVisible] = useState(false);
  const HeaderContent = isCompact ? CompactHeader : RegularHeader;

  function openExport() {
    editor.commitPendingWork();
    setIsExportVisible(true);
  }

  return (
    <View style={{ paddingTop: insets.top }}>
      <HeaderContent action={action} onClose={onClose} onExport={openExport} />
      <ExportSheet
        documentId={editor.session.documentId}
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
      />
    </View>
  );
}

function RegularHeader({ action, onClose, onExport }) {
  return (
    <View style={[styles.row, styles.regularRow]}>
      <View style={styles.side}>
        <HeaderButton icon={ChevronLeft} label="Back" onPress={onClose} />
        <HeaderTitle />
      </View>
      <ScalePill />
      <View
        style={[
          styles.side,
          styles.trailingSide,
          action && styles.sideWithAction,
        ]}
      >
        <HistoryButtons />
        <HeaderButton icon={Share} label="Export" onPress={onExport} />
        {action}
      </View>
    </View>
  );
}

function CompactHeader({ action, onClose, onExport }) {
  const editor = useEditor();
  const menu = useMenu();
  const panelItems = Object.entries(PANEL_BUTTONS).map(([panel, button]) => ({
    ...button,
    onPress: () => editor.openPanel(panel),
  }));
  return (
    <>
      <View style={styles.row}>
        <HeaderButton icon={ChevronLeft} label="Back" onPress={onClose} />
        <CompactHeaderTitle />
        <HistoryButtons />
        <HeaderButton
          ref={menu.anchorRef}
          icon={Ellipsis}
          label="More"
          onPress={menu.openMenu}
        />
      </View>
      {action && <View style={styles.compactAction}>{action}</View>}
      <Menu
        anchor={menu.anchor}
        items={[
          ...panelItems,
          { label: 'Export', icon: Share, onPress: onExport },
        ]}
        onClose={menu.closeMenu}
      />
    </>
  );
}

function HistoryButtons() {
  const editor = useEditor();
  const canUndo = useDocumentState(state => state.canUndo);
  const canRedo = useDocumentState(state => state.canRedo);
  return (
    <>
      <HeaderButton
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        onPress={editor.undo}
      />
      <HeaderButton
        icon={Redo2}
        label="Redo"
        isDisabled={!canRedo}
        onPress={editor.redo}
      />
    </>
  );
}

function HeaderButton(buttonProps) {
  return <IconButton color="onHeader" {...buttonProps} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: HEADER_HEIGHT_PX,
    paddingHorizontal: spacing.xs,
  },
  regularRow: { gap: spacing.md, paddingHorizontal: spacing.md },
  side: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  trailingSide: { justifyContent: 'flex-end' },
  sideWithAction: { minWidth: 312 },
  compactAction: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
});
