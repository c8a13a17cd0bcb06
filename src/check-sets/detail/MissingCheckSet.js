import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useState } from 'react';
import { EmptyState } from '../../ui/status/EmptyState.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { NOT_FOUND_TEXT } from '../check-set-text.js';

/** Fetches a set that a link or notification names and the inbox does not hold. */
export function MissingCheckSet({ checkSetId }) {
  const { sync } = useWorkspace();
  const [error, setError] = useState(null);

  const loadCheckSet = useCallback(() => {
    setError(null);
    sync.refreshCheckSet(checkSetId).catch(setError);
  }, [sync, checkSetId]);

  useEffect(loadCheckSet, [loadCheckSet]);

  if (!error) {
    return <EmptyState isLoading message="Loading check set…" />;
  }
  if (error.code === 'CHECK_SET_NOT_FOUND') {
    return (
      <EmptyState icon={SearchX} tone="neutral" message={NOT_FOUND_TEXT} />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      message="Couldn't load this check set. Check your connection."
      action={{ label: 'Retry', onPress: loadCheckSet }}
    />
  );
}
