import assert from 'node:assert/strict';
import { runCommand } from './processes.js';

/** Runs a `club-kiosk` command that must succeed, and resolves to what it printed. */
export async function succeed(args, env) {
  const { status, stdout, stderr } = await runCommand(args, env);
  assert.deepEqual([status, stderr], [0, ''], stdout + stderr);
  return stdout;
}

/** Runs one that must fail for this `reason`, with no stack trace, and resolves to the reason's match. */
export async function refuse(args, env, reason) {
  const { status, stdout, stderr } = await runCommand(args, { PORT: '0', ...env });
  assert.equal(status, 1);
  assert.match(stdout + stderr, reason);
  assert.doesNotMatch(stderr, /\n\s+at /);
  return reason.exec(stdout + stderr);
}
