import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { END_TAGS, getEndNames } from '../../../markups/dimension-summary.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { useEditor } from '../../editor-context.js';
import { CheckboxRow, toggleValue } from '../CheckboxRow.js';
import { Panel } from '../Panel.js';
import { NameDialog } from './NameDialog.js';

const MAX_TAG_LENGTH = 24;
const TAG_DESCRIPTIONS = new Map([
  ['VIF', 'Verify in field'],
  ['AFF', 'Above finished floor'],
  ['CL', 'Centre line'],
  ['TYP', 'Typical'],
  ['EQ', 'Equal'],
]);

const mergeTags = (tags, otherTags) => [...new Set([...tags, ...otherTags])];

export function EndTagsPanel({ dimension, legIndex, onBack }) {
  const { updateDimension } = useEditor();
  const [isAddingCustomTag, setIsAddingCustomTag] = useState(false);
  const { tags } = dimension.legs[legIndex];

  function setTags(nextTags) {
    updateDimension(dimension.id, draft => {
      draft.legs[legIndex].tags = nextTags;
    });
  }

  return (
    <Panel
      title={`D${dimension.dNumber} ${getEndNames(dimension)[legIndex].toLowerCase()} tags`}
      onBack={onBack}
    >
      <ListGroup>
        {mergeTags(END_TAGS, tags).map(tag => (
          <CheckboxRow
            key={tag}
            title={tag}
            detail={TAG_DESCRIPTIONS.get(tag)}
            isChecked={tags.includes(tag)}
            onPress={() => setTags(toggleValue(tags, tag))}
          />
        ))}
        <ListRow
          title="Custom tag"
          titleVariant="bodyStrong"
          icon={Plus}
          color="accent"
          onPress={() => setIsAddingCustomTag(true)}
        />
      </ListGroup>
      <NameDialog
        isVisible={isAddingCustomTag}
        title="Custom tag"
        label="Tag"
        placeholder="FACE OF STUD"
        confirmLabel="Add tag"
        autoCapitalize="characters"
        maxLength={MAX_TAG_LENGTH}
        onSubmit={tag => setTags(mergeTags(tags, [tag]))}
        onClose={() => setIsAddingCustomTag(false)}
      />
    </Panel>
  );
}
