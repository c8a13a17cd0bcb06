import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../../../ui/controls/IconButton.js';
import { useEditor } from '../../editor-context.js';

export function MarkupActions({ markupId }) {
  const editor = useEditor();
  return (
    <>
      <IconButton
        icon={Trash}
        size={20}
        color="textMuted"
        label="Delete"
        onPress={() => editor.deleteMarkup(markupId)}
      />
      <IconButton
        icon={Copy}
        size={20}
        color="textMuted"
        label="Duplicate"
        onPress={() => editor.duplicateMarkup(markupId)}
      />
    </>
  );
}
