import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { CORNER, GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { foldText, initialOf } from '../../domain/names.js';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AfterPaint } from '../common/AfterPaint';
import { AppText } from '../common/AppText';
import { KioskPressable } from '../common/KioskPressable';
import { tonedSurface } from '../common/Panel';

/** This many letters are enough to land near any name, in any number of scripts. */
const MOST_LETTERS = 30;
const PITCH = MIN_TOUCH_SIZE + GAP.tiny;

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GAP.tiny,
    paddingBottom: GAP.small,
  },
  letter: {
    ...tonedSurface(theme, 'brand'),
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CORNER.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** Each letter with the place of its first name. The list is sorted, so it looks only at changes. */
function lettersOf(visits) {
  const places = new Map();
  visits.forEach(({ firstName }, place) => {
    if (firstName[0] === visits[place - 1]?.firstName[0]) return;
    const letter = initialOf(foldText(firstName));
    if (!places.has(letter)) places.set(letter, place);
  });
  const step = Math.ceil(places.size / MOST_LETTERS);
  return [...places].filter((_, index) => index % step === 0);
}

export const LetterRow = memo(function LetterRow({ visits, onJump }) {
  const t = useTexts();
  const styles = useStyles();
  const { palette, width } = useTheme();
  const letters = useMemo(() => lettersOf(visits), [visits]);
  const rows = Math.ceil(letters.length / Math.floor((width - 2 * GAP.huge) / PITCH));
  const room = {
    maxWidth: Math.ceil(letters.length / rows) * PITCH,
    minHeight: rows * PITCH - GAP.tiny + GAP.small,
  };
  return (
    <View style={[styles.row, room]}>
      <AfterPaint>
        {letters.map(([letter, place]) => (
          <KioskPressable
            effect="harmless"
            key={letter}
            aria-label={letter}
            accessibilityHint={t('roster.jumpTo', { letter })}
            onPress={() => onJump(place)}
            style={styles.letter}
          >
            <AppText as="label" color={palette.brand}>
              {letter}
            </AppText>
          </KioskPressable>
        ))}
      </AfterPaint>
    </View>
  );
});
