import { LIMITS } from '../../domain/limits.js';
import { HttpError } from '../http/http-error.js';

const PROBLEMS = {
  otherKind: 'This kind of file cannot be read. Save it as .xlsx, .csv or .vcf, and import that.',
  damaged:
    'This file is damaged, cut short or locked with a password. Save it again, and import that.',
  strayQuote: 'A row has a stray quotation mark. Remove it, and import the file again.',
  empty: 'This file has no rows.',
};

export const unreadableFile = (problem, row) =>
  new HttpError('unreadable_file', PROBLEMS[problem].replace('A row', `Row ${row}`), {
    problem,
    row,
  });

export const tooMuch = () =>
  new HttpError(
    'too_large',
    `This file holds too much. Split it into files of up to ${LIMITS.importRows} rows, with only the members in them.`,
  );
