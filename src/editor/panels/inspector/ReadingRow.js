import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { formatReading } from '../../../markups/dimension-summary.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Menu } from '../../../ui/overlays/Menu.js';
import { useMenu } from '../../../ui/overlays/use-menu.js';
import { Text } from '../../../ui/Text.js';
import { useEditor } from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';
import { removeReading, renameReading } from './reading-rules.js';
import { ReadingLabelDialog } from './ReadingLabelDialog.js';

const SOURCE_NAMES = {
  captured: 'captured',
  measured: 'measured on sheet',
  typed: 'typed',
};

/** A row of the readings table. A stored reading opens a menu; the measured one is derived and has none. */
export function ReadingRow({ dimension, reading, isFlagged, onRetype }) {
  const { updateDimension, showUndoToast } = useEditor();
  const menu = useMenu();
  const [isRenaming, setIsRenaming] = useState(false);
  const isTyped = reading.source === 'typed';
  const sourceText =
    SOURCE_NAMES[reading.source] +
    (isTyped && reading.isGoverning ? ' · governs' : '');
  const valueText = formatReading(reading, useUnits());

  function deleteReading() {
    updateDimension(dimension.id, draft => removeReading(draft, reading.id));
    showUndoToast('Reading deleted.');
  }

  const deleteItem = {
    label: 'Delete reading',
    icon: Trash,
    isDestructive: true,
    onPress: deleteReading,
  };
  const typedItems = [
    { label: 'Retype value', icon: Pencil, onPress: onRetype },
    { label: 'Rename', icon: Tag, onPress: () => setIsRenaming(true) },
    createGoverningItem(updateDimension, dimension, reading.id),
    deleteItem,
  ];

  return (
    <>
      <ListRow
        ref={menu.anchorRef}
        accessible
        isSelected={Boolean(menu.anchor)}
        aria-label={`${reading.label}, ${sourceText}, ${valueText}`}
        title={
          <>
            {reading.label}{' '}
            <Text variant="secondary" color="textMuted">
              {sourceText}
            </Text>
          </>
        }
        trailing={
          <Text
            variant="bodyStrong"
            color={isFlagged ? 'warning' : 'text'}
            isTabular
          >
            {valueText}
          </Text>
        }
        onPress={reading.source === 'measured' ? undefined : menu.openMenu}
      />
      <Menu
        anchor={menu.anchor}
        items={isTyped ? typedItems : [deleteItem]}
        onClose={menu.closeMenu}
      />
      <ReadingLabelDialog
        isVisible={isRenaming}
        initialValue={reading.label}
        onSubmit={label =>
          updateDimension(dimension.id, draft =>
            renameReading(draft, reading.id, label),
          )
        }
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

function createGoverningItem(updateDimension, dimension, readingId) {
  const isChosen = dimension.governingReadingId === readingId;
  return {
    label: isChosen ? 'Let the smallest govern' : 'Make this one govern',
    icon: isChosen ? ArrowDownToLine : Check,
    onPress: () =>
      updateDimension(dimension.id, draft => {
        draft.governingReadingId = isChosen ? null : readingId;
      }),
  };
}
