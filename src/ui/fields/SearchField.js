import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton.js';
import { Icon } from '../Icon.js';
import { spacing } from '../theme.js';
import { InputBox } from './InputBox.js';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const clearButton = (
    <IconButton
      icon={X}
      size={18}
      label="Clear search"
      color="textMuted"
      style={styles.clearButton}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} color="textMuted" />}
      trailing={value ? clearButton : null}
      style={[styles.box, style]}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
  // Overlaps the border, so that the field keeps its height when the button appears.
  clearButton: { marginVertical: -1 },
});
