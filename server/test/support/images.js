import { PNG } from 'pngjs';

/** A made-up logo: a row or column of orange suns on a clear ground. */
export function sampleLogo(width = 240, height = 80) {
  const image = new PNG({ width, height });
  const side = Math.min(width, height);
  for (let at = 0; at < width * height; at += 1) {
    const [x, y] = [at % width, Math.floor(at / width)].map((place) => (place % side) - side / 2);
    if (Math.hypot(x, y) < 0.45 * side)
      image.data.set([240, 130 - (100 * y) / side, 20, 255], 4 * at);
  }
  return PNG.sync.write(image);
}
