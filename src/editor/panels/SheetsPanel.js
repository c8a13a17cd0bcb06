import { memo, useCallback, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable.js';
import { formatCount } from '../../ui/format-count.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { CountBadge } from '../../ui/status/CountBadge.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import {
  useDocumentState,
  useEditor,
  useEditorState,
} from '../editor-context.js';
import { Panel } from './Panel.js';
import { summarizeEffectiveScale } from './scale/scale-text.js';

const ROW_HEIGHT_PX = 164;
const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH_PX = 180;

const getRowLayout = (_, index) => ({
  index,
  length: ROW_HEIGHT_PX,
  offset: index * ROW_HEIGHT_PX,
});

function countMarkupsByPage(markups, pageCount) {
  const counts = new Array(pageCount).fill(0);
  for (const markup of Object.values(markups)) {
    counts[markup.pageIndex] += 1;
  }
  return counts;
}

/** The thumbnail navigator. Only tiles near the viewport are mounted, so only those are rendered to images. */
export function SheetsPanel() {
  const editor = useEditor();
  const { width, isPanelDocked } = useLayout();
  const currentPageIndex = useEditorState(state => state.pageIndex);
  const markups = useDocumentState(state => state.markups);
  const markupCounts = useMemo(
    () => countMarkupsByPage(markups, editor.session.pageCount),
    [markups, editor],
  );
  const columnCount = isPanelDocked
    ? MIN_COLUMN_COUNT
    : Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_TILE_WIDTH_PX));
  const listRef = useRef(null);

  // `initialScrollIndex` would leave the rows above it blank in a list that is too short to scroll.
  function scrollToCurrentSheet() {
    const rowIndex = Math.floor(currentPageIndex / columnCount);
    // The list may not know its height yet, so the row is not centred with `viewPosition`.
    listRef.current.scrollToOffset({
      offset: Math.max(rowIndex * ROW_HEIGHT_PX - ROW_HEIGHT_PX / 2, 0),
      animated: false,
    });
  }

  return (
    <Panel title="Sheets" hasOwnList>
      <FlatList
        key={columnCount}
        ref={listRef}
        data={markupCounts}
        numColumns={columnCount}
        getItemLayout={getRowLayout}
        onContentSizeChange={scrollToCurrentSheet}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={(_, pageIndex) => String(pageIndex)}
        style={styles.list}
        renderItem={({ item: markupCount, index: pageIndex }) => (
          <SheetTile
            pageIndex={pageIndex}
            markupCount={markupCount}
            columnCount={columnCount}
            isCurrent={pageIndex === currentPageIndex}
          />
        )}
      />
    </Panel>
  );
}

const SheetTile = memo(function SheetTile({
  pageIndex,
  markupCount,
  columnCount,
  isCurrent,
}) {
  const editor = useEditor();
  const sheetScale = useDocumentState(state => state.sheetScales[pageIndex]);
  const loadPath = useCallback(
    ({ signal }) => editor.session.getThumbnailPath(pageIndex, { signal }),
    [editor, pageIndex],
  );
  const title = `Sheet ${pageIndex + 1}`;
  const scaleText = summarizeEffectiveScale(sheetScale).title;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        aria-label={`${title}, ${scaleText}, ${formatCount(markupCount, 'mark')}`}
        aria-selected={isCurrent}
        style={[styles.tile, isCurrent && styles.currentTile]}
        onPress={() => editor.goToPage(pageIndex)}
      >
        <Thumbnail loadPath={loadPath} style={styles.thumbnail} />
        <Text
          variant="secondaryStrong"
          color={isCurrent ? 'accent' : 'text'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {scaleText}
        </Text>
        <CountBadge count={markupCount} style={styles.markupCount} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.xs },
  cell: { height: ROW_HEIGHT_PX, padding: spacing.xs },
  tile: {
    backgroundColor: colors.background,
    borderColor: colors.background,
    borderRadius: radii.card,
    borderWidth: 2,
    flex: 1,
    padding: spacing.sm,
  },
  currentTile: {
    backgroundColor: colors.accentSoft,
    borderColor: colors.accent,
  },
  thumbnail: { flex: 1, marginBottom: spacing.sm },
  markupCount: { position: 'absolute', right: 2, top: 2 },
});
