import axe from 'axe-core';

/** What axe finds on the page, a line each. */
export async function axeFindings(page, options = {}) {
  // A dialog gets its role one render after it appears.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((given) => window.axe.run(document, given), options);
  return violations.map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}
