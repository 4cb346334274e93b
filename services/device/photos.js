import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '../../domain/limits.js';

/** Tried in turn. At the last, even a PNG that does not compress is within the limit. */
const LONGEST_SIDES = [900, 512, 256];

/** Resolves to the photo that the operator picked, or undefined if they did not. */
export const pickPhoto = async () =>
  (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];

/** Resolves to a photo as `{ type, width, height, base64 }`, small enough to be a logo and without its location. */
export async function shrinkToLogo({ uri, mimeType }) {
  // A camera's formats have no clear parts to keep.
  const format = /jpe?g|hei[cf]/.test(mimeType) ? 'jpeg' : 'png';
  const whole = await ImageManipulator.manipulate(uri).renderAsync();
  const longest = whole.width >= whole.height ? 'width' : 'height';
  let logo;
  for (const side of LONGEST_SIDES) {
    const size = { [longest]: Math.min(side, whole[longest]) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const { width, height, base64 } = await image.saveAsync({
      format,
      compress: 0.85,
      base64: true,
    });
    logo = { type: `image/${format}`, width, height, base64 };
    if (atob(base64).length <= LIMITS.logoBytes) break;
  }
  return logo;
}
