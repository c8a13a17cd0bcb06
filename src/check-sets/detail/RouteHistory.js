import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.js';
import { formatEventTime } from '../../ui/format-time.js';
import { Section } from '../../ui/layout/Section.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { getUserLabel } from '../check-set-text.js';
import { useSyncState, useUserLookup } from '../sync-hooks.js';
import { PendingListText } from './PendingListText.js';

const EVENT_TEXTS = {
  started: 'started the check set',
  sent: 'sent it on',
  returned: 'returned it',
  completed: 'completed it',
};

function HistoryRow({ actorId, action, note, at }) {
  const actor = useUserLookup()(actorId);
  return (
    <View accessible style={styles.row}>
      <Avatar initials={actor.initials} color={actor.inkColor} />
      <View style={styles.text}>
        <View style={styles.summary}>
          <Text style={styles.text}>
            <Text variant="bodyStrong">{getUserLabel(actor)}</Text>{' '}
            {EVENT_TEXTS[action]}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatEventTime(at)}
          </Text>
        </View>
        {note ? (
          <Text selectable color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function RouteHistory({ checkSet }) {
  const routeEvents =
    useSyncState(state => state.routeEvents[checkSet.id]) ?? [];
  return (
    <Section title="History">
      {routeEvents.length < checkSet.revisionNumber && (
        <PendingListText listName="latest history" />
      )}
      {routeEvents.map(routeEvent => (
        <HistoryRow key={routeEvent.id} {...routeEvent} />
      ))}
      <HistoryRow
        actorId={checkSet.ownerId}
        action="started"
        at={checkSet.createdAt}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  text: { flex: 1, justifyContent: 'center' },
  summary: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.md },
});
