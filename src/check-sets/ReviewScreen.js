import { useMemo } from 'react';
import { DocumentEditor } from '../editor/DocumentEditor.js';
import { ScreenFrame } from '../ui/layout/ScreenFrame.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { getReadOnlyReason } from './check-set-text.js';
import { DownloadStatus } from './review/DownloadStatus.js';
import { ReviewHeaderAction } from './review/ReviewHeaderAction.js';
import { useHandoffReporting } from './review/use-handoff-reporting.js';
import { useReviewDocument } from './review/use-review-document.js';
import { useCheckSet, useQueuedAction, useUserLookup } from './sync-hooks.js';

export function ReviewScreen({ navigation, route }) {
  return (
    <Review
      key={route.params.checkSetId}
      navigation={navigation}
      {...route.params}
    />
  );
}

function Review({ navigation, checkSetId, initialView }) {
  const { user } = useWorkspace();
  const checkSet = useCheckSet(checkSetId);
  const action = useQueuedAction(checkSetId);
  const readOnlyReason = getReadOnlyReason(checkSet, action, useUserLookup());
  const { documentId, ...download } = useReviewDocument(checkSetId);
  const reportView = useHandoffReporting(checkSetId, initialView);

  const review = useMemo(
    () => ({
      inkColor: user.inkColor,
      readOnlyReason,
      headerAction: (
        <ReviewHeaderAction
          checkSetId={checkSetId}
          onQueued={() => navigation.popTo('CheckSets', { checkSetId })}
        />
      ),
    }),
    [user.inkColor, readOnlyReason, checkSetId, navigation],
  );

  if (!documentId) {
    return (
      <ScreenFrame
        title={checkSet?.title ?? 'Check set'}
        onBack={navigation.goBack}
      >
        <DownloadStatus checkSetId={checkSetId} {...download} />
      </ScreenFrame>
    );
  }
  return (
    <DocumentEditor
      documentId={documentId}
      review={review}
      initialView={initialView}
      onViewChange={reportView}
      onClose={navigation.goBack}
    />
  );
}
