import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEndNames } from '../../../markups/dimension-summary.js';
import { Badge } from '../../../ui/Badge.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { Section } from '../../../ui/Section.js';
import { Separator } from '../../../ui/Separator.js';
import { useServices } from '../../../ui/services-context.js';
import { Slider } from '../../../ui/Slider.js';
import { Text } from '../../../ui/Text.js';
import { spacing } from '../../../ui/theme.js';
import { useEditor } from '../../editor-context.js';
import { TagPicker } from './TagPicker.js';

const TRIM_RANGE = { minimumValue: 0, maximumValue: 1, step: 0.05 };

/** The tags and the witness leg trim of both ends of `dimension`. */
export function DimensionEnds({ dimension }) {
  return (
    <Section title="Ends">
      <ListGroup>
        {getEndNames(dimension).map((name, legIndex) => (
          <EndRows
            key={legIndex}
            dimension={dimension}
            legIndex={legIndex}
            name={name}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function EndRows({ dimension, legIndex, name }) {
  const { document } = useEditor();
  const { crypto } = useServices();
  const [isPickingTags, setIsPickingTags] = useState(false);
  const [dragKey, setDragKey] = useState(() => crypto.createUuid());
  const { tags, trim } = dimension.legs[legIndex];

  function updateLeg(patch, coalesceKey) {
    document.updateMarkup(
      dimension.id,
      draft => {
        Object.assign(draft.legs[legIndex], patch);
      },
      { coalesceKey },
    );
  }

  const trimSlider = (
    <Slider
      label={`${name} witness leg trim`}
      value={trim}
      style={styles.slider}
      onValueChange={value => updateLeg({ trim: value }, dragKey)}
      onSlidingComplete={() => setDragKey(crypto.createUuid())}
      {...TRIM_RANGE}
    />
  );
  return (
    <>
      <ListRow
        title={`${name} tags`}
        aria-expanded={isPickingTags}
        trailing={<TagList tags={tags} />}
        hasChevron
        onPress={() => setIsPickingTags(!isPickingTags)}
      />
      {isPickingTags && (
        <TagPicker
          tags={tags}
          onChange={nextTags => updateLeg({ tags: nextTags })}
        />
      )}
      <Separator />
      <ListRow title={`${name} witness leg`} trailing={trimSlider} />
    </>
  );
}

function TagList({ tags }) {
  if (tags.length === 0) {
    return <Text color="textMuted">None</Text>;
  }
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Badge key={tag} label={tag} tone="accent" style={styles.tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { width: '44%' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'flex-end',
    maxWidth: '52%',
    paddingVertical: spacing.sm,
  },
  tag: { flexShrink: 1 },
});
