import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { FieldError } from '../../ui/fields/FieldError.js';
import { formatByteCount, formatCount } from '../../ui/format-count.js';
import { Card } from '../../ui/layout/Card.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { Section } from '../../ui/layout/Section.js';
import { DocumentThumbnail } from '../DocumentThumbnail.js';
import { SearchList } from './SearchList.js';

const getRowProps = ({ id, title, sheetCount, byteCount }) => ({
  title,
  subtitle: `${formatCount(sheetCount, 'sheet')} · ${formatByteCount(byteCount)}`,
  leading: <DocumentThumbnail documentId={id} widthPx={64} />,
});

/** Calls `onChange` with the chosen library record, or with null. */
export function DocumentField({ records, documentId, error, onChange }) {
  const selectedRecord = records.find(({ id }) => id === documentId);
  return (
    <Section title="Drawing">
      <FieldError message={error} />
      {selectedRecord ? (
        <Card>
          <ListRow
            {...getRowProps(selectedRecord)}
            style={styles.selectedRow}
            trailing={
              <Button
                variant="ghost"
                label="Change"
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <SearchList
          placeholder="Search drawings"
          items={records}
          getSearchText={({ title }) => title}
          getRowProps={getRowProps}
          onSelect={onChange}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ selectedRow: { paddingRight: 0 } });
