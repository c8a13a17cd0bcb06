import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { splitIntoRows } from '../ui/layout/split-into-rows.js';
import { useLayout } from '../ui/layout/use-layout.js';
import { useMeasuredWidth } from '../ui/layout/use-measured-width.js';
import { DocumentTile } from './DocumentTile.js';
import { ImportStatus } from './ImportStatus.js';

const MIN_TILE_WIDTH_PX = 240;
const TILE_GAP_PX = 20;
const CLOCK_INTERVAL_MS = 60_000;

function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}

export function DocumentGrid({ records, emptyState, onOpenDialog }) {
  const currentTime = useCurrentTime();
  const { pagePadding } = useLayout();
  const [widthPx, handleLayout] = useMeasuredWidth();
  const widthWithGap = widthPx - 2 * pagePadding + TILE_GAP_PX;
  const columnCount = Math.max(
    1,
    Math.floor(widthWithGap / (MIN_TILE_WIDTH_PX + TILE_GAP_PX)),
  );
  const tileWidth = widthWithGap / columnCount - TILE_GAP_PX;

  const renderRow = ({ item: rowRecords }) => (
    <View style={styles.row}>
      {rowRecords.map(record => (
        <DocumentTile
          key={record.id}
          record={record}
          width={tileWidth}
          currentTime={currentTime}
          onOpenDialog={onOpenDialog}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {widthPx > 0 && (
        <FlatList
          data={splitIntoRows(records, columnCount)}
          renderItem={renderRow}
          initialNumToRender={4}
          maxToRenderPerBatch={3}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: pagePadding },
          ]}
          ListHeaderComponent={ImportStatus}
          ListEmptyComponent={emptyState}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: TILE_GAP_PX, paddingBottom: TILE_GAP_PX },
});
