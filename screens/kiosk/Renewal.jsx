import { View } from 'react-native';
import { AppText, roleThatFits } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/Panel';
import { Spinner } from '../../components/common/Spinner';
import { Headline } from '../../components/layout/Headline';
import { KioskLayout } from '../../components/layout/KioskLayout';
import { statusPillsHeightOf } from '../../components/layout/StatusPills';
import { QrPanel } from '../../components/renewal/QrPanel';
import { useRenewal } from '../../hooks/kiosk/useRenewal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';

const PRICE_ROLES = ['display', 'key', 'heading', 'subheading', 'label'];

/** What of the screen's width is not the price's: margins, padding and, in landscape, the code. */
const BESIDE_PRICE = { landscape: 736, portrait: 160 };

const useStyles = themedStyles(({ scale, landscape }) => ({
  body: { flexDirection: landscape ? 'row' : 'column-reverse', gap: scale(landscape ? 48 : 24) },
  details: { gap: scale(20), justifyContent: 'center', ...(landscape && { flex: 1 }) },
  offer: { padding: scale(28), gap: scale(4) },
  cancel: { alignSelf: 'center' },
}));

export function Renewal({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const theme = useTheme();
  const { reason, offer, howToPay, checkoutUrl, notice, needsNewCode, staffWereNotTold, busy } =
    useRenewal(flow);
  const title = t('renewal.title', { name: flow.member.firstName });
  const callout = notice && <Callout as="label" text={notice} />;
  const priceWidth =
    theme.width - theme.scale(theme.landscape ? BESIDE_PRICE.landscape : BESIDE_PRICE.portrait);
  useAnnouncement(`${title}. ${reason}`);
  return (
    <KioskLayout style={{ marginBottom: statusPillsHeightOf(theme) }}>
      <View role="alert">
        <Headline as="display">{title}</Headline>
        <AppText as="subheading" soft centred>
          {reason}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          {offer && (
            <Panel style={styles.offer}>
              <AppText as="subheading">{offer.name}</AppText>
              <AppText as="detail" soft>
                {offer.terms}
              </AppText>
              <AppText
                as={roleThatFits(PRICE_ROLES, offer.price.length, priceWidth, theme)}
                color={theme.palette.brand}
              >
                {offer.price}
              </AppText>
            </Panel>
          )}
          {checkoutUrl && (callout || <AppText as="detail">{howToPay}</AppText>)}
        </View>
        <QrPanel url={checkoutUrl}>
          {callout || <Spinner />}
          {needsNewCode && (
            <Button
              pill
              icon="refresh"
              label={t('renewal.newCode')}
              busy={busy}
              onPress={flow.submit}
            />
          )}
          {staffWereNotTold && (
            <Button pill variant="tinted" label={t('leave.offer')} onPress={flow.leaveNumber} />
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
