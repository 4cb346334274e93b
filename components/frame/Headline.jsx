import { useLook } from '../../hooks/useLook';
import { textSizeOf, Words } from '../common/Words';

const ROLES = ['banner', 'display', 'prompt', 'lead'];
const LETTER_WIDTH = 0.56;
const USABLE_WIDTH = 0.82;

/** A screen's title, which may hold a long name: the largest size from `as` down that fits. */
export function Headline({ as = 'banner', children: text }) {
  const look = useLook();
  const perLine = (role) => (look.width * USABLE_WIDTH) / (textSizeOf(role, look) * LETTER_WIDTH);
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  const fits = (role) => {
    const lines = look.landscape && role === 'banner' ? 1 : 1.8;
    return longestWord <= perLine(role) && text.length <= perLine(role) * lines;
  };
  const role = ROLES.slice(ROLES.indexOf(as)).find(fits) ?? ROLES.at(-1);
  return (
    <Words as={role} heading={1} centred>
      {text}
    </Words>
  );
}
