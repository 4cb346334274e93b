import { View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { Headline } from '../layout/Headline';
import { KioskLayout } from '../layout/KioskLayout';
import { ClubClock } from './ClubClock';
import { ClubLogo } from './ClubLogo';
import { HiddenLongPress } from './HiddenLongPress';
import { LanguageRow } from './LanguageRow';
import { WelcomeButton } from './WelcomeButton';
import { WelcomeNotices } from './WelcomeNotices';

const useStyles = themedStyles(({ scale, landscape }) => ({
  header: { gap: scale(4) },
  buttons: {
    flexGrow: 1,
    maxHeight: scale(landscape ? 360 : 720),
    flexDirection: landscape ? 'row' : 'column',
    gap: scale(28),
  },
}));

/** What welcome draws, on the kiosk and in the owner's preview. */
export function WelcomeView({
  clubName,
  logo,
  notice,
  offline,
  resting,
  onOpen,
  onChooseLanguage,
}) {
  const t = useTexts();
  const styles = useStyles();
  return (
    <KioskLayout>
      <View style={styles.header}>
        <ClubLogo logo={logo} />
        <HiddenLongPress onLongPress={() => onOpen('pin')}>
          <Headline>{clubName ?? t('welcome.unnamedClub')}</Headline>
        </HiddenLongPress>
        {clubName !== undefined && <ClubClock />}
      </View>
      <WelcomeNotices notice={notice} offline={offline} />
      <View style={styles.buttons}>
        <WelcomeButton
          variant={resting ? 'outlined' : 'main'}
          icon="log-in-outline"
          label={t('welcome.signIn')}
          onPress={() => onOpen('pad')}
        />
        <WelcomeButton
          variant="plain"
          icon="log-out-outline"
          label={t('welcome.signOut')}
          onPress={() => onOpen('roster')}
        />
      </View>
      <LanguageRow onChoose={onChooseLanguage} />
    </KioskLayout>
  );
}
