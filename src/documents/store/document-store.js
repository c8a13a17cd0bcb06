import {
  applyPatches,
  enablePatches,
  freeze,
  produce,
  produceWithPatches,
} from 'immer';
import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/coded-error.js';
import { copyMarkup } from '../../markups/markup.js';
import { assignMissingDNumbers } from './d-numbers.js';
import { getRecalibratedScale, isRescalable } from './rescale-measurement.js';
import { getLaterTime, stampChanges } from './sync-state.js';
import { createUndoHistory } from './undo-history.js';

enablePatches();

const NO_MARKUPS = Object.freeze([]);
const pageGroupsByMarkups = new WeakMap();

/** Returns the page's markups in z-order, as the same array until a markup changes. */
export function selectPageMarkups({ markups }, pageIndex) {
  if (!pageGroupsByMarkups.has(markups)) {
    const pageGroups = {};
    for (const markup of Object.values(markups)) {
      (pageGroups[markup.pageIndex] ??= []).push(markup);
    }
    pageGroupsByMarkups.set(markups, pageGroups);
  }
  return pageGroupsByMarkups.get(markups)[pageIndex] ?? NO_MARKUPS;
}

const indexById = markups =>
  Object.fromEntries(markups.map(markup => [markup.id, freeze(markup)]));

/**
 * The markups and scales of one open document, with its undo history.
 * Edits throw CodedError DOCUMENT_READ_ONLY, MARKUP_NOT_FOUND or MARKUP_LOCKED.
 */
