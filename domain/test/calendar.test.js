import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { clubDate, clubWallClock, dayEndsAt, isTimeZone, shiftDate, weekOf } from '../calendar.js';
import { isCalendarDate } from '../typedDate.js';

const LA = 'America/Los_Angeles';

for (const deviceZone of ['UTC', 'Asia/Tokyo', 'America/Santiago', 'America/Nuuk']) {
  describe(`on a device in ${deviceZone}`, () => {
    const here = (name, check) =>
      test(name, () => {
        process.env.TZ = deviceZone;
        check();
      });

    here('03:30 UTC on a Monday is still Sunday in Los Angeles, in the old week', () => {
      const date = clubDate(new Date('2027-01-11T03:30Z'), LA);
      assert.equal(date, '2027-01-10');
      assert.deepEqual([weekOf(date)[0], weekOf(date)[6]], ['2027-01-04', '2027-01-10']);
    });

    for (const [name, zone, during, end] of [
      ['an ordinary day', LA, '2027-01-06T20:00Z', '2027-01-07T08:00Z'],
      ['a 23-hour day', LA, '2027-03-14T08:00Z', '2027-03-15T07:00Z'],
      ['a 25-hour day', LA, '2027-11-07T07:00Z', '2027-11-08T08:00Z'],
      [
        'the day before one with no 00:00',
        'America/Santiago',
        '2027-09-04T20:00Z',
        '2027-09-05T04:00Z',
      ],
      [
        'a day whose last hour repeats',
        'America/Santiago',
        '2027-04-03T20:00Z',
        '2027-04-04T04:00Z',
      ],
      ['a day at +05:45', 'Asia/Kathmandu', '2027-01-06T06:00Z', '2027-01-06T18:15Z'],
    ]) {
      here(`${name} ends when its date does`, () => {
        const endsAt = dayEndsAt(new Date(during), zone);
        assert.deepEqual(endsAt, new Date(end));
        assert.equal(clubDate(endsAt, zone), shiftDate(clubDate(endsAt - 1, zone), 1));
      });
    }

    here('the club’s clock ignores the hour that the device skips', () => {
      for (const time of ['2027-09-05T00:30', '2027-03-27T23:30']) {
        const wall = clubWallClock(new Date(`${time}-03:00`), 'America/Sao_Paulo');
        assert.deepEqual(wall, new Date(`${time}Z`));
      }
    });

    here('dates shift across months, years and clock changes', () => {
      assert.equal(shiftDate('2027-01-06', 30), '2027-02-05');
      assert.equal(shiftDate('2027-09-04', 1), '2027-09-05');
      assert.equal(shiftDate('2028-03-01', -1), '2028-02-29');
    });
  });
}

test('impossible dates and zones are refused', () => {
  const dates = ['2028-02-29', '2027-02-29', '2027-13-01', '27-01-01', '0000-01-01', '2027-1-1'];
  assert.deepEqual(dates.filter(isCalendarDate), ['2028-02-29']);
  const zones = [LA, 'UTC', 'Etc/GMT+5', 'Mars/Olympus', '+05:00', '', 'constructor'];
  assert.deepEqual(zones.filter(isTimeZone), [LA, 'UTC', 'Etc/GMT+5']);
});
