import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CheckSetBadge } from '../check-sets/CheckSetBadge.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { formatCount } from '../ui/format-count.js';
import { formatRelativeTime } from '../ui/format-time.js';
import { IconButton } from '../ui/IconButton.js';
import { Menu, useMenu } from '../ui/Menu.js';
import { Text } from '../ui/Text.js';
import { colors, spacing, TOUCH_TARGET_PX } from '../ui/theme.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { Touchable } from '../ui/Touchable.js';
import { useWorkspace } from '../ui/workspace-context.js';

const PREVIEW_HEIGHT_PX = 188;
const TILE_PADDING_PX = 14;
const SCALE_BADGES = {
  uncalibrated: { label: 'Uncalibrated', tone: 'warning' },
  note: { label: 'From note', tone: 'success' },
  calibrated: { label: 'Calibrated', tone: 'success' },
  'not-to-scale': { label: 'Not to scale', tone: 'neutral' },
};

/** `onOpenDialog` receives `{ type: 'rename' | 'export' | 'delete', record }`. */
export const DocumentTile = memo(function DocumentTile({
  record,
  width,
  currentTime,
  onOpenDialog,
}) {
  const { library } = useWorkspace();
  const navigation = useNavigation();
  const menu = useMenu();
  const { id: documentId, checkSetId, title } = record;
  const hasFailedSave = useStore(library.store, state =>
    state.failedSaveIds.includes(documentId),
  );
  const loadThumbnailPath = useCallback(
    () => library.getThumbnailPath(documentId),
    [library, documentId],
  );

  function openDocument() {
    if (checkSetId) {
      navigation.navigate('Review', { checkSetId });
    } else {
      navigation.navigate('Editor', { documentId });
    }
  }

  const menuItems = [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => onOpenDialog({ type: 'rename', record }),
    },
    {
      label: 'Export',
      icon: Share,
      onPress: () => onOpenDialog({ type: 'export', record }),
    },
    checkSetId
      ? {
          label: 'Show check set',
          icon: Send,
          onPress: () => navigation.navigate('CheckSets', { checkSetId }),
        }
      : {
          label: 'New check set',
          icon: Send,
          onPress: () => navigation.navigate('NewCheckSet', { documentId }),
        },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => onOpenDialog({ type: 'delete', record }),
    },
  ];

  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={`Open ${title}`}
        style={styles.tile}
        onPress={openDocument}
        onLongPress={menu.open}
      >
        <View style={styles.preview}>
          <Thumbnail loadPath={loadThumbnailPath} style={styles.thumbnail} />
        </View>
        <View style={styles.details}>
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {formatCount(record.sheetCount, 'sheet')} ·{' '}
              {formatRelativeTime(record.modifiedAt, currentTime)}
            </Text>
          </View>
          <View style={styles.badges}>
            <Badge {...SCALE_BADGES[record.scaleStatus]} />
            {checkSetId ? <CheckSetBadge checkSetId={checkSetId} /> : null}
            {hasFailedSave && (
              <Badge tone="danger" label="Save failed, previous version kept" />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        ref={menu.anchorRef}
        icon={Ellipsis}
        label={`More for ${title}`}
        color="textMuted"
        style={styles.menuButton}
        onPress={menu.open}
      />
      <Menu anchor={menu.anchor} items={menuItems} onClose={menu.close} />
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  preview: {
    backgroundColor: colors.canvas,
    height: PREVIEW_HEIGHT_PX,
    padding: TILE_PADDING_PX,
  },
  thumbnail: { flex: 1 },
  details: {
    flexGrow: 1,
    gap: 10,
    justifyContent: 'space-between',
    padding: TILE_PADDING_PX,
  },
  text: { paddingRight: TOUCH_TARGET_PX - spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  menuButton: {
    position: 'absolute',
    right: spacing.xs,
    top: PREVIEW_HEIGHT_PX + 10,
  },
});
