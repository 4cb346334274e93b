import { useTheme } from '../../hooks/useTheme';
import { AppAvatar } from '../common/AppAvatar';
import { AppText } from '../common/AppText';
import { Headline } from './Headline';
import { TimedScreen } from './TimedScreen';

/** A TimedScreen that shows an icon, a sentence, and any children below. */
export function TimedMessage({ icon, title, titleAs, detail, children, ...timed }) {
  const { scale } = useTheme();
  return (
    <TimedScreen spoken={title} {...timed}>
      <AppAvatar icon={icon} size={scale(132)} style={{ alignSelf: 'center' }} />
      <Headline as={titleAs}>{title}</Headline>
      {detail && (
        <AppText as="subheading" soft centred>
          {detail}
        </AppText>
      )}
      {children}
    </TimedScreen>
  );
}
