import { synchronizeEmployee } from '../accounts/directory.js';
import { firestore } from '../admin.js';
import { createRefusal } from '../refusal.js';
import { createInboxKey } from '../shared/routing.js';

export function getCheckSetRef(checkSetId) {
  return firestore.doc(`checkSets/${checkSetId}`);
}

function getInboxGroup({ status, assigneeId }, userId) {
  if (status === 'complete') {
    return 'done';
  }
  return userId === assigneeId ? 'waiting' : 'sent';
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

export async function assertActiveRecipient(userId) {
  if (!(await synchronizeEmployee(userId))) {
    throw createRefusal('RECIPIENT_DISABLED', `account ${userId} is inactive`);
  }
}
