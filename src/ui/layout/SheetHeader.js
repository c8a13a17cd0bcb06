import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton.js';
import { Text } from '../Text.js';
import { spacing } from '../theme.js';

/** The title row of an action sheet or a panel. */
export function SheetHeader({ title, actions, onBack, onClose }) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label="Previous panel"
          style={styles.backButton}
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingTop: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
});
