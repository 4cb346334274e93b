import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { expectError, PACKAGE, sendPayment } from './support/client.js';
import { clubTest, everythingIn } from './support/in-process.js';

const expiryOf = async (club, { id }) => (await club.read(`/members/${id}`)).expiresOn;

clubTest(
  'a sale sets the package’s expiry, but usable visits keep a later one',
  async ({ club }) => {
    for (const [visitsRemaining, expiresOn, expected] of [
      [0, null, '2027-02-05'],
      [3, null, '2027-02-05'],
      [3, '2027-01-05', '2027-02-05'],
      [3, '2027-01-20', '2027-02-05'],
      [3, '2027-06-01', '2027-06-01'],
      [0, '2027-06-01', '2027-02-05'],
    ]) {
      const { sale, member } = await club.sell(
        await club.addMember({ visitsRemaining, expiresOn }),
      );
      assert.deepEqual(
        [member.visitsRemaining, member.expiresOn],
        [visitsRemaining + 10, expected],
      );
      await club.remove(`/sales/${sale.id}`);
      assert.deepEqual(
        [await club.account(member), await expiryOf(club, member)],
        [[visitsRemaining, 0], expiresOn],
      );
    }
  },
);

clubTest('undoing a sale leaves the expiry that the other entries give', async ({ club }) => {
  const member = await club.addMember({ visitsRemaining: 0, expiresOn: '2026-12-01' });
  const sell = async (validityDays) => (await club.sell(member, { validityDays })).sale;
  const undo = ({ id }) => club.remove(`/sales/${id}`).then(() => expiryOf(club, member));

  const [long, short] = [await sell(90), await sell(10)];
  assert.equal(await expiryOf(club, member), '2027-04-06');
  assert.equal(await undo(long), '2027-01-16');
  await club.edit(member, { visitsRemaining: 12 });
  assert.equal(await undo(short), '2026-12-01');

  const edited = await sell(30);
  await club.edit(member, { expiresOn: '2027-08-01' });
  assert.equal(await undo(edited), '2027-08-01');
});

clubTest('a sale is made once and undone once, with the visit that it made', async ({ club }) => {
  const member = await club.addMember({ visitsRemaining: 0 });
  const sell = (id) => club.sell(member, { id, checkIn: true });
  const id = randomUUID();
  const [first, copy] = await Promise.all([sell(id), sell(id.toUpperCase())]);
  assert.deepEqual(copy, first);
  assert.deepEqual(await club.account(member), [9, 1]);

  expectError(await club.delete(`/sales/${id}`), 409, 'visits_spent');
  await Promise.all([1, 2].map(() => club.remove(`/sales/${id}?withVisit=true`)));
  assert.deepEqual(await sell(id), first);
  assert.deepEqual(await club.account(member), [0, 0]);
});

clubTest(
  'an undo leaves a visit that the sale did not make, and a refused one changes nothing',
  async ({ club }) => {
    const ana = await club.addMember();
    await club.checkIn(ana);
    await club.remove(`/sales/${(await club.sell(ana, { checkIn: true })).sale.id}?withVisit=true`);
    assert.deepEqual(await club.account(ana), [4, 1]);

    const bea = await club.addMember({ visitsRemaining: 0 });
    const { sale } = await club.sell(bea, { checkIn: true });
    await club.addVisit(bea, { date: '2027-01-05' });
    expectError(await club.delete(`/sales/${sale.id}?withVisit=true`), 409, 'visits_spent');
    assert.deepEqual(await club.account(bea), [8, 2]);
  },
);

clubTest(
  'a day’s takings are by method and currency, without what was undone',
  async ({ server, club, at }) => {
    const member = await club.addMember({ visitsRemaining: 0 });
    await sendPayment(server, (await club.startRenewal(member)).id);
    for (const amountMinor of [2_000_000_000, 2_000_000_000, 0])
      await club.sell(member, { amountMinor });
    await club.remove(`/sales/${(await club.sell(member, { method: 'card' })).sale.id}`);
    await club.put('/club', { package: { ...PACKAGE, currency: 'MXN' } });
    await club.sell(member);
    await club.remove(`/members/${member.id}`);

    await at('2027-01-07T15:00Z');
    assert.deepEqual((await club.read('/visits/today')).sales, []);
    assert.deepEqual((await club.read('/visits/today?date=2027-01-06')).sales, [
      { method: 'cash', currency: 'MXN', count: 1, amountMinor: 4500 },
      { method: 'cash', currency: 'USD', count: 3, amountMinor: 4_000_000_000 },
      { method: 'online', currency: 'USD', count: 1, amountMinor: 4500 },
    ]);
    assert.doesNotMatch(
      await everythingIn(server.db),
      new RegExp(`Martins|${member.phoneE164.slice(1)}`),
    );
  },
);
