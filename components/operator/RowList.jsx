import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LoadState, ShowMore } from './LoadState';
import { Row } from './Row';

const ROWS_AT_A_TIME = 25;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const isNearEnd = ({ contentOffset, layoutMeasurement, contentSize }) =>
  contentOffset.y + 1.5 * layoutMeasurement.height >= contentSize.height;

/**
 * A scrolling list of `list.rows`, each drawn from `rowOf(row)` or by `renderRow(row, first)`, with its states.
 * It draws more rows as it is scrolled. FlatList waits for idle time to do that, which a browser may never give.
 */
export function RowList({
  list,
  rowOf,
  renderRow = (row, first) => <Row first={first} {...rowOf(row)} />,
  header,
  empty,
  style,
  contentStyle,
}) {
  const [most, setMost] = useState(ROWS_AT_A_TIME);
  const { rows, loading, failure } = list;
  const hasMore = rows.length > most || list.more;
  function showMore() {
    setMost(Math.min(most, rows.length) + ROWS_AT_A_TIME);
    if (rows.length <= most + ROWS_AT_A_TIME) list.more?.();
  }
  return (
    <ScrollView
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => hasMore && !failure && isNearEnd(nativeEvent) && showMore()}
    >
      {header}
      <LoadState {...list} />
      {rows.slice(0, most).map((row, place) => (
        <Fragment key={row.id ?? place}>{renderRow(row, place === 0)}</Fragment>
      ))}
      {rows.length === 0 && !loading && !failure && empty}
      <ShowMore more={hasMore && showMore} fetching={list.fetching} />
    </ScrollView>
  );
}
