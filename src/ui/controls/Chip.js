import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme.js';
import { Button } from './Button.js';

export function Chip({ isSelected, icon, style, ...buttonProps }) {
  return (
    <Button
      role="checkbox"
      aria-checked={isSelected}
      variant={isSelected ? 'ghost' : 'secondary'}
      icon={isSelected ? Check : icon}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
});
