import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../ui/theme.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { useWorkspace } from '../ui/workspace-context.js';

/** Shows an icon while `documentId` is undefined, as for a set that is not downloaded. */
export function DocumentThumbnail({ documentId, widthPx }) {
  const { library } = useWorkspace();
  const loadPath = useCallback(
    async () => (documentId ? library.getThumbnailPath(documentId) : null),
    [library, documentId],
  );
  return (
    <Thumbnail
      loadPath={loadPath}
      style={[styles.thumbnail, { width: widthPx }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 1.55,
    borderColor: colors.border,
    borderRadius: radii.badge,
    borderWidth: 1,
    boxShadow: 'none',
    overflow: 'hidden',
  },
});
