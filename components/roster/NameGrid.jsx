import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useStableList } from '../../hooks/useStableList';
import { useTexts } from '../../hooks/useTexts';
import { useTheme } from '../../hooks/useTheme';
import { AppIcon } from '../common/AppIcon';
import { AppText, textSizeOf } from '../common/AppText';
import { EmptyMessage } from '../common/EmptyMessage';
import { LetterRow } from './LetterRow';
import { cellHeightOf, NameTile } from './NameTile';

const LETTERS_IN_TILE = 9.5;
const STAY_PUT = { disabled: true };
/** FlashList would draw two rows, measure them, and repeat. Tiles have one height, so once will do. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

const styles = StyleSheet.create({
  grid: { flex: 1 },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    paddingTop: GAP.tiny,
  },
  unseen: { opacity: 0 },
});

const idOf = ({ id }) => id;

/** The tiles. If they overflow a box of `height`, letters stand above them and a hint below. */
export function NameGrid({ visits, height, onPick }) {
  const t = useTexts();
  const theme = useTheme();
  const list = useRef(null);
  const { shown, settling, touchProps, onScroll } = useStableList(visits);

  const [isAtEnd, setAtEnd] = useState(false);

  const cellHeight = cellHeightOf(theme);
  const columns = Math.max(
    1,
    Math.floor(theme.width / (LETTERS_IN_TILE * textSizeOf('subheading', theme))),
  );
  const overflows = Math.ceil(shown.length / columns) * cellHeight > height;

  const jumpTo = useCallback(
    (place) =>
      list.current.scrollToOffset({
        offset: Math.floor(place / columns) * cellHeight,
        animated: false,
      }),
    [columns, cellHeight],
  );
  const drawTile = useCallback(
    ({ item }) => <NameTile visit={item} columns={columns} disabled={settling} onPress={onPick} />,
    [columns, settling, onPick],
  );

  function followScroll({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) {
    onScroll();
    setAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < cellHeight / 2);
  }

  if (shown.length === 0)
    return <EmptyMessage icon="people-outline" as="subheading" text={t('roster.empty')} />;
  return (
    <View style={styles.grid} {...touchProps}>
      {overflows && <LetterRow visits={shown} onJump={jumpTo} />}
      <FlashList
        ref={list}
        data={shown}
        numColumns={columns}
        keyExtractor={idOf}
        renderItem={drawTile}
        drawDistance={cellHeight}
        maintainVisibleContentPosition={STAY_PUT}
        overrideProps={SCREENFUL_AT_ONCE}
        scrollEnabled={overflows}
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
