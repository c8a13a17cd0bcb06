import { SectionList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { INBOX_GROUPS, listGroupCheckSets } from '../../sync/selectors.js';
import { Button } from '../../ui/controls/Button.js';
import { Card } from '../../ui/layout/Card.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { SectionLabel } from '../../ui/layout/SectionLabel.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { spacing } from '../../ui/theme.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { GROUP_TITLES } from '../check-set-text.js';
import { useSyncState } from '../sync-hooks.js';
import { InboxRow } from './InboxRow.js';

const selectListState = ({ checkSets, actions, pages, userId }) => ({
  checkSets,
  actions,
  pages,
  userId,
});

export function InboxList({ canLoadMore, selectedId, onSelect }) {
  const { sync } = useWorkspace();
  const { pagePadding } = useLayout();
  const listState = useSyncState(useShallow(selectListState));
  const sections = INBOX_GROUPS.map(group => {
    const checkSets = listGroupCheckSets(listState, group);
    const { limit, hasMore } = listState.pages[group];
    return {
      key: group,
      data: checkSets.slice(0, limit),
      hasMore: checkSets.length > limit || (hasMore && canLoadMore),
    };
  }).filter(({ key, data }) => key === 'waiting' || data.length > 0);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: pagePadding },
      ]}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.label}>
          {GROUP_TITLES[section.key]}
        </SectionLabel>
      )}
      renderItem={({ item, index, section }) => (
        <InboxRow
          checkSet={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.footer}>
          {section.data.length === 0 && (
            <Card>
              <ListRow title="Nothing is waiting on you." color="textMuted" />
            </Card>
          )}
          {section.hasMore && (
            <Button
              variant="ghost"
              label="Show more"
              aria-label={`Show more in ${GROUP_TITLES[section.key]}`}
              onPress={() => sync.loadNextPage(section.key)}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  label: { paddingBottom: spacing.sm, paddingTop: spacing.lg },
  footer: { paddingBottom: spacing.xs },
});
