// Turns a file into sheets: `{ name, rows }`, where a row is a list of texts.
import path from 'node:path';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { tooMuch, unreadableFile } from './refusals.js';

const MOST_UNPACKED_BYTES = 50 * 1024 * 1024;
const SAMPLE_BYTES = 8192;

/** From a few names the library mistakes Spanish and Portuguese for these encodings' languages. */
const LOOKALIKES = /^(windows-125[0478]|ISO-8859-[29])$/;

function decode(bytes) {
  // The library takes seconds over a whole file, and only the part from the first accent on tells it anything.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  );
  const guesses = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const text = iconv.decode(bytes, guesses.find(({ name }) => !LOOKALIKES.test(name)).name);
  if (/^%PDF|\0/.test(text)) throw unreadableFile('otherKind');
  return text.replace(/\r*\n|\r/g, '\n');
}

function readDelimited(bytes) {
  // Spreadsheets obey a first line like "sep=;", and do not count it as a row.
  const [, stated, text] = /^(?:"?sep=(.)"?\n)?([^]*)$/i.exec(decode(bytes));
  // Titles and totals would mislead the library, so it sees only lines that may hold a number.
  const sample = text.split('\n', 50).filter((line) => /(\d[ ().-]{0,2}){8}/.test(line));
  const guess = Papa.parse(sample.join('\n') || text, {
    preview: 1,
    skipEmptyLines: true,
    delimitersToGuess: ['\t', ';', '|', ','],
  });
  const { data, errors } = Papa.parse(text, {
    delimiter: stated ?? guess.meta.delimiter,
    newline: '\n',
  });
  const unclosed = errors.find(({ type }) => type === 'Quotes');
  if (unclosed) throw unreadableFile('strayQuote', unclosed.row + 1);
  return [{ name: '', rows: data }];
}

const cellText = (cell) =>
  cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '?') : String(cell ?? '');

async function readWorkbook(bytes) {
  const [{ unzipSync, zipSync }, { default: readXlsx }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/universal'),
  ]);
  let unpackedBytes = 0;
  function isNeeded({ name, originalSize }) {
    if (!/\.(xml|rels)$/.test(name)) return false;
    if ((unpackedBytes += originalSize) > MOST_UNPACKED_BYTES) throw tooMuch();
    return true;
  }
  // The library reads an error such as #REF! as an empty cell, which would be a balance of 0. So errors become text.
  const parts = Object.entries(unzipSync(bytes, { filter: isNeeded })).map(([name, xml]) => [
    name,
    Buffer.from(Buffer.from(xml).toString().replaceAll(' t="e"', ' t="str"')),
  ]);
  const sheets = await readXlsx(new Blob([zipSync(Object.fromEntries(parts), { level: 0 })]));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells) => cells.map(cellText)),
  }));
}

async function readContacts(bytes) {
  const { contactRows } = await import('./contacts.js');
  // Its first row is made-up headings, so that a card's row is its place in the file.
  return [{ name: '', rows: contactRows(decode(bytes)), firstRow: 0 }];
}

const READERS = {
  '.csv': readDelimited,
  '.tsv': readDelimited,
  '.tab': readDelimited,
  '.txt': readDelimited,
  '.xlsx': readWorkbook,
  '.vcf': readContacts,
  '.vcard': readContacts,
};

export async function readSheets(bytes, fileName) {
  const read = READERS[path.extname(fileName.trim()).toLowerCase()];
  if (!read) throw unreadableFile('otherKind');
  if (bytes.length === 0) throw unreadableFile('empty');
  try {
    return await read(bytes);
  } catch (error) {
    throw error.statusCode ? error : unreadableFile('damaged');
  }
}
