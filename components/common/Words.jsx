import { Platform, Text } from 'react-native';
import { TEXT_ROLES } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';

/** Text up to this size takes the whole of the system's text scale; larger text grows less. */
const FULLY_SCALED_SIZE = 18;
const SMALLEST_SIZE = 14;

/** The size in points of a role's text on this screen. */
export function textSizeOf(role, { fit, textScale }) {
  const { size, standing } = TEXT_ROLES[role];
  const base = standing ? Math.max(fit(size), SMALLEST_SIZE) : size;
  const scaled = Math.min(base, FULLY_SCALED_SIZE);
  return Math.round(Math.max(base, scaled * textScale + (base - scaled) / 2));
}

function fontOf(bold) {
  const fontFamily = bold ? 'Inter-Bold' : 'Inter-Medium';
  if (Platform.OS !== 'web') return { fontFamily };
  // A tablet falls back to its own fonts for other scripts; a browser must be told which, and how bold.
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontWeight: bold ? '700' : '500',
    fontSynthesis: 'none',
  };
}

/** The style of a role's text, for what cannot be Words, such as a text input. */
export function textStyleOf(role, look) {
  const fontSize = textSizeOf(role, look);
  const isHeadline = TEXT_ROLES[role].size > 30;
  return {
    color: look.palette.ink,
    ...fontOf(TEXT_ROLES[role].bold),
    fontSize,
    lineHeight: Math.round(fontSize * (isHeadline ? 1.22 : 1.35)),
    letterSpacing: isHeadline ? -0.016 * fontSize : 0,
  };
}

const useStyles = stylesFromLook((look) => ({
  ...Object.fromEntries(Object.keys(TEXT_ROLES).map((role) => [role, textStyleOf(role, look)])),
  soft: { color: look.palette.softInk },
  figures: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  // Without this a name in Arabic script would sit at the far side of its row.
  start: { textAlign: 'left' },
}));

/** All text. `as` is one of TEXT_ROLES, and `heading` is its level, 1 for a screen's title. */
export function Words({ as = 'plain', soft, centred, figures, color, heading, style, ...rest }) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles[as],
        soft && styles.soft,
        figures && styles.figures,
        centred ? styles.centred : styles.start,
        color && { color },
        style,
      ]}
      {...rest}
    />
  );
}

/** The size of a role's text, for an icon that stands beside it. */
export const useTextSize = (role) => textSizeOf(role, useLook());
