// Tells which column is which: by its heading where there is one, and otherwise by what it holds.
import { IMPORT_FIELDS } from '../../domain/importFields.js';
import { expiryIn, hasLostDigits, phoneIn, visitsIn } from './cells.js';
import { kindOfHeading } from './headings.js';

const ROWS_TO_JUDGE_BY = 40;

const looksLikePhone = (cell, region) =>
  hasLostDigits(cell) || (!expiryIn(cell) && Boolean(phoneIn(cell, region)));

const looksLikeName = (cell) => /\p{L}/u.test(cell) && !/[@\d]/.test(cell);

const mostly = (cells, fits) => cells.filter(fits).length >= Math.max(1, cells.length / 2);

/** The header is the row above the first number that has the most known headings. A title has one cell. */
function placeOfHeader(rows, region) {
  let [best, mostKnown] = [-1, 1];
  for (const [place, { cells }] of rows.slice(0, ROWS_TO_JUDGE_BY).entries()) {
    const filled = cells.filter(Boolean);
    if (filled.length < 2) continue;
    const known = filled.filter(kindOfHeading).length;
    // A letterhead may hold the club's own number, so a clear header below one still counts.
    if (filled.some((cell) => looksLikePhone(cell, region))) {
      if (best >= 0) break;
      mostKnown = 2;
    } else if (known >= mostKnown) [best, mostKnown] = [place, known];
  }
  return best;
}

function guessFields(columns, { region, today }) {
  const has = (...fields) => columns.some(({ field }) => fields.includes(field));
  const free = () =>
    columns.filter(({ field, kind }) => !field && !['other', 'phoneLabel'].includes(kind));
  const holding = (fits) => free().filter(({ cells }) => mostly(cells, fits));
  const assign = (field, column) => column && !has(field) && (column.field = field);

  for (const column of columns.filter(
    ({ kind, cells }) => IMPORT_FIELDS.includes(kind) && cells.length > 0,
  )) {
    // People have several numbers, and in many countries two last names.
    if (['phoneE164', 'lastName'].includes(column.kind)) column.field = column.kind;
    else if (column.kind !== 'expiresOn' || column.cells.some((cell) => /\p{Nd}/u.test(cell)))
      assign(column.kind, column);
  }
  for (const vague of ['visits', 'balance'])
    assign(
      'visitsRemaining',
      columns.find(({ kind }) => kind === vague),
    );
  if (
    !columns.some(
      ({ field, cells }) =>
        field === 'phoneE164' && cells.some((cell) => looksLikePhone(cell, region)),
    )
  ) {
    for (const column of holding((cell) => looksLikePhone(cell, region)))
      column.field = 'phoneE164';
  }
  if (!has('name', 'firstName')) {
    const texts = holding(looksLikeName);
    const name = texts.find(({ kind }) => kind === 'person') ?? texts[0];
    const next = columns[columns.indexOf(name) + 1];
    assign('name', name);
    if (texts.includes(next) && !next.heading && mostly(name.cells, (cell) => !cell.includes(' ')))
      assign('lastName', next);
  }
  if (columns.some(({ field, kind }) => [field, kind].includes('lastName')))
    assign(
      'firstName',
      columns.find(({ field }) => field === 'name'),
    );

  // With no heading to go by, a column is taken only if no other could be meant.
  const onlyUnnamed = (found) => found.length === 1 && !found[0].heading && found[0];
  const isNumbering = ({ cells }) =>
    cells.length > 2 && cells.every((cell, place) => cell - cells[0] === place);
  assign(
    'visitsRemaining',
    onlyUnnamed(
      holding((cell) => /\d/.test(cell) && visitsIn(cell) >= 0).filter(
        (column) => !isNumbering(column),
      ),
    ),
  );
  assign(
    'expiresOn',
    onlyUnnamed(
      free().filter(({ cells }) =>
        cells.some((cell) => /\D/.test(cell) && expiryIn(cell) >= today),
      ),
    ),
  );
}

/**
 * Splits a sheet's rows that are not empty into `columns`, each `{ heading, kind, field, cells }`, and the
 * `rows` below the header. `cells` are the first that are not empty, and `field` is null for a column that is not used.
 */
export function findColumns(allRows, club) {
  const header = placeOfHeader(allRows, club.region);
  const rows = allRows.slice(header + 1);
  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const columns = Array.from({ length: width }, (_, place) => {
    const heading = allRows[header]?.cells[place] ?? '';
    const cells = rows
      .map((row) => row.cells[place])
      .filter(Boolean)
      .slice(0, ROWS_TO_JUDGE_BY);
    return { heading, kind: kindOfHeading(heading), field: null, cells };
  });
  guessFields(columns, club);
  return { columns, rows };
}
