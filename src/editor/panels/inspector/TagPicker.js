import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { END_TAGS } from '../../../markups/dimension-summary.js';
import { Button } from '../../../ui/Button.js';
import { Chip } from '../../../ui/Chip.js';
import { spacing } from '../../../ui/theme.js';
import { NameDialog } from './NameDialog.js';

const MAX_TAG_LENGTH = 24;

const mergeTags = (tags, otherTags) => [...new Set([...tags, ...otherTags])];

export function TagPicker({ tags, onChange }) {
  const [isAddingCustomTag, setIsAddingCustomTag] = useState(false);
  const addTag = tag => onChange(mergeTags(tags, [tag]));
  const removeTag = tag => onChange(tags.filter(other => other !== tag));
  return (
    <View style={styles.picker}>
      {mergeTags(END_TAGS, tags).map(tag => {
        const isSelected = tags.includes(tag);
        return (
          <Chip
            key={tag}
            label={tag}
            isSelected={isSelected}
            onPress={() => (isSelected ? removeTag(tag) : addTag(tag))}
          />
        );
      })}
      <Button
        label="Custom"
        variant="ghost"
        icon={Plus}
        onPress={() => setIsAddingCustomTag(true)}
      />
      <NameDialog
        isVisible={isAddingCustomTag}
        title="Custom tag"
        label="Tag"
        placeholder="FACE OF STUD"
        confirmLabel="Add tag"
        autoCapitalize="characters"
        maxLength={MAX_TAG_LENGTH}
        onSubmit={addTag}
        onClose={() => setIsAddingCustomTag(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
});
