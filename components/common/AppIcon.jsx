import createIconSet from '@expo/vector-icons/createIconSet';
import { FONT_FILES } from '../../constants/fonts';
import icons from '../../constants/icons.json';
import { useTheme } from '../../hooks/useTheme';

const Ionicon = createIconSet(icons, 'KioskIcons', FONT_FILES.KioskIcons);

/** One of the Ionicons in constants/icons.json. It is decoration: its control carries the name. */
export function AppIcon({ name, size = 22, color }) {
  const { palette } = useTheme();
  return <Ionicon aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
