import { imageDimensionsFromData } from 'image-dimensions';
import { LIMITS } from '../../domain/limits.js';
import { invalidInput, orNotFound } from '../http/http-error.js';
import { digest } from '../ids.js';

/** The bytes alone say what an image is. The label that came with them is not believed. */
export function readLogo(bytes) {
  const { type, width, height } = imageDimensionsFromData(bytes) ?? {};
  if (!['png', 'jpeg'].includes(type)) throw invalidInput({ body: 'must be a PNG or JPEG image' });
  if (![width, height].every((side) => side >= 1 && side <= LIMITS.logoSide)) {
    throw invalidInput({ body: `must be at most ${LIMITS.logoSide} pixels wide and high` });
  }
  return { type: `image/${type}`, width, height, base64: bytes.toString('base64') };
}

/** Replaces a club's logo, or with null removes it. */
export async function saveLogo(trx, clubId, logo) {
  const logoTag = logo && digest(logo.base64);
  await trx.updateTable('clubs').set({ logoTag }).where('id', '=', clubId).execute();
  await trx.deleteFrom('logos').where('clubId', '=', clubId).execute();
  if (logo)
    await trx
      .insertInto('logos')
      .values({ clubId, ...logo })
      .execute();
}

export const findLogo = async (db, clubId) =>
  orNotFound(
    await db
      .selectFrom('logos')
      .innerJoin('clubs', 'clubs.id', 'logos.clubId')
      .selectAll('logos')
      .select('logoTag')
      .where('clubId', '=', clubId)
      .executeTakeFirst(),
  );

/** Whatever else the file holds, a browser that opens it runs nothing. */
export const sendLogo = (reply, { type, base64 }) =>
  reply
    .type(type)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(Buffer.from(base64, 'base64'));