export function createDocumentStore({ user, createId, getTime = Date.now }) {
  const history = createUndoHistory();
  // Includes deleted ids, so that undoing a deletion restores the z-order.
  const idsInZOrder = new Set();
  const store = createStore(() => ({
    markups: {},
    sheetScales: {},
    nextDNumber: 1,
    syncState: null,
    canUndo: false,
    canRedo: false,
    isReadOnly: false,
    revision: 0,
  }));

  function getHistoryFlags(isReadOnly) {
    return {
      canUndo: !isReadOnly && history.canUndo(),
      canRedo: !isReadOnly && history.canRedo(),
    };
  }

  function publishContent(content) {
    store.setState(({ isReadOnly, revision }) => ({
      ...content,
      ...getHistoryFlags(isReadOnly),
      revision: revision + 1,
    }));
  }

  function publishPatchedContent(content, patches) {
    const previousContent = store.getState();
    publishContent(
      stampChanges({ content, previousContent, patches, time: getTime() }),
    );
  }

  function commitEdit(recipe, { pageIndex, coalesceKey }) {
    if (store.getState().isReadOnly) {
      throw new CodedError('DOCUMENT_READ_ONLY', 'isReadOnly is true');
    }
    const [content, ...patchLists] = produceWithPatches(
      store.getState(),
      recipe,
    );
    // The counter stays outside the history, so that no D-number is issued twice.
    const [patches, inversePatches] = patchLists.map(patchList =>
      patchList.filter(({ path }) => path[0] !== 'nextDNumber'),
    );
    if (patches.length > 0) {
      history.recordEntry({ patches, inversePatches, pageIndex }, coalesceKey);
      publishPatchedContent(content, patches);
    }
  }

  const isLocked = ({ authorId }) => Boolean(authorId) && authorId !== user.id;

  function getUnlockedMarkup(id) {
    const markup = store.getState().markups[id];
    if (!markup) {
      throw new CodedError('MARKUP_NOT_FOUND', `no markup has id ${id}`);
    }
    if (isLocked(markup)) {
      throw new CodedError(
        'MARKUP_LOCKED',
        `markup ${id} has authorId ${markup.authorId}, not ${user.id}`,
      );
    }
    return markup;
  }

  function addMarkup(draftMarkup) {
    const { dNumber, previousDNumber, ...fields } = draftMarkup;
    const id = createId();
    const time = getTime();
    idsInZOrder.add(id);
    commitEdit(
      draft => {
        draft.markups[id] = {
          ...fields,
          ...(fields.kind === 'dimension' && { dNumber: draft.nextDNumber++ }),
          id,
          authorId: user.id,
          authorName: user.displayName,
          authorInitials: user.initials,
          createdAt: time,
          updatedAt: time,
        };
      },
      { pageIndex: fields.pageIndex },
    );
    return store.getState().markups[id];
  }

  /** `recipe` mutates its draft or returns a replacement. It cannot change the id, the author or the D-number. */
  function updateMarkup(id, recipe, { coalesceKey } = {}) {
    const markup = getUnlockedMarkup(id);
    const editedMarkup = produce(markup, recipe);
    if (editedMarkup !== markup) {
      commitEdit(
        draft => {
          draft.markups[id] = {
            ...editedMarkup,
            ...('dNumber' in markup && { dNumber: markup.dNumber }),
            id,
            authorId: markup.authorId,
            updatedAt: getLaterTime(getTime(), markup.updatedAt),
          };
        },
        { pageIndex: markup.pageIndex, coalesceKey },
      );
    }
    return store.getState().markups[id];
  }

  function deleteMarkup(id) {
    const { pageIndex } = getUnlockedMarkup(id);
    commitEdit(
      draft => {
        delete draft.markups[id];
      },
      { pageIndex },
    );
  }

  function duplicateMarkup(id, offset, overrides) {
    const copy = copyMarkup(getUnlockedMarkup(id), offset);
    return addMarkup({ ...copy, ...overrides });
  }

  function setSheetScales(sheetScalesByPage) {
    const { markups, sheetScales } = store.getState();
    const ownMeasurements = Object.values(markups).filter(
      markup =>
        markup.pageIndex in sheetScalesByPage && isRescalable(markup, user.id),
    );
    commitEdit(
      draft => {
        Object.assign(draft.sheetScales, sheetScalesByPage);
        for (const markup of ownMeasurements) {
          draft.markups[markup.id].scale = getRecalibratedScale(
            markup,
            sheetScales[markup.pageIndex],
            sheetScalesByPage[markup.pageIndex],
          );
        }
      },
      { pageIndex: Number(Object.keys(sheetScalesByPage)[0]) },
    );
  }

  function applyHistoryPatches(patches) {
    const content = applyPatches(store.getState(), patches);
    const markups = indexById(
      [...idsInZOrder].map(id => content.markups[id]).filter(Boolean),
    );
    publishPatchedContent({ ...content, markups }, patches);
  }

  /** Returns the pageIndex of the change, or null if there is nothing to undo. */
  function undo() {
    if (!store.getState().canUndo) {
      return null;
    }
    const { inversePatches, pageIndex } = history.takeUndoEntry();
    applyHistoryPatches(inversePatches);
    return pageIndex;
  }

  /** Returns the pageIndex of the change, or null if there is nothing to redo. */
  function redo() {
    if (!store.getState().canRedo) {
      return null;
    }
    const { patches, pageIndex } = history.takeRedoEntry();
    applyHistoryPatches(patches);
    return pageIndex;
  }

  /** Adds content read from the file. It never replaces an edit, and needs a save only if it issued D-numbers. */
  function loadContent({ markups = [], sheetScales, nextDNumber, syncState }) {
    const state = store.getState();
    const loadedContent = assignMissingDNumbers(
      markups.filter(({ id }) => !idsInZOrder.has(id)),
      Math.max(state.nextDNumber, nextDNumber ?? 1),
      Object.values(state.markups),
    );
    loadedContent.markups.forEach(({ id }) => idsInZOrder.add(id));
    store.setState({
      markups:
        loadedContent.markups.length > 0
          ? { ...state.markups, ...indexById(loadedContent.markups) }
          : state.markups,
      sheetScales: { ...sheetScales, ...state.sheetScales },
      nextDNumber: loadedContent.nextDNumber,
      syncState: state.syncState ?? syncState ?? null,
      revision: state.revision + (loadedContent.hasNewNumbers ? 1 : 0),
    });
  }

  function getContent() {
    const { markups, sheetScales, nextDNumber, syncState } = store.getState();
    return {
      markups: Object.values(markups),
      sheetScales,
      nextDNumber,
      syncState,
    };
  }

  /** Installs the result of a merge. The history is cleared, since its patches describe the replaced content. */
  function replaceContent({ markups, sheetScales, nextDNumber, syncState }) {
    history.clearEntries();
    markups.forEach(({ id }) => idsInZOrder.add(id));
    publishContent({
      markups: indexById(markups),
      sheetScales,
      nextDNumber,
      syncState,
    });
  }

  return {
    store,
    addMarkup,
    updateMarkup,
    deleteMarkup,
    duplicateMarkup,
    setSheetScales,
    undo,
    redo,
    canEditMarkup: markup => !store.getState().isReadOnly && !isLocked(markup),
    setReadOnly: isReadOnly =>
      store.setState({ isReadOnly, ...getHistoryFlags(isReadOnly) }),
    loadContent,
    getContent,
    replaceContent,
  };
}
