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

  async function createOnServer({ checkSet, newWorkOrders }) {
    const { id, documentId, title, sheetCount, route } = checkSet;
    const request = {
      checkSetId: id,
      documentId,
      title,
      sheetCount,
      route,
      workOrders: newWorkOrders,
    };
    inbox.addCheckSets([await backend.createCheckSet(userId, request)]);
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

  async function sendAction(action, saveProgress) {
    let { upload } = action;
    if (!upload) {
      if (action.newWorkOrders) {
        await createOnServer(action);
      }
      upload = await uploadMarks(action.checkSet);
      // After a lost reply the set may have moved on, so a retry must repeat only the same call.
      await saveProgress({ upload });
    }
    const { checkSet, routeEvent } = await backend.routeCheckSet(userId, {
      checkSetId: action.checkSet.id,
      actionId: action.id,
      action: action.type,
      note: action.note,
      baseRevisionNumber: action.checkSet.revisionNumber,
      revision: upload.revision,
    });
    if (library.getRecord(upload.documentId)) {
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

  return {
    async loadActions() {
      await queue.loadActions();
      // The app may have stopped between queueing a new set and linking its document.
      for (const { checkSet, newWorkOrders } of store.getState().actions) {
        if (newWorkOrders) {
          await documents.linkDocument(checkSet);
        }
      }
    },
    createCheckSet: request => enqueueTask(() => createCheckSet(request)),
    routeCheckSet: request => enqueueTask(() => routeCheckSet(request)),
    retryAction: ({ id }) => queue.retryAction(id),
    discardAction,
  };
}
