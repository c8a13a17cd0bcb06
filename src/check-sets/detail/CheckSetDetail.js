import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasUnsentMarks } from '../../sync/check-set-documents.js';
import { Button } from '../../ui/controls/Button.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Notice } from '../../ui/status/Notice.js';
import { colors, spacing } from '../../ui/theme.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { RouteDialog } from '../RouteDialog.js';
import {
  useCheckSet,
  useCheckSetRecord,
  useQueuedAction,
  useSyncState,
} from '../sync-hooks.js';
import { useRouteActions } from '../use-route-actions.js';
import { ActionNotice } from './ActionNotice.js';
import { DetailHeader } from './DetailHeader.js';
import { MissingCheckSet } from './MissingCheckSet.js';
import { RouteHistory } from './RouteHistory.js';
import { RouteSteps } from './RouteSteps.js';
import { WorkOrderList } from './WorkOrderList.js';

/** `onRemoved` is called when the user discards a set that never reached the server. */
export function CheckSetDetail({ checkSetId, onRemoved }) {
  const checkSet = useCheckSet(checkSetId);
  return checkSet ? (
    <LoadedDetail checkSet={checkSet} onRemoved={onRemoved} />
  ) : (
    <MissingCheckSet checkSetId={checkSetId} />
  );
}

function LoadedDetail({ checkSet, onRemoved }) {
  const { sync, user } = useWorkspace();
  const { isCompact, isWide, pagePadding } = useLayout();
  const action = useQueuedAction(checkSet.id);
  const record = useCheckSetRecord(checkSet.id);
  const isOnServer = useSyncState(state => checkSet.id in state.checkSets);
  const { items, dialogProps } = useRouteActions(checkSet);
  const hasUndeliveredMarkups =
    !action &&
    checkSet.assigneeId !== user.id &&
    record?.comparedRevision === checkSet.revisionNumber &&
    hasUnsentMarks(record);

  useEffect(
    () => (isOnServer ? sync.watchDetail(checkSet.id) : undefined),
    [sync, checkSet.id, isOnServer],
  );

  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.content, { padding: pagePadding }]}
      >
        <DetailHeader checkSet={checkSet} documentId={record?.id} />
        {action && (
          <ActionNotice
            action={action}
            onDiscarded={isOnServer ? undefined : onRemoved}
          />
        )}
        {hasUndeliveredMarkups && (
          <Notice tone="warning">
            The set moved on without some of your marks. They are kept on this
            device
            {checkSet.assigneeId
              ? ', and go with the set if it comes back to you.'
              : '.'}
          </Notice>
        )}
        <RouteSteps checkSet={checkSet} />
        <WorkOrderList
          checkSet={checkSet}
          unsentWorkOrders={action?.newWorkOrders}
        />
        <RouteHistory checkSet={checkSet} />
      </ScrollView>
      {items.length > 0 && (
        <View style={[styles.actions, isCompact && styles.compactActions]}>
          {items.map(item => (
            <Button
              key={item.label}
              variant="secondary"
              style={[styles.action, !isWide && styles.stretched]}
              {...item}
            />
          ))}
        </View>
      )}
      {dialogProps && <RouteDialog {...dialogProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    justifyContent: 'flex-end',
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  compactActions: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  action: { maxWidth: '100%' },
  stretched: { flexGrow: 1 },
});
