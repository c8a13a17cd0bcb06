import { usePreventRemove } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ScreenFrame } from '../ui/layout/ScreenFrame.js';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog.js';
import { EmptyState } from '../ui/status/EmptyState.js';
import { useWorkspace } from '../ui/workspace-context.js';
import {
  getDocumentValues,
  getFirstRecipientId,
  validateForm,
} from './form/check-set-form.js';
import { CheckSetForm } from './form/CheckSetForm.js';
import { SubmitBar } from './form/SubmitBar.js';

export function NewCheckSetScreen({ navigation, route }) {
  const { library, sync, user } = useWorkspace();
  const allRecords = useStore(library.store, state => state.records);
  const [initialForm] = useState(() => ({
    ...getDocumentValues(library.getRecord(route.params?.documentId)),
    route: [user.id],
    workOrders: [],
    note: '',
  }));
  const [form, setForm] = useState(initialForm);
  // status is 'editing', 'invalid', 'preparing', 'failed' or 'queued'.
  const [submission, setSubmission] = useState({ status: 'editing' });
  const [leaveAction, setLeaveAction] = useState(null);

  const { status, checkSetId } = submission;
  const records = allRecords.filter(
    record => !record.checkSetId || record.id === form.documentId,
  );
  const { errors, request } = validateForm(form, user.id);
  const recipientId = getFirstRecipientId(form.route, user.id);

  usePreventRemove(form !== initialForm && status !== 'queued', ({ data }) => {
    if (status !== 'preparing') {
      setLeaveAction(data.action);
    }
  });

  useEffect(() => {
    if (checkSetId) {
      navigation.popTo('CheckSets', { checkSetId });
    }
  }, [navigation, checkSetId]);

  async function submitForm() {
    if (!request) {
      setSubmission({ status: 'invalid' });
      return;
    }
    const onProgress = fraction =>
      setSubmission({ status: 'preparing', progress: fraction });
    onProgress(null);
    try {
      const id = await sync.createCheckSet({ ...request, onProgress });
      setSubmission({ status: 'queued', checkSetId: id });
    } catch (error) {
      console.warn('createCheckSet failed', error);
      setSubmission({ status: 'failed' });
    }
  }

  if (records.length === 0) {
    return (
      <ScreenFrame title="New check set" onBack={navigation.goBack}>
        <EmptyState
          icon={FileText}
          title="No drawing to send"
          message="Import a PDF drawing first. A drawing can be in only one check set."
          action={{
            label: 'Go to Library',
            onPress: () => navigation.popTo('Library'),
          }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame title="New check set" onBack={navigation.goBack}>
      <CheckSetForm
        form={form}
        errors={status === 'invalid' ? errors : {}}
        records={records}
        onChange={patch =>
          setForm(currentForm => ({ ...currentForm, ...patch }))
        }
      />

      <SubmitBar
        submission={submission}
        isValid={request !== null}
        recipientId={recipientId}
        onSubmit={submitForm}
      />
      <ConfirmDialog
        isDestructive
        isVisible={leaveAction !== null}
        title="Discard this check set?"
        message="It hasn't been created yet. What you entered will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
        onClose={() => setLeaveAction(null)}
      />
    </ScreenFrame>
  );
}
