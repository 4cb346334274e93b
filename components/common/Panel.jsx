import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

/** The raised surface of panels, keys and tiles. */
export const raisedSurface = ({ palette }) => ({
  backgroundColor: palette.panel,
  borderColor: palette.border,
  borderWidth: 1,
  borderRadius: CORNER.panel,
  boxShadow: palette.shadow,
});

/** The surface of a status tone: 'brand', 'caution' or 'danger'. */
export const tonedSurface = ({ palette }, tone) => ({
  backgroundColor: palette.tones[tone].background,
  borderColor: palette.tones[tone].border,
  borderWidth: 1,
});

const useStyles = themedStyles((theme) => ({ panel: raisedSurface(theme) }));

export function Panel({ style, ...rest }) {
  return <View style={[useStyles().panel, style]} {...rest} />;
}
