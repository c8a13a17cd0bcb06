import { StyleSheet } from 'react-native';
import { radii } from '../theme.js';
import { Badge } from './Badge.js';

export function CountBadge({ count, style }) {
  if (count === 0) {
    return null;
  }
  return (
    <Badge label={String(count)} tone="solid" style={[styles.badge, style]} />
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, justifyContent: 'center', minWidth: 24 },
});
