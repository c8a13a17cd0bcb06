/** A new check set is with its owner. `stepIndex` is -1 if the owner is not the route's first step. */
export function getInitialRouteState({ ownerId, route }) {
  return {
    stepIndex: route[0] === ownerId ? 0 : -1,
    status: 'open',
    assigneeId: ownerId,
  };
}

/** Returns the route actions that `userId` can take on the check set now. */
export function getAllowedActions({ route, stepIndex, assigneeId }, userId) {
  if (assigneeId !== userId) {
    return [];
  }
  const forwardAction = stepIndex === route.length - 1 ? 'completed' : 'sent';
  return stepIndex > 0 ? ['returned', forwardAction] : [forwardAction];
}

/** Returns the route state after an allowed `action`. */
export function applyRouteAction({ route, stepIndex }, action) {
  if (action === 'completed') {
    return { stepIndex, status: 'complete', assigneeId: null };
  }
  const nextStepIndex = action === 'sent' ? stepIndex + 1 : stepIndex - 1;
  return {
    stepIndex: nextStepIndex,
    status: action === 'sent' ? 'inReview' : 'returned',
    assigneeId: route[nextStepIndex],
  };
}

/** Returns the value of `checkSet.inboxKeys` that lists it for `userId` under `group`: waiting, sent or done. */
export function createInboxKey(userId, group) {
  return `${userId}:${group}`;
}
