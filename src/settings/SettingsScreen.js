import { ScrollView, StyleSheet } from 'react-native';
import { ScreenTitle } from '../ui/layout/ScreenTitle.js';
import { useLayout } from '../ui/layout/use-layout.js';
import { spacing } from '../ui/theme.js';
import { NotificationsSection } from './NotificationsSection.js';
import { ProfileSection } from './ProfileSection.js';
import { SignOutButton } from './SignOutButton.js';
import { UnitsSection } from './UnitsSection.js';

export function SettingsScreen() {
  const { pagePadding } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { padding: pagePadding }]}
    >
      <ScreenTitle style={styles.title}>Settings</ScreenTitle>
      <ProfileSection />
      <UnitsSection />
      <NotificationsSection />
      <SignOutButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, maxWidth: 840 },
  title: { marginTop: spacing.xs },
});
