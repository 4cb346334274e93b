// Draws the app's icons from the Ionicons leaf and the demo club's logo, and synthesises the sounds.
import { readFile, writeFile } from 'node:fs/promises';
import { launchBrowser } from './lib/browser.mjs';
import { inRoot } from './lib/project.mjs';

const TEAL = '#0A4149';
const MINT = '#2BDFB1';
const SUN = '#FFC542';

// `leaf` is its share of the side, small enough for the masks that launchers cut.
const ICONS = [
  { file: 'assets/images/icon.png', side: 1024, leaf: 0.6, background: TEAL },
  { file: 'assets/images/leaf.png', side: 1024, leaf: 0.44, background: 'transparent' },
  { file: 'public/icons/icon-512.png', side: 512, leaf: 0.56, background: TEAL },
  { file: 'public/icons/icon-192.png', side: 192, leaf: 0.6, background: TEAL },
  { file: 'public/icons/icon-64.png', side: 64, leaf: 0.75, background: TEAL },
];

async function drawSquare(browser, file, side, html) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: inRoot(file), omitBackground: true });
}

const RAYS = [-72, -36, 0, 36, 72].map(
  (angle) => `<path d="M50 35v-9" transform="rotate(${angle} 50 62)"/>`,
);
const SUNRISE = `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">
  <circle cx="50" cy="50" r="50" fill="${TEAL}"/><path d="M31 62a19 19 0 0 1 38 0z" fill="${SUN}"/>
  <g stroke="${SUN}" stroke-width="4" stroke-linecap="round">
    ${RAYS.join('')}<path d="M22 68h56M36 77h28" stroke="${MINT}"/>
  </g></svg>`;

async function drawPictures() {
  const font = await readFile(inRoot('assets/fonts/Ionicons.ttf'), 'base64');
  const icons = JSON.parse(await readFile(inRoot('constants/icons.json'), 'utf8'));
  const browser = await launchBrowser();
  for (const { file, side, leaf, background } of ICONS) {
    const html = `<style>
      @font-face { font-family: icons; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0; height: 100vh; display: grid; place-items: center;
        background: ${background}; color: ${MINT}; font: ${side * leaf}px/1 icons }
    </style><body>&#${icons.leaf};`;
    await drawSquare(browser, file, side, html);
  }
  await drawSquare(browser, 'server/demo/logo.png', 384, SUNRISE);
  await browser.close();
}

// Soft bells. Success rises, the goal rises further, and a refusal is low and falls.
const SOUNDS = {
  success: { notes: [783.99, 1174.66], gap: 0.1, seconds: 0.5 },
  goal: { notes: [783.99, 1046.5, 1318.51, 1567.98], gap: 0.09, seconds: 1 },
  refusal: { notes: [466.16, 369.99], gap: 0.2, seconds: 0.625 },
};

function samplesOf({ notes, gap, seconds }, rate) {
  const bell = (hertz, t) => {
    if (t < 0) return 0;
    const partial = (times, decay) =>
      Math.sin(2 * Math.PI * hertz * times * t) / Math.exp(decay * t);
    return Math.min(1, t / 0.004) * (partial(1, 6) + 0.25 * partial(2, 12));
  };
  return Int16Array.from({ length: rate * seconds }, (_, index) => {
    const t = index / rate;
    const bells = notes.map((hertz, turn) => bell(hertz, t - turn * gap));
    const fadeOut = Math.min(1, (seconds - t) / 0.15);
    return 9000 * fadeOut * bells.reduce((sum, each) => sum + each);
  });
}

async function writeSound(name) {
  const rate = 16_000;
  const sound = Buffer.from(samplesOf(SOUNDS[name], rate).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const PCM_MONO = 0x0001_0001;
  const TWO_BYTES_16_BITS = 0x0010_0002;
  const wav = [
    [Buffer.from('RIFF'), words(36 + sound.length), Buffer.from('WAVE')],
    [Buffer.from('fmt '), words(16, PCM_MONO, rate, rate * 2, TWO_BYTES_16_BITS)],
    [Buffer.from('data'), words(sound.length), sound],
  ];
  await writeFile(inRoot(`assets/sounds/${name}.wav`), Buffer.concat(wav.flat()));
}

await drawPictures();
for (const name of Object.keys(SOUNDS)) await writeSound(name);
