import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Panel } from '../common/Panel';
import { textSizeOf, textStyleOf, Words } from '../common/Words';
import { padColumnOf } from './PadLayout';

const ROLES = ['key', 'prompt', 'lead', 'cue', 'tick'];
const CHARACTER_WIDTH = 0.6;

const useStyles = stylesFromLook((look) => ({
  display: {
    height: textStyleOf('key', look).lineHeight + look.fit(look.landscape ? 52 : 24),
    justifyContent: 'center',
  },
}));

/** The number so far, in the largest type that fits it on a line. Its box never changes size. */
export function NumberDisplay({ number }) {
  const look = useLook();
  const fits = (role) =>
    number.length * CHARACTER_WIDTH * textSizeOf(role, look) <= padColumnOf(look);
  return (
    <Panel aria-live="polite" style={useStyles().display}>
      <Words as={ROLES.find(fits) ?? 'note'} centred figures>
        {number}
      </Words>
    </Panel>
  );
}
