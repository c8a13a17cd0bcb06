import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '../../ui/workspace-context.js';

/** Offers the review to the user's other devices while mounted. Returns `reportView(view)`. */
export function useHandoffReporting(checkSetId, initialView = null) {
  const { sync } = useWorkspace();
  const reportView = useCallback(
    view => sync.setOpenReview({ checkSetId, view }),
    [sync, checkSetId],
  );

  useEffect(() => {
    reportView(initialView);
    const subscription = AppState.addEventListener('change', sync.flushHandoff);
    return () => {
      subscription.remove();
      sync.setOpenReview(null);
    };
  }, [sync, reportView, initialView]);

  return reportView;
}
