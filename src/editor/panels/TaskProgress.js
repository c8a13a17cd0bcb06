import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { ProgressBar } from '../../ui/status/ProgressBar.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';

/** The progress and the Cancel button of a `task` from `useCancellableTask`. */
export function TaskProgress({ label, task }) {
  return (
    <View style={styles.container}>
      <Text color="textMuted">{label}</Text>
      <ProgressBar label={label} progress={task.progress} />
      <Button label="Cancel" variant="secondary" onPress={task.cancelTask} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.lg } });
