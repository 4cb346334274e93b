import { hash, randomBytes, randomUUID } from 'node:crypto';

let lastTime = 0;
let sequence = 0;

/** A version 7 UUID. Ids made in order sort in order, so new rows share the end of an index. */
export function newId() {
  const time = Date.now();
  sequence = time === lastTime ? (sequence + 1) % 0x1000 : 0;
  lastTime = time;
  const hex = time.toString(16).padStart(12, '0');
  const count = sequence.toString(16).padStart(3, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8)}-7${count}${randomUUID().slice(18)}`;
}

export const newSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');
