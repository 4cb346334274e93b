// Cuts the app's fonts down to what it draws. To use another icon, add its Ionicons name as a key
// of constants/icons.json and run this: it fills in the code point.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const at = (file) => new URL(`../${file}`, import.meta.url);
const readJson = async (file) => JSON.parse(await readFile(at(file), 'utf8'));

const INTER = 'node_modules/@expo-google-fonts/inter';
const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

// Other scripts are drawn in the system's font.
const TEXT_RANGES = [
  [0x20, 0x17f], // Basic Latin, Latin-1, Latin Extended-A
  [0x1a0, 0x1b0], // Vietnamese horns
  [0x218, 0x21b], // Romanian commas
  [0x2bb, 0x2bc], // letter apostrophes
  [0x300, 0x30c], // combining accents
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2009, 0x203a], // punctuation
  [0x20a0, 0x20bf], // currency signs
  [0x2212, 0x2212], // minus
];

async function cut(source, target, codePoints, keepFeatures) {
  const options = { targetFormat: 'sfnt', keepFeatures, noHinting: true, preserveNameIds: [0, 13] };
  const text = String.fromCodePoint(...codePoints);
  const font = await subsetFont(await readFile(at(source)), text, options);
  await writeFile(at(`assets/fonts/${target}`), font);
  console.log(`${target}: ${font.length} bytes`);
}

const letters = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step),
);
const features = ['kern', 'tnum', 'ccmp', 'mark'];
await cut(`${INTER}/500Medium/Inter_500Medium.ttf`, 'Inter-Medium.ttf', letters, features);
await cut(`${INTER}/700Bold/Inter_700Bold.ttf`, 'Inter-Bold.ttf', letters, features);
await copyFile(at(`${INTER}/LICENSE_FONT`), at('assets/fonts/Inter-LICENSE.txt'));

const allIcons = await readJson(`${ICONS}/glyphmaps/Ionicons.json`);
const names = Object.keys(await readJson('constants/icons.json')).sort();
const unknown = names.filter((name) => !(name in allIcons));
if (unknown.length) throw new Error(`Ionicons has no icon called ${unknown.join(', ')}`);

const icons = Object.fromEntries(names.map((name) => [name, allIcons[name]]));
await writeFile(at('constants/icons.json'), `${JSON.stringify(icons, null, 2)}\n`);
await cut(`${ICONS}/Fonts/Ionicons.ttf`, 'Ionicons.ttf', Object.values(icons), []);
