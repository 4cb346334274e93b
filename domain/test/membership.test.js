import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '../calendar.js';
import {
  checkInOutcome,
  renewalIsNear,
  renewedBalance,
  streakWeeks,
  weekProgress,
} from '../membership.js';

const today = '2027-01-06';
const outcomeOf = (visitsRemaining, expiresOn, visitedToday = false) =>
  checkInOutcome({ member: { visitsRemaining, expiresOn }, visitedToday, today });

test('a membership admits through its last day, while it has visits', () => {
  assert.equal(outcomeOf(1, today), 'ok');
  assert.equal(outcomeOf(1, null), 'ok');
  assert.equal(outcomeOf(1, '2027-01-05'), 'needs_renewal');
  assert.equal(outcomeOf(0, null), 'needs_renewal');
});

test('whoever spent their last visit today is not asked to renew', () => {
  assert.equal(outcomeOf(0, null, true), 'already_today');
});

test('the renewal notice starts at 2 visits or 3 days', () => {
  const near = (visitsLeft, expiresOn) => renewalIsNear({ visitsLeft, expiresOn }, today);
  assert.deepEqual(
    [near(3, null), near(2, null), near(9, '2027-01-10'), near(9, '2027-01-09')],
    [false, true, false, true],
  );
});

test('a week runs over New Year, and only the equal count reaches the goal', () => {
  const visitDates = ['2026-12-27', '2026-12-28', '2026-12-31', '2027-01-03'];
  const progress = (goal) => weekProgress({ visitDates, today: '2027-01-03', goal });
  assert.deepEqual(progress(3), {
    weekDates: visitDates.slice(1),
    weekCount: 3,
    goalReached: true,
  });
  assert.equal(progress(2).goalReached, false);
  assert.equal(progress(4).goalReached, false);
});

test('a streak stops at the first week that missed the goal, and at 52', () => {
  const weekly = (weeksAgo) => weeksAgo.map((weeks) => shiftDate(today, -7 * weeks));
  assert.equal(streakWeeks({ visitDates: weekly([0, 1, 2, 4]), today, goal: 1 }), 3);
  assert.equal(streakWeeks({ visitDates: weekly([...Array(60).keys()]), today, goal: 1 }), 52);
});

test('a renewal adds to the visits and restarts the expiry from today', () => {
  assert.deepEqual(
    renewedBalance(
      { visitsRemaining: 3, expiresOn: null },
      { visits: 10, validityDays: 30 },
      today,
    ),
    {
      visitsRemaining: 13,
      expiresOn: '2027-02-05',
    },
  );
});

test('a later expiry is kept only by a member whose visits are still usable', () => {
  const expiryAfter = (visitsRemaining) =>
    renewedBalance(
      { visitsRemaining, expiresOn: '2027-06-01' },
      { visits: 10, validityDays: 30 },
      today,
    ).expiresOn;
  assert.deepEqual([expiryAfter(1), expiryAfter(0)], ['2027-06-01', '2027-02-05']);
});
