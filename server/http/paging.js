import { LIMITS } from '../../domain/limits.js';
import { isPlainText, plainText, wholeNumber } from './fields.js';
import { invalidInput } from './http-error.js';

export const pageFields = {
  limit: { ...wholeNumber(LIMITS.pageSize), default: LIMITS.pageSize.default },
  cursor: { ...plainText(4000), description: 'the nextCursor of the page before' },
};

/** A `preValidation` hook: in a query string, a number is text and an unset value is empty. */
export async function readPageQuery({ query }) {
  if (query.limit === '') delete query.limit;
  if (typeof query.limit === 'string' && /^\d+$/.test(query.limit)) {
    query.limit = Number(query.limit);
  }
}

function readCursor(cursor, { columns, keyPattern = /^/ }) {
  const key = Buffer.from(cursor, 'base64url').toString().split('\0');
  const isOurs =
    key.length === columns.length + 1 &&
    key.pop() === 'end' &&
    key.every((part) => isPlainText(part) && keyPattern.test(part));
  if (!isOurs) throw invalidInput({ cursor: `must be ${pageFields.cursor.description}` });
  return key;
}

/**
 * One page of `query`, starting after the row that `cursor` names. `order` is `{columns, direction}`,
 * with a `keyPattern` that a cursor's values must match if the columns are not text.
 */
export async function readPage(query, order, { limit, cursor }) {
  const { columns, direction } = order;
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor) {
    const key = readCursor(cursor, order);
    page = page.where((eb) =>
      eb(eb.refTuple(...columns), direction === 'asc' ? '>' : '<', eb.tuple(...key)),
    );
  }
  const rows = await page.execute();
  if (rows.length <= limit) return { rows, nextCursor: null };
  rows.pop();
  const key = [...columns.map((column) => rows.at(-1)[column]), 'end'];
  return { rows, nextCursor: Buffer.from(key.join('\0')).toString('base64url') };
}
