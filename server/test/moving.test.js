import assert from 'node:assert/strict';
import Papa from 'papaparse';
import { LIMITS } from '../../domain/limits.js';
import { expectError, expectStatus, openClub } from './support/client.js';
import { clubTest, everythingIn } from './support/in-process.js';

const FILE = [
  'Name,Phone,Visits,Expires',
  'Bea Torres,201 555 0102,4,2/15/2027',
  'ANA MARTÍNS,201 555 0101,9,',
  'Someone Else,201 555 0101,9,',
  'Bea Torres,201 555 0102,8,',
].join('\n');

const exported = async (club, name, headers) =>
  Papa.parse((await club.get(`/export/${name}.csv`, headers)).body, {
    header: true,
    skipEmptyLines: true,
  });

clubTest(
  'an import adds only new members, with their opening entries, however often it is sent',
  async ({ server, club }) => {
    const ana = await club.addMember({ phoneE164: '+12015550101' });
    await club.leaveNumber({ phoneE164: '+12015550102' });
    const before = await everythingIn(server.db);
    const preview = expectStatus(await club.importFile('a.csv', FILE, { preview: true }), 200);
    assert.deepEqual(
      preview.columns.map(({ field }) => field),
      ['name', 'phoneE164', 'visitsRemaining', 'expiresOn'],
    );
    assert.deepEqual([preview.added, preview.members[0].expiresOn], [1, '2027-02-15']);
    assert.equal(await everythingIn(server.db), before);

    const replies = await Promise.all([1, 2].map(() => club.importFile('a.csv', FILE)));
    assert.deepEqual(
      replies.map(({ body }) => body).filter(({ added }) => added),
      [
        {
          added: 1,
          skipped: [
            { row: 3, reason: 'duplicate' },
            { row: 4, reason: 'phone_taken' },
            { row: 5, reason: 'duplicate' },
          ],
        },
      ],
    );
    const { members } = await club.read('/members');
    assert.deepEqual([members.length, members[0]], [2, ana]);
    const [{ kind, by, change }] = await club.history(members[1]);
    assert.deepEqual([kind, by, change], ['opening', 'import', 4]);
    assert.equal((await club.requests())[0].kind, 'missed');
    assert.equal((await club.checkIn(members[1])).visitsLeft, 3);
  },
);

clubTest(
  'an import that does not fit, or whose dates are unclear, adds nobody',
  async ({ server, club }) => {
    expectError(
      await club.importFile('a.csv', FILE.replace('2/15', '2/5')),
      409,
      'date_order_needed',
    );
    await server.db
      .updateTable('clubs')
      .set({ memberCount: LIMITS.membersPerClub - 1 })
      .execute();
    expectError(await club.importFile('a.csv', FILE), 409, 'club_full');
    assert.deepEqual((await club.read('/members')).members, []);
  },
);

clubTest(
  'the members file moves to a club in another country unchanged, in any language',
  async ({ server, club }) => {
    const PEOPLE = [
      { firstName: '=1+1', lastName: '@home', phoneE164: '+447400123456', expiresOn: '2027-03-04' },
      {
        firstName: 'María José',
        lastName: '',
        weeklyGoal: 5,
        language: 'es',
        visitsRemaining: 1200,
      },
      { firstName: '美玲 "May"', lastName: 'Lin, Jr; PhD', phoneE164: '+5491123456789' },
    ];
    for (const person of PEOPLE) await club.addMember(person);
    assert.equal((await exported(club, 'members')).data[0]['First name'], "'=1+1");
    const listed = async (device) =>
      (await device.read('/members')).members.map(({ id, clubId, ...fields }) => fields);
    for (const language of ['en', 'es', 'pt']) {
      const other = await openClub(server, { region: 'BR' });
      await other.importFile(
        'members.csv',
        (await club.get('/export/members.csv', { 'accept-language': language })).body,
      );
      assert.deepEqual(await listed(other), await listed(club));
    }
  },
);

clubTest(
  "visits and history are in the club's time, and its country's separators",
  { start: '2027-01-07T02:30:00Z' },
  async ({ club }) => {
    const ana = await club.addMember();
    const { sale } = await club.sell(ana, { amountMinor: 4550, checkIn: true });
    await club.remove(`/sales/${sale.id}`);
    await club.put('/club', { region: 'BR' });
    const [visits, history] = [await exported(club, 'visits'), await exported(club, 'history')];
    assert.deepEqual(Object.values(visits.data[0]), [
      '2027-01-06',
      '20:30',
      '',
      'Ana',
      'Martins',
      'Staff',
      ana.id,
    ]);
    assert.equal(history.meta.delimiter, ';');
    assert.deepEqual(
      history.data.map(({ What, Change, Amount }) => [What, Change, Amount]),
      [
        ['Opening balance', '5', ''],
        ['Sale', '10', '45,5'],
        ['Visit', '-1', ''],
        ['Undo', '-10', '-45,5'],
      ],
    );
  },
);

clubTest('an export that takes several queries has every row once', async ({ club }) => {
  const lines = Array.from({ length: 2000 }, (_, n) => `Same Name,${2_012_000_000 + n}`);
  await club.importFile('a.csv', lines.join('\n'));
  for (const name of ['members', 'history']) {
    const ids = (await exported(club, name)).data.map((row) => row['Member ID']);
    assert.deepEqual([ids.length, new Set(ids).size], [2000, 2000]);
  }
});

const namesFound = async (club, query) =>
  (await club.read(`/members?${new URLSearchParams(query)}`)).members.map(
    ({ firstName }) => firstName,
  );

clubTest(
  'the list filters to who must renew, who soon must, and who has been away',
  async ({ club }) => {
    const PEOPLE = {
      Empty: [{ visitsRemaining: 1 }, '2027-01-05'],
      Expired: [{ expiresOn: '2027-01-05' }, '2026-12-24'],
      Few: [{ visitsRemaining: 3 }, '2026-12-23'],
      Near: [{ expiresOn: '2027-01-09' }, '2027-01-06'],
      Never: [{ expiresOn: '2027-01-10' }],
    };
    for (const [firstName, [fields, date]] of Object.entries(PEOPLE)) {
      const member = await club.addMember({ firstName, ...fields });
      if (date) await club.addVisit(member, { date });
    }
    assert.deepEqual(await namesFound(club, { filter: 'needs_renewal' }), ['Empty', 'Expired']);
    assert.deepEqual(await namesFound(club, { filter: 'renew_soon' }), ['Few', 'Near']);
    assert.deepEqual(await namesFound(club, { filter: 'away' }), ['Few', 'Never']);
  },
);

clubTest('search ignores punctuation, and reads any digits', async ({ club }) => {
  for (const name of ["Sean O'Brien", 'Gina D’Angelo', 'Mary-Jane Lee', 'Dora Smith']) {
    const [firstName, lastName] = name.split(' ');
    await club.addMember({
      firstName,
      lastName,
      ...(firstName === 'Dora' && { phoneE164: '+12015550987' }),
    });
  }
  const SEARCHES = {
    obrien: 'Sean',
    'o´brien': 'Sean',
    dangelo: 'Gina',
    "d'angelo": 'Gina',
    maryjane: 'Mary-Jane',
    'mary jane': 'Mary-Jane',
    'Smith, Dora': 'Dora',
    '٥٠٩٨٧': 'Dora',
  };
  for (const [search, found] of Object.entries(SEARCHES))
    assert.deepEqual(await namesFound(club, { search }), [found], search);
});
