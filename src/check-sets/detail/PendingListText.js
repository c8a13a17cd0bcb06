import { selectIsConnected } from '../../sync/selectors.js';
import { Text } from '../../ui/Text.js';
import { useSyncState } from '../sync-hooks.js';

/** The placeholder of a list that is neither cached nor delivered yet. */
export function PendingListText({ listName }) {
  const isLoading = useSyncState(
    state => selectIsConnected(state) && !state.inboxErrorCode,
  );
  return (
    <Text color="textMuted">
      {isLoading ? `Loading ${listName}…` : `Connect to see the ${listName}.`}
    </Text>
  );
}
