import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { getInboxGroup } from '../../functions/shared/routing.js';
import { Badge } from '../ui/status/Badge.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { ACTION_STATUS_TEXTS, GROUP_TITLES } from './check-set-text.js';
import { useCheckSet, useQueuedAction } from './sync-hooks.js';

const ACTION_BADGES = {
  queued: { tone: 'warning', icon: Clock },
  failed: { tone: 'danger', icon: CircleAlert },
  refused: { tone: 'danger', icon: CircleAlert },
};

const GROUP_BADGES = {
  waiting: { tone: 'accent', icon: Inbox },
  sent: { tone: 'neutral', icon: Send },
  done: { tone: 'neutral', icon: CircleCheck },
};

export function CheckSetBadge({ checkSetId }) {
  const { user } = useWorkspace();
  const checkSet = useCheckSet(checkSetId);
  const action = useQueuedAction(checkSetId);
  if (action) {
    return (
      <Badge
        label={ACTION_STATUS_TEXTS[action.status]}
        {...ACTION_BADGES[action.status]}
      />
    );
  }
  if (checkSet) {
    const group = getInboxGroup(checkSet, user.id);
    return <Badge label={GROUP_TITLES[group]} {...GROUP_BADGES[group]} />;
  }
  return <Badge label="Check set" icon={Inbox} />;
}
