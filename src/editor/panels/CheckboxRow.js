import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { Text } from '../../ui/Text.js';

export function CheckboxRow({ title, detail, isChecked, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={title}
      titleVariant="bodyMedium"
      leading={
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'accent' : 'textMuted'}
        />
      }
      trailing={
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      }
      onPress={onPress}
    />
  );
}

/** Returns the checked `values` after a tap on the checkbox of `value`. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
