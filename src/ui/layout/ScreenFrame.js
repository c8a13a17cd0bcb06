import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton.js';
import { Text } from '../Text.js';
import { colors, HEADER_HEIGHT_PX, spacing } from '../theme.js';

/** A full screen with a title and a back button. */
export function ScreenFrame({ title, onBack, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
        <View style={styles.headerRow}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            color="onHeader"
            onPress={onBack}
          />
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
        </View>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  header: { backgroundColor: colors.header },
  headerRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: HEADER_HEIGHT_PX,
    paddingHorizontal: spacing.md,
  },
  fill: { flex: 1 },
});
