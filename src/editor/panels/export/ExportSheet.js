import { useState } from 'react';
import { EXPORT_WARNING_BYTE_COUNT } from '../../../documents/export-document.js';
import { Button } from '../../../ui/controls/Button.js';
import { formatByteCount } from '../../../ui/format-count.js';
import { useCancellableTask } from '../../../ui/hooks/use-cancellable-task.js';
import { Icon } from '../../../ui/Icon.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { ActionSheet } from '../../../ui/overlays/ActionSheet.js';
import { useServices } from '../../../ui/services-context.js';
import { Notice } from '../../../ui/status/Notice.js';
import { useWorkspace } from '../../../ui/workspace-context.js';
import { useDocumentRecord } from '../../editor-hooks.js';
import { TaskProgress } from '../TaskProgress.js';
import { listExportModes } from './export-modes.js';

const STORAGE_ERROR_MESSAGE =
  "Couldn't write the export. Free some space on this device and try again.";
const DEFAULT_ERROR_MESSAGE =
  "Couldn't export this drawing. Your marks are unchanged; try again.";
const RECOVERY_MESSAGE =
  'The last save of this drawing was damaged, so the one before it was opened. Your most recent marks and readings may be missing from the export.';

/** Lets the user choose an export mode, then hands the file to the system's share sheet. */
export function ExportSheet({ documentId, isVisible, onClose }) {
  const record = useDocumentRecord(documentId);
  if (!record) {
    return null;
  }
  return (
    <ActionSheet
      title={`Export ${record.title}`}
      isVisible={isVisible}
      onClose={onClose}
    >
      <ExportSteps record={record} onFinish={onClose} />
    </ActionSheet>
  );
}

function ExportWarning({ children, onConfirm, onCancel }) {
  return (
    <>
      <Notice tone="warning">{children}</Notice>
      <Button label="Export anyway" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

function ExportSteps({ record, onFinish }) {
  const { library } = useWorkspace();
  const { shareService } = useServices();
  const task = useCancellableTask();
  const [chosenMode, setChosenMode] = useState(null);
  const [largeExport, setLargeExport] = useState(null);

  // The action sheet stays open until sharing ends, because iOS presents the share sheet from it.
  function startExport(mode, { isRecoveryAccepted } = {}) {
    setLargeExport(null);
    task.runTask(async ({ signal, onProgress }) => {
      const path = await library.exportDocument(record.id, {
        mode,
        isRecoveryAccepted,
        signal,
        onProgress,
      });
      if (!signal.aborted) {
        await shareService.shareFile({ path, mimeType: 'application/pdf' });
        onFinish();
      }
    });
  }

  function chooseMode(mode) {
    setChosenMode(mode);
    const byteCount = library.getExportSize(record.id, mode);
    if (byteCount > EXPORT_WARNING_BYTE_COUNT) {
      setLargeExport({ byteCount });
    } else {
      startExport(mode);
    }
  }

  if (task.status === 'running') {
    return <TaskProgress label="Preparing the PDF…" task={task} />;
  }
  if (largeExport) {
    return (
      <ExportWarning
        onConfirm={() => startExport(chosenMode)}
        onCancel={() => setLargeExport(null)}
      >
        This file is about {formatByteCount(largeExport.byteCount)}. It can take
        a while to export, and is too large for most email.
      </ExportWarning>
    );
  }
  if (task.error?.code === 'DOCUMENT_RECOVERED') {
    return (
      <ExportWarning
        onConfirm={() => startExport(chosenMode, { isRecoveryAccepted: true })}
        onCancel={task.cancelTask}
      >
        {RECOVERY_MESSAGE}
      </ExportWarning>
    );
  }
  return (
    <>
      {task.status === 'failed' && (
        <Notice tone="danger">
          {task.error.code === 'STORAGE_FAILED'
            ? STORAGE_ERROR_MESSAGE
            : DEFAULT_ERROR_MESSAGE}
        </Notice>
      )}
      <ListGroup>
        {listExportModes(record).map(({ mode, title, icon, description }) => (
          <ListRow
            key={mode}
            title={title}
            subtitle={description}
            leading={<Icon icon={icon} size={24} color="accent" />}
            hasChevron
            onPress={() => chooseMode(mode)}
          />
        ))}
      </ListGroup>
    </>
  );
}
