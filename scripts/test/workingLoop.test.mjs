import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { spawnServer } from '../../server/test/support/processes.js';
import { eventually, freePort, scratchFolder } from '../../server/test/support/programs.js';
import { launchBrowser } from '../lib/browser.mjs';
import { inRoot, ROOT } from '../lib/project.mjs';

test('`npm run dev` shows an edited screen in place, and restarts an edited server', async (t) => {
  const clone = scratchFolder();
  execFileSync('git', ['clone', '--quiet', ROOT, clone]);
  // Metro does not follow a link out of the project, so the libraries are copied.
  execFileSync('cp', ['-R', inRoot('node_modules'), clone]);
  function edit(file, from, to) {
    const text = readFileSync(path.join(clone, file), 'utf8');
    assert.ok(text.includes(from));
    writeFileSync(path.join(clone, file), text.replaceAll(from, to));
  }

  const [PORT, appPort] = [await freePort(), await freePort()];
  const command = [process.execPath, path.join(clone, 'scripts/dev.mjs'), '--port', appPort];
  const server = await spawnServer({ PORT, EXPO_UNSTABLE_HEADLESS: '1' }, command);
  t.after(() => server.stop());
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(300_000);
  await eventually(() => server.output().includes(`localhost:${appPort}`));
  await page.goto(`http://localhost:${appPort}`);

  const operator = /operator with (\+\d+)/.exec(server.output())[1];
  await page.getByLabel('Mobile number').fill(operator);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Security code').fill(await server.codeFor(operator));

  edit('screens/operator/OperatorSignIn.jsx', "t('signIn.title')", "'An edited title'");
  await page.getByText('An edited title').waitFor();
  edit('server/start-lines.js', 'Club Kiosk is listening', 'The edited server is listening');
  await eventually(() => server.output().includes('The edited server'));

  // The typed code has outlasted the refresh, and the server's copy of it the restart.
  await page.getByRole('button', { name: 'Verify' }).click();
  await page.getByText('Sunrise Nutrition').waitFor();
});
