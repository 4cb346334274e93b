import { View } from 'react-native';
import { GAP, PILL_ROOM } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { BackButton } from '../common/BackButton';
import { Callout } from '../common/Callout';
import { textStyleOf, Words } from '../common/Words';
import { HardwareKeys } from './HardwareKeys';
import { keyGapOf, Keypad } from './Keypad';

/** The width of the keys, and of the prompt beside or above them. */
export const padColumnOf = ({ fit, landscape, width }) =>
  landscape ? Math.min(width * 0.44, fit(540)) : Math.min(width - 2 * GAP.wide, fit(680));

/** With very large system text the words take smaller roles, so that the keys keep their room. */
const rolesOf = ({ textScale }) =>
  textScale > 1.5 ? { title: 'cue', notice: 'tick' } : { title: 'prompt', notice: 'cue' };

const useStyles = stylesFromLook((look) => {
  const { fit, landscape } = look;
  const column = padColumnOf(look);
  const sideBySide = { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: GAP.wide };
  return {
    screen: {
      flex: 1,
      alignItems: 'center',
      paddingBottom: PILL_ROOM,
      ...(landscape && sideBySide),
    },
    back: landscape
      ? { position: 'absolute', top: GAP.wide, left: GAP.wide, zIndex: 1 }
      : { alignSelf: 'flex-start', marginTop: GAP.base, marginLeft: GAP.wide },
    prompt: {
      width: column,
      gap: fit(landscape ? 22 : 10),
      marginTop: landscape ? fit(72) : GAP.tight,
    },
    // Room for two lines is kept, so that the keys never move when a notice appears.
    notice: {
      minHeight: 2 * (textStyleOf(rolesOf(look).notice, look).lineHeight + GAP.snug + 1),
      marginBottom: GAP.tight,
    },
    keys: {
      width: column,
      maxHeight: fit(820),
      gap: keyGapOf(look),
      ...(landscape ? { height: '100%' } : { flex: 1 }),
    },
  };
});

/** A title, what was typed (the children) and a notice, beside or above the keys and an action. */
export function PadLayout({ title, notice, action, withPlus, onKey, onEnter, onBack, children }) {
  const styles = useStyles();
  const roles = rolesOf(useLook());
  return (
    <View style={styles.screen}>
      <BackButton onPress={onBack} style={styles.back} />
      <View style={styles.prompt}>
        <Words as={roles.title} heading={1} centred>
          {title}
        </Words>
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
