import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];

function findBrowser({ CHROME_PATH, PATH = '' } = process.env) {
  const onPath = PATH.split(path.delimiter).flatMap((dir) => NAMES.map((n) => path.join(dir, n)));
  const candidates = CHROME_PATH
    ? [CHROME_PATH]
    : [...onPath, ...USUAL_PLACES, chromium.executablePath()];
  const found = candidates.find(existsSync);
  if (found) return found;
  throw new Error(
    'No Chromium or Chrome was found. Install one (`sudo apt install chromium`, or ' +
      '`npx playwright-core install chromium`), or set CHROME_PATH to its program.',
  );
}

// This replaces Playwright's own list. It keeps what stops Chromium calling out or getting in a test's way, and
// adds the address bar's pop-ups, which cost over a second of processor time in every new window.
const UNWANTED_FEATURES = `
  AimEnabled LensOverlay MediaRouter NetworkTimeServiceQuerying OptimizationHints PreconnectToSearch
  AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose
  HttpsFirstBalancedModeAutoEnable HttpsUpgrades PaintHolding SuppressFullscreenFromUnfocusedView
  WebUIOmniboxAimPopup WebUIOmniboxPopup`.match(/\w+/g);

export const launchBrowser = (args = []) =>
  chromium.launch({
    executablePath: findBrowser(),
    args: ['--disable-quic', `--disable-features=${UNWANTED_FEATURES}`, ...args],
  });
