import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from '../../ui/overlays/Menu.js';
import { TOUCH_TARGET_PX } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';

/** The long-press menu of a markup. Render it at the top left corner of the canvas. */
export function MarkupMenu() {
  const editor = useEditor();
  const prompt = useEditorState(state =>
    state.prompt?.type === 'markup-menu' ? state.prompt : null,
  );
  const originRef = useRef(null);
  const [anchor, setAnchor] = useState(null);

  useEffect(() => {
    if (!prompt) {
      setAnchor(null);
      return;
    }
    // The anchor is as tall as a fingertip, so that lifting the finger cannot choose an item.
    const [x, y] = prompt.position;
    originRef.current.measureInWindow((originX, originY) =>
      setAnchor({
        x: originX + x,
        y: originY + y - TOUCH_TARGET_PX / 2,
        width: 0,
        height: TOUCH_TARGET_PX,
      }),
    );
  }, [prompt]);

  const items = [
    {
      label: 'Edit',
      icon: Pencil,
      onPress: () => editor.editMarkup(prompt.markupId),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => editor.duplicateMarkup(prompt.markupId),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => editor.deleteMarkup(prompt.markupId),
    },
  ];
  // A measurement can arrive after the prompt has closed, and must not open the menu.
  return (
    <View ref={originRef} collapsable={false} style={styles.origin}>
      <Menu
        anchor={prompt && anchor}
        items={items}
        onClose={editor.cancelPrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { left: 0, position: 'absolute', top: 0 },
});
