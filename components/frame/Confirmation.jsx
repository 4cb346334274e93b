import { useLook } from '../../hooks/useLook';
import { Monogram } from '../common/Monogram';
import { Words } from '../common/Words';
import { Headline } from './Headline';
import { PassingScreen } from './PassingScreen';

/** A passing screen that is only an icon and a sentence. */
export function Confirmation({ icon, title, titleAs, detail, ...passing }) {
  const { fit } = useLook();
  return (
    <PassingScreen spoken={title} {...passing}>
      <Monogram solid icon={icon} size={fit(150)} style={{ alignSelf: 'center' }} />
      <Headline as={titleAs}>{title}</Headline>
      {detail && (
        <Words as="lead" soft centred>
          {detail}
        </Words>
      )}
    </PassingScreen>
  );
}
