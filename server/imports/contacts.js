import iconv from 'iconv-lite';
import libqp from 'libqp';
import VCard from 'vcf';

const MOST_NUMBERS = 5;

/** Android's soft line breaks, which the library would take for the end of the value. */
const SOFT_BREAKS = /(QUOTED-PRINTABLE[^:\n]*:)((?:.*= *\n)+)/gi;

/** A property's parts. Android writes names as quoted-printable, which the library leaves encoded. */
function partsOf(property) {
  const raw = property?.valueOf() ?? '';
  const isEncoded = /quoted-printable/i.test([property?.encoding, property?.type]);
  const text = isEncoded ? iconv.decode(libqp.decode(raw), property.charset ?? 'utf-8') : raw;
  return text.split(/(?<!\\);/).map((part) => part.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1'));
}

function cellsOf(card) {
  const all = (name) => [card.data[name] ?? []].flat();
  const [lastName, firstName = ''] = partsOf(all('n')[0]);
  const numbers = all('tel')
    .slice(0, MOST_NUMBERS)
    .flatMap((number) => [String(number.type ?? ''), partsOf(number)[0]]);
  return [firstName, lastName, partsOf(all('fn')[0]).join(' '), ...numbers];
}

/** A vCard file as rows like those of a contacts program's CSV, under a row of headings. */
export function contactRows(text) {
  const joined = text.replace(
    SOFT_BREAKS,
    (_, start, lines) => start + lines.replace(/= *\n/g, ''),
  );
  const rows = VCard.parse(joined.trim().replace(/\n+/g, '\r\n')).map(cellsOf);
  const headings = ['First name', 'Last name', 'Name'];
  const width = rows.reduce((most, { length }) => Math.max(most, length), 0);
  for (let place = 1; headings.length < width; place += 1)
    headings.push(`Phone ${place} type`, `Phone ${place}`);
  return [headings, ...rows];
}
