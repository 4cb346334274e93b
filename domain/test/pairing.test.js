import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appPairingUrl, pairingUrl, readPairingCode, readPairingUrl } from '../pairing.js';

test('a code is read in any case and spacing, with its look-alike letters', () => {
  for (const typed of ['K70M-2X1D', 'k7om 2xld', ' K7OM–2XID\n', 'Ｋ７０Ｍ２Ｘ１Ｄ'])
    assert.equal(readPairingCode(typed), 'K70M-2X1D');
  for (const typed of ['', 'K70M', 'K70M-2X1DD', 'K70M-2X1U'])
    assert.equal(readPairingCode(typed), null);
});

test('both kinds of link give back their server and code', () => {
  const link = { address: 'http://192.168.1.20:3000', code: 'K70M-2X1D' };
  assert.deepEqual(readPairingUrl(pairingUrl(link.address, link.code)), link);
  assert.deepEqual(readPairingUrl(appPairingUrl(link)), link);
  for (const other of [null, link.code, link.address, 'clubkiosk://pair#pair=K70M-2X1D'])
    assert.equal(readPairingUrl(other), null);
});
