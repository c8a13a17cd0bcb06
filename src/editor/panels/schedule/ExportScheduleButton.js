import Share from 'lucide-react-native/icons/share';
import { buildScheduleCsv } from '../../../markups/schedule.js';
import { Button } from '../../../ui/controls/Button.js';
import { FieldError } from '../../../ui/fields/FieldError.js';
import { useCancellableTask } from '../../../ui/hooks/use-cancellable-task.js';
import { useServices } from '../../../ui/services-context.js';
import { useWorkspace } from '../../../ui/workspace-context.js';
import { useEditor } from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';

export function ExportScheduleButton() {
  const { session, document } = useEditor();
  const { library } = useWorkspace();
  const { shareService } = useServices();
  const units = useUnits();
  const task = useCancellableTask();

  async function shareSchedule() {
    await session.loadAllPages();
    const { markups, sheetScales } = document.store.getState();
    const csv = buildScheduleCsv(Object.values(markups), units, sheetScales);
    const path = await library.writeExportFile(session.documentId, {
      suffix: ' - dimensions.csv',
      bytes: new TextEncoder().encode(csv),
    });
    await shareService.shareFile({ path, mimeType: 'text/csv' });
  }

  return (
    <>
      {task.status === 'failed' && (
        <FieldError message="Couldn't export the schedule. Try again." />
      )}
      <Button
        label="Export schedule"
        variant="secondary"
        icon={Share}
        isLoading={task.status === 'running'}
        onPress={() => task.runTask(shareSchedule)}
      />
    </>
  );
}
