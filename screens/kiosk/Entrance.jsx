import { View } from 'react-native';
import { Monogram } from '../../components/common/Monogram';
import { Words } from '../../components/common/Words';
import { Headline } from '../../components/frame/Headline';
import { Stage } from '../../components/frame/Stage';
import { Door } from '../../components/welcome/Door';
import { LanguageRow } from '../../components/welcome/LanguageRow';
import { ScreenSaver } from '../../components/welcome/ScreenSaver';
import { SecretHold } from '../../components/welcome/SecretHold';
import { CORNER } from '../../constants/tokens';
import { useEntrance } from '../../hooks/kiosk/useEntrance';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';

const useStyles = stylesFromLook(({ fit, landscape }) => ({
  masthead: { gap: fit(8) },
  mark: { alignSelf: 'center', borderRadius: fit(CORNER.panel), marginBottom: fit(8) },
  doors: {
    flexGrow: 1,
    maxHeight: fit(landscape ? 360 : 720),
    flexDirection: landscape ? 'row' : 'column',
    gap: fit(28),
  },
}));

/** The welcome screen, where the kiosk waits. */
export function Entrance({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { fit } = useLook();
  const { clubName, clock, resting, minute } = useEntrance();
  return (
    <ScreenSaver resting={resting} minute={minute}>
      <Stage>
        <View style={styles.masthead}>
          <Monogram icon="leaf" size={fit(88)} style={styles.mark} />
          <SecretHold onHeld={() => flow.open('pin')}>
            <Headline>{clubName}</Headline>
          </SecretHold>
          <Words as="aside" soft centred>
            {clock}
          </Words>
        </View>
        <View style={styles.doors}>
          <Door
            main
            icon="log-in-outline"
            label={t('welcome.signIn')}
            onPress={() => flow.open('pad')}
          />
          <Door
            icon="log-out-outline"
            label={t('welcome.signOut')}
            onPress={() => flow.open('roster')}
          />
        </View>
        <LanguageRow onChoose={flow.chooseLanguage} />
      </Stage>
    </ScreenSaver>
  );
}
