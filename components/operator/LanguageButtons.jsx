import { useDispatch } from 'react-redux';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { languageName } from '../../locales/kiosk';
import { LANGUAGES } from '../../locales/translators';
import { languageChosen } from '../../redux/slices/preferences';
import { ChoiceButtons } from './ChoiceButtons';

/** A button for each language. With `noneLabel` there is one for null too. */
export const LanguageButtons = ({ noneLabel, ...choice }) => (
  <ChoiceButtons
    values={noneLabel ? [null, ...LANGUAGES] : LANGUAGES}
    nameOf={(language) => (language ? languageName(language) : noneLabel)}
    {...choice}
  />
);

/** Sets the language of the operator's screens on this device. */
export function LanguageSwitch(props) {
  const t = useOperatorTexts();
  const dispatch = useDispatch();
  return (
    <LanguageButtons
      label={t('ownLanguage')}
      value={t.language}
      onChange={(language) => dispatch(languageChosen(language))}
      {...props}
    />
  );
}
