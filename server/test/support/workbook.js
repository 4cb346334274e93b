import { strToU8, zipSync } from 'fflate';
import { escapeMarkup } from '../../template.js';

const KIND = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, place) {
  if (value instanceof Date)
    return `<c r="${place}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (value instanceof Error) return `<c r="${place}" t="e"><v>${value.message}</v></c>`;
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${escapeMarkup(value)}</t></is></c>`;
}

function rowXml(cells, index) {
  const placeOf = (column) => `${String.fromCharCode(65 + column)}${index + 1}`;
  return `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, placeOf(column))).join('')}</row>`;
}

/** An .xlsx file of `{ sheetName: rows }`. A cell is text, a number, a Date, or an Error such as #REF!. */
export function workbookOf(sheets) {
  const each = (xml) =>
    Object.keys(sheets)
      .map((name, at) => xml(at + 1, name))
      .join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${KIND}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${KIND}/styles" Target="styles.xml"/>${each((n) => `<Relationship Id="r${n}" Type="${KIND}/worksheet" Target="sheet${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, at) => {
    parts[`xl/sheet${at + 1}.xml`] =
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}
