import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { CLUB } from './club.mjs';

const SECRET = `whsec_${Buffer.from('a secret for tests and nothing else').toString('base64')}`;

export const PAYMENT_ENV = { TEST_CARDS: 'true', PAYMENT_WEBHOOK_SECRET: SECRET };

/** Reads the link from a picture of the whole screen, as a phone's camera would. */
export async function scanQrCode(page) {
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' }).data;
}

/** Makes one signed payment event, and gives a function that sends it, as often as it is called. */
export function paymentEvent(server, type, renewalId) {
  const { priceMinor: amountMinor, currency } = CLUB.package;
  const body = JSON.stringify({ type, data: { renewalId, amountMinor, currency } });
  const [id, at] = [randomUUID(), server.now()];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at / 1000)),
    'webhook-signature': new Webhook(SECRET).sign(id, at, body),
  };
  return async () =>
    (await fetch(`${server.url}/payments/events`, { method: 'POST', headers, body })).status;
}
