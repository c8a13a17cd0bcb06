import { synchronizeEmployee } from '../accounts/directory.js';
import { firestore } from '../admin.js';
import { createRefusal } from '../refusal.js';
import { createInboxKey, getInboxGroup } from '../shared/routing.js';

export function getCheckSetRef(checkSetId) {
  return firestore.doc(`checkSets/${checkSetId}`);
}

/** Returns `checkSet` with the `inboxKeys` of its route state. Until it is first sent, only its owner's inbox lists it. */
export function addInboxKeys(checkSet) {
  const userIds =
    checkSet.status === 'open' ? [checkSet.ownerId] : checkSet.participantIds;
  const inboxKeys = userIds.map(userId =>
    createInboxKey(userId, getInboxGroup(checkSet, userId)),
  );
  return { ...checkSet, inboxKeys };
}

/**
 * Stores `movedCheckSet` under the next revisionNumber, reassigns its work orders and creates
 * a route event with `eventFields`: id, actorId, action and note. Returns `{ routeEvent, checkSet }`.
 */
export async function commitRouteEvent(
  transaction,
  movedCheckSet,
  eventFields,
) {
  const checkSetRef = getCheckSetRef(movedCheckSet.id);
  const workOrders = await transaction.get(
    checkSetRef.collection('workOrders'),
  );
  const checkSet = addInboxKeys({
    ...movedCheckSet,
    revisionNumber: movedCheckSet.revisionNumber + 1,
    updatedAt: Date.now(),
  });
  const routeEvent = {
    ...eventFields,
    checkSetId: checkSet.id,
    recipientId: checkSet.assigneeId,
    at: checkSet.updatedAt,
    revisionNumber: checkSet.revisionNumber,
  };
  transaction.set(checkSetRef, checkSet);
  transaction.create(
    checkSetRef.collection('routeEvents').doc(routeEvent.id),
    routeEvent,
  );
  const assigneeId = routeEvent.recipientId ?? routeEvent.actorId;
  for (const workOrder of workOrders.docs) {
    transaction.update(workOrder.ref, { assigneeId });
  }
  return { routeEvent, checkSet };
}

export async function assertActiveRecipient(userId) {
  if (!(await synchronizeEmployee(userId))) {
    throw createRefusal('RECIPIENT_DISABLED', `account ${userId} is inactive`);
  }
}
