import { ScrollView, StyleSheet, View } from 'react-native';
import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../functions/shared/limits.js';
import { TextField } from '../../ui/fields/TextField.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { spacing } from '../../ui/theme.js';
import { getDocumentValues } from './check-set-form.js';
import { DocumentField } from './DocumentField.js';
import { RouteField } from './RouteField.js';
import { WorkOrderFields } from './WorkOrderFields.js';

/** Calls `onChange` with a patch of `form`. */
export function CheckSetForm({ form, errors, records, onChange }) {
  const { isCompact } = useLayout();
  const drawingFields = (
    <>
      <DocumentField
        records={records}
        documentId={form.documentId}
        error={errors.documentId}
        onChange={record => onChange(getDocumentValues(record))}
      />
      {form.documentId && (
        <TextField
          label="Check set title"
          maxLength={MAX_TITLE_LENGTH}
          value={form.title}
          error={errors.title}
          onChangeText={title => onChange({ title })}
        />
      )}
    </>
  );
  const routeFields = (
    <RouteField
      route={form.route}
      error={errors.route}
      onChange={route => onChange({ route })}
    />
  );
  const optionalFields = (
    <>
      <WorkOrderFields
        workOrders={form.workOrders}
        errorsByKey={errors.workOrders}
        onChange={workOrders => onChange({ workOrders })}
      />
      <TextField
        multiline
        label="Note (optional)"
        maxLength={MAX_NOTE_LENGTH}
        value={form.note}
        onChangeText={note => onChange({ note })}
      />
    </>
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {isCompact ? (
        <View style={styles.singleColumn}>
          {drawingFields}
          {routeFields}
          {optionalFields}
        </View>
      ) : (
        <View style={styles.columns}>
          <View style={styles.column}>
            {drawingFields}
            {optionalFields}
          </View>
          <View style={styles.column}>{routeFields}</View>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  singleColumn: { gap: spacing.xl, padding: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  column: { flex: 1, gap: spacing.xl },
});
