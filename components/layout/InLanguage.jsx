import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { LocaleContext } from '../../hooks/useTexts';
import { localeOf } from '../../locales/translators';
import { selectClub } from '../../redux/slices/club';

/** A view whose texts are in `language`, with dates and prices as the club's country writes them in it. */
export function InLanguage({ language, ...view }) {
  const region = useSelector((state) => selectClub(state)?.region);
  return (
    <LocaleContext value={localeOf(language, region)}>
      <View lang={language} accessibilityLanguage={language} {...view} />
    </LocaleContext>
  );
}
