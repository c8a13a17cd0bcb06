import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../ui/status/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';

function formatProgress(label, progress) {
  if (progress === null) return `${label}…`;
  // The file is still verified and merged after its last byte.
  return progress < 1
    ? `${label}… ${Math.round(progress * 100)}%`
    : 'Finishing…';
}

/** `progress` runs from 0 to 1, or is null while unknown. */
export function TransferProgress({ label, progress }) {
  return (
    <View style={styles.container}>
      <Text isTabular variant="secondary" color="textMuted">
        {formatProgress(label, progress)}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
