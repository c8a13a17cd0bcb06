import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../ui/layout/use-layout.js';
import { Logo } from '../ui/Logo.js';
import { Text } from '../ui/Text.js';
import { colors, spacing, typography } from '../ui/theme.js';
import { ElevationIllustration } from './ElevationIllustration.js';

function BrandPanel() {
  const { isWide, isCompact } = useLayout();
  return (
    <View
      style={isWide ? styles.fill : !isCompact && styles.portraitBrandPanel}
    >
      <View style={[styles.brandText, isCompact && styles.compactBrandText]}>
        <View style={styles.wordmark}>
          <Logo size={44} />
          <Text variant="title" color="onHeader">
            Storypole
          </Text>
        </View>
        <Text
          variant={isCompact ? 'body' : 'subtitle'}
          color="onHeaderMuted"
          style={styles.tagline}
        >
          Measure, mark up and check shop drawings at true scale.
        </Text>
      </View>
      {!isCompact && (
        <View style={styles.illustration}>
          <ElevationIllustration />
        </View>
      )}
    </View>
  );
}

export function SignInLayout({ children }) {
  const { isWide } = useLayout();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.columns}>
        {isWide && <BrandPanel />}
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          {!isWide && <BrandPanel />}
          <View style={[styles.formPanel, isWide && styles.wideFormPanel]}>
            <View style={styles.form}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.header, flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  portraitBrandPanel: { flexDirection: 'row', height: 380 },
  brandText: { gap: spacing.lg, padding: 56 },
  compactBrandText: { padding: spacing.xl, paddingVertical: 40 },
  wordmark: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  tagline: { fontWeight: typography.body.fontWeight, maxWidth: 290 },
  illustration: { flex: 1, overflow: 'hidden', paddingTop: spacing.xl },
  formPanel: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
  },
  wideFormPanel: { justifyContent: 'center' },
  form: { gap: 20, maxWidth: 380, width: '100%' },
});
