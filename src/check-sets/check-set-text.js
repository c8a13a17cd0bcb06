import { applyRouteAction } from '../../functions/shared/routing.js';
import { isUnsent } from '../sync/selectors.js';

export const GROUP_TITLES = {
  waiting: 'Waiting on me',
  sent: 'Sent',
  done: 'Done',
};
export const ACTION_STATUS_TEXTS = {
  queued: 'Not sent yet',
  failed: "Couldn't send; retry",
  refused: 'Not accepted',
};
export const NOT_FOUND_TEXT = "This check set isn't available to your account.";
export const NOT_UPLOADED_TEXT =
  'The drawing is only on the device that started this check set.';
export const STORAGE_FAILED_TEXT =
  "Couldn't save on this device. Free up some storage and try again.";

const STALE_ACTION_TEXT = 'This check set had already moved on.';

const REFUSAL_TEXTS = {
  NOT_YOUR_TURN: STALE_ACTION_TEXT,
  STALE_REVISION: STALE_ACTION_TEXT,
  ACTION_NOT_ALLOWED: STALE_ACTION_TEXT,
  RECIPIENT_DISABLED:
    'An account on the route is disabled. Ask your administrator.',
  CHECK_SET_NOT_FOUND: NOT_FOUND_TEXT,
  PERMISSION_DENIED:
    "Your account isn't allowed to do this. Ask your administrator.",
  NOT_UPLOADED: NOT_UPLOADED_TEXT,
};

export const getRefusalText = errorCode =>
  REFUSAL_TEXTS[errorCode] ?? "The server didn't accept it.";

export const getUserLabel = ({ isSelf, displayName }) =>
  isSelf ? 'You' : displayName;

export function getRecipientName(checkSet, type, getUser) {
  return getUser(applyRouteAction(checkSet, type).assigneeId).displayName;
}

/** Returns the label of a route action, such as "Send on to Shop Foreman". */
export function getActionLabel(checkSet, type, getUser) {
  if (type === 'completed') {
    return 'Complete';
  }
  const verb = type === 'sent' ? 'Send on' : 'Return';
  return `${verb} to ${getRecipientName(checkSet, type, getUser)}`;
}

/** Returns where the set is, such as "Step 2 of 3" or "With Shop Foreman". */
export function getPositionText(
  { status, assigneeId, stepIndex, route },
  getUser,
) {
  if (status === 'complete') {
    return 'Completed';
  }
  const assignee = getUser(assigneeId);
  if (!assignee.isSelf) {
    return `With ${assignee.displayName}`;
  }
  if (status === 'inReview') {
    return `Step ${stepIndex + 1} of ${route.length}`;
  }
  return status === 'returned' ? 'Returned' : 'Ready to send';
}

/** Returns why the user cannot mark the set, or null if they can. */
export function getReadOnlyReason(checkSet, action, getUser) {
  if (!checkSet) {
    return NOT_FOUND_TEXT;
  }
  if (checkSet.status === 'complete') {
    return 'View only: this check set is complete.';
  }
  const assignee = getUser(checkSet.assigneeId);
  if (!assignee.isSelf) {
    return `View only: this check set is with ${assignee.displayName}.`;
  }
  // The base is already compacted, so a markup deleted before the first upload would be sent in it.
  return isUnsent(action) || !checkSet.revision
    ? 'View only: this check set is waiting to be sent.'
    : null;
}
