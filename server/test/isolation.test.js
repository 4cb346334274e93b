import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { clientOf, expectError, openClub, signIn } from './support/client.js';
import { onEachEngine } from './support/engines.js';
import { everyRoute } from './support/every-route.js';
import { everythingIn } from './support/in-process.js';

const call = (client, { method, pathWith, query, file, body = file }, id) =>
  client.send(method, `${pathWith(id)}?${new URLSearchParams(query)}`, body);

onEachEngine("another club's token gets nothing from any route", async (t, store) => {
  const { server, club, member, renewal, visitId, routes } = await everyRoute(t, store);
  const stranger = await openClub(server);
  const secrets = ['Private', club.club.id, member.id, member.phoneE164, visitId, renewal.id];
  const theirRows = async () =>
    (await everythingIn(server.db))
      .split('\n')
      .filter((row) => secrets.some((secret) => row.includes(secret)));
  const before = await theirRows();

  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    const reply = await call(stranger, route);
    const leaked = secrets.filter((secret) => JSON.stringify(reply.body).includes(secret));
    assert.deepEqual(leaked, [], route.name);
    if (route.name.includes(':id')) {
      const unknown = await call(stranger, route, randomUUID());
      assert.deepEqual(expectError(reply, 404, 'not_found'), unknown.body, route.name);
    }
  }
  assert.deepEqual(await theirRows(), before);
  await stranger.addMember({ phoneE164: member.phoneE164 });
});

onEachEngine('only the sign-in, health and payment routes need no token', async (t, store) => {
  const { server, club, routes } = await everyRoute(t, store);
  const newcomer = await signIn(server);
  for (const route of routes) {
    assert.equal(route.isPublic, /\/(auth|health|payments)/.test(route.name), route.name);
    if (route.isPublic) continue;
    for (const token of [undefined, 'made-up', club.refreshToken]) {
      expectError(await call(clientOf(server, token), route), 401, 'unauthorized');
    }
    if (route.name !== 'PUT /club') expectError(await call(newcomer, route), 404, 'no_club');
  }
});

const OWNER_ONLY =
  /^((PUT|DELETE) \/club|DELETE \/members\/:id|\w+ \/(devices|export|members\/import))/;

onEachEngine(
  'staff may call every route but the owner’s, and the owner every one',
  async (t, store) => {
    const { server, club, tablet, routes } = await everyRoute(t, store);
    const guarded = routes.filter(({ isPublic }) => !isPublic);
    const before = await everythingIn(server.db);
    for (const route of guarded.filter(({ name }) => OWNER_ONLY.test(name))) {
      expectError(await call(tablet, route), 403, 'forbidden');
    }
    assert.equal(await everythingIn(server.db), before);

    for (const [device, allowed] of [
      [tablet, guarded.filter(({ name }) => !OWNER_ONLY.test(name))],
      [club, guarded],
    ]) {
      for (const route of allowed) {
        assert.match(String((await call(device, route)).status), /^(20\d|404|409)$/, route.name);
      }
    }
  },
);
