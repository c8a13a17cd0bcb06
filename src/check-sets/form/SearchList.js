import { useState } from 'react';
import { filterByQuery } from '../../core/text-search.js';
import { SearchField } from '../../ui/fields/SearchField.js';
import { ListGroup } from '../../ui/layout/ListGroup.js';
import { ListRow } from '../../ui/layout/ListRow.js';

const MAX_ROW_COUNT = 5;

/** A search field over the first matches of `items`. `getRowProps(item)` returns ListRow props. */
export function SearchList({
  placeholder,
  emptyText,
  items,
  getSearchText,
  getRowProps,
  onSelect,
}) {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(items, query, getSearchText);
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  function selectItem(item) {
    setQuery('');
    onSelect(item);
  }

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
      />
      <ListGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(item => (
          <ListRow
            key={item.id}
            {...getRowProps(item)}
            onPress={() => selectItem(item)}
          />
        ))}
        {matches.length === 0 && (
          <ListRow
            color="textMuted"
            title={
              items.length === 0
                ? emptyText
                : `Nothing matches “${query.trim()}”.`
            }
          />
        )}
        {hiddenCount > 0 && (
          <ListRow
            color="textMuted"
            titleVariant="secondary"
            title={`Search to see ${hiddenCount} more.`}
          />
        )}
      </ListGroup>
    </>
  );
}
