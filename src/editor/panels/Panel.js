import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SheetHeader } from '../../ui/layout/SheetHeader.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { spacing } from '../../ui/theme.js';
import { useEditor } from '../editor-context.js';

/**
 * The title, body and footer of an editor panel. The body scrolls, unless `hasOwnList` says that
 * it holds a virtualized list.
 */
export function Panel({
  title,
  actions,
  footer,
  hasOwnList = false,
  onBack,
  children,
}) {
  const editor = useEditor();
  const bodyStyle = [
    styles.body,
    { paddingBottom: footer ? spacing.xs : spacing.lg },
  ];
  return (
    <View role="region" aria-label={title} style={styles.flexible}>
      <SheetHeader
        title={title}
        actions={actions}
        onBack={onBack}
        onClose={editor.closePanel}
      />
      {hasOwnList ? (
        <View style={[styles.flexible, bodyStyle]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={bodyStyle}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** Puts its children side by side in a tablet's full-width bottom sheet, and stacks them elsewhere. */
export function PanelColumns({ children }) {
  const { isPanelDocked, isCompact } = useLayout();
  const isRow = !isPanelDocked && !isCompact;
  return (
    <View style={isRow ? styles.row : styles.stack}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.stack, isRow && styles.column]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
