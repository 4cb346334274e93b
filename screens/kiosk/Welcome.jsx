import { View } from 'react-native';
import { AppAvatar } from '../../components/common/AppAvatar';
import { AppText } from '../../components/common/AppText';
import { Headline } from '../../components/layout/Headline';
import { KioskLayout } from '../../components/layout/KioskLayout';
import { HiddenLongPress } from '../../components/welcome/HiddenLongPress';
import { LanguageRow } from '../../components/welcome/LanguageRow';
import { ScreenSaver } from '../../components/welcome/ScreenSaver';
import { WelcomeButton } from '../../components/welcome/WelcomeButton';
import { CORNER } from '../../constants/tokens';
import { useWelcome } from '../../hooks/kiosk/useWelcome';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape }) => ({
  header: { gap: scale(8) },
  logo: { alignSelf: 'center', borderRadius: scale(CORNER.panel), marginBottom: scale(8) },
  buttons: {
    flexGrow: 1,
    maxHeight: scale(landscape ? 360 : 720),
    flexDirection: landscape ? 'row' : 'column',
    gap: scale(28),
  },
}));

/** The welcome screen, where the kiosk waits. */
export function Welcome({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { scale } = useTheme();
  const { clubName, clock, resting, minute } = useWelcome();
  return (
    <ScreenSaver resting={resting} minute={minute}>
      <KioskLayout>
        <View style={styles.header}>
          <AppAvatar icon="leaf" size={scale(88)} style={styles.logo} />
          <HiddenLongPress onLongPress={() => flow.open('pin')}>
            <Headline>{clubName}</Headline>
          </HiddenLongPress>
          <AppText as="detail" soft centred>
            {clock}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <WelcomeButton
            main
            icon="log-in-outline"
            label={t('welcome.signIn')}
            onPress={() => flow.open('pad')}
          />
          <WelcomeButton
            icon="log-out-outline"
            label={t('welcome.signOut')}
            onPress={() => flow.open('roster')}
          />
        </View>
        <LanguageRow onChoose={flow.chooseLanguage} />
      </KioskLayout>
    </ScreenSaver>
  );
}
