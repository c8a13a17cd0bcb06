import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { describeMarkup, getValueText } from '../../../markups/markup.js';
import { isMeasurable } from '../../../scale/scale.js';
import { Button } from '../../../ui/controls/Button.js';
import { formatRelativeTime } from '../../../ui/format-time.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Notice } from '../../../ui/status/Notice.js';
import { Text } from '../../../ui/Text.js';
import { useEditor } from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';
import { KIND_ICONS } from '../../kind-icons.js';
import { Panel } from '../Panel.js';
import { StyleControls } from '../style/StyleControls.js';
import { MarkupActions } from './MarkupActions.js';
import { NameDialog } from './NameDialog.js';
import { ScaleInfo } from './ScaleInfo.js';

const KIND_DETAILS = {
  area: AreaDetails,
  count: CountDetails,
  text: TextDetails,
  callout: TextDetails,
  stamp: Description,
  photo: Description,
  desktop: Description,
};

/** The inspector of every kind but the dimension. */
export function MarkupInspector({ markup }) {
  const { kindLabel } = describeMarkup(markup, useUnits());
  const Details = KIND_DETAILS[markup.kind] ?? CommentDetails;
  const byline = [
    markup.authorName,
    markup.updatedAt && formatRelativeTime(markup.updatedAt),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Panel title={kindLabel} actions={<MarkupActions markupId={markup.id} />}>
      <Details markup={markup} />
      <StyleControls />
      <Text variant="secondary" color="textMuted">
        {byline}
      </Text>
    </Panel>
  );
}

function Description({ markup }) {
  const { text } = describeMarkup(markup, useUnits());
  return text ? <Text selectable>{text}</Text> : null;
}

function AreaDetails({ markup }) {
  const valueText = getValueText(markup, useUnits());
  const isSelfCrossing = !valueText && isMeasurable(markup.scale);
  return (
    <>
      {valueText && <Text variant="title">{valueText}</Text>}
      {isSelfCrossing && (
        <Notice tone="warning">
          The outline crosses itself, so it has no area. Drag a corner to fix
          it.
        </Notice>
      )}
      <ScaleInfo markup={markup} />
    </>
  );
}

function CountDetails({ markup }) {
  const editor = useEditor();
  const nameField = useMarkupField(markup, 'name');
  return (
    <>
      <View>
        <Text variant="title">{markup.geometry.points.length}</Text>
        <Text color="textMuted">{markup.name}</Text>
      </View>
      <ListGroup>
        <ListRow
          title="Rename"
          icon={Pencil}
          hasChevron
          onPress={nameField.openDialog}
        />
        <ListRow
          title="Add or remove markers"
          icon={KIND_ICONS.count}
          hasChevron
          onPress={() => editor.resumeCount(markup.id)}
        />
      </ListGroup>
      <NameDialog
        title="Name this count"
        label="Name"
        placeholder="Drawer pulls"
        {...nameField.dialogProps}
      />
    </>
  );
}

function TextDetails({ markup }) {
  const editor = useEditor();
  return (
    <>
      <Description markup={markup} />
      <Button
        label="Edit text"
        variant="secondary"
        icon={Pencil}
        onPress={() => editor.editMarkup(markup.id)}
      />
    </>
  );
}

function CommentDetails({ markup }) {
  const commentField = useMarkupField(markup, 'text');
  const actionLabel = markup.text ? 'Edit comment' : 'Add comment';
  return (
    <>
      <Description markup={markup} />
      <Button
        label={actionLabel}
        variant="secondary"
        icon={MessageSquareText}
        onPress={commentField.openDialog}
      />
      <NameDialog
        title={actionLabel}
        message="A comment shows in the Markups list and in desktop programs."
        label="Comment"
        multiline
        isOptional
        maxLength={undefined}
        {...commentField.dialogProps}
      />
    </>
  );
}

/** Returns the props of a dialog that edits the text in `markup[fieldName]`. */
function useMarkupField(markup, fieldName) {
  const { document } = useEditor();
  const [isVisible, setIsVisible] = useState(false);
  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      initialValue: markup[fieldName],
      onClose: () => setIsVisible(false),
      onSubmit: text =>
        document.updateMarkup(markup.id, draft => {
          draft[fieldName] = text;
        }),
    },
  };
}
