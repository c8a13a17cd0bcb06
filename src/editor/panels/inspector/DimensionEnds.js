import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEndNames } from '../../../markups/dimension-summary.js';
import { Slider } from '../../../ui/controls/Slider.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Section } from '../../../ui/layout/Section.js';
import { useServices } from '../../../ui/services-context.js';
import { Badge } from '../../../ui/status/Badge.js';
import { Text } from '../../../ui/Text.js';
import { spacing } from '../../../ui/theme.js';
import { useEditor } from '../../editor-context.js';

const TRIM_RANGE = { minimumValue: 0, maximumValue: 1, step: 0.05 };
const FIRST_END_NAMES = ['Left', 'Top'];

/** Returns the ends in reading order, whichever was drawn first. */
function listEnds(dimension) {
  const ends = getEndNames(dimension).map((name, legIndex) => ({
    name,
    legIndex,
  }));
  return FIRST_END_NAMES.includes(ends[0].name) ? ends : ends.reverse();
}

/** The tags and the witness leg trim of both ends. `onEditTags` receives the leg's index. */
export function DimensionEnds({ dimension, onEditTags }) {
  return (
    <Section title="Ends">
      <ListGroup>
        {listEnds(dimension).flatMap(({ name, legIndex }) => [
          <ListRow
            key={`${name} tags`}
            title={`${name} tags`}
            trailing={<TagList tags={dimension.legs[legIndex].tags} />}
            hasChevron
            onPress={() => onEditTags(legIndex)}
          />,
          <TrimRow
            key={`${name} trim`}
            title={`${name} witness leg`}
            dimension={dimension}
            legIndex={legIndex}
          />,
        ])}
      </ListGroup>
    </Section>
  );
}

function TrimRow({ title, dimension, legIndex }) {
  const { document } = useEditor();
  const { crypto } = useServices();
  const [coalesceKey, setCoalesceKey] = useState(() => crypto.createUuid());

  function setTrim(trim) {
    document.updateMarkup(
      dimension.id,
      draft => {
        draft.legs[legIndex].trim = trim;
      },
      { coalesceKey },
    );
  }

  const slider = (
    <Slider
      label={`${title} trim`}
      value={dimension.legs[legIndex].trim}
      style={styles.slider}
      onValueChange={setTrim}
      onSlidingComplete={() => setCoalesceKey(crypto.createUuid())}
      {...TRIM_RANGE}
    />
  );
  return <ListRow title={title} trailing={slider} />;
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
  slider: { width: '42%' },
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
