import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { FieldError } from '../../ui/fields/FieldError.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUserLookup } from '../sync-hooks.js';
import { TransferProgress } from '../TransferProgress.js';

function getFooterError(status, isValid) {
  if (status === 'failed') {
    return "Couldn't prepare the drawing. Check that this device has free storage, then try again.";
  }
  return status === 'invalid' && !isValid
    ? 'Fix the fields marked above.'
    : null;
}

export function SubmitBar({ submission, isValid, recipientId, onSubmit }) {
  const { isCompact } = useLayout();
  const getUser = useUserLookup();
  const { status, progress } = submission;
  return (
    <View style={[styles.footer, !isCompact && styles.footerRow]}>
      <View style={!isCompact && styles.footerStatus}>
        {status === 'preparing' && (
          <TransferProgress label="Preparing the drawing" progress={progress} />
        )}
        <FieldError message={getFooterError(status, isValid)} />
      </View>
      <Button
        icon={Send}
        label={
          recipientId
            ? `Create and send to ${getUser(recipientId).displayName}`
            : 'Create and send'
        }
        isLoading={status === 'preparing'}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footerRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  footerStatus: { flex: 1 },
});
