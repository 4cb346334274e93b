// Takes a picture of every screen: npm run screenshots -- FOLDER [WIDTHxHEIGHT] [THEME] [LANGUAGE] [TYPE_SCALE] [LOOK]
import path from 'node:path';
import { launchBrowser } from '../scripts/lib/browser.mjs';
import { buildIfStale } from '../scripts/lib/project.mjs';
import { seedClub } from './support/club.mjs';
import { operatorTourClub, tourOperator } from './support/operatorTour.mjs';
import { startServer } from './support/server.mjs';
import { signInOperator, startKiosk, switchLanguage } from './support/steps.mjs';
import { newTablet } from './support/tablet.mjs';
import { LOOKS, tourClub, tourKiosk } from './support/tour.mjs';

const [
  folder,
  size = '1180x820',
  colorScheme = 'light',
  language = 'en',
  typeScale = 1,
  club = 'plain',
] = process.argv.slice(2);
buildIfStale();
const browser = await launchBrowser([`--blink-settings=defaultFontSize=${16 * typeScale}`]);

/** Signs a tablet in to a seeded club, and calls `tour(club, look)`. */
async function photograph({ now, tablet, ...seed }, tour) {
  const server = await startServer({ now });
  try {
    const seeded = await seedClub(server, seed);
    const page = await newTablet(browser, { size: size.split('x').map(Number), colorScheme });
    await tablet?.prepare(page);
    await page.goto(server.url);
    await signInOperator(page, server);
    await tour({ page, server, ...seeded }, async (name) => {
      await page.waitForTimeout(1000);
      await page.screenshot({ path: path.join(folder, `${name}.png`) });
    });
  } finally {
    await server.close();
  }
}

try {
  await photograph(operatorTourClub(undefined, LOOKS[club]), async (desk, look) => {
    await switchLanguage(desk.page, language);
    await tourOperator(desk, language, look);
  });
  await photograph(tourClub({}, LOOKS[club]), async (kiosk, look) => {
    await startKiosk(kiosk.page);
    await tourKiosk(kiosk, language, look);
  });
} finally {
  await browser.close();
}
