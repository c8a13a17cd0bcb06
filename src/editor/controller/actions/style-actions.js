// A tool's width and fontSize are in screen pixels and a markup's are in user space,
// so that a new markup is readable at the zoom that it was drawn at.
import {
  DEFAULT_STYLES,
  getStyleFields,
} from '../../../markups/kind-registry.js';
import { createMarkup } from '../../../markups/markup.js';

const SIZE_FIELDS = ['width', 'fontSize'];
// Keeps a markup that was drawn at high zoom legible on paper.
const MIN_PAPER_POINTS_PER_PIXEL = 0.35;
const STYLE_COALESCE_DURATION_MS = 1000;

const roundSize = size => Number(size.toPrecision(3));

function scaleSizes(style, factor) {
  const sizeEntries = SIZE_FIELDS.filter(field => field in style).map(field => [
    field,
    roundSize(style[field] * factor),
  ]);
  return { ...style, ...Object.fromEntries(sizeEntries) };
}

export function createStyleActions(editor) {
  const { document, settings, getState } = editor;
  let lastEdit = { time: 0, seriesIndex: 0 };

  /** Returns the user-space size of one pixel of a tool's style. */
  function getSizeFactor(maxFactor = Infinity) {
    const { viewport, page } = getState();
    return Math.max(
      Math.min(1 / viewport.scale, maxFactor),
      MIN_PAPER_POINTS_PER_PIXEL / page.userUnit,
    );
  }

  function applyInkColor(style) {
    const { inkColor } = getState();
    return inkColor ? { ...style, color: inkColor } : style;
  }

  function getToolStyle(kind) {
    const savedStyle = settings.store.getState().toolStyles[kind];
    return applyInkColor({ ...DEFAULT_STYLES[kind], ...savedStyle });
  }

  const getDraftStyle = (kind, maxSizeFactor) =>
    scaleSizes(getToolStyle(kind), getSizeFactor(maxSizeFactor));

  /** Returns a new markup on the current page in the style of the tool `kind`. */
  function createDraft(kind, geometry, fields) {
    const style = getDraftStyle(kind);
    const { page } = getState();
    return createMarkup(kind, { page, geometry, style, ...fields });
  }

  /** Returns what the style panel edits: the selected markup, or else the active tool. */
  function getStyleTarget() {
    const { selectedMarkupId, activeCount, toolId } = getState();
    const markup = editor.getMarkup(selectedMarkupId ?? activeCount?.markupId);
    const kind = markup?.kind ?? toolId;
    if (!(kind in DEFAULT_STYLES) || getStyleFields(kind).length === 0) {
      return null;
    }
    const style = markup
      ? scaleSizes(markup.style, 1 / getSizeFactor())
      : getToolStyle(kind);
    return { kind, style, markupId: markup?.id ?? null };
  }

  // The edits of one slider drag share a key, which makes them one undo step.
  function getCoalesceKey(markupId, patch) {
    const time = Date.now();
    const isNewSeries = time - lastEdit.time > STYLE_COALESCE_DURATION_MS;
    const seriesIndex = lastEdit.seriesIndex + (isNewSeries ? 1 : 0);
    lastEdit = { time, seriesIndex };
    return `style/${markupId}/${Object.keys(patch)}/${seriesIndex}`;
  }

  function restyleTextPrompt(patch) {
    const { prompt } = getState();
    if (prompt?.type === 'text') {
      const sizedPatch = scaleSizes(patch, getSizeFactor());
      const style = { ...prompt.markup.style, ...sizedPatch };
      editor.openTextPrompt({ ...prompt.markup, style });
    }
  }

  function setStyle(requestedPatch) {
    const { color, ...patchWithoutColor } = requestedPatch;
    const patch = getState().inkColor ? patchWithoutColor : requestedPatch;
    const { kind, markupId } = getStyleTarget();
    settings.setToolStyle(kind, patch);
    restyleTextPrompt(patch);
    if (markupId) {
      document.updateMarkup(
        markupId,
        draft => {
          Object.assign(draft.style, scaleSizes(patch, getSizeFactor()));
        },
        { coalesceKey: getCoalesceKey(markupId, patch) },
      );
    }
  }

  return {
    getSizeFactor,
    applyInkColor,
    getDraftStyle,
    createDraft,
    getStyleTarget,
    setStyle,
  };
}
