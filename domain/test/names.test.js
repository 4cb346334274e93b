import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanName, foldText, initialOf, sortRoster } from '../names.js';

test('the roster sorts by first name without case or accents, then initial, then arrival', () => {
  const arrived = [
    'Zoe A 1',
    'Maria H 2',
    'Élise P 3',
    'Maria G 4',
    'ana M 5',
    'Maria G 6',
    'Bea T 7',
    'Álvaro R 8',
    'Mariana A 9',
  ];
  const visits = arrived.map((text) => {
    const [firstName, lastInitial, id] = text.split(' ');
    return { id, firstName, lastInitial };
  });
  assert.equal(
    sortRoster(visits)
      .map(({ id }) => id)
      .join(''),
    '857346291',
  );
});

test('an initial is one whole character', () => {
  assert.deepEqual(['e\u0301lan', '👩‍👩‍👧 x', '🇧🇷', 'محمد', 'ßa', ''].map(initialOf), [
    'E\u0301',
    '👩‍👩‍👧',
    '🇧🇷',
    'م',
    'ß',
    '',
  ]);
});

test('a pasted name is stored like a typed one', () => {
  assert.equal(cleanName('\u202a  Jose\u0301\u00a0 Luis\u202c\n'), 'José Luis');
  assert.equal(cleanName('👩‍👩‍👧'), '👩‍👩‍👧');
});

test('folding reaches letters that have no separate accent', () => {
  assert.equal(foldText('Łukasz Søren O’Weiß İpek'), "lukasz soren o'weiss ipek");
});
