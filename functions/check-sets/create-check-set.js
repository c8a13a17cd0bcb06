import { z } from 'zod';
import { firestore } from '../admin.js';
import { createRefusal, parseRequestData } from '../refusal.js';
import { createLineSchema, idSchema } from '../schemas.js';
import {
  MAX_ROUTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WORK_ORDER_COUNT,
  MAX_WORK_ORDER_NUMBER_LENGTH,
} from '../shared/limits.js';
import { getInitialRouteState } from '../shared/routing.js';
import {
  addInboxKeys,
  assertActiveRecipient,
  getCheckSetRef,
} from './check-set-document.js';

const workOrderSchema = z.object({
  number: createLineSchema(MAX_WORK_ORDER_NUMBER_LENGTH).min(1),
  title: createLineSchema(MAX_TITLE_LENGTH),
});

const creationSchema = z.object({
  checkSetId: idSchema,
  documentId: idSchema,
  title: createLineSchema(MAX_TITLE_LENGTH).min(1),
  sheetCount: z.int().positive(),
  route: z
    .array(idSchema)
    .max(MAX_ROUTE_LENGTH)
    .refine(
      route => route.every((userId, index) => userId !== route[index - 1]),
      'route has the same user at two consecutive steps',
    ),
  workOrders: z.array(workOrderSchema).max(MAX_WORK_ORDER_COUNT),
});

function buildCheckSet(creation, ownerId) {
  const { checkSetId, documentId, title, sheetCount, route } = creation;
  const now = Date.now();
  return addInboxKeys({
    id: checkSetId,
    documentId,
    title,
    sheetCount,
    ownerId,
    route,
    participantIds: [...new Set([ownerId, ...route])],
    ...getInitialRouteState({ ownerId, route }),
    revisionNumber: 0,
    revision: null,
    publishedFileKeys: [],
    createdAt: now,
    updatedAt: now,
  });
}

function createWorkOrders(transaction, checkSet, workOrders) {
  const collection = getCheckSetRef(checkSet.id).collection('workOrders');
  workOrders.forEach((workOrder, index) => {
    const workOrderRef = collection.doc();
    transaction.create(workOrderRef, {
      ...workOrder,
      id: workOrderRef.id,
      checkSetId: checkSet.id,
      index,
      assigneeId: checkSet.assigneeId,
    });
  });
}

/** Creates a check set without a revision. A repeated call returns the stored check set. */
export function handleCreateCheckSet(data, caller) {
  const creation = parseRequestData(creationSchema, data);
  const reviewerIds = creation.route.filter(userId => userId !== caller.id);
  if (reviewerIds.length === 0) {
    throw createRefusal('INVALID_REQUEST', 'route has no user but the caller');
  }
  const checkSetRef = getCheckSetRef(creation.checkSetId);
  return firestore.runTransaction(async transaction => {
    const storedCheckSet = (await transaction.get(checkSetRef)).data();
    if (storedCheckSet?.ownerId === caller.id) {
      return storedCheckSet;
    }
    if (storedCheckSet) {
      throw createRefusal(
        'INVALID_REQUEST',
        `checkSetId ${creation.checkSetId} is in use`,
      );
    }
    await Promise.all(reviewerIds.map(assertActiveRecipient));
    const checkSet = buildCheckSet(creation, caller.id);
    transaction.create(checkSetRef, checkSet);
    createWorkOrders(transaction, checkSet, creation.workOrders);
    return checkSet;
  });
}
