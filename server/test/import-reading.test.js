// How files are read, with no server around it. Everyone here is made up.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readFile } from '../imports/read-file.js';
import { workbookOf } from './support/workbook.js';

const open = (file, { fileName = 'members.csv', region = 'US', ...options } = {}) =>
  readFile(Buffer.from(file), { fileName, club: { region, today: '2027-01-06' }, ...options });

const lineOf = ({ row, names: { firstName, lastName }, fields, reason }) =>
  reason
    ? `${row} ${reason}`
    : [firstName, lastName, fields.phoneE164, fields.visitsRemaining, fields.expiresOn].join('|');

const read = async (...args) => (await open(...args)).people.map(lineOf);

const PEOPLE = [
  ['José', 'Núñez Peña', '2015550101', 7, '2027-02-15'],
  ['Inês', 'Gonçalves', '2015550102', 12, '2027-03-04'],
  ['Maeve', 'O’Brien', '2015550103', 0, ''],
];

const anyOf = fc.constantFrom;
const way = fc.record({
  names: anyOf(
    [['First Name', 'Last Name'], (first, last) => [first, last]],
    [['APELLIDOS', 'NOMBRE'], (first, last) => [last, first]],
    [['Nome completo'], (first, last) => [` ${first}  ${last}`]],
    [['client_name'], (first, last) => [`${last}, ${first}`]],
  ),
  headings: anyOf(
    ['Cell #', 'Visits left', 'Expires'],
    ['Teléfono', 'Visitas', 'Vence'],
    ['WhatsApp', 'Saldo', 'Validade'],
  ),
  phone: anyOf('$1$2$3', '($1) $2-$3', '1$1$2$3', "'+1 $1.$2.$3", '$1$2$3.0', '="$1$2$3"'),
  date: anyOf('$1-$2-$3', '$2/$3/$1', '$3.$2.$1', '$3/$2/$1 00:00'),
  above: anyOf(
    [],
    [['Members, January 2027'], ['']],
    [
      ['Sunrise Nutrition', '(201) 555-0100'],
      ['', ''],
    ],
  ),
  delimiter: anyOf(',', ';', '\t', '|'),
  newline: anyOf('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  encoding: anyOf(['utf8', false], ['utf8', true], ['utf16le', true], ['windows-1252', false]),
});

test('the same members are read however the file was saved', async () => {
  const expected = PEOPLE.map(([first, last, digits, ...rest]) =>
    [first, last, `+1${digits}`, ...rest].join('|'),
  );
  async function check({
    names: [nameHeadings, nameCells],
    headings,
    phone,
    date,
    above,
    encoding: [charset, addBOM],
    ...csv
  }) {
    const rows = PEOPLE.map(([first, last, digits, visits, expiry]) => [
      ...nameCells(first, last),
      digits.replace(/(...)(...)(....)/, phone),
      visits,
      expiry.replace(/(\d+)-(\d+)-(\d+)/, date),
    ]);
    const text = Papa.unparse(
      [...above, [...nameHeadings, ...headings], rows[0], [''], ...rows.slice(1)],
      csv,
    );
    assert.deepEqual(await read(iconv.encode(text, charset, { addBOM })), expected);
  }
  await fc.assert(fc.asyncProperty(way, check), { seed: 17, numRuns: 600 });
});

/** [what, the file's lines, what is read, options] */
const CASES = [
  [
    'no header',
    ['1,Ana,Mora,201-555-0101,4,2/15/2027', '2,Bo,Li,201-555-0102,9,', '3,Cy,Ng,,1,'],
    ['Ana|Mora|+12015550101|4|2027-02-15', 'Bo|Li|+12015550102|9|', '3 no_phone'],
  ],
  [
    'a birthday, which is no expiry',
    ['Ana Mora,2015550101,4/19/1988'],
    ['Ana|Mora|+12015550101|0|'],
  ],
  [
    'the mobile among several numbers',
    [
      'Name,Fax,Home phone,Mobile',
      'Ana,2015550190,2015550191,2015550101 / 2015550192',
      'Bo,2015550193,2015550102,',
    ],
    ['Ana||+12015550101|0|', 'Bo||+12015550102|0|'],
  ],
  [
    'labelled numbers',
    [
      'Name,Phone 1 - Value,Phone 1 - Label,Phone 2 - Value,Phone 2 - Label',
      'Ana,2015550190,Home,2015550101,Mobile',
    ],
    ['Ana||+12015550101|0|'],
  ],
  [
    'two last names',
    ['Nombre;Apellido paterno;Apellido materno;Cel.', 'Ana Luz;Mora;Díaz;521 222 123 4510'],
    ['Ana Luz|Mora Díaz|+522221234510|0|'],
    { region: 'MX' },
  ],
  [
    'visits left, and not visits bought, money or days',
    ['Client,Phone,Balance,Visits,Days left,Visits remaining', 'Ana,2015550101,56,10,20,7'],
    ['Ana||+12015550101|7|'],
  ],
  [
    'another country without its +, but not a typo',
    ['Ana,522221234501', 'Bo,41555501234'],
    ['Ana||+522221234501|0|', '2 no_phone'],
  ],
  [
    'numbers that a spreadsheet has rounded',
    ['Name,Phone', 'Ana,5.21222E+12', 'Bo,5212220000000', 'Cy,2.015550103E+09'],
    ['2 phone_digits_lost', '3 phone_digits_lost', 'Cy||+12015550103|0|'],
  ],
  [
    'cells that cannot be read',
    [
      'Name,Phone,Visits,Expires',
      'A,2015550101,n/a,',
      'B,2015550102,-1,',
      'C,2015550103,2,Feb 5',
      `${'D'.repeat(101)},2015550104,,`,
      ',2015550105,,',
      'F,2015550106,3 visits,46433',
    ],
    [
      '2 bad_balance',
      '3 bad_balance',
      '4 bad_date',
      '5 name_too_long',
      '6 no_name',
      'F||+12015550106|3|2027-02-15',
    ],
  ],
  [
    'a stated separator',
    ['sep=;', 'Name;Phone', 'Mora, Ana;2015550101', 'Bo;'],
    ['Ana|Mora|+12015550101|0|', '3 no_phone'],
  ],
  [
    "the owner's own choice of columns",
    ['Name,Phone,Visits,Extra', 'Ana Luz,2015550101,9,4'],
    ['Ana Luz||+12015550101|4|'],
    { fields: ['firstName', 'phoneE164', '', 'visitsRemaining'] },
  ],
  [
    'contacts from Android and from an iPhone',
    [
      ...[
        'BEGIN:VCARD',
        'VERSION:2.1',
        'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=50=65=C3=',
        '=B1=61;=41=6E=61;;;',
        'TEL;HOME:2015550190',
        'TEL;CELL:2015550101',
        'END:VCARD',
      ],
      ...['BEGIN:VCARD', 'VERSION:3.0', 'FN:No Number', 'END:VCARD'],
      ...[
        'BEGIN:VCARD',
        'VERSION:4.0',
        'FN:Li\\, B',
        ' o',
        'item1.TEL;VALUE=uri:tel:+1-201-555-0102',
        'END:VCARD',
      ],
    ],
    ['Ana|Peña|+12015550101|0|', '2 no_phone', 'Bo|Li|+12015550102|0|'],
    { fileName: 'Contacts.VCF' },
  ],
];

for (const [what, lines, expected, options] of CASES) {
  test(`it reads ${what}`, async () =>
    assert.deepEqual(await read(lines.join('\n'), options), expected));
}

test("it finds a workbook's sheet of members, and skips a row with a formula's error", async () => {
  const file = workbookOf({
    Notes: [['Order cups', 12]],
    Members: [
      [],
      ['Our members'],
      ['Name', 'Phone', 'Visits', 'Expires'],
      ['Ana', 2015550101, 4, new Date('2027-02-05')],
      ['Bo', 2015550102, new Error('#REF!')],
    ],
    Former: [['Cy', 12015550103]],
  });
  assert.deepEqual(await read(file, { fileName: 'a.xlsx' }), [
    'Ana||+12015550101|4|2027-02-05',
    '5 bad_balance',
  ]);
  assert.deepEqual(await read(file, { fileName: 'a.xlsx', sheet: 'Former' }), [
    'Cy||+12015550103|0|',
  ]);
});

const refusalOf = (...args) =>
  open(...args).then(assert.fail, ({ body }) => body.problem ?? body.error);

test('dates that do not settle their own order are not guessed at', async () => {
  const fileOf = (...dates) =>
    ['Name,Phone,Expires', ...dates.map((date, at) => `A,201555010${at},${date}`)].join('\n');
  assert.equal(await refusalOf(fileOf('3/4/2027', '2027-05-20')), 'date_order_needed');
  assert.equal(await refusalOf(fileOf('3/4/2027', '20/5/2027', '5/20/2027')), 'date_order_needed');
  assert.deepEqual(await read(fileOf('3/4/2027'), { dateOrder: 'dmy' }), [
    'A||+12015550100|0|2027-04-03',
  ]);
});

test('a file of another kind, a damaged one and an oversized one are each refused for that', async () => {
  const REFUSED = [
    ['a.xls', 'anything', 'otherKind'],
    ['a.csv', '%PDF-1.7', 'otherKind'],
    ['a.csv', workbookOf({ A: [['Ana']] }), 'otherKind'],
    ['a.xlsx', workbookOf({ A: [['Ana']] }).subarray(0, 300), 'damaged'],
    ['a.vcf', 'BEGIN:VCARD\nVERSION:3.0\nFN:Cut', 'damaged'],
    ['a.csv', 'Ana,2015550101\n"Bo,2015550102\nCy,2015550103', 'strayQuote'],
    ['a.csv', '', 'empty'],
    ['a.csv', 'Ana,2015550101\n'.repeat(10_001), 'too_large'],
    ['a.xlsx', zipSync({ 'xl/sheet1.xml': new Uint8Array(60e6) }, { level: 1 }), 'too_large'],
  ];
  for (const [fileName, file, expected] of REFUSED)
    assert.equal(await refusalOf(file, { fileName }), expected);
});
