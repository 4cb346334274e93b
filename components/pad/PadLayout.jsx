import { View } from 'react-native';
import { GAP, STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText, textStyleOf } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Callout } from '../common/Callout';
import { HardwareKeys } from './HardwareKeys';
import { keyGapOf, Keypad } from './Keypad';

/** The width of the keys, and of the prompt beside or above them. */
export const padColumnOf = ({ scale, landscape, width }) =>
  landscape ? Math.min(width * 0.44, scale(540)) : Math.min(width - 2 * GAP.large, scale(680));

/** With very large system text the words take smaller roles, so that the keys keep their room. */
const rolesOf = ({ textScale }) =>
  textScale > 1.5
    ? { title: 'label', notice: 'smallDetail' }
    : { title: 'heading', notice: 'label' };

const useStyles = themedStyles((theme) => {
  const { scale, landscape } = theme;
  const column = padColumnOf(theme);
  const sideBySide = {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: GAP.large,
  };
  return {
    screen: {
      flex: 1,
      alignItems: 'center',
      paddingBottom: STATUS_PILLS_HEIGHT,
      ...(landscape && sideBySide),
    },
    back: landscape
      ? { position: 'absolute', top: GAP.large, left: GAP.large, zIndex: 1 }
      : { alignSelf: 'flex-start', marginTop: GAP.base, marginLeft: GAP.large },
    prompt: {
      width: column,
      gap: scale(landscape ? 22 : 10),
      marginTop: landscape ? scale(72) : GAP.small,
    },
    // Room for two lines is kept, so that the keys never move when a notice appears.
    notice: {
      minHeight: 2 * (textStyleOf(rolesOf(theme).notice, theme).lineHeight + GAP.medium + 1),
      marginBottom: GAP.small,
    },
    keys: {
      width: column,
      maxHeight: scale(820),
      gap: keyGapOf(theme),
      ...(landscape ? { height: '100%' } : { flex: 1 }),
    },
  };
});

/** A title, what was typed (the children) and a notice, beside or above the keys and an action. */
export function PadLayout({ title, notice, action, withPlus, onKey, onEnter, onBack, children }) {
  const styles = useStyles();
  const roles = rolesOf(useTheme());
  return (
    <View style={styles.screen}>
      <BackButton onPress={onBack} style={styles.back} />
      <View style={styles.prompt}>
        <AppText as={roles.title} heading={1} centred>
          {title}
        </AppText>
        {children}
        <View style={styles.notice}>{notice && <Callout as={roles.notice} text={notice} />}</View>
      </View>
      <View style={styles.keys}>
        <Keypad onKey={onKey} withPlus={withPlus} />
        {action}
      </View>
      <HardwareKeys onKey={onKey} onEnter={onEnter} />
    </View>
  );
}
