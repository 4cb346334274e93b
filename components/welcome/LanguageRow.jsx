import { View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { LANGUAGES, TRANSLATORS } from '../../locales/catalogue';
import { Button } from '../common/Button';

const useStyles = themedStyles(({ scale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: scale(14) },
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
