import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText, roleThatFits, textStyleOf } from '../common/AppText';
import { Panel } from '../common/Panel';
import { padColumnOf } from './PadLayout';

const ROLES = ['key', 'heading', 'subheading', 'label', 'smallDetail', 'note'];

const useStyles = themedStyles((theme) => ({
  display: {
    height: textStyleOf('key', theme).lineHeight + theme.scale(theme.landscape ? 52 : 24),
    justifyContent: 'center',
  },
}));

/** The number so far, in the largest type that fits it on a line. Its box never changes size. */
export function NumberDisplay({ number }) {
  const theme = useTheme();
  return (
    <Panel aria-live="polite" style={useStyles().display}>
      <AppText as={roleThatFits(ROLES, number.length, padColumnOf(theme), theme)} centred tabular>
        {number}
      </AppText>
    </Panel>
  );
}
