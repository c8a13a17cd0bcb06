import { useDocumentState, useEditorState } from '../../editor-context.js';
import { DimensionInspector } from './DimensionInspector.js';
import { MarkupInspector } from './MarkupInspector.js';

export function Inspector() {
  const markupId = useEditorState(state => state.selectedMarkupId);
  const markup = useDocumentState(state => state.markups[markupId]);
  if (!markup) {
    return null;
  }
  return markup.kind === 'dimension' ? (
    <DimensionInspector key={markupId} dimension={markup} />
  ) : (
    <MarkupInspector key={markupId} markup={markup} />
  );
}
