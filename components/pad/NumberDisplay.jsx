import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText, textSizeOf, textStyleOf } from '../common/AppText';
import { Panel } from '../common/Panel';
import { padColumnOf } from './PadLayout';

const ROLES = ['key', 'heading', 'subheading', 'label', 'smallDetail'];
const CHARACTER_WIDTH = 0.6;

const useStyles = themedStyles((theme) => ({
  display: {
    height: textStyleOf('key', theme).lineHeight + theme.scale(theme.landscape ? 52 : 24),
    justifyContent: 'center',
  },
}));

/** The number so far, in the largest type that fits it on a line. Its box never changes size. */
export function NumberDisplay({ number }) {
  const theme = useTheme();
  const fits = (role) =>
    number.length * CHARACTER_WIDTH * textSizeOf(role, theme) <= padColumnOf(theme);
  return (
    <Panel aria-live="polite" style={useStyles().display}>
      <AppText as={ROLES.find(fits) ?? 'note'} centred tabular>
        {number}
      </AppText>
    </Panel>
  );
}
