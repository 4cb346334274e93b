import { Platform, Text } from 'react-native';
import { TEXT_ROLES } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';

/** Text up to this size takes the whole of the system's text scale; larger text grows less. */
const FULLY_SCALED_SIZE = 18;
const SMALLEST_SIZE = 14;

/** The size in points of a role's text on this screen. */
export function textSizeOf(role, { scale, textScale }) {
  const { size, scalesWithScreen } = TEXT_ROLES[role];
  const base = scalesWithScreen ? Math.max(scale(size), SMALLEST_SIZE) : size;
  const scaled = Math.min(base, FULLY_SCALED_SIZE);
  return Math.round(Math.max(base, scaled * textScale + (base - scaled) / 2));
}

const LETTER_WIDTH = 0.6;

/** The first of `roles` in which this many letters fit in `width`, or else the last. */
export const roleThatFits = (roles, letters, width, theme) =>
  roles.find((role) => letters * LETTER_WIDTH * textSizeOf(role, theme) <= width) ?? roles.at(-1);

const weightOf = (bold) => (bold ? '700' : '500');

function fontOf(bold) {
  const fontFamily = bold ? 'Inter-Bold' : 'Inter-Medium';
  if (Platform.OS !== 'web') return { fontFamily };
  // A browser must be told what to fall back to, and not to embolden a font that is bold already.
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontWeight: weightOf(bold),
    fontSynthesis: 'none',
  };
}

/**
 * The app's fonts hold Latin letters only, and a system's fallback for a missing letter is not always
 * bold. So a text with letters of another script is drawn whole in the system's font, at the role's weight.
 */
const OTHER_SCRIPT = /[\u0370-\u1cff\u1f00-\u1fff\u2e80-\ud7ff]/;

const systemFontOf = (role) => ({
  fontFamily: Platform.select({ web: 'system-ui', ios: 'System', android: 'sans-serif' }),
  fontWeight: weightOf(TEXT_ROLES[role].bold),
  ...Platform.select({ web: { fontSynthesis: 'weight' } }),
});

/** The style of a role's text, for what cannot be an AppText, such as a text input. */
export function textStyleOf(role, theme) {
  const fontSize = textSizeOf(role, theme);
  const isHeadline = TEXT_ROLES[role].size > 30;
  return {
    color: theme.palette.text,
    ...fontOf(TEXT_ROLES[role].bold),
    fontSize,
    lineHeight: Math.round(fontSize * (isHeadline ? 1.22 : 1.35)),
    letterSpacing: isHeadline ? -0.016 * fontSize : 0,
  };
}

const useStyles = themedStyles((theme) => ({
  ...Object.fromEntries(Object.keys(TEXT_ROLES).map((role) => [role, textStyleOf(role, theme)])),
  // In a browser one long word would otherwise widen its row past the screen.
  narrowable: { minWidth: 0 },
  soft: { color: theme.palette.softText },
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  // Without this a name in Arabic script would sit at the far side of its row.
  start: { textAlign: 'left' },
}));

/** All text. `as` is one of TEXT_ROLES, and `heading` is its level, 1 for a screen's title. */
export function AppText({ as = 'plain', soft, centred, tabular, color, heading, style, ...rest }) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles[as],
        styles.narrowable,
        typeof rest.children === 'string' && OTHER_SCRIPT.test(rest.children) && systemFontOf(as),
        soft && styles.soft,
        tabular && styles.tabular,
        centred ? styles.centred : styles.start,
        color && { color },
        style,
      ]}
      {...rest}
    />
  );
}

/** The size of a role's text, for an icon that stands beside it. */
export const useTextSize = (role) => textSizeOf(role, useTheme());
