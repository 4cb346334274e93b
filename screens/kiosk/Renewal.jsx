import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/Panel';
import { Spinner } from '../../components/common/Spinner';
import { Headline } from '../../components/layout/Headline';
import { KioskLayout } from '../../components/layout/KioskLayout';
import { QrPanel } from '../../components/renewal/QrPanel';
import { useRenewal } from '../../hooks/kiosk/useRenewal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape }) => ({
  body: { flexDirection: landscape ? 'row' : 'column-reverse', gap: scale(landscape ? 48 : 24) },
  details: { gap: scale(20), justifyContent: 'center', ...(landscape && { flex: 1 }) },
  offer: { padding: scale(28), gap: scale(4) },
  cancel: { alignSelf: 'center' },
}));

export function Renewal({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { palette } = useTheme();
  const { offer, checkoutUrl, notice, needsNewCode } = useRenewal(flow);
  const title = t('renewal.title', { name: flow.member.firstName });
  const callout = notice && <Callout as="label" text={notice} />;
  useAnnouncement(title);
  return (
    <KioskLayout>
      <View role="alert">
        <Headline as="display">{title}</Headline>
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          {offer && (
            <Panel style={styles.offer}>
              <AppText as="subheading">{offer.name}</AppText>
              <AppText as="detail" soft>
                {offer.terms}
              </AppText>
              <AppText as="display" color={palette.brand}>
                {offer.price}
              </AppText>
            </Panel>
          )}
          {checkoutUrl && (callout || <AppText as="detail">{t('renewal.scan')}</AppText>)}
        </View>
        <QrPanel url={checkoutUrl}>
          {callout || <Spinner />}
          {needsNewCode && (
            <Button
              pill
              icon="refresh"
              label={t('renewal.newCode')}
              busy={flow.busy}
              onPress={flow.submit}
            />
          )}
        </QrPanel>
      </View>
      <Button
        pill
        variant="plain"
        label={t('renewal.cancel')}
        onPress={flow.goHome}
        style={styles.cancel}
      />
    </KioskLayout>
  );
}
