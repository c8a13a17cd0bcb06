import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import {
  MAX_TITLE_LENGTH,
  MAX_WORK_ORDER_COUNT,
  MAX_WORK_ORDER_NUMBER_LENGTH,
} from '../../../functions/shared/limits.js';
import { IconButton } from '../../ui/controls/IconButton.js';
import { FieldError } from '../../ui/fields/FieldError.js';
import { TextField } from '../../ui/fields/TextField.js';
import { ListGroup } from '../../ui/layout/ListGroup.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { Section } from '../../ui/layout/Section.js';
import { spacing } from '../../ui/theme.js';

function WorkOrderRow({ workOrder, rowNumber, error, onChange, onRemove }) {
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <TextField
          autoFocus
          label="Number"
          aria-label={`Work order ${rowNumber} number`}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_WORK_ORDER_NUMBER_LENGTH}
          value={workOrder.number}
          style={styles.number}
          onChangeText={number => onChange({ ...workOrder, number })}
        />
        <TextField
          label="Title"
          aria-label={`Work order ${rowNumber} title`}
          maxLength={MAX_TITLE_LENGTH}
          value={workOrder.title}
          style={styles.title}
          onChangeText={title => onChange({ ...workOrder, title })}
        />
        <IconButton
          icon={X}
          label={`Remove work order ${rowNumber}`}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** Edits `workOrders`, rows of `{ key, number, title }`. */
export function WorkOrderFields({ workOrders, errorsByKey = {}, onChange }) {
  function addWorkOrder() {
    const key = (workOrders.at(-1)?.key ?? 0) + 1;
    onChange([...workOrders, { key, number: '', title: '' }]);
  }

  return (
    <Section title="Work orders">
      <ListGroup>
        {workOrders.map((workOrder, index) => (
          <WorkOrderRow
            key={workOrder.key}
            workOrder={workOrder}
            rowNumber={index + 1}
            error={errorsByKey[workOrder.key]}
            onChange={editedRow =>
              onChange(
                workOrders.map(row => (row === workOrder ? editedRow : row)),
              )
            }
            onRemove={() =>
              onChange(workOrders.filter(row => row !== workOrder))
            }
          />
        ))}
        {workOrders.length < MAX_WORK_ORDER_COUNT && (
          <ListRow
            icon={Plus}
            color="accent"
            titleVariant="bodyStrong"
            title="Add work order"
            onPress={addWorkOrder}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md, paddingRight: spacing.xs },
  fields: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  number: { flex: 2 },
  title: { flex: 3 },
});
