import { createSyncState } from '../documents/store/sync-state.js';
import { hasSameVersions, mergeContent } from './merge-content.js';

// A library record of a check set has four more fields:
//   checkSetId
//   checkSetRevision   the revisionNumber that it was installed from or last published as
//   comparedRevision   the revisionNumber for which publishedHash was last determined
//   publishedHash      its workingHash when it last held nothing but published content

export const findCheckSetRecord = (records, checkSetId) =>
  records.find(record => record.checkSetId === checkSetId);

export const hasUnsentMarks = record =>
  record.workingHash !== record.publishedHash;

/** The operations of a check set on its document in `library`. */
export function createCheckSetDocuments({ library, user }) {
  const findRecord = checkSetId =>
    findCheckSetRecord(library.store.getState().records, checkSetId);

  async function runWithSession(documentId, runTask) {
    const session = await library.openDocument(documentId);
    try {
      return await runTask(session);
    } finally {
      await session.closeSession();
    }
  }

  const assignAuthor = markup =>
    markup.authorId
      ? markup
      : { ...markup, authorId: user.id, authorInitials: user.initials };

  /** Locks the markups without an author to the user, and makes the base that all revisions share. */
  async function prepareDocument(documentId, { onProgress }) {
    await runWithSession(documentId, async session => {
      await session.loadAllPages();
      const content = session.document.getContent();
      session.document.replaceContent({
        ...content,
        markups: content.markups.map(assignAuthor),
        syncState: createSyncState(),
      });
      await session.saveNow();
    });
    await library.compactDocument(documentId, { onProgress });
  }

  /** Asks the file too, since opening can fall back to a generation from before a merge. */
  async function hasRevision(record, revisionNumber) {
    return (
      record.checkSetRevision >= revisionNumber ||
      runWithSession(
        record.id,
        ({ document }) =>
          document.getContent().syncState.checkSetRevision >= revisionNumber,
      )
    );
  }

  /** Merges the update at `updatePath`. `revisionNumber` is null for another device's draft. */
  function mergeUpdate(documentId, { updatePath, revisionNumber }) {
    const isPublished = revisionNumber !== null;
    return runWithSession(documentId, async session => {
      await session.loadAllPages();
      const remoteContent = await session.readRevisionContent({ updatePath });
      // No await separates getContent from replaceContent, so no edit can fall between them.
      const localContent = session.document.getContent();
      const mergedContent = mergeContent({
        local: localContent,
        remote: remoteContent,
        userId: user.id,
      });
      if (isPublished) {
        mergedContent.syncState.checkSetRevision = revisionNumber;
      }
      if (isPublished || !hasSameVersions(mergedContent, localContent)) {
        session.document.replaceContent(mergedContent);
      }
      await session.saveNow();
      if (isPublished) {
        const isInSync = hasSameVersions(
          session.document.getContent(),
          remoteContent,
        );
        const { workingHash } = library.getRecord(documentId);
        await library.updateRecord(documentId, {
          comparedRevision: revisionNumber,
          publishedHash: isInSync ? workingHash : null,
        });
      }
    });
  }

  async function installDocument(checkSet, { basePath, updatePath }) {
    const record = await library.installRevision({
      basePath,
      updatePath,
      title: checkSet.title,
      fields: {
        checkSetId: checkSet.id,
        checkSetRevision: checkSet.revisionNumber,
      },
    });
    await library.updateRecord(record.id, {
      publishedHash: record.workingHash,
    });
  }

  /** Links a set that has no revision yet to the document it was created from, unless that is deleted or in use. */
  async function linkDocument({ id, documentId }) {
    const record = library.getRecord(documentId);
    if (record && !record.checkSetId) {
      await library.updateRecord(documentId, {
        checkSetId: id,
        checkSetRevision: 0,
        publishedHash: null,
      });
    }
  }

  async function unlinkDocument(checkSetId) {
    const record = findRecord(checkSetId);
    if (record) {
      await library.updateRecord(record.id, { checkSetId: null });
    }
  }

  /** Rejects if the set's document has edits that cannot be saved. */
  async function saveDocument(checkSetId) {
    const record = findRecord(checkSetId);
    if (record) {
      await runWithSession(record.id, session => session.saveNow());
    }
  }

  return {
    findRecord,
    saveDocument,
    prepareDocument,
    hasRevision,
    mergeUpdate,
    installDocument,
    linkDocument,
    unlinkDocument,
  };
}
