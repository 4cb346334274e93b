import { StyleSheet, View } from 'react-native';
import { ACCENTS, CORNER, GAP, MIN_TOUCH_SIZE, palettesOf } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { chosenState } from '../common/Button';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  swatch: {
    width: MIN_TOUCH_SIZE + GAP.small,
    height: MIN_TOUCH_SIZE + GAP.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 4,
  },
});

/** A swatch for each accent, in its two tones. */
export function AccentButtons({ value, onChange }) {
  const t = useOperatorTexts();
  return (
    <View role="group" aria-label={t('look.accent')} style={styles.line}>
      {ACCENTS.map((accent) => {
        const { light, filled } = palettesOf(accent);
        return (
          <AppPressable
            key={accent}
            aria-label={t(`look.accents.${accent}`)}
            {...chosenState(accent === value)}
            onPress={() => onChange(accent)}
            style={[styles.swatch, { backgroundColor: light.fill, borderColor: filled.fill }]}
          >
            {accent === value && <AppIcon name="checkmark" size={30} color={light.onFill} />}
          </AppPressable>
        );
      })}
    </View>
  );
}
