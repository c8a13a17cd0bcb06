import { useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { selectHandoffOffer } from '../sync/selectors.js';
import { IconButton } from '../ui/controls/IconButton.js';
import { ListRow } from '../ui/layout/ListRow.js';
import { colors, spacing } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { useCheckSet, useSyncState } from './sync-hooks.js';

/** Offers the review that is open on another of the user's devices. */
export function HandoffOffer() {
  const { sync } = useWorkspace();
  const navigation = useNavigation();
  const handoff = useSyncState(selectHandoffOffer);
  const checkSet = useCheckSet(handoff?.checkSetId);
  if (!handoff) {
    return null;
  }
  const { checkSetId, deviceName, view } = handoff;

  function continueReview() {
    sync.dismissHandoff(handoff);
    navigation.navigate('Review', {
      checkSetId,
      initialView: view ?? undefined,
    });
  }

  return (
    <View style={styles.banner}>
      <ListRow
        hasChevron
        icon={TabletSmartphone}
        color="accent"
        title={`Continue from ${deviceName}`}
        subtitle={`${checkSet.title} · Sheet ${(view?.pageIndex ?? 0) + 1}`}
        style={styles.row}
        onPress={continueReview}
      />
      <IconButton
        icon={X}
        label="Dismiss"
        color="textMuted"
        onPress={() => sync.dismissHandoff(handoff)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.accentSoft,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingRight: spacing.sm,
  },
  row: { flex: 1, paddingLeft: spacing.xl },
});
