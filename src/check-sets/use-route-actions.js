import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { getAllowedActions } from '../../functions/shared/routing.js';
import { isUnsent } from '../sync/selectors.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { getActionLabel } from './check-set-text.js';
import { useQueuedAction, useUserLookup } from './sync-hooks.js';

const ACTION_ICONS = {
  sent: Send,
  returned: CornerUpLeft,
  completed: CircleCheck,
};

/**
 * Returns `items`, the `{ label, icon, onPress }` of each action that the user can
 * take now, and `dialogProps` for a RouteDialog once one is pressed.
 */
export function useRouteActions(checkSet) {
  const { user } = useWorkspace();
  const getUser = useUserLookup();
  const action = useQueuedAction(checkSet.id);
  const [request, setRequest] = useState(null);
  const types = isUnsent(action) ? [] : getAllowedActions(checkSet, user.id);
  return {
    items: types.map(type => ({
      label: getActionLabel(checkSet, type, getUser),
      icon: ACTION_ICONS[type],
      onPress: () => setRequest({ checkSet, type }),
    })),
    dialogProps: request && { ...request, onClose: () => setRequest(null) },
  };
}
