import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../ui/status/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';

/** `progress` runs from 0 to 1, or is null while unknown. */
export function TransferProgress({ label, progress }) {
  return (
    <View style={styles.container}>
      <Text isTabular variant="secondary" color="textMuted">
        {label}…{progress === null ? '' : ` ${Math.round(progress * 100)}%`}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
