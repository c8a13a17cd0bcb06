import { useEffect, useState } from 'react';
import { selectIsConnected } from '../../sync/selectors.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { useCheckSet, useCheckSetRecord, useSyncState } from '../sync-hooks.js';

/**
 * Downloads what the set's document lacks, and again whenever the set moves.
 * `documentId` is null until then, or until the user calls `onOpenLocalCopy`.
 */
export function useReviewDocument(checkSetId) {
  const { sync } = useWorkspace();
  const localDocumentId = useCheckSetRecord(checkSetId)?.id;
  const revisionNumber = useCheckSet(checkSetId)?.revisionNumber;
  const isConnected = useSyncState(selectIsConnected);
  const [documentId, setDocumentId] = useState(null);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isLatestRequest = true;
    setError(null);
    sync.openCheckSet(checkSetId).then(setDocumentId, openError => {
      if (isLatestRequest) {
        setError(openError);
      }
    });
    return () => {
      isLatestRequest = false;
    };
  }, [sync, checkSetId, revisionNumber, isConnected, retryCount]);

  return {
    documentId,
    error,
    onRetry: () => setRetryCount(retryCount + 1),
    onOpenLocalCopy: localDocumentId
      ? () => setDocumentId(localDocumentId)
      : undefined,
  };
}
