import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const STAY_PUT = { disabled: true };
/** FlashList would draw two rows, measure them, and repeat. Rows have one height, so once will do. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };
/** In a browser, following the scroll on every frame would take time that new rows need. */
const SCROLL_EVENT_MS = Platform.select({ web: 30 });

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

const rowsOf = (visits, columns) =>
  Array.from({ length: Math.ceil(visits.length / columns) }, (_, row) =>
    visits.slice(row * columns, (row + 1) * columns),
  );

/**
 * The tiles of a list that is longer than the screen. Only those in view are drawn. FlashList measures
 * each of its items whenever one comes into view, so an item is a whole row.
 */
export const ScrollingNames = memo(function ScrollingNames({
  listRef,
  visits,
  columns,
  cellHeight,
  moves,
  drawTile,
  onScroll,
}) {
  const rows = useMemo(() => rowsOf(visits, columns), [visits, columns]);
  // A row's tiles are reused for other names. When names move they are not, or the focus would pass to somebody else.
  const drawRow = useCallback(
    ({ item }) => (
      <View key={moves} style={styles.row}>
        {item.map(drawTile)}
      </View>
    ),
    [drawTile, moves],
  );
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={drawRow}
      drawDistance={cellHeight}
      maintainVisibleContentPosition={STAY_PUT}
      overrideProps={SCREENFUL_AT_ONCE}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_MS}
    />
  );
});
