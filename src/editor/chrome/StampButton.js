import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAMPS } from '../../markups/kinds/stamp.js';
import { Touchable } from '../../ui/controls/Touchable.js';
import { ActionSheet } from '../../ui/overlays/ActionSheet.js';
import { Text } from '../../ui/Text.js';
import { radii, spacing } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { ToolButton } from './ToolButton.js';

export function StampButton() {
  const editor = useEditor();
  const inkColor = useEditorState(state => state.inkColor);
  const [isChooserVisible, setIsChooserVisible] = useState(false);

  function chooseStamp(stampId) {
    setIsChooserVisible(false);
    editor.selectStamp(stampId);
  }

  return (
    <>
      <ToolButton
        toolId="stamp"
        onOpenChooser={() => setIsChooserVisible(true)}
      />
      <ActionSheet
        title="Choose a stamp"
        isVisible={isChooserVisible}
        onClose={() => setIsChooserVisible(false)}
      >
        <View style={styles.grid}>
          {STAMPS.map(({ id, text, color }) => (
            <StampOption
              key={id}
              text={text}
              color={inkColor ?? color}
              onPress={() => chooseStamp(id)}
            />
          ))}
        </View>
        <Text variant="secondary" color="textMuted">
          A stamp carries your name and today's date.
        </Text>
      </ActionSheet>
    </>
  );
}

function StampOption({ text, color, onPress }) {
  return (
    <Touchable
      aria-label={text}
      style={[styles.stamp, { borderColor: color }]}
      onPress={onPress}
    >
      <Text variant="secondaryStrong" style={[styles.stampText, { color }]}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  stamp: {
    borderRadius: radii.badge,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 56,
    padding: spacing.sm,
    width: '48.5%',
  },
  stampText: {
    letterSpacing: 0.4,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
