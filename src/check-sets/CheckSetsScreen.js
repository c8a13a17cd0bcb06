import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { INBOX_GROUPS, listGroupCheckSets } from '../sync/selectors.js';
import { Button } from '../ui/controls/Button.js';
import { useBackHandler } from '../ui/hooks/use-back-handler.js';
import { Card } from '../ui/layout/Card.js';
import { useMeasuredWidth } from '../ui/layout/use-measured-width.js';
import { colors, spacing } from '../ui/theme.js';
import { CheckSetDetail } from './detail/CheckSetDetail.js';
import { InboxPane } from './inbox/InboxPane.js';
import { useSyncState } from './sync-hooks.js';

const MIN_TWO_PANE_WIDTH_PX = 760;

const selectFirstCheckSetId = state =>
  INBOX_GROUPS.flatMap(group => listGroupCheckSets(state, group))[0]?.id;

export function CheckSetsScreen({ navigation, route }) {
  const [widthPx, handleLayout] = useMeasuredWidth();
  const isFocused = useIsFocused();
  const firstCheckSetId = useSyncState(selectFirstCheckSetId);
  const selectedId = route.params?.checkSetId;
  const hasTwoPanes = widthPx >= MIN_TWO_PANE_WIDTH_PX;
  const selectCheckSet = checkSetId => navigation.setParams({ checkSetId });
  const clearSelection = () => selectCheckSet(undefined);

  // The default selection is stored, so that a newly arrived set cannot replace the one under the user's finger.
  useEffect(() => {
    if (hasTwoPanes && !selectedId && firstCheckSetId) {
      navigation.setParams({ checkSetId: firstCheckSetId });
    }
  }, [hasTwoPanes, selectedId, firstCheckSetId, navigation]);

  useBackHandler(
    isFocused && !hasTwoPanes && Boolean(selectedId),
    clearSelection,
  );

  function renderPanes() {
    const inbox = (
      <InboxPane selectedId={selectedId} onSelect={selectCheckSet} />
    );
    if (!selectedId) {
      return inbox;
    }
    const detail = (
      <CheckSetDetail
        key={selectedId}
        checkSetId={selectedId}
        onRemoved={clearSelection}
      />
    );
    return hasTwoPanes ? (
      <>
        <View style={styles.inboxColumn}>{inbox}</View>
        <Card style={styles.detailCard}>{detail}</Card>
      </>
    ) : (
      <View style={styles.detailPage}>
        <Button
          variant="ghost"
          icon={ChevronLeft}
          label="All check sets"
          style={styles.backButton}
          onPress={clearSelection}
        />
        {detail}
      </View>
    );
  }

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      {widthPx > 0 && renderPanes()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  inboxColumn: { maxWidth: 364, width: '40%' },
  detailCard: { flex: 1, marginRight: spacing.xl, marginVertical: spacing.xl },
  detailPage: { backgroundColor: colors.surface, flex: 1 },
  backButton: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingLeft: spacing.md,
  },
});
