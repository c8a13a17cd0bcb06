/** A new check set is with its owner. `stepIndex` is -1 if the owner is not the route's first step. */
export function getInitialRouteState({ ownerId, route }) {
  return {
    stepIndex: route[0] === ownerId ? 0 : -1,
    status: 'open',
    assigneeId: ownerId,
  };
}

/** Returns the index of the nearest step with another, active user in the direction of `action`, or -1. */
function findRecipientIndex(checkSet, action) {
  const { route, stepIndex, assigneeId, disabledUserIds = [] } = checkSet;
  const canReceive = userId =>
    userId !== assigneeId && !disabledUserIds.includes(userId);
  return action === 'sent'
    ? route.findIndex((id, index) => index > stepIndex && canReceive(id))
    : route.findLastIndex((id, index) => index < stepIndex && canReceive(id));
}

/** Returns the route actions that `userId` can take on the check set now. */
export function getAllowedActions(checkSet, userId) {
  if (checkSet.assigneeId !== userId) {
    return [];
  }
  const hasRecipient = action => findRecipientIndex(checkSet, action) >= 0;
  const forwardAction = hasRecipient('sent') ? 'sent' : 'completed';
  return hasRecipient('returned')
    ? ['returned', forwardAction]
    : [forwardAction];
}

/** Returns the route state after an allowed `action`. */
export function applyRouteAction(checkSet, action) {
  const { route, assigneeId } = checkSet;
  if (action === 'completed') {
    const stepIndex = route.lastIndexOf(assigneeId);
    return { stepIndex, status: 'complete', assigneeId: null };
  }
  const stepIndex = findRecipientIndex(checkSet, action);
  return {
    stepIndex,
    status: action === 'sent' ? 'inReview' : 'returned',
    assigneeId: route[stepIndex],
  };
}

/** Returns the inbox group that lists the check set for `userId`. */
export function getInboxGroup({ status, assigneeId }, userId) {
  if (status === 'complete') {
    return 'done';
  }
  return userId === assigneeId ? 'waiting' : 'sent';
}

/** Returns the value of `checkSet.inboxKeys` that lists it for `userId` under `group`: waiting, sent or done. */
export function createInboxKey(userId, group) {
  return `${userId}:${group}`;
}
