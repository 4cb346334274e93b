import { FlatList, StyleSheet } from 'react-native';
import { LoadState, ShowMore } from './LoadState';
import { Row } from './Row';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/** A scrolling list of `list.rows`, each drawn from `rowOf(row)` or by `renderItem`, with its states. */
export function RowList({ list, rowOf, header, empty, ...rest }) {
  return (
    <FlatList
      data={list.rows}
      renderItem={({ item, index }) => <Row first={index === 0} {...rowOf(item)} />}
      keyExtractor={(row) => row.id ?? row.value}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => list.failure || list.more?.()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <LoadState {...list} />
        </>
      }
      ListEmptyComponent={list.loading || list.failure ? null : empty}
      ListFooterComponent={<ShowMore {...list} />}
      {...rest}
    />
  );
}
