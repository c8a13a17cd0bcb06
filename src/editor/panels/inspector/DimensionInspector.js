import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  formatDNumber,
  summarizeDimension,
} from '../../../markups/dimension-summary.js';
import { Button } from '../../../ui/controls/Button.js';
import { useLayout } from '../../../ui/layout/use-layout.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { Panel, PanelColumns } from '../Panel.js';
import { CapControl } from '../style/CapControl.js';
import { DimensionEnds } from './DimensionEnds.js';
import { DimensionValue } from './DimensionValue.js';
import { EndTagsPanel } from './EndTagsPanel.js';
import { MarkupActions } from './MarkupActions.js';
import { ReadingKeypadPanel } from './ReadingKeypadPanel.js';
import { ReadingsTable } from './ReadingsTable.js';
import { ScaleInfo } from './ScaleInfo.js';

export function DimensionInspector({ dimension }) {
  const editor = useEditor();
  const { isCompact } = useLayout();
  const isKeypadOpen = useEditorState(state => state.panel === 'keypad');
  const [editedReadingId, setEditedReadingId] = useState(null);
  const [taggedLegIndex, setTaggedLegIndex] = useState(null);

  function openKeypad(readingId) {
    setEditedReadingId(readingId);
    editor.openPanel('keypad');
  }

  if (isKeypadOpen) {
    return (
      <ReadingKeypadPanel
        dimension={dimension}
        initialReading={dimension.readings.find(
          ({ id }) => id === editedReadingId,
        )}
      />
    );
  }
  if (taggedLegIndex !== null) {
    return (
      <EndTagsPanel
        dimension={dimension}
        legIndex={taggedLegIndex}
        onBack={() => setTaggedLegIndex(null)}
      />
    );
  }

  const summary = summarizeDimension(dimension);
  // A phone's sheet is too short to show the end of the table, so it pins this action.
  const addReading = () => openKeypad(null);
  return (
    <Panel
      title={`Dimension ${formatDNumber(dimension)}`}
      actions={<MarkupActions markupId={dimension.id} />}
      footer={
        isCompact && (
          <Button label="Add reading" icon={Plus} onPress={addReading} />
        )
      }
    >
      <PanelColumns>
        <>
          <DimensionValue dimension={dimension} summary={summary} />
          <ReadingsTable
            dimension={dimension}
            summary={summary}
            onRetype={openKeypad}
            onAdd={isCompact ? null : addReading}
          />
        </>
        <>
          <CapControl
            value={dimension.style.capStyle}
            onChange={capStyle => editor.setStyle({ capStyle })}
          />
          <DimensionEnds dimension={dimension} onEditTags={setTaggedLegIndex} />
          <ScaleInfo markup={dimension} />
        </>
      </PanelColumns>
    </Panel>
  );
}
