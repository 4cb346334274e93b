import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { palettesOf } from '../../constants/tokens.js';
import { MINUTE } from '../time.js';
import { expectStatus, PACKAGE, sendPayment } from './support/client.js';
import { clubTest, everythingIn } from './support/in-process.js';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const TEST_CARDS = { env: { TEST_CARDS: 'true' } };

function pageTest(title, options, body) {
  clubTest(title, options, async (world) => {
    const { server, club } = world;
    const member = await club.addMember({ firstName: 'Zelda', visitsRemaining: 0 });
    const renewal = await club.startRenewal(member);
    const link = new URL(renewal.checkoutUrl).pathname;
    const page = async (headers) => expectStatus(await server.get(link, headers), 200);
    const payWith = (card) => server.post(link, `cardNumber=${encodeURIComponent(card)}`, FORM);
    await body({ ...world, member, renewal, link, page, payWith });
  });
}

pageTest('by default the page says to pay at the desk and takes no card', {}, async (world) => {
  const { club, member, renewal, page, payWith } = world;
  assert.equal(renewal.payAtDesk, true);
  const html = await page();
  assert.match(html, /10-visit pass[^]*\$45\.00[^]*pay at the desk/);
  assert.doesNotMatch(html, /<form|<script|Zelda|Martins/);
  assert.ok((await payWith('4242424242424242')).status >= 400);
  assert.deepEqual(await club.account(member), [0, 0]);
});

pageTest('a declined test card can be followed by the good one', TEST_CARDS, async (world) => {
  const { server, club, member, page, payWith } = world;
  assert.match(await page(), /Test checkout/);
  const declined = expectStatus(await payWith('4000 0000 0000 0002'), 200);
  assert.match(declined, /Card declined/);
  assert.doesNotMatch(declined + (await everythingIn(server.db)), /4000 ?0000/);

  for (const card of ['4242 4242 4242 4242', '4242424242424242'])
    expectStatus(await payWith(card), 303);
  assert.match(await page(), /Payment received[^]*you are signed in/);
  assert.deepEqual(await club.account(member), [9, 1]);
});

pageTest('an expired link takes no card, but shows a late payment', TEST_CARDS, async (world) => {
  const { server, club, clock, member, renewal, page, payWith } = world;
  clock.pass(15 * MINUTE);
  await payWith('4242424242424242');
  assert.match(await page(), /This link has expired/);
  assert.deepEqual(await club.account(member), [0, 0]);
  await sendPayment(server, renewal.id);
  assert.match(await page(), /Payment received[^]*Sign in at the kiosk/);
});

pageTest('of two links on open pages, only the newer takes a card', TEST_CARDS, async (world) => {
  const { server, club, clock, member, payWith } = world;
  clock.pass(10.5 * MINUTE);
  const second = await club.startRenewal(member);
  await Promise.all([
    payWith('4242424242424242'),
    server.post(second.checkoutUrl, 'cardNumber=4242424242424242', FORM),
  ]);
  assert.deepEqual(await club.account(member), [9, 1]);
  assert.equal((await club.read('/visits/today')).sales[0].amountMinor, 4500);
});

pageTest('a paid page stops saying that the member is signed in', TEST_CARDS, async (world) => {
  await world.payWith('4242424242424242');
  world.clock.pass(15 * MINUTE);
  const html = await world.page();
  assert.match(html, /Payment received[^]*Paid on January 6, 2027 at 9:00.AM/);
  assert.doesNotMatch(html, /you are signed in/);
});

const PROCESSOR = {
  PUBLIC_URL: 'https://kiosk.example',
  PAYMENT_URL:
    'https://pay.example/{clubId}?id={renewalId}&sum={amountMinor}{currency}&back={returnUrl}',
};

pageTest("the hand-over fills in the processor's address", { env: PROCESSOR }, async (world) => {
  const { server, club, renewal, page } = world;
  assert.match(renewal.checkoutUrl, /^https:\/\/kiosk\.example\/checkout\/[\w-]{24}$/);
  assert.equal(renewal.payAtDesk, false);
  const [, href] = /href="([^"]+)">Continue to payment/.exec(await page());
  const tap = async () => (await server.get(href)).headers.get('location');
  const url = new URL(await tap());
  assert.equal(url.pathname, `/${club.club.id}`);
  assert.deepEqual(Object.fromEntries(url.searchParams), {
    id: renewal.id,
    sum: '4500USD',
    back: renewal.checkoutUrl,
  });
  assert.match(expectStatus(await server.get(`/checkout/${renewal.id}`), 404), /not valid/);

  await club.sell(world.member);
  assert.equal(await tap(), world.link);
  assert.match(await page(), /This link has expired[^]*nothing to pay/);
});

const HOSTILE = '</title><script>alert("x")</script>$&';

pageTest(
  'names and instructions stay text, and the page can run no script but its own',
  { fields: { name: HOSTILE, payInstructions: HOSTILE, package: { ...PACKAGE, name: HOSTILE } } },
  async ({ server, link }) => {
    const { body, headers } = await server.get(link);
    const [, script, ...others] = body.split('<script>');
    const hash = createHash('sha256').update(script.split('</script>')[0]).digest('base64');
    assert.deepEqual(others, []);
    assert.ok(headers.get('content-security-policy').includes(`script-src 'sha256-${hash}';`));
    assert.equal(body.split('&#60;script&#62;alert(&#34;x&#34;)&#60;/script&#62;$&#38;').length, 5);
    assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('cache-control'), 'no-store');
  },
);

pageTest("the page speaks the phone's language", {}, async ({ page }) => {
  for (const [header, text] of [
    ['es-MX,es;q=0.9,en;q=0.8', /lang="es"[^]*Renueva/],
    ['fr-FR, PT;q=0.5', /lang="pt"[^]*Renove/],
    ['en;q=0.2, pt;q=0, es;q=0.9', /lang="es"/],
    ['constructor, de', /lang="en"[^]*Renew/],
  ]) {
    assert.match(await page({ 'accept-language': header }), text);
  }
});

pageTest("the page's colours are the club's, in both themes", {}, async ({ page, club }) => {
  await club.put('/club', { accent: 'blue' });
  const html = await page();
  const [light, dark] = html.split('prefers-color-scheme: dark');
  assert.ok(light.includes(`--brand: ${palettesOf('blue').light.brand};`));
  assert.ok(dark.includes(`--brand: ${palettesOf('blue').dark.brand};`));
  for (const [, name] of html.matchAll(/var\((--[\w-]+)\)/g))
    assert.ok(light.includes(`${name}:`), name);
});
