import { useTheme } from '../../hooks/useTheme';
import { AppText, textSizeOf } from '../common/AppText';

const ROLES = ['displayLarge', 'display', 'heading', 'subheading'];
const LETTER_WIDTH = 0.56;
const USABLE_WIDTH = 0.82;

/**
 * A screen's title, which may hold a long name: the largest size from `as` down that fits. `beside` is
 * the width of anything that shares its line.
 */
export function Headline({ as = 'displayLarge', beside = 0, children: text }) {
  const theme = useTheme();
  const perLine = (role) =>
    (theme.width * USABLE_WIDTH - beside) / (textSizeOf(role, theme) * LETTER_WIDTH);
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  const fits = (role) => {
    const lines = theme.landscape && role === 'displayLarge' ? 1 : 1.8;
    return longestWord <= perLine(role) && text.length <= perLine(role) * lines;
  };
  const role = ROLES.slice(ROLES.indexOf(as)).find(fits) ?? ROLES.at(-1);
  return (
    <AppText as={role} heading={1} centred>
      {text}
    </AppText>
  );
}
