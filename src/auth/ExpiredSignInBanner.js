import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../ui/status/Notice.js';
import { spacing } from '../ui/theme.js';
import { useAuthSession } from './auth-context.js';
import { selectIsSignInExpired } from './auth-session.js';

export function ExpiredSignInBanner() {
  const navigation = useNavigation();
  const isExpired = useStore(useAuthSession().store, selectIsSignInExpired);
  if (!isExpired) return null;
  return (
    <Notice
      tone="warning"
      icon={KeyRound}
      action={{
        label: 'Sign in',
        onPress: () => navigation.navigate('Reauthentication'),
      }}
      style={styles.banner}
    >
      Your sign-in has expired. You can keep working; check sets wait until you
      sign in.
    </Notice>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.md },
});
