import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../ui/layout/ListGroup.js';
import { Section } from '../../ui/layout/Section.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { useSyncState, useUserLookup } from '../sync-hooks.js';
import { PendingListText } from './PendingListText.js';

function WorkOrderRow({ number, title, assigneeId }) {
  const assignee = useUserLookup()(assigneeId);
  return (
    <View accessible style={styles.row}>
      <View style={styles.description}>
        <Text variant="bodyStrong" style={styles.number}>
          {number}
        </Text>
        <Text style={styles.title}>{title}</Text>
      </View>
      <Text variant="secondary" color="textMuted">
        Assigned to {assignee.isSelf ? 'you' : assignee.displayName}
      </Text>
    </View>
  );
}

/** `unsentWorkOrders` are those of a set whose creation is still queued. */
export function WorkOrderList({ checkSet, unsentWorkOrders }) {
  const workOrders =
    useSyncState(state => state.workOrders[checkSet.id]) ?? unsentWorkOrders;
  return (
    <Section title="Work orders">
      {!workOrders && <PendingListText listName="work orders" />}
      {workOrders?.length === 0 && (
        <Text color="textMuted">No work orders on this set.</Text>
      )}
      {workOrders?.length > 0 && (
        <ListGroup>
          {workOrders.map((workOrder, index) => (
            <WorkOrderRow
              key={index}
              assigneeId={checkSet.ownerId}
              {...workOrder}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.md,
  },
  description: {
    flexBasis: 260,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
  },
  number: { maxWidth: '50%' },
  title: { flex: 1 },
});
