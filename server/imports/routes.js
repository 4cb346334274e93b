import { IMPORT_FIELDS } from '../../domain/importFields.js';
import { LIMITS } from '../../domain/limits.js';
import { addFileRoute } from '../http/bodies.js';
import { choiceField, flagField, object, orNull, plainText } from '../http/fields.js';
import {
  count,
  fieldsOf,
  listOf,
  memberRecord,
  record,
  responses,
  text,
} from '../http/reply-shapes.js';
import { clubToday } from '../time.js';
import { importPeople, planImport } from './imports.js';
import { readInThread } from './read-in-thread.js';

const MEMBERS_IN_PREVIEW = 5;

const query = {
  fileName: plainText(300),
  preview: flagField,
  dateOrder: choiceField(['mdy', 'dmy']),
  sheet: plainText(100),
  columns: {
    type: 'string',
    maxLength: 4000,
    pattern: `^((${IMPORT_FIELDS.join('|')})?(,|$))*$`,
    description: `for each column, nothing or one of ${IMPORT_FIELDS.join(', ')}, separated by commas`,
  },
};

const result = object(
  {
    added: count,
    skipped: listOf(
      object({ row: count, reason: text, firstName: text, lastName: text, value: text }, [
        'row',
        'reason',
      ]),
    ),
    sheets: listOf(text),
    sheet: text,
    columns: listOf(record({ heading: text, example: text, field: orNull(text) })),
    members: listOf(
      record(fieldsOf(memberRecord, ...IMPORT_FIELDS.filter((field) => field !== 'name'))),
    ),
  },
  ['added', 'skipped'],
);

export const importRoute = async (app, { database }) =>
  addFileRoute(app, {
    method: 'POST',
    url: '/members/import',
    config: { access: 'clubOwner' },
    bodyLimit: LIMITS.importBytes,
    schema: {
      summary: 'Add the members in a file, or preview that',
      description: 'The body is a CSV, tab-separated, .xlsx or vCard file.',
      querystring: object(query, ['fileName']),
      response: responses(
        { 200: result },
        'unreadable_file',
        'forbidden',
        'date_order_needed',
        'club_full',
        'too_large',
      ),
    },
    async handler({ caller: { club }, body, query: { preview, columns, ...options } }) {
      const { people, ...file } = await readInThread(body, {
        ...options,
        fields: columns?.split(','),
        club: { region: club.region, today: clubToday(club) },
      });
      if (preview === 'true') {
        const { members, skipped } = await planImport(database.db, club.id, people);
        return {
          ...file,
          added: members.length,
          skipped,
          members: members.slice(0, MEMBERS_IN_PREVIEW),
        };
      }
      const { members, skipped } = await database.write((trx) =>
        importPeople(trx, club.id, people),
      );
      return {
        added: members.length,
        skipped: skipped.map(({ row, reason }) => ({ row, reason })),
      };
    },
  });
