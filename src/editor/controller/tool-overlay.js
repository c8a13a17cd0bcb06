import { buildDragDisplayList, getMarkupBounds } from '../../markups/markup.js';
import { listRegions } from '../tools/scale-region-tool.js';
import { getMeasuredText } from './markup-messages.js';

// With fewer handles than this, a dashed box shows which markup is selected.
const MIN_OUTLINING_HANDLE_COUNT = 3;

/** Returns everything that the canvas draws for the active tool, in user space. */
export function getToolOverlay(editor) {
  const { preview, prompt, selectedMarkupId } = editor.getState();
  const context = editor.getMarkupContext();
  const {
    markup: toolDraft,
    handlePoints = [],
    guidePoints = [],
    highlightRects = [],
    regions = [],
  } = editor.getTool().getOverlay?.(editor) ?? {};

  const draft = preview?.markup ?? prompt?.markup ?? toolDraft;
  const selectedMarkup = editor.getMarkup(prompt?.markupId ?? selectedMarkupId);
  const isOutlined = !draft && handlePoints.length < MIN_OUTLINING_HANDLE_COUNT;
  const outlinedMarkup =
    prompt?.type === 'text' ? draft : isOutlined && selectedMarkup;
  return {
    draftItems: draft ? buildDragDisplayList(draft, context) : [],
    valueText: draft ? getMeasuredText(draft, context.units) : null,
    selectionRect: outlinedMarkup
      ? getMarkupBounds(outlinedMarkup, context)
      : null,
    handlePoints,
    guidePoints,
    highlightRects,
    regions: prompt?.type === 'scale-choice' ? listRegions(editor) : regions,
  };
}
