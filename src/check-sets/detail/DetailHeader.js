import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { formatCount } from '../../ui/format-count.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Badge } from '../../ui/status/Badge.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { DocumentThumbnail } from '../DocumentThumbnail.js';
import { useSyncState, useUserLookup } from '../sync-hooks.js';
import { TransferProgress } from '../TransferProgress.js';

const MIN_INLINE_BUTTON_WIDTH_PX = 1100;

const STATUS_BADGES = {
  open: { label: 'Not started', tone: 'neutral' },
  inReview: { label: 'In review', tone: 'accent' },
  returned: { label: 'Returned', tone: 'warning' },
  complete: { label: 'Complete', tone: 'success' },
};

export function DetailHeader({ checkSet, documentId }) {
  const navigation = useNavigation();
  const { width, isCompact } = useLayout();
  const owner = useUserLookup()(checkSet.ownerId);
  const downloadProgress = useSyncState(
    state => state.downloadProgress[checkSet.id],
  );
  const isButtonInline = width >= MIN_INLINE_BUTTON_WIDTH_PX;
  const openButton = (
    <Button
      label="Open"
      onPress={() => navigation.navigate('Review', { checkSetId: checkSet.id })}
    />
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <DocumentThumbnail
          documentId={documentId}
          widthPx={isCompact ? 96 : 128}
        />
        <View style={styles.text}>
          <Text role="heading" variant="subtitle">
            {checkSet.title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatCount(checkSet.sheetCount, 'sheet')} · from{' '}
            {owner.isSelf ? 'you' : owner.displayName}
          </Text>
          <Badge style={styles.badge} {...STATUS_BADGES[checkSet.status]} />
        </View>
        {isButtonInline && openButton}
      </View>
      {!isButtonInline && openButton}
      {downloadProgress !== undefined && (
        <TransferProgress label="Downloading" progress={downloadProgress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
