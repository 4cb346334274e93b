import { cleanName, foldText } from '../../domain/names.js';

const WHO = '(member|client|customer|contact|cliente|socio|socia|miembro|membro|aluno|alumno)s?';
const VISITS =
  '(visits?|visitas?|credits?|creditos?|sessions?|sesiones|sessoes|class(es)?|clases|aulas|shakes|batidos|punches|passes|pases)';

/** Tried in order, on a heading in small letters without accents or punctuation. */
const RULES = [
  ['phoneLabel', /^(phone|telefon[eo]) ?\d* (label|type|etiqueta|tipo)$/],
  [
    'other',
    /fax|phonetic|assistant|emergen|parent|guardian|coach|^(e ?mail|correo|id|notes?|notas)$/,
  ],
  [
    'other',
    /\b(days?|dias?|card|tarjeta|cartao) (left|remaining|restantes|to|until|para|number)|\b(due|owed|devedor)\b/,
  ],
  [
    'expiresOn',
    /expir|\bexp\b|\bvenc|\bvalid[aeio]|vigencia|caduc|^ends?( date| on)?$|(good|valid|paid) (thr|until|till|to)|^(fecha|data) (de )?(fin|fim|termino)/,
  ],
  ['weeklyGoal', /^(weekly goal|meta semanal)$/],
  ['language', /^(language|idioma)$/],
  [
    'visitsRemaining',
    /\b(left|remaining|restantes?|disponibles?|disponiveis|quedan|restam|pendientes)\b/,
  ],
  [
    'visits',
    new RegExp(`^((no|n|num|number|numero|cantidad|qtd|saldo)( of| de)? )?${VISITS}( balance)?$`),
  ],
  ['balance', /^(balance|saldo)$/],
  [
    'phoneE164',
    /phone|\bmob|\bcell?\b|celular|movil|whats|\btele?f|\btel\b|\bfone|telemovel|^(number|numero|contact number)$/,
  ],
  [
    'firstName',
    new RegExp(
      `^(${WHO} )?(first( ?name)?|given name|forename|fname|primer nombre|primeiro nome)$`,
    ),
  ],
  [
    'lastName',
    new RegExp(
      `^(${WHO} )?(last( ?name)?|surname|family name|lname|((primer|segundo) )?apellido.*|sobrenomes?|ultimo nome)$`,
    ),
  ],
  [
    'name',
    new RegExp(
      `^((${WHO}( s)?|full|display|first( and)? last) ?)?names?$|^(nombres?|nomes?)( s| completos?| y apellidos?| e sobrenome| (del?|d[oa]) ${WHO})?$`,
    ),
  ],
  ['person', new RegExp(`^${WHO}$`)],
];

const wordsOf = (heading) =>
  cleanName(foldText(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).replace(/[^\p{L}\d]/gu, ' '));

/** What a heading suggests that its column holds: a field, one of the vaguer kinds in RULES, or undefined. */
export function kindOfHeading(heading) {
  const words = wordsOf(heading.slice(0, 100));
  return RULES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Whether a phone column's heading, or a number's own label, marks it as a mobile. */
export const marksMobile = (label) => /mob|cel|m[oó]v[ie]l|whats|iphone/i.test(label);
