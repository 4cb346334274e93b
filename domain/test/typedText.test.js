import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanName } from '../names.js';
import { readPhone } from '../phone.js';
import { readCount } from '../typedCount.js';
import { readDate } from '../typedDate.js';

test('a date that leaves no doubt is read the same in either order', () => {
  const SPELLINGS = [
    '2027-02-15',
    '2027/2/15',
    '20270215',
    '2027-02-15T23:30:00Z',
    '15.02.27',
    '2/15/2027 12:00:00 AM',
    '15-Feb-27',
    'Feb 15th, 2027',
    'Monday, February 15, 2027',
    '15 de febrero de 2027',
    '15/fev/2027',
    'mar., 15 feb. 2027',
    '١٥/٢/٢٠٢٧',
    '2027年2月15日',
  ];
  for (const text of SPELLINGS) {
    assert.deepEqual(
      [readDate(text, 'mdy'), readDate(text, 'dmy')],
      ['2027-02-15', '2027-02-15'],
      text,
    );
  }
});

test('the order decides a date that reads both ways, and no day is invented', () => {
  assert.deepEqual(
    [readDate('2/5/2027', 'mdy'), readDate('2/5/2027', 'dmy')],
    ['2027-02-05', '2027-05-02'],
  );
  for (const text of [
    '',
    'soon',
    'Feb 5',
    'Feb 2027',
    '2/30/2027',
    '13/13/2027',
    '2/5/202',
    '2027-02-29',
  ]) {
    assert.equal(readDate(text, 'mdy'), null, text);
  }
});

test('a count is whole, in any digits', () => {
  assert.deepEqual(
    ['7', ' 7.00 ', '7,0', '١٢', '۱۲', '1,200', '1.200'].map(readCount),
    [7, 7, 7, 12, 12, 1200, 1200],
  );
  for (const text of ['', '-1', '7.5', '1e3', '3/10', '$5'])
    assert.equal(readCount(text), NaN, text);
});

test('a number may be pasted with any kind of space', () => {
  for (const space of ['\u202f', '\u2009', '\t', '\u00a0', '\u3000']) {
    assert.equal(readPhone(['201', '555', '0123'].join(space), 'US'), '+12015550123');
  }
});

test('a name that shows nothing is empty', () => {
  for (const name of ['\u200d', '\u3164 \u00ad', '\u2800', '\ufe0f\u200c'])
    assert.equal(cleanName(name), '');
});
