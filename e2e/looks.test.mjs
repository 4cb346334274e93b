import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFindings } from './support/accessibility.mjs';
import { layoutFaults } from './support/layoutFaults.mjs';
import { openKiosk } from './support/open.mjs';
import { LOOKS, tourClub, tourKiosk } from './support/tour.mjs';

const SIZES = [
  [1180, 820],
  [820, 1180],
  [1024, 768],
  [600, 960],
];

/** Lets a new size reach the app, and the app measure and draw again. */
async function settle(page) {
  for (let frames = 0; frames < 5; frames += 1)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

for (const [language, look] of Object.entries({ en: 'plain', es: 'crowded', pt: 'branded' })) {
  test(`nothing clips or overlaps for a ${look} club in ${language}, at any size or with the type doubled`, async (t) => {
    const kiosk = await openKiosk(t, tourClub({ reducedMotion: 'reduce' }, LOOKS[look]));
    const { page } = kiosk;
    const screen = await page.context().newCDPSession(page);
    async function become([width, height], typeScale) {
      await page.evaluate(
        (size) => (document.documentElement.style.fontSize = size),
        `${16 * typeScale}px`,
      );
      await screen.send('Emulation.setDeviceMetricsOverride', {
        width,
        height,
        deviceScaleFactor: 1,
        mobile: false,
      });
      await settle(page);
    }

    const faults = [];
    await tourKiosk(kiosk, language, async (name) => {
      for (const typeScale of [2, 1]) {
        for (const size of SIZES.toReversed()) {
          await become(size, typeScale);
          const found = await page.evaluate(layoutFaults);
          faults.push(
            ...found.map((fault) => `${name}, ${size.join('x')}, type x${typeScale}: ${fault}`),
          );
        }
      }
    });
    assert.deepEqual(faults, []);
  });
}

for (const [colorScheme, look] of Object.entries({ light: 'branded', dark: 'crowded' })) {
  test(`axe finds nothing on any ${colorScheme} kiosk screen, at a contrast of 7:1`, async (t) => {
    const kiosk = await openKiosk(
      t,
      tourClub({ colorScheme, reducedMotion: 'reduce' }, LOOKS[look]),
    );
    const findings = [];
    await tourKiosk(kiosk, 'en', async (name) => {
      await settle(kiosk.page);
      const rules = { 'color-contrast-enhanced': { enabled: true } };
      const found = await axeFindings(kiosk.page, { rules });
      findings.push(...found.map((finding) => `${name}: ${finding}`));
    });
    assert.deepEqual(findings, []);
  });
}
