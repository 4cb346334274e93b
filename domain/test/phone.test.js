import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import fc from 'fast-check';
import { getExampleNumber } from 'libphonenumber-js/mobile';
import {
  allRegions,
  formatStoredPhone,
  formatTypedPhone,
  readPhone,
  regionOfPhone,
} from '../phone.js';
import { PHONE_CASES } from './phoneCases.js';

const examples = createRequire(import.meta.url)('libphonenumber-js/mobile/examples');
const digitsOf = (text) => text.replace(/[^\d+]/g, '');

for (const [region, text, stored] of PHONE_CASES) {
  test(`${region} reads ${JSON.stringify(text)} as ${stored}`, () => {
    assert.equal(readPhone(text, region), stored);
  });
}

test('every spelling of every region’s example gives one stored number, in any club', () => {
  for (const region of allRegions()) {
    const example = getExampleNumber(region, examples);
    const stored = readPhone(example.number, region);
    assert.ok(stored, region);
    const national = example.formatNational();
    for (const text of [
      national,
      digitsOf(national),
      formatTypedPhone(digitsOf(national), region),
    ]) {
      assert.equal(readPhone(text, region), stored, `${region} ${text}`);
    }
    const gap = fc.constantFrom(' ', '-', '.', '\u00a0', '\u2011', '');
    fc.assert(
      fc.property(fc.constantFrom(...allRegions()), gap, (club, between) => {
        const abroad = example.formatInternational().replaceAll(' ', between);
        assert.equal(readPhone(`\u202a${abroad}\u202c `, club), stored);
        assert.equal(readPhone(formatStoredPhone(stored, club), club), stored);
      }),
      { seed: 1, numRuns: 8 },
    );
  }
});

test('a stored number reads as itself, so the pad and the server agree', () => {
  const typed = fc.stringMatching(/^\+?\d{6,13}$/);
  fc.assert(
    fc.property(typed, fc.constantFrom(...allRegions()), (text, region) => {
      const stored = readPhone(text, region);
      if (stored) assert.equal(readPhone(stored, region), stored);
      assert.equal(digitsOf(formatTypedPhone(text, region)), text);
    }),
    { seed: 2, numRuns: 20_000 },
  );
});

test('without a region only a number with + is read', () => {
  assert.equal(readPhone('2015550123', null), null);
  assert.equal(readPhone('+1 201 555 0123', null), '+12015550123');
});

test('Arabic and full-width digits are read', () => {
  assert.equal(readPhone('٢٠١٥٥٥٠١٢٣', 'US'), '+12015550123');
  assert.equal(readPhone('２０１５５５０１２３', 'US'), '+12015550123');
});

test('a number has a country even when its range is unknown', () => {
  assert.equal(regionOfPhone('+522221234567'), 'MX');
  assert.equal(regionOfPhone('+15062345678'), 'CA');
  assert.equal(regionOfPhone('+15551234567'), 'US');
});
