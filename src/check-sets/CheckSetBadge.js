import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { getInboxGroup } from '../../functions/shared/routing.js';
import { Badge } from '../ui/status/Badge.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { NOT_SENT_TEXT, SEND_FAILED_TEXT } from './check-set-text.js';
import { useCheckSet, useQueuedAction } from './sync-hooks.js';

const ACTION_BADGES = {
  queued: { label: NOT_SENT_TEXT, tone: 'warning', icon: Clock },
  failed: { label: SEND_FAILED_TEXT, tone: 'danger', icon: CircleAlert },
  refused: { label: 'Not accepted', tone: 'danger', icon: CircleAlert },
};

const GROUP_BADGES = {
  waiting: { label: 'Waiting on me', tone: 'accent', icon: Inbox },
  sent: { label: 'Sent', tone: 'neutral', icon: Send },
  done: { label: 'Done', tone: 'neutral', icon: CircleCheck },
};

export function CheckSetBadge({ checkSetId }) {
  const { user } = useWorkspace();
  const checkSet = useCheckSet(checkSetId);
  const action = useQueuedAction(checkSetId);
  if (action) {
    return <Badge {...ACTION_BADGES[action.status]} />;
  }
  if (checkSet) {
    return <Badge {...GROUP_BADGES[getInboxGroup(checkSet, user.id)]} />;
  }
  return <Badge label="Check set" icon={Inbox} />;
}
