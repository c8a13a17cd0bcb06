import { randomUUID } from 'node:crypto';
import { readDirectoryEntry } from '../accounts/directory.js';
import { firestore } from '../admin.js';
import { applyRouteAction, getAllowedActions } from '../shared/routing.js';
import { commitRouteEvent } from './check-set-document.js';

const REASSIGNMENT_NOTE =
  'Passed on automatically, because this account was disabled.';

/** Returns the route state at the previous active step, else at the owner, else at the next active step, else null. */
function findActiveRouteState(checkSet) {
  const { assigneeId, ownerId, disabledUserIds } = checkSet;
  const actions = getAllowedActions(checkSet, assigneeId);
  if (actions.includes('returned')) {
    return applyRouteAction(checkSet, 'returned');
  }
  if (!disabledUserIds.includes(ownerId)) {
    return { stepIndex: -1, status: 'returned', assigneeId: ownerId };
  }
  return actions.includes('sent') ? applyRouteAction(checkSet, 'sent') : null;
}

async function updateCheckSet(transaction, checkSetRef, userId) {
  const storedCheckSet = (await transaction.get(checkSetRef)).data();
  if (storedCheckSet.status === 'complete') {
    return;
  }
  // Triggers can arrive out of order, so the entry is read again.
  const { isDisabled } = await readDirectoryEntry(userId);
  const disabledUserIds = storedCheckSet.participantIds.filter(id =>
    id === userId ? isDisabled : storedCheckSet.disabledUserIds?.includes(id),
  );
  const checkSet = { ...storedCheckSet, disabledUserIds };
  const routeState =
    checkSet.revision &&
    disabledUserIds.includes(checkSet.assigneeId) &&
    findActiveRouteState(checkSet);
  if (!routeState) {
    transaction.update(checkSetRef, { disabledUserIds, updatedAt: Date.now() });
    return;
  }
  await commitRouteEvent(
    transaction,
    { ...checkSet, ...routeState },
    {
      id: randomUUID(),
      actorId: checkSet.assigneeId,
      action: routeState.status === 'returned' ? 'returned' : 'sent',
      note: REASSIGNMENT_NOTE,
    },
  );
}

/**
 * Updates `disabledUserIds` in the unfinished check sets of `userId`, whose account was
 * disabled or enabled. A check set whose assignee is disabled moves to an active user.
 */
export async function updateCheckSetsOfUser(userId) {
  const { docs } = await firestore
    .collection('checkSets')
    .where('participantIds', 'array-contains', userId)
    .where('status', 'in', ['open', 'inReview', 'returned'])
    .get();
  for (const { ref } of docs) {
    await firestore.runTransaction(transaction =>
      updateCheckSet(transaction, ref, userId),
    );
  }
}
