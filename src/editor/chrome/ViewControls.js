import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/controls/Button.js';
import { Chip } from '../../ui/controls/Chip.js';
import { IconButton } from '../../ui/controls/IconButton.js';
import { Touchable } from '../../ui/controls/Touchable.js';
import { Card } from '../../ui/layout/Card.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Text } from '../../ui/Text.js';
import { radii, shadows, spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';

/**
 * The page stepper, the stylus toggle, zoom and Fit. Above a bottom sheet they are hidden on a
 * phone, which has no room for them, and while they could cover a selected markup.
 */
export function ViewControls() {
  const editor = useEditor();
  const { isPanelDocked, isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const isAboveBottomSheet =
    useEditorState(state => state.panel !== null) && !isPanelDocked;
  const hasSelection = useEditorState(state => state.selectedMarkupId !== null);
  if (isAboveBottomSheet && (isCompact || hasSelection)) {
    return null;
  }
  return (
    <View
      style={[
        styles.row,
        { bottom: spacing.lg + (isAboveBottomSheet ? 0 : insets.bottom) },
      ]}
    >
      {editor.session.pageCount > 1 && <PageStepper />}
      <StylusToggle />
      {!isCompact && <ZoomButtons />}
      <Button
        label="Fit"
        icon={Maximize}
        variant="secondary"
        style={styles.floating}
        onPress={editor.fitPage}
      />
    </View>
  );
}

function PageStepper() {
  const editor = useEditor();
  const pageIndex = useEditorState(state => state.pageIndex);
  const { pageCount } = editor.session;
  return (
    <Card style={[styles.floating, styles.buttonGroup, styles.stepper]}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        label="Previous sheet"
        isDisabled={pageIndex === 0}
        onPress={() => editor.goToPage(pageIndex - 1)}
      />
      <Touchable
        aria-label="Go to sheet"
        style={styles.pageNumber}
        onPress={() => editor.togglePanel('sheets')}
      >
        <Text variant="bodyStrong" isTabular>
          {pageIndex + 1} / {pageCount}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        size={20}
        label="Next sheet"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => editor.goToPage(pageIndex + 1)}
      />
    </Card>
  );
}

function ZoomButtons() {
  const editor = useEditor();
  return (
    <Card style={[styles.floating, styles.buttonGroup]}>
      <IconButton
        icon={Minus}
        size={20}
        label="Zoom out"
        onPress={editor.zoomOut}
      />
      <IconButton
        icon={Plus}
        size={20}
        label="Zoom in"
        onPress={editor.zoomIn}
      />
    </Card>
  );
}

function StylusToggle() {
  const editor = useEditor();
  const hasUsedStylus = useEditorState(state => state.hasUsedStylus);
  const isStylusOnly = useEditorState(state => state.isStylusOnly);
  if (!hasUsedStylus) {
    return null;
  }
  return (
    <Chip
      label="Stylus only"
      icon={PenTool}
      isSelected={isStylusOnly}
      style={styles.floating}
      onPress={() => editor.setStylusOnly(!isStylusOnly)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  floating: { borderRadius: radii.control, boxShadow: shadows.floating },
  buttonGroup: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TOUCH_TARGET_PX,
  },
  stepper: { marginRight: 'auto' },
  pageNumber: {
    height: TOUCH_TARGET_PX,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_PX,
  },
});
