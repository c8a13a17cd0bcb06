import { Button } from '../../ui/controls/Button.js';
import { ListGroup } from '../../ui/layout/ListGroup.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { Dialog } from '../../ui/overlays/Dialog.js';
import { Text } from '../../ui/Text.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { summarizeScale } from '../panels/scale/scale-text.js';

/** Asks for the scale of a measurement whose points do not lie in one scale region. */
export function ScaleChoiceDialog() {
  const editor = useEditor();
  const candidates = useEditorState(state =>
    state.prompt?.type === 'scale-choice' ? state.prompt.candidates : null,
  );
  if (!candidates) {
    return null;
  }
  return (
    <Dialog
      isVisible
      title="Which scale applies?"
      message="These points are not inside one view of this sheet."
      actions={
        <Button
          label="Cancel"
          variant="secondary"
          onPress={editor.cancelPrompt}
        />
      }
      onClose={editor.cancelPrompt}
    >
      <ListGroup>
        {candidates.map(candidate => (
          <CandidateRow
            key={candidate.regionId ?? 'sheet'}
            candidate={candidate}
            onPress={() => editor.chooseScale(candidate)}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}

function CandidateRow({ candidate, onPress }) {
  const { title, detail } = summarizeScale(candidate.scale);
  const value = (
    <Text variant="heading" color="accent" isTabular>
      {candidate.valueText}
    </Text>
  );
  return (
    <ListRow
      title={title}
      subtitle={detail ?? 'Typed readings only'}
      trailing={value}
      hasChevron
      onPress={onPress}
    />
  );
}
