import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { QrCode } from '../../components/common/QrCode';
import { Checkbox } from '../../components/operator/Checkbox';
import { ChoiceButtons } from '../../components/operator/ChoiceButtons';
import { LoadState } from '../../components/operator/LoadState';
import { Page } from '../../components/operator/Page';
import { Section } from '../../components/operator/Section';
import { LIMITS } from '../../domain/limits.js';
import { appPairingUrl, readPairingUrl } from '../../domain/pairing.js';
import { isThisComputerOnly } from '../../domain/serverUrl.js';
import { useInvite } from '../../hooks/operator/useInvite';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { showDone } from '../../services/toasts';
import { deviceName } from '../../utils/deviceText';

const QR_SIDE = 260;

/** Shows a code that pairs one more device. */
export function AddDevice({ navigation }) {
  const t = useOperatorTexts();
  const [kiosk, setKiosk] = useState(true);
  const [forApp, setForApp] = useState(false);
  const { invite, hasExpired, ...state } = useInvite({
    kiosk,
    onPaired(device) {
      showDone(t('invite.paired', { name: deviceName(t, device) }));
      navigation.goBack();
    },
  });
  const link = invite && readPairingUrl(invite.url);
  return (
    <Page title={t('devices.add')} onBack={navigation.goBack}>
      <ChoiceButtons
        label={t('invite.kind')}
        values={[true, false]}
        value={kiosk}
        nameOf={(isKiosk) => t(isKiosk ? 'invite.doorTablet' : 'invite.staffPhone')}
        onChange={setKiosk}
      />
      {link && isThisComputerOnly(link.address) && (
        <Callout as="plain" text={t('invite.unreachable')} />
      )}
      <Section>
        <AppText centred>{t(kiosk ? 'invite.scanAsKiosk' : 'invite.scanAsPhone')}</AppText>
        <LoadState {...state} />
        {hasExpired && (
          <EmptyMessage icon="time-outline" text={t('invite.expired')}>
            <Button icon="refresh" label={t('invite.newCode')} onPress={state.retry} />
          </EmptyMessage>
        )}
        {link && (
          <>
            <QrCode url={forApp ? appPairingUrl(link) : invite.url} side={QR_SIDE} />
            <AppText as="title" centred selectable>
              {invite.code}
            </AppText>
            <AppText as="note" soft centred selectable>
              {t('invite.orType', { ...link, minutes: LIMITS.pairingMinutes })}
            </AppText>
            <Checkbox label={t('invite.forApp')} checked={forApp} onChange={setForApp} />
          </>
        )}
      </Section>
    </Page>
  );
}
