import { useState } from 'react';
import {
  formatDNumber,
  summarizeDimension,
} from '../../../markups/dimension-summary.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { Panel, PanelColumns } from '../Panel.js';
import { CapControl } from '../style/CapControl.js';
import { DimensionEnds } from './DimensionEnds.js';
import { DimensionValue } from './DimensionValue.js';
import { MarkupActions } from './MarkupActions.js';
import { ReadingKeypadPanel } from './ReadingKeypadPanel.js';
import { ReadingsTable } from './ReadingsTable.js';
import { ScaleInfo } from './ScaleInfo.js';

export function DimensionInspector({ dimension }) {
  const editor = useEditor();
  const isKeypadOpen = useEditorState(state => state.panel === 'keypad');
  const [editedReadingId, setEditedReadingId] = useState(null);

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

  const summary = summarizeDimension(dimension);
  return (
    <Panel
      title={`Dimension ${formatDNumber(dimension)}`}
      actions={<MarkupActions markupId={dimension.id} />}
    >
      <PanelColumns>
        <>
          <DimensionValue dimension={dimension} summary={summary} />
          <ReadingsTable
            dimension={dimension}
            summary={summary}
            onOpenKeypad={openKeypad}
          />
        </>
        <>
          <CapControl
            value={dimension.style.capStyle}
            onChange={capStyle => editor.setStyle({ capStyle })}
          />
          <DimensionEnds dimension={dimension} />
          <ScaleInfo markup={dimension} />
        </>
      </PanelColumns>
    </Panel>
  );
}
