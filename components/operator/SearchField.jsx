import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { IconButton } from '../common/IconButton';
import { Field } from './Field';

export function SearchField({ value, onChange, ...rest }) {
  const t = useOperatorTexts();
  const clear = (
    <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChange('')} />
  );
  return (
    <Field
      icon="search"
      label={t('search')}
      placeholder={t('search')}
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      onChange={onChange}
      action={value !== '' && clear}
      {...rest}
    />
  );
}
