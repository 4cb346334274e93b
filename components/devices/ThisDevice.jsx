import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { LanguageSwitch } from '../operator/LanguageButtons';
import { Section } from '../operator/Section';
import { SignOutButton } from './SignOutButton';

/** The part of Settings that is about this device and not the club. */
export function ThisDevice({ guarded }) {
  const t = useOperatorTexts();
  return (
    <Section title={t('devices.own')}>
      <LanguageSwitch showsLabel />
      <SignOutButton guarded={guarded} />
    </Section>
  );
}
