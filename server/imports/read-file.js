import { LIMITS } from '../../domain/limits.js';
import { invalidInput } from '../http/http-error.js';
import { findColumns } from './columns.js';
import { readPeople } from './people.js';
import { tooMuch, unreadableFile } from './refusals.js';
import { readSheets } from './sheets.js';

const MOST_COLUMNS = 200;
/** Longer than any field, so that cutting a cell here cannot make it valid. */
const MOST_CELL_LENGTH = 500;
const MOST_TITLE_ROWS = 40;

/** Without what keeps a spreadsheet from taking text for a formula or a number: '=1+1 and ="0123". */
const unguarded = (cell) =>
  cell
    .trim()
    .slice(0, MOST_CELL_LENGTH)
    .replace(/^'(?=[-=+@＝＋－＠\d])|^=?"([^"]*)"$/, '$1');

function tableOf({ rows, firstRow = 1 }, club) {
  const filled = rows
    .map((cells, place) => ({ row: firstRow + place, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
  if (filled.length > LIMITS.importRows + MOST_TITLE_ROWS) throw tooMuch();
  for (const row of filled) row.cells = row.cells.slice(0, MOST_COLUMNS).map(unguarded);
  return findColumns(filled, club);
}

/** The sheet that was asked for, or else the first that has numbers. */
function chooseSheet(sheets, name, club) {
  if (name === undefined) {
    const hasNumbers = (sheet) =>
      tableOf(sheet, club).columns.some(({ field }) => field === 'phoneE164');
    return (sheets.length > 1 && sheets.find(hasNumbers)) || sheets[0];
  }
  const sheet = sheets.find((each) => each.name === name);
  if (!sheet) throw invalidInput({ sheet: "must be the name of one of the file's sheets" });
  return sheet;
}

/** Reads the people in a file. `fields` names what each column holds, in place of the guess. */
export async function readFile(bytes, { fileName, sheet: sheetName, fields, dateOrder, club }) {
  const sheets = (await readSheets(bytes, fileName)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw unreadableFile('empty');
  const sheet = chooseSheet(sheets, sheetName, club);
  const table = tableOf(sheet, club);
  if (table.rows.length > LIMITS.importRows) throw tooMuch();
  if (fields) table.columns.forEach((column, place) => (column.field = fields[place] || null));
  return {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    columns: table.columns.map(({ heading, field, cells }) => ({
      heading,
      field,
      example: cells[0] ?? '',
    })),
    people: readPeople(table, { region: club.region, dateOrder }),
  };
}
