import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { digest } from '../../ids.js';
import { deviceOf, expectStatus, openClub } from './client.js';
import { sampleLogo } from './images.js';
import { inLanes, middayZone, TABLETS } from './load.js';
import { spawnServer } from './processes.js';
import { importStory, STORIES } from './stories.js';

/** A story that was cut off is at its last acknowledged step or at the next, and nowhere in between. */
async function audit(club, { steps, observe, done }, lists) {
  const allowed = [null, ...steps.map(([, state]) => state)].slice(done, done + 2);
  const found = await observe(club, lists);
  assert.ok(
    allowed.some((state) => isDeepStrictEqual(state, found)),
    JSON.stringify({ found, allowed }),
  );
}

async function killUnderLoad(server, club, round, stories) {
  let [isKilled, finished, onLoad] = [false, 0];
  const underLoad = new Promise((resolve) => (onLoad = resolve));
  async function tell(newStory) {
    const story = { ...newStory(), done: 0 };
    stories.push(story);
    for (const [act] of story.steps) {
      await act(club, server);
      story.done += 1;
    }
    if ((finished += 1) === TABLETS) onLoad();
  }
  async function untilKilled(work) {
    try {
      for (let turn = 1; ; turn += 1) await work(turn);
    } catch (error) {
      if (!isKilled || error instanceof assert.AssertionError) throw error;
    }
  }
  // An import takes longer than a round, so every tenth round waits for one.
  const firstImport = round % 10 === 0 && tell(importStory);
  const lanes = Promise.all([
    ...Array.from({ length: TABLETS }, () =>
      untilKilled(() => tell(STORIES[stories.length % STORIES.length])),
    ),
    untilKilled(async (turn) =>
      expectStatus(await club.put('/club/logo', sampleLogo(turn, 1)), 204),
    ),
    firstImport && firstImport.then(() => untilKilled(() => tell(importStory))),
  ]);
  await Promise.race([Promise.all([underLoad, firstImport]), lanes]);
  await sleep((round * 7) % 40);
  isKilled = true;
  await Promise.all([server.stop('SIGKILL'), lanes]);
}

/** Kills the server with SIGKILL `kills` times under load, then audits every story. It throws on any loss. */
export async function killRun(store, kills) {
  let server = await spawnServer(store);
  const { token } = await openClub(server, { timeZone: middayZone() });
  const stories = [];
  try {
    for (let round = 0; round < kills; round += 1) {
      await killUnderLoad(server, deviceOf(server, { token }), round, stories);
      server = await spawnServer(store);
      const { logoTag, base64 } = await deviceOf(server, { token }).read('/club/logo?json=true');
      assert.equal(logoTag, digest(base64));
    }
    const club = deviceOf(server, { token });
    const lists = { server, requests: await club.requests(), devices: await club.devices() };
    await inLanes(stories, (story) => audit(club, story, lists));
  } finally {
    await server.stop('SIGKILL');
  }
  return {
    finished: stories.reduce((sum, { done }) => sum + done, 0),
    cutOff: stories.filter(({ done, steps }) => done < steps.length).length,
  };
}
