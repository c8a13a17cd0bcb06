import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';
import { useLayout } from '../ui/use-layout.js';
import { NotificationsSection } from './NotificationsSection.js';
import { ProfileSection } from './ProfileSection.js';
import { SignOutButton } from './SignOutButton.js';
import { UnitsSection } from './UnitsSection.js';

export function SettingsScreen() {
  const { isCompact } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}
    >
      <Text role="heading" variant="title" style={styles.title}>
        Settings
      </Text>
      <ProfileSection />
      <UnitsSection />
      <NotificationsSection />
      <SignOutButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, maxWidth: 840, padding: spacing.xl },
  compactContent: { padding: spacing.lg },
  title: { marginTop: spacing.xs },
});
