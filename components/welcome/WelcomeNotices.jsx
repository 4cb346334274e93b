import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { Callout } from '../common/Callout';

/** A notice of up to this many letters is set large. */
const SHORT_NOTICE = 36;

const useStyles = themedStyles(({ scale, landscape }) => ({
  notices: {
    flexDirection: landscape ? 'row' : 'column',
    justifyContent: 'center',
    gap: scale(16),
  },
  notice: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: scale(18),
    paddingHorizontal: scale(28),
    borderRadius: scale(CORNER.panel),
  },
  banner: { flexGrow: 1, minWidth: '50%' },
}));

/** What to know before typing: the club's notice, and that the kiosk is offline. */
export function WelcomeNotices({ notice, offline }) {
  const t = useTexts();
  const styles = useStyles();
  if (!notice && !offline) return null;
  return (
    <View style={styles.notices}>
      {offline && (
        <Callout
          as="subheading"
          icon="cloud-offline-outline"
          text={t('offlinePill')}
          detail={t('welcome.whileOffline')}
          style={[styles.notice, styles.banner]}
        />
      )}
      {notice !== '' && (
        <Callout
          quiet
          as={notice.length > SHORT_NOTICE || offline ? 'label' : 'subheading'}
          tone="brand"
          icon="megaphone"
          text={notice}
          style={styles.notice}
        />
      )}
    </View>
  );
}
