import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../ui/controls/Button.js';
import { formatClockTime, formatEventTime } from '../../ui/format-time.js';
import { ScreenTitle } from '../../ui/layout/ScreenTitle.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { EmptyState } from '../../ui/status/EmptyState.js';
import { Notice } from '../../ui/status/Notice.js';
import { spacing } from '../../ui/theme.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { useSyncState } from '../sync-hooks.js';
import { InboxList } from './InboxList.js';

const CONNECTION_TEXTS = {
  offline: "You're offline.",
  signedOut: 'Sign in to update your check sets.',
  failed: "Couldn't load your check sets.",
  connecting: 'Connecting…',
};

function getConnectionStatus({
  isOnline,
  isSignedIn,
  inboxErrorCode,
  isInboxLive,
}) {
  if (!isOnline) {
    return 'offline';
  }
  if (isSignedIn === false) {
    return 'signedOut';
  }
  if (inboxErrorCode) {
    return 'failed';
  }
  return isInboxLive ? 'live' : 'connecting';
}

const selectInboxSummary = state => ({
  status: getConnectionStatus(state),
  lastUpdatedAt: state.lastUpdatedAt,
  isEmpty: Object.keys(state.checkSets).length + state.actions.length === 0,
});

function formatLastUpdated(time) {
  const clockText = formatClockTime(time);
  const dayText = formatEventTime(time);
  return `Last updated ${clockText}${dayText === clockText ? '' : ` · ${dayText}`}`;
}

function EmptyInbox({ status, createAction, retryAction }) {
  switch (status) {
    case 'connecting':
      return <EmptyState isLoading message="Loading check sets…" />;
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          message={CONNECTION_TEXTS.failed}
          action={retryAction}
        />
      );
    case 'live':
      return (
        <EmptyState
          icon={Inbox}
          title="No check sets yet"
          message="Send a drawing to your reviewers, one after another. Sets sent to you arrive here."
          action={createAction}
        />
      );
    default:
      return (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title="No check sets on this device"
          message={`${CONNECTION_TEXTS[status]} A check set you start now is sent later.`}
          action={createAction}
        />
      );
  }
}

export function InboxPane({ selectedId, onSelect }) {
  const { sync } = useWorkspace();
  const navigation = useNavigation();
  const { pagePadding } = useLayout();
  const { status, lastUpdatedAt, isEmpty } = useSyncState(
    useShallow(selectInboxSummary),
  );
  const createAction = {
    label: 'New check set',
    icon: Plus,
    onPress: () => navigation.navigate('NewCheckSet'),
  };
  const retryAction = { label: 'Retry', onPress: sync.reloadInbox };

  return (
    <View style={styles.pane}>
      <View
        style={[
          styles.header,
          { paddingHorizontal: pagePadding, paddingTop: pagePadding },
        ]}
      >
        <ScreenTitle>Check Sets</ScreenTitle>
        {!isEmpty && <Button {...createAction} />}
        {!isEmpty && status !== 'live' && (
          <Notice
            icon={CloudOff}
            tone={status === 'failed' ? 'danger' : 'neutral'}
            action={status === 'failed' ? retryAction : undefined}
          >
            {CONNECTION_TEXTS[status]}{' '}
            {lastUpdatedAt && formatLastUpdated(lastUpdatedAt)}
          </Notice>
        )}
      </View>
      {isEmpty ? (
        <EmptyInbox
          status={status}
          createAction={createAction}
          retryAction={retryAction}
        />
      ) : (
        <InboxList
          canLoadMore={status === 'live'}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { gap: spacing.lg },
});
