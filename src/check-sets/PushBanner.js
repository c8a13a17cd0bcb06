import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/controls/IconButton.js';
import { Touchable } from '../ui/controls/Touchable.js';
import { Icon } from '../ui/Icon.js';
import { Card } from '../ui/layout/Card.js';
import { useServices } from '../ui/services-context.js';
import { Text } from '../ui/Text.js';
import { colors, radii, shadows, spacing } from '../ui/theme.js';

const DISPLAY_DURATION_MS = 8000;

/** Registers for push messages and shows the latest one over every screen. */
export function PushBanner({ onOpenCheckSet }) {
  const { pushService } = useServices();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);

  useEffect(() => {
    const unsubscribe = pushService.onMessage(setMessage);
    pushService
      .register()
      .catch(error => console.warn('Push registration failed', error));
    return unsubscribe;
  }, [pushService]);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      `${message.title}. ${message.body}`,
    );
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }

  function openCheckSet() {
    setMessage(null);
    onOpenCheckSet(message.checkSetId);
  }

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Card role="alert" style={styles.banner}>
        <Touchable style={styles.content} onPress={openCheckSet}>
          <View style={styles.iconBox}>
            <Icon icon={Inbox} color="accent" />
          </View>
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {message.title}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss"
          color="textMuted"
          onPress={() => setMessage(null)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    left: spacing.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.sm,
    zIndex: 1,
  },
  banner: {
    alignItems: 'center',
    boxShadow: shadows.floating,
    flexDirection: 'row',
    maxWidth: 440,
    paddingRight: spacing.xs,
    width: '100%',
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  iconBox: {
    backgroundColor: colors.accentSoft,
    borderRadius: radii.control,
    padding: spacing.sm,
  },
  text: { flex: 1 },
});
