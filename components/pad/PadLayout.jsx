import { View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText, textStyleOf } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { statusPillsHeightOf } from '../layout/StatusPills';
import { HardwareKeys } from './HardwareKeys';
import { keyGapOf, Keypad } from './Keypad';

/** With very large system text the words take smaller roles and more width, so that the keys keep their room. */
const hasLargeText = ({ textScale }) => textScale > 1.5;

/** The width of the keys, and of the prompt beside or above them. */
export function padColumnOf(theme) {
  const { scale, landscape, width } = theme;
  if (landscape) return Math.min(width * 0.44, scale(540));
  return Math.min(width - 2 * GAP.large, hasLargeText(theme) ? width : scale(680));
}

const rolesOf = (theme) =>
  hasLargeText(theme)
    ? { titleRole: 'label', noticeRole: 'smallDetail' }
    : { titleRole: 'heading', noticeRole: 'label' };

const useStyles = themedStyles((theme) => {
  const { scale, landscape } = theme;
  const column = padColumnOf(theme);
  const noticeHeight =
    2 * (textStyleOf(rolesOf(theme).noticeRole, theme).lineHeight + GAP.medium + 1);
  const sideBySide = {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: GAP.large,
  };
  return {
    screen: {
      flex: 1,
      alignItems: 'center',
      paddingBottom: statusPillsHeightOf(theme),
      ...(landscape && sideBySide),
    },
    back: landscape
      ? { position: 'absolute', top: GAP.large, left: GAP.large, zIndex: 1 }
      : { alignSelf: 'flex-start', marginTop: GAP.base, marginLeft: GAP.large },
    prompt: {
      width: column,
      gap: scale(landscape ? 22 : 10),
      marginTop: landscape ? scale(120) : GAP.small,
    },
    // Room is kept for a notice of two lines and its button, so that nothing moves when they appear.
    notice: {
      minHeight: (landscape ? 2 : 1) * noticeHeight,
      marginBottom: GAP.small,
      gap: GAP.small,
      ...(!landscape && { flexDirection: 'row', alignItems: 'flex-start' }),
    },
    callout: landscape ? {} : { flex: 3 },
    offer: {
      minHeight: scale(72),
      paddingHorizontal: GAP.small,
      ...(!landscape && { flex: 2, alignSelf: 'stretch' }),
    },
    keys: {
      width: column,
      maxHeight: scale(820),
      gap: keyGapOf(theme),
      ...(landscape ? { height: '100%' } : { flex: 1 }),
    },
  };
});

/**
 * A title, what was typed (the children) and a notice, beside or above the keys and an action.
 * `offer` is the props of a button that goes with the notice. Other props are the Keypad's.
 */
export function PadLayout({ title, notice, offer, action, onEnter, onBack, children, ...keypad }) {
  const styles = useStyles();
  const { titleRole, noticeRole } = rolesOf(useTheme());
  return (
    <View style={styles.screen}>
      <BackButton onPress={onBack} style={styles.back} />
      <View style={styles.prompt}>
        <AppText as={titleRole} heading={1} centred>
          {title}
        </AppText>
        {children}
        <View style={styles.notice}>
          {notice && <Callout as={noticeRole} text={notice} style={styles.callout} />}
          {offer && (
            <Button
              effect="navigates"
              variant="tinted"
              as={noticeRole}
              {...offer}
              style={styles.offer}
            />
          )}
        </View>
      </View>
      <View style={styles.keys}>
        <Keypad {...keypad} />
        {action}
      </View>
      {!keypad.disabled && <HardwareKeys onKey={keypad.onKey} onEnter={onEnter} />}
    </View>
  );
}
