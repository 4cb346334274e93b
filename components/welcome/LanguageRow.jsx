import { View } from 'react-native';
import { stylesFromLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';
import { LANGUAGES, TRANSLATORS } from '../../locales/catalogue';
import { Button } from '../common/Button';

const useStyles = stylesFromLook(({ fit }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: fit(14) },
}));

/** Each language under its own name. */
export function LanguageRow({ onChoose }) {
  const current = useTexts();
  return (
    <View style={useStyles().row}>
      {LANGUAGES.map((language) => {
        const t = TRANSLATORS[language];
        return (
          <Button
            key={language}
            pill
            lang={language}
            label={t('languageName')}
            variant={t === current ? 'chosen' : 'plain'}
            aria-pressed={t === current}
            accessibilityState={{ selected: t === current }}
            onPress={() => onChoose(language)}
          />
        );
      })}
    </View>
  );
}
