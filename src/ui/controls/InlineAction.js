import { StyleSheet } from 'react-native';
import { Text } from '../Text.js';
import { spacing, TOUCH_TARGET_PX } from '../theme.js';
import { Touchable } from './Touchable.js';

/** The text button at the end of a notice or a toast. */
export function InlineAction({ label, color, onPress }) {
  return (
    <Touchable style={styles.action} onPress={onPress}>
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_PX,
    minWidth: TOUCH_TARGET_PX,
    paddingHorizontal: spacing.md,
  },
});
