import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useStableList } from '../../hooks/useStableList';
import { useTexts } from '../../hooks/useTexts';
import { useTheme } from '../../hooks/useTheme';
import { AppIcon } from '../common/AppIcon';
import { AppText, textSizeOf } from '../common/AppText';
import { EmptyMessage } from '../common/EmptyMessage';
import { lazyAfterPaint } from '../common/lazyComponent';
import { LetterRow } from './LetterRow';
import { cellHeightOf, NameTile } from './NameTile';

const LETTERS_IN_TILE = 9.5;

const styles = StyleSheet.create({
  grid: { flex: 1 },
  shortList: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    paddingTop: GAP.tiny,
  },
  unseen: { opacity: 0 },
});

function ShortList({ visits, drawTile }) {
  return <View style={styles.shortList}>{visits.map((visit) => drawTile(visit, visit.id))}</View>;
}

/** The top of a long list. The title, the letters and the hint take the room of about two rows. */
function FirstRows({ visits, columns, cellHeight, drawTile }) {
  const rows = Math.floor(useTheme().height / cellHeight) - 2;
  return <ShortList visits={visits.slice(0, Math.max(rows, 1) * columns)} drawTile={drawTile} />;
}

const LongList = lazyAfterPaint(() => import('./ScrollingNames'), 'ScrollingNames', FirstRows);

export const preloadLongList = LongList.preload;

/** The tiles. If they overflow a box of `height`, letters stand above them and a hint below. */
export function NameGrid({ visits, height, onPick }) {
  const t = useTexts();
  const theme = useTheme();
  const list = useRef(null);
  const { shown, moves, settling, touchProps, onScroll } = useStableList(visits);

  const [isAtEnd, setAtEnd] = useState(false);

  const cellHeight = cellHeightOf(theme);
  const columns = Math.max(
    1,
    Math.floor(theme.width / (LETTERS_IN_TILE * textSizeOf('subheading', theme))),
  );
  const overflows = Math.ceil(shown.length / columns) * cellHeight > height;
  const Names = overflows ? LongList : ShortList;

  const jumpTo = useCallback(
    (place) =>
      list.current?.scrollToOffset({
        offset: Math.floor(place / columns) * cellHeight,
        animated: false,
      }),
    [columns, cellHeight],
  );
  const drawTile = useCallback(
    (visit, key) => (
      <NameTile key={key} visit={visit} columns={columns} disabled={settling} onPress={onPick} />
    ),
    [columns, settling, onPick],
  );

  const followScroll = useCallback(
    ({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) => {
      onScroll();
      setAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < cellHeight / 2);
    },
    [onScroll, cellHeight],
  );

  if (shown.length === 0)
    return <EmptyMessage icon="people-outline" as="subheading" text={t('roster.empty')} />;
  return (
    <View style={styles.grid} {...touchProps}>
      {overflows && <LetterRow visits={shown} onJump={jumpTo} />}
      <Names
        listRef={list}
        visits={shown}
        columns={columns}
        cellHeight={cellHeight}
        moves={moves}
        drawTile={drawTile}
        onScroll={followScroll}
      />
      {overflows && (
        <View style={[styles.more, isAtEnd && styles.unseen]}>
          <AppIcon
            name="chevron-down"
            size={textSizeOf('label', theme)}
            color={theme.palette.brand}
          />
          <AppText as="label" color={theme.palette.brand}>
            {t('roster.more')}
          </AppText>
        </View>
      )}
    </View>
  );
}
