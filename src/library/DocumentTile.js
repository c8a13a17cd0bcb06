import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CheckSetBadge } from '../check-sets/CheckSetBadge.js';
import { SAVE_FAILED_TEXT, SCALE_STATUS_TEXTS } from '../editor/status-text.js';
import { IconButton } from '../ui/controls/IconButton.js';
import { Touchable } from '../ui/controls/Touchable.js';
import { formatCount } from '../ui/format-count.js';
import { formatRelativeTime } from '../ui/format-time.js';
import { Card } from '../ui/layout/Card.js';
import { useMenu } from '../ui/overlays/use-menu.js';
import { Badge } from '../ui/status/Badge.js';
import { Text } from '../ui/Text.js';
import { colors, spacing, TOUCH_TARGET_PX } from '../ui/theme.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { DocumentMenu } from './DocumentMenu.js';

const PREVIEW_HEIGHT_PX = 188;
const TILE_PADDING_PX = 14;
const SCALE_STATUS_TONES = {
  uncalibrated: 'warning',
  note: 'success',
  calibrated: 'success',
  'not-to-scale': 'neutral',
};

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
    options => library.getThumbnailPath(documentId, options),
    [library, documentId],
  );

  function openDocument() {
    if (checkSetId) {
      navigation.navigate('Review', { checkSetId });
    } else {
      navigation.navigate('Editor', { documentId });
    }
  }

  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={`Open ${title}`}
        style={styles.tile}
        onPress={openDocument}
        onLongPress={menu.openMenu}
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
            <Badge
              label={SCALE_STATUS_TEXTS[record.scaleStatus]}
              tone={SCALE_STATUS_TONES[record.scaleStatus]}
            />
            {checkSetId ? <CheckSetBadge checkSetId={checkSetId} /> : null}
            {hasFailedSave && <Badge tone="danger" label={SAVE_FAILED_TEXT} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        ref={menu.anchorRef}
        icon={Ellipsis}
        label={`More for ${title}`}
        color="textMuted"
        style={styles.menuButton}
        onPress={menu.openMenu}
      />
      <DocumentMenu
        record={record}
        anchor={menu.anchor}
        onOpenDialog={onOpenDialog}
        onClose={menu.closeMenu}
      />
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
