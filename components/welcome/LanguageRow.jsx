import { View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { KIOSK_TEXTS } from '../../locales/kiosk';
import { LANGUAGES } from '../../locales/translators';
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
        const t = KIOSK_TEXTS[language];
        return (
          <Button
            key={language}
            pill
            lang={language}
            label={t('languageName')}
            variant="plain"
            chosen={t === current}
            onPress={() => onChoose(language)}
          />
        );
      })}
    </View>
  );
}
