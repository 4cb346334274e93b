// Takes a picture of every kiosk screen: npm run screenshots -- FOLDER [WIDTHxHEIGHT] [THEME] [LANGUAGE] [TYPE_SCALE]
import path from 'node:path';
import { launchBrowser } from '../scripts/lib/browser.mjs';
import { seedClub } from './support/club.mjs';
import { startServer } from './support/server.mjs';
import { signInOperator, startKiosk } from './support/steps.mjs';
import { newTablet } from './support/tablet.mjs';
import { tourClub, tourKiosk } from './support/tour.mjs';

const [folder, size = '1180x820', colorScheme = 'light', language = 'en', typeScale = 1] =
  process.argv.slice(2);
const { now, tablet, ...seed } = tourClub();
const [browser, server] = await Promise.all([
  launchBrowser([`--blink-settings=defaultFontSize=${16 * typeScale}`]),
  startServer({ now }),
]);
try {
  await seedClub(server, seed);
  const page = await newTablet(browser, { size: size.split('x').map(Number), colorScheme });
  await tablet.prepare(page);
  await page.goto(server.url);
  await signInOperator(page, server);
  await startKiosk(page);
  await tourKiosk({ page, server }, language, async (name) => {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: path.join(folder, `${name}.png`) });
  });
} finally {
  await Promise.all([browser.close(), server.close()]);
}
