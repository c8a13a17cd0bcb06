import {
  getAllowedActions,
  getInitialRouteState,
} from '../../functions/shared/routing.js';
import { CodedError } from '../core/coded-error.js';
import { createTaskQueue } from '../core/task-queue.js';
import { createActionQueue } from './action-queue.js';
import {
  isUnsent,
  listOtherDrafts,
  selectAction,
  selectCheckSet,
} from './selectors.js';

/**
 * Create, Send on, Return and Complete, through the action queue. An action is
 * `{ id, type, note, checkSet, newWorkOrders?, upload?, createdAt }`: `checkSet` is the
 * set as the user saw it, and `newWorkOrders` is present if the action also creates it.
 */
export function createRouteActions({
  store,
  storage,
  services,
  library,
  documents,
  transfer,
  downloads,
  inbox,
  handoff,
}) {
  const { backend, crypto } = services;
  const { userId } = store.getState();
  const enqueueTask = createTaskQueue();
  const queue = createActionQueue({ store, storage, sendAction });

  async function createCheckSetOnServer({ checkSet, newWorkOrders }) {
    const { id, documentId, title, sheetCount, route } = checkSet;
    const request = {
      checkSetId: id,
      documentId,
      title,
      sheetCount,
      route,
      workOrders: newWorkOrders,
    };
    await backend.createCheckSet(userId, request);
  }

  /** The server checks this too, but only after the upload, which a completed set refuses for a less useful reason. */
  async function assertCurrentRevision({ id, revisionNumber }) {
    await inbox.refreshCheckSet(id);
    const currentNumber = store.getState().checkSets[id].revisionNumber;
    if (currentNumber !== revisionNumber) {
      throw new CodedError(
        'STALE_REVISION',
        `revisionNumber ${revisionNumber} is not the current ${currentNumber}`,
      );
    }
  }

  async function uploadMarks(checkSet) {
    if (checkSet.revision) {
      await handoff.refreshHandoffs();
      await assertCurrentRevision(checkSet);
    }
    const drafts = listOtherDrafts(store.getState(), checkSet.id);
    if (
      checkSet.revision &&
      drafts.length === 0 &&
      !documents.findRecord(checkSet.id)
    ) {
      return { revision: checkSet.revision };
    }
    const documentId = await downloads.updateDocument(checkSet, drafts);
    const upload = await transfer.uploadRevision(
      checkSet,
      documentId,
      uploadProgress => store.setState({ uploadProgress }),
    );
    return { ...upload, documentId };
  }

  /** Each attempt uploads again, since another device can have added marks after the last one. */
  async function prepareUpload(action, saveProgress) {
    if (action.upload && !action.checkSet.revision) {
      return action.upload;
    }
    if (action.newWorkOrders) {
      await createCheckSetOnServer(action);
    }
    try {
      const upload = await uploadMarks(action.checkSet);
      await saveProgress({ upload });
      return upload;
    } catch (error) {
      // An earlier attempt can have moved the set and lost the reply. Repeating its call finds out.
      if (error.code === 'STALE_REVISION' && action.upload) {
        return action.upload;
      }
      throw error;
    }
  }

  async function sendAction(action, saveProgress) {
    const upload = await prepareUpload(action, saveProgress);
    const { checkSet, routeEvent } = await backend.routeCheckSet(userId, {
      checkSetId: action.checkSet.id,
      actionId: action.id,
      action: action.type,
      note: action.note,
      baseRevisionNumber: action.checkSet.revisionNumber,
      revision: upload.revision,
    });
    const isUploadCurrent =
      checkSet.revision.update?.hash === upload.revision.update?.hash;
    if (isUploadCurrent && library.getRecord(upload.documentId)) {
      await library.updateRecord(upload.documentId, {
        checkSetRevision: routeEvent.revisionNumber,
        comparedRevision: routeEvent.revisionNumber,
        publishedHash: upload.workingHash,
      });
    }
    inbox.addCheckSets([checkSet]);
  }

  const addAction = fields =>
    queue.addAction({
      ...fields,
      id: crypto.createUuid(),
      createdAt: Date.now(),
    });

  /** Queues a new check set and its first Send on. Returns its id. */
  async function createCheckSet({
    documentId,
    title,
    route,
    workOrders,
    note,
    onProgress,
  }) {
    const { checkSetId, sheetCount } = library.getRecord(documentId);
    if (checkSetId) {
      throw new CodedError(
        'ALREADY_IN_CHECK_SET',
        `document ${documentId} has checkSetId ${checkSetId}`,
      );
    }
    await documents.prepareDocument(documentId, { onProgress });
    const createdAt = Date.now();
    const checkSet = {
      ...getInitialRouteState({ ownerId: userId, route }),
      id: crypto.createUuid(),
      documentId,
      title,
      sheetCount,
      ownerId: userId,
      route,
      revisionNumber: 0,
      revision: null,
      createdAt,
      updatedAt: createdAt,
    };
    await addAction({
      type: 'sent',
      note,
      checkSet,
      newWorkOrders: workOrders,
    });
    await documents.linkDocument(checkSet);
    return checkSet.id;
  }

  /** Queues an action of `type` 'sent', 'returned' or 'completed'. Throws CodedError ACTION_NOT_ALLOWED. */
  async function routeCheckSet({ checkSetId, type, note }) {
    const checkSet = selectCheckSet(store.getState(), checkSetId);
    const previousAction = selectAction(store.getState(), checkSetId);
    if (
      isUnsent(previousAction) ||
      !getAllowedActions(checkSet, userId).includes(type)
    ) {
      throw new CodedError(
        'ACTION_NOT_ALLOWED',
        `type ${type} is not allowed on check set ${checkSetId}`,
      );
    }
    await documents.saveDocument(checkSetId);
    await addAction({
      type,
      note,
      checkSet,
      newWorkOrders: previousAction?.newWorkOrders,
    });
    if (previousAction) {
      await queue.discardAction(previousAction.id);
    }
  }

  /** Withdraws the action and keeps the marks. Returns false if it is being sent. */
  async function discardAction({ id, checkSet }) {
    const isDiscarded = await queue.discardAction(id);
    if (isDiscarded && !selectCheckSet(store.getState(), checkSet.id)) {
      await documents.unlinkDocument(checkSet.id);
    }
    return isDiscarded;
  }

  /** Call once the inbox cache is loaded. The app can have stopped between a change to the queue and the document's link. */
  async function loadActions() {
    await queue.loadActions();
    for (const { checkSet, newWorkOrders } of store.getState().actions) {
      if (newWorkOrders) {
        await documents.linkDocument(checkSet);
      }
    }
    for (const { checkSetId, checkSetRevision } of library.store.getState()
      .records) {
      if (
        checkSetId &&
        checkSetRevision === 0 &&
        !selectCheckSet(store.getState(), checkSetId)
      ) {
        await documents.unlinkDocument(checkSetId);
      }
    }
  }

  return {
    loadActions,
    createCheckSet: request => enqueueTask(() => createCheckSet(request)),
    routeCheckSet: request => enqueueTask(() => routeCheckSet(request)),
    retryAction: ({ id }) => queue.retryAction(id),
    discardAction,
  };
}
