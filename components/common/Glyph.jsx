import createIconSet from '@expo/vector-icons/createIconSet';
import { FONT_FILES } from '../../constants/fonts';
import glyphs from '../../constants/glyphs.json';
import { useLook } from '../../hooks/useLook';

const Ionicon = createIconSet(glyphs, 'KioskGlyphs', FONT_FILES.KioskGlyphs);

/** One of the Ionicons in constants/glyphs.json. It is decoration: its control carries the name. */
export function Glyph({ name, size = 22, color }) {
  const { palette } = useLook();
  return <Ionicon aria-hidden name={name} size={size} color={color ?? palette.ink} />;
}
