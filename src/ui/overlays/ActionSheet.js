import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import NativeActionSheet from 'react-native-actions-sheet';
import { SheetHeader } from '../layout/SheetHeader.js';
import { useLayout } from '../layout/use-layout.js';
import { colors, radii, spacing } from '../theme.js';

const MAX_WIDTH_PX = 520;

/** A modal bottom sheet. `onClose` fires once the user's dismissal has finished animating. */
export function ActionSheet({ isVisible, ...sheetProps }) {
  return isVisible ? <OpenActionSheet {...sheetProps} /> : null;
}

function OpenActionSheet({ title, onClose, children }) {
  const sheetRef = useRef(null);
  const { width } = useLayout();

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <NativeActionSheet
      ref={sheetRef}
      containerStyle={{ ...styles.sheet, width: Math.min(width, MAX_WIDTH_PX) }}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      disableElevation
      onClose={() => onClose()}
    >
      <SheetHeader title={title} onClose={() => sheetRef.current.hide()} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </NativeActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
