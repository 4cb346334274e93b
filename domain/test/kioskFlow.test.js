import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INITIAL_FLOW, kioskReducer, mustPause, typedNumber } from '../kioskFlow.js';

const after = (...events) => events.flat().reduce(kioskReducer, INITIAL_FLOW);
const typing = (keys) => [['opened', 'pad'], ...pressing(...keys)];
const answer = (reply) => [['asked'], ['answered', reply]];
const ANA = { outcome: 'ok', firstName: 'Ana', visitsLeft: 4 };
const MISS = answer({ outcome: 'not_found' });

const pressing = (...keys) => keys.map((key) => ['pressedKey', key]);
const numberAfter = (...events) => typedNumber(after(...events));

test('an unknown number keeps its digits for a correction, but not for the next person', () => {
  const { screen, keys, notice } = after(typing('201'), MISS);
  assert.deepEqual({ screen, keys, notice }, { screen: 'pad', keys: '201', notice: 'notFound' });
  assert.equal(numberAfter(typing('201'), MISS, pressing('delete', '2')), '202');
  assert.equal(numberAfter(typing('201'), MISS, pressing('3', '0')), '30');
  assert.equal(numberAfter(typing('201'), [['mistyped']], pressing('5')), '2015');
});

test('a + goes to the front, once, and is deleted like any other key', () => {
  assert.equal(numberAfter(typing('52+2+')), '+522');
  assert.equal(numberAfter(typing('52+'), pressing('delete')), '52');
  assert.equal(numberAfter(typing('+52'), pressing('clear')), '');
});

test('"already" holds no balance', () => {
  const flow = after(typing('2'), answer({ ...ANA, outcome: 'already_today', language: 'es' }));
  assert.deepEqual(flow.member, { firstName: 'Ana', language: 'es' });
});

test('taking a greeting back returns to the digits, with nothing of the other member', () => {
  const { screen, keys, member } = after(typing('201'), answer(ANA), [['tookBack']]);
  assert.deepEqual({ screen, keys, member }, { screen: 'pad', keys: '201', member: null });
});

test('Back keeps a chosen language, except from a result', () => {
  const spanish = [['choseLanguage', 'es'], ...typing('2')];
  assert.equal(after(spanish, [['wentBack']]).language, 'es');
  assert.equal(after(spanish, answer(ANA), [['wentBack']]).language, null);
});

test('a reply that comes after its member left is not shown to the next', () => {
  const left = after(typing('2'), [['asked'], ['wentHome']], typing('3'));
  for (const late of [
    ['answered', ANA],
    ['paid', ANA],
    ['failed', 'offline'],
    ['memberLeft', 'Ana'],
  ]) {
    assert.equal(kioskReducer(left, late), left);
  }
});

test('the pause starts after five misses, outlasts going home, and ends with a match', () => {
  const misses = (count) => [...typing('2'), ...Array(count).fill(MISS).flat()];
  assert.equal(mustPause(after(misses(4))), false);
  assert.equal(mustPause(after(misses(5), [['wentHome']])), true);
  assert.equal(mustPause(after(misses(5), answer(ANA))), false);
});

test('whatever came before, going home leaves nothing of the member', () => {
  const event = fc.constantFrom(
    ...typing('1+'),
    ...answer(ANA),
    ...MISS,
    ['choseLanguage', 'es'],
    ['opened', 'roster'],
    ['memberLeft', 'Ana'],
    ['answered', { ...ANA, outcome: 'needs_renewal' }],
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      assert.deepEqual({ ...after(events, [['wentHome']]), screenKey: 0, misses: 0 }, INITIAL_FLOW);
    }),
    { seed: 3 },
  );
});
