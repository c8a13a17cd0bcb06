import { useState } from 'react';
import { formatScale } from '../../../scale/scale.js';
import { Button } from '../../../ui/controls/Button.js';
import { InlineAction } from '../../../ui/controls/InlineAction.js';
import { FieldError } from '../../../ui/fields/FieldError.js';
import { formatCount } from '../../../ui/format-count.js';
import { useCancellableTask } from '../../../ui/hooks/use-cancellable-task.js';
import { showToast } from '../../../ui/overlays/toast.js';
import { Text } from '../../../ui/Text.js';
import {
  useDocumentState,
  useEditor,
  useEditorState,
} from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';
import { CardList } from '../CardList.js';
import { CheckboxRow, toggleValue } from '../CheckboxRow.js';
import { Panel } from '../Panel.js';
import { TaskProgress } from '../TaskProgress.js';
import { applyScaleToSheets } from './apply-scale-to-sheets.js';
import { describeTransfer, summarizeEffectiveScale } from './scale-text.js';

export function ApplyScalePanel({ scale, onBack }) {
  const { session } = useEditor();
  const currentPageIndex = useEditorState(state => state.pageIndex);
  const otherPageIndices = [...Array(session.pageCount).keys()].filter(
    pageIndex => pageIndex !== currentPageIndex,
  );
  const [pageIndices, setPageIndices] = useState([]);
  const isEverySheetChosen = pageIndices.length === otherPageIndices.length;

  const selectAllButton = (
    <InlineAction
      label={isEverySheetChosen ? 'None' : 'All'}
      color="accent"
      onPress={() => setPageIndices(isEverySheetChosen ? [] : otherPageIndices)}
    />
  );
  return (
    <Panel
      title={`Apply ${formatScale(scale)}`}
      actions={selectAllButton}
      footer={<ApplyButton scale={scale} pageIndices={pageIndices} />}
      hasOwnList
      onBack={onBack}
    >
      <Text variant="secondary" color="textMuted">
        A sheet whose own notes or dimensions show another scale gets that one.
      </Text>
      <CardList
        data={otherPageIndices}
        keyExtractor={String}
        renderItem={({ item }) => (
          <SheetCheckbox
            pageIndex={item}
            isChecked={pageIndices.includes(item)}
            onPress={() => setPageIndices(toggleValue(pageIndices, item))}
          />
        )}
      />
    </Panel>
  );
}

function SheetCheckbox({ pageIndex, ...rowProps }) {
  const sheetScale = useDocumentState(state => state.sheetScales[pageIndex]);
  return (
    <CheckboxRow
      title={`Sheet ${pageIndex + 1}`}
      detail={summarizeEffectiveScale(sheetScale).title}
      {...rowProps}
    />
  );
}

function ApplyButton({ scale, pageIndices }) {
  const editor = useEditor();
  const units = useUnits();
  const task = useCancellableTask();

  async function applyScale({ signal, onProgress }) {
    const result = await applyScaleToSheets({
      session: editor.session,
      sourceAnalysis: await editor.waitForAnalysis(),
      scale,
      pageIndices,
      units,
      signal,
      onProgress,
    });
    showToast(describeTransfer(result));
    editor.closePanel();
  }

  if (task.status === 'running') {
    return <TaskProgress label="Checking each sheet…" task={task} />;
  }
  return (
    <>
      {task.status === 'failed' && (
        <FieldError message="Couldn't read every sheet. No scale was changed." />
      )}
      <Button
        label={
          pageIndices.length > 0
            ? `Apply to ${formatCount(pageIndices.length, 'sheet')}`
            : 'Choose sheets'
        }
        isDisabled={pageIndices.length === 0}
        onPress={() => task.runTask(applyScale)}
      />
    </>
  );
}
