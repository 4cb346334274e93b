import { randomInt } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { cleanName } from '../../domain/names.js';
import { PAIRING_ALPHABET, PAIRING_LENGTH, readPairingCode } from '../../domain/pairing.js';
import { startSession } from '../auth/sessions.js';
import { findClub } from '../clubs/clubs.js';
import { HttpError } from '../http/http-error.js';
import { digest } from '../ids.js';
import { MINUTE, timestamp } from '../time.js';

const anySign = () => PAIRING_ALPHABET[randomInt(PAIRING_ALPHABET.length)];

export async function createInvite(trx, { operatorId, deviceId }, { name, kiosk = true }) {
  await trx.deleteFrom('invites').where('expiresAt', '<=', timestamp()).execute();
  const code = readPairingCode(Array.from({ length: PAIRING_LENGTH }, anySign).join(''));
  const expiresAt = timestamp(LIMITS.pairingMinutes * MINUTE);
  await trx
    .insertInto('invites')
    .values({
      codeHash: digest(code),
      operatorId,
      invitedBy: deviceId,
      name: cleanName(name),
      kiosk: Number(kiosk),
      expiresAt,
    })
    .execute();
  return { code, expiresAt };
}

/** Trades a pairing code for a staff device's tokens. With a `clubId`, another club's code is left unspent. */
export async function pairDevice(trx, { code, clubId }, address) {
  const invite = await trx
    .deleteFrom('invites')
    .where('codeHash', '=', digest(readPairingCode(code) ?? ''))
    .where('expiresAt', '>', timestamp())
    .returningAll()
    .executeTakeFirst();
  if (!invite) throw new HttpError('code_incorrect');

  const { operatorId, name } = invite;
  const operator = await trx
    .selectFrom('operators')
    .select('clubId')
    .where('id', '=', operatorId)
    .executeTakeFirst();
  if (clubId && clubId !== operator.clubId) throw new HttpError('not_this_club');
  const kiosk = Boolean(invite.kiosk);
  const tokens = await startSession(trx, {
    operatorId,
    name,
    address,
    role: 'staff',
    report: JSON.stringify({ kiosk }),
  });
  return { ...tokens, club: await findClub(trx, operator.clubId), kiosk };
}
