import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { signedHeaders, WEBHOOK_SECRET } from '../../server/test/support/client.js';
import { CLUB } from './club.mjs';
import { field, tap } from './controls.mjs';

export const PAYMENT_ENV = { TEST_CARDS: 'true', PAYMENT_WEBHOOK_SECRET: WEBHOOK_SECRET };

/** Reads the link from a picture of the whole screen, as a phone's camera would. */
export async function scanQrCode(page) {
  await page.getByRole('img', { name: 'QR code' }).scrollIntoViewIfNeeded();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' }).data;
}

/** Makes one signed payment event, and gives a function that sends it, as often as it is called. */
export function paymentEvent(server, type, renewalId) {
  const { priceMinor: amountMinor, currency } = CLUB.package;
  const body = JSON.stringify({ type, data: { renewalId, amountMinor, currency } });
  const headers = {
    'content-type': 'application/json',
    ...signedHeaders(body, { at: server.now() }),
  };
  return async () =>
    (await fetch(`${server.url}/payments/events`, { method: 'POST', headers, body })).status;
}

export async function payByTestCard(phone) {
  await field(phone, 'Card number').fill('4242 4242 4242 4242');
  await tap(phone, 'Pay');
}
