import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INITIAL_FLOW, kioskReducer, mustPause } from '../kioskFlow.js';

const after = (...events) => events.flat().reduce(kioskReducer, INITIAL_FLOW);
const typing = (keys) => [['opened', 'pad'], ...[...keys].map((key) => ['pressedKey', key])];
const answer = (reply) => [['asked'], ['answered', reply]];
const ANA = { outcome: 'ok', firstName: 'Ana', visitsLeft: 4 };
const MISS = answer({ outcome: 'not_found' });

test('an unknown number keeps its digits', () => {
  const { screen, typed, notice } = after(typing('201'), MISS);
  assert.deepEqual({ screen, typed, notice }, { screen: 'pad', typed: '201', notice: 'notFound' });
});

test('a + goes to the front, once, whenever it is pressed', () => {
  assert.equal(after(typing('52+2+')).typed, '+522');
});

test('"already" holds no balance', () => {
  const flow = after(typing('2'), answer({ ...ANA, outcome: 'already_today' }));
  assert.deepEqual(flow.member, { firstName: 'Ana' });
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
