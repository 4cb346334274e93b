import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';

const STAY_PUT = { disabled: true };
/** FlashList would draw two rows, measure them, and repeat. Tiles have one height, so once will do. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

const idOf = ({ id }) => id;

/** The tiles of a list that is longer than the screen. Only those in view are drawn. */
export function ScrollingNames({ listRef, visits, columns, cellHeight, drawTile, onScroll }) {
  const renderItem = useCallback(({ item }) => drawTile(item), [drawTile]);
  return (
    <FlashList
      ref={listRef}
      data={visits}
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={renderItem}
      drawDistance={cellHeight}
      maintainVisibleContentPosition={STAY_PUT}
      overrideProps={SCREENFUL_AT_ONCE}
      onScroll={onScroll}
    />
  );
}
