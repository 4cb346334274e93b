import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashPin, pinMatches, pinWaitMs } from '../pin.js';

test('a PIN matches its own salted hash, leading zeros included', () => {
  const stored = hashPin('0042', 'salt');
  assert.deepEqual(
    ['0042', '42', '0043'].map((pin) => pinMatches(pin, stored)),
    [true, false, false],
  );
  assert.notEqual(hashPin('0042', 'other').split('$')[1], stored.split('$')[1]);
});

test('no PIN matches a missing or damaged hash', () => {
  for (const stored of [null, '', '0042', '$']) assert.equal(pinMatches('0042', stored), false);
});

test('the wait starts at the fifth wrong PIN and doubles up to an hour', () => {
  assert.deepEqual([4, 5, 6, 7, 5000].map(pinWaitMs), [0, 30_000, 60_000, 120_000, 3_600_000]);
});
