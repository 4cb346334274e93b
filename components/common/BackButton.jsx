import { memo } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { Button } from './Button';

export const BackButton = memo(function BackButton(props) {
  const t = useTexts();
  return <Button pill variant="plain" icon="arrow-back" label={t('back')} {...props} />;
});
