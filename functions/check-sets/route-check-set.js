import { z } from 'zod';
import { firestore } from '../admin.js';
import { createRefusal, parseRequestData } from '../refusal.js';
import { idSchema, sha256Schema } from '../schemas.js';
import { createFileKey, parseFileKey } from '../shared/file-key.js';
import { MAX_NOTE_LENGTH } from '../shared/limits.js';
import { applyRouteAction, getAllowedActions } from '../shared/routing.js';
import {
  assertActiveRecipient,
  commitRouteEvent,
  getCheckSetRef,
} from './check-set-document.js';

const fileSchema = z
  .object({
    key: z.string(),
    hash: sha256Schema,
    byteCount: z.int().nonnegative(),
  })
  .refine(
    file => parseFileKey(file.key).hash === file.hash,
    'key does not end in hash',
  );

const commandSchema = z.object({
  checkSetId: idSchema,
  actionId: idSchema,
  action: z.enum(['sent', 'returned', 'completed']),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
  baseRevisionNumber: z.int(),
  revision: z.object({ base: fileSchema, update: fileSchema.nullable() }),
});

const listRevisionFiles = ({ base, update }) =>
  update ? [base, update] : [base];

function assertActionAllowed(checkSet, command, actorId) {
  if (command.baseRevisionNumber !== checkSet.revisionNumber) {
    throw createRefusal(
      'STALE_REVISION',
      `baseRevisionNumber ${command.baseRevisionNumber} differs from revisionNumber ${checkSet.revisionNumber}`,
    );
  }
  if (checkSet.assigneeId !== actorId) {
    throw createRefusal(
      'NOT_YOUR_TURN',
      `assigneeId is ${checkSet.assigneeId}, not ${actorId}`,
    );
  }
  if (!getAllowedActions(checkSet, actorId).includes(command.action)) {
    const isRecipientDisabled =
      command.action !== 'completed' && checkSet.disabledUserIds?.length > 0;
    throw createRefusal(
      isRecipientDisabled ? 'RECIPIENT_DISABLED' : 'ACTION_NOT_ALLOWED',
      `action ${command.action} is not allowed at stepIndex ${checkSet.stepIndex}`,
    );
  }
}

/** Publishing a file lets every participant read it, so only its uploader may do that. */
function assertFilesPublishable(checkSet, revision, uploaderId) {
  for (const { key, hash } of listRevisionFiles(revision)) {
    const ownKey = createFileKey({ checkSetId: checkSet.id, uploaderId, hash });
    if (key !== ownKey && !checkSet.publishedFileKeys.includes(key)) {
      throw createRefusal(
        'INVALID_REQUEST',
        `key ${key} is neither the caller's nor published in this check set`,
      );
    }
  }
}

function advanceCheckSet(checkSet, { action, revision }) {
  const fileKeys = listRevisionFiles(revision).map(file => file.key);
  return {
    ...checkSet,
    ...applyRouteAction(checkSet, action),
    revision,
    publishedFileKeys: [
      ...new Set([...checkSet.publishedFileKeys, ...fileKeys]),
    ],
  };
}

async function runCommand(transaction, command, actorId) {
  const checkSetRef = getCheckSetRef(command.checkSetId);
  const eventRef = checkSetRef.collection('routeEvents').doc(command.actionId);
  const snapshots = await transaction.getAll(checkSetRef, eventRef);
  const [storedCheckSet, storedEvent] = snapshots.map(snapshot =>
    snapshot.data(),
  );
  if (!storedCheckSet?.participantIds.includes(actorId)) {
    throw createRefusal(
      'CHECK_SET_NOT_FOUND',
      `the caller takes part in no check set with id ${command.checkSetId}`,
    );
  }
  if (storedEvent?.actorId === actorId) {
    return { routeEvent: storedEvent, checkSet: storedCheckSet };
  }
  if (storedEvent) {
    throw createRefusal(
      'INVALID_REQUEST',
      `actionId ${command.actionId} is in use`,
    );
  }
  assertActionAllowed(storedCheckSet, command, actorId);
  assertFilesPublishable(storedCheckSet, command.revision, actorId);

  const checkSet = advanceCheckSet(storedCheckSet, command);
  if (checkSet.assigneeId) {
    await assertActiveRecipient(checkSet.assigneeId);
  }
  const { actionId: id, action, note } = command;
  return commitRouteEvent(transaction, checkSet, { id, actorId, action, note });
}

/**
 * Sends on, returns or completes a check set. One transaction moves the step, publishes the
 * revision, reassigns the work orders and writes the route event. A repeated `actionId`
 * returns the stored route event and changes nothing.
 */
export function handleRouteCheckSet(data, caller) {
  const command = parseRequestData(commandSchema, data);
  return firestore.runTransaction(transaction =>
    runCommand(transaction, command, caller.id),
  );
}
