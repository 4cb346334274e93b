import { View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { languageName } from '../../locales/kiosk';
import { LANGUAGES } from '../../locales/translators';
import { Button } from '../common/Button';

const useStyles = themedStyles(({ scale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: scale(14) },
}));

/** Each language under its own name. */
export function LanguageRow({ onChoose }) {
  const current = useTexts().language;
  return (
    <View style={useStyles().row}>
      {LANGUAGES.map((language) => (
        <Button
          key={language}
          pill
          lang={language}
          label={languageName(language)}
          variant="plain"
          chosen={language === current}
          onPress={() => onChoose(language)}
        />
      ))}
    </View>
  );
}
