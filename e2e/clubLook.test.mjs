import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../domain/limits.js';
import { axeFindings } from './support/accessibility.mjs';
import { OPERATOR_PHONE, seedClub } from './support/club.mjs';
import { button, field, see, tap, tapEach } from './support/controls.mjs';
import { chooseFile } from './support/forms.mjs';
import { openKioskAndPhone, openOperator, openServer, openTablet } from './support/open.mjs';
import { operatorTourClub, tourOperator } from './support/operatorTour.mjs';
import { ana } from './support/people.mjs';
import { switchLanguage } from './support/steps.mjs';

/** Runs in the page. A picture of noise, which is as large a file as a picture of that size can be. */
function noisyPicture([type, width, height]) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const image = new ImageData(width, height);
  let seed = 1;
  new Uint32Array(image.data.buffer).forEach((_, at, pixels) => {
    pixels[at] = (seed = (seed * 48271) % 0x7fffffff) | 0xff000000;
  });
  canvas.getContext('2d').putImageData(image, 0, 0);
  return canvas.toDataURL(type).split(',')[1];
}

const chooseLogo = (page, mimeType, buffer) =>
  chooseFile(page, 'Choose a logo', 'picture', buffer, mimeType);

const choosePicture = async (page, ...picture) =>
  chooseLogo(page, picture[0], Buffer.from(await page.evaluate(noisyPicture, picture), 'base64'));

const colorOf = (locator) => locator.evaluate((node) => getComputedStyle(node).backgroundColor);
const widthOf = (image) => image.evaluate((node) => node.decode().then(() => node.naturalWidth));

test('a look chosen on the phone is previewed, and reaches the kiosk and the checkout page', async (t) => {
  const { page, phone, api, members } = await openKioskAndPhone(t, {
    members: [ana({ visitsRemaining: 0 })],
  });
  await tapEach(phone, 'Settings', 'Kiosk look', 'Purple', 'Dark', 'Español');
  await field(phone, 'Notice').fill('<b>Cerrado</b> el lunes');
  await chooseLogo(phone, 'image/png', Buffer.from('not a picture'));
  await see(phone, /could not be read as a picture/);
  await choosePicture(phone, 'image/jpeg', 3000, 2000);
  const preview = phone.getByRole('img', { name: 'Preview of the welcome screen' });
  await preview.getByTestId('logo').waitFor();
  assert.match(await preview.textContent(), /<b>Cerrado<\/b> el lunes.*Entrar/);
  assert.equal((await api.get('/club')).logoTag, null);

  await tap(phone, 'Save');
  await see(page, '<b>Cerrado</b> el lunes');
  assert.equal(await colorOf(button(page, 'Entrar')), 'rgb(205, 176, 255)');
  assert.equal(await widthOf(page.getByTestId('logo').locator('img')), 900);
  assert.equal(await colorOf(button(phone, 'Save')), 'rgb(84, 35, 156)');

  await phone.goto((await api.post('/renewals', { memberId: members[0].id })).checkoutUrl);
  assert.equal(await widthOf(phone.locator('img')), 900);
  assert.deepEqual(await axeFindings(phone), []);
});

test('a PNG of any size is shrunk to fit, and a logo can be removed', async (t) => {
  const { page, api } = await openOperator(t);
  await tapEach(page, 'Settings', 'Kiosk look');
  await choosePicture(page, 'image/png', 1200, 1200);
  await see(page, 'Remove logo');
  await tapEach(page, 'Save', 'Kiosk look');
  const { type, base64 } = await api.get('/club/logo?json=true');
  assert.equal(type, 'image/png');
  assert.ok(atob(base64).length <= LIMITS.logoBytes);

  await tapEach(page, 'Remove logo', 'Save', 'Kiosk look');
  assert.equal((await api.get('/club')).logoTag, null);
});

test('a phone in Portuguese signs in in Portuguese, errors included', async (t) => {
  const server = await openServer(t);
  await seedClub(server);
  const page = await openTablet(t, server.url, { locale: 'pt-BR' });
  await field(page, 'Número de celular').fill(OPERATOR_PHONE);
  await tap(page, 'Español');
  const [request] = await Promise.all([
    page.waitForRequest('**/auth/code'),
    tap(page, 'Enviar código'),
  ]);
  assert.equal(request.headers()['accept-language'], 'es');
  await tap(page, 'Português');
  for (let tries = 0; tries < LIMITS.codeTries; tries += 1) {
    await field(page, 'Código de segurança').fill(`99999${tries}`);
    await tap(page, 'Verificar');
    await see(page, /^Código incorreto|^Códigos errados/);
  }
  await see(page, 'Códigos errados demais. Peça um novo.');
});

test('in Spanish, no operator’s screen shows or says an English word', async (t) => {
  const desk = await openOperator(
    t,
    operatorTourClub(
      {},
      {
        package: {
          name: 'Paquete',
          visits: 10,
          validityDays: 30,
          priceMinor: 4500,
          currency: 'USD',
        },
      },
    ),
  );
  await switchLanguage(desk.page, 'es');
  const ENGLISH =
    /missing|\b(the|of|to|is|and|visits?|left|members?|save|back|today|january|united)\b/gi;
  const found = [];
  await tourOperator(desk, 'es', async (name) => {
    const words = (await desk.page.locator('body').ariaSnapshot()).match(ENGLISH);
    if (words) found.push(`${name}: ${words}`);
  });
  assert.deepEqual(found, []);
});
