import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { completeEntry, formatAlternateUnit } from './length-entry.js';

/**
 * Shows the typed length with its unit, and in the alternate unit. An invisible TextInput holds the
 * focus, without the system keyboard, so that a hardware keyboard edits the same text.
 */
export function LengthDisplay({ ref, entry, label, placeholder, onSubmit }) {
  const { text } = entry;
  return (
    <View style={[styles.display, entry.errorMessage && styles.invalid]}>
      {entry.isEmpty ? (
        <Text color="textMuted" numberOfLines={2}>
          {placeholder}
        </Text>
      ) : (
        <Text variant="title" isTabular>
          {completeEntry(entry)}
        </Text>
      )}
      <Text color="textMuted" isTabular>
        {formatAlternateUnit(entry)}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        selection={{ start: text.length, end: text.length }}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        caretHidden
        contextMenuHidden
        disableKeyboardShortcuts
        showSoftInputOnFocus={false}
        blurOnSubmit={false}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={entry.setText}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    alignContent: 'center',
    alignItems: 'center',
    borderColor: colors.accent,
    borderRadius: radii.card,
    borderWidth: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingHorizontal: spacing.md,
  },
  invalid: { borderColor: colors.danger },
  input: {
    color: colors.transparentText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
