import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { stylesFromLook } from '../../hooks/useLook';

/** The raised surface of panels, keys and tiles. */
export const raisedSurface = ({ palette }) => ({
  backgroundColor: palette.panel,
  borderColor: palette.hairline,
  borderWidth: 1,
  borderRadius: CORNER.panel,
  boxShadow: palette.lift,
});

/** The surface of a status tone: 'brand', 'caution' or 'danger'. */
export const tonedSurface = ({ palette }, tone) => ({
  backgroundColor: palette.tones[tone].ground,
  borderColor: palette.tones[tone].edge,
  borderWidth: 1,
});

const useStyles = stylesFromLook((look) => ({ panel: raisedSurface(look) }));

export function Panel({ style, ...rest }) {
  return <View style={[useStyles().panel, style]} {...rest} />;
}
