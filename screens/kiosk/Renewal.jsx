import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/Panel';
import { Spinner } from '../../components/common/Spinner';
import { Words } from '../../components/common/Words';
import { Headline } from '../../components/frame/Headline';
import { Stage } from '../../components/frame/Stage';
import { QrPanel } from '../../components/renewal/QrPanel';
import { useRenewal } from '../../hooks/kiosk/useRenewal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';

const useStyles = stylesFromLook(({ fit, landscape }) => ({
  body: { flexDirection: landscape ? 'row' : 'column-reverse', gap: fit(landscape ? 48 : 24) },
  details: { gap: fit(20), justifyContent: 'center', ...(landscape && { flex: 1 }) },
  offer: { padding: fit(28), gap: fit(4) },
  cancel: { alignSelf: 'center' },
}));

export function Renewal({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { palette } = useLook();
  const { offer, checkoutUrl, notice, needsNewCode } = useRenewal(flow);
  const title = t('renewal.title', { name: flow.member.firstName });
  const callout = notice && <Callout as="cue" text={notice} />;
  useAnnouncement(title);
  return (
    <Stage>
      <View role="alert">
        <Headline as="display">{title}</Headline>
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          {offer && (
            <Panel style={styles.offer}>
              <Words as="lead">{offer.name}</Words>
              <Words as="aside" soft>
                {offer.terms}
              </Words>
              <Words as="display" color={palette.brand}>
                {offer.price}
              </Words>
            </Panel>
          )}
          {checkoutUrl && (callout || <Words as="aside">{t('renewal.scan')}</Words>)}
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
    </Stage>
  );
}
