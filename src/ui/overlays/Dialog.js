import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text.js';
import { colors, radii, shadows, spacing } from '../theme.js';
import { Overlay } from './Overlay.js';

/** A dialog with `children` can hold typed text, so a stray backdrop tap does not close it. */
export function Dialog({
  isVisible,
  title,
  message,
  actions,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Overlay
      aria-label={title}
      isVisible={isVisible}
      backdropColor={colors.scrim}
      isBackdropEnabled={!children}
      onClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.dialog, margins]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
              {message ? <Text color="textMuted">{message}</Text> : null}
            </View>
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
    flexShrink: 1,
    maxWidth: 440,
    width: '100%',
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  heading: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
});
