import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { InputBox } from '../../ui/fields/InputBox.js';
import { colors, spacing } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';

const FIELD_LABELS = { text: 'Note text', callout: 'Callout text' };

/** Edits a text or callout markup. It docks under the tool bar, where no keyboard can cover it. */
export function TextEntryBar() {
  const editor = useEditor();
  const { kind, text } = useEditorState(state => state.prompt);
  return (
    <View style={styles.bar}>
      <InputBox
        autoFocus
        multiline
        aria-label={FIELD_LABELS[kind]}
        placeholder={FIELD_LABELS[kind]}
        value={text}
        style={styles.box}
        inputStyle={styles.input}
        onChangeText={editor.setPromptText}
      />
      <Button
        label="Cancel"
        variant="secondary"
        onPress={editor.cancelPrompt}
      />
      <Button label="Done" onPress={editor.submitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.accentSoft,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  box: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
  input: { maxHeight: 112, minHeight: 56, paddingVertical: spacing.sm },
});
