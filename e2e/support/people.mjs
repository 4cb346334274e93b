// Made-up members, and a made-up Wednesday at the club in New York.
export const WEDNESDAY = '2027-01-06T15:00:00Z';
export const MONDAY = '2027-01-04';
export const TUESDAY = '2027-01-05';

/** The digits that the member with this serial number types. */
export const digitsOf = (serial) => String(2015550200 + serial);

export const person = (serial, firstName, lastName = '', fields = {}) => ({
  firstName,
  lastName,
  phoneE164: `+1${digitsOf(serial)}`,
  ...fields,
});

export const ana = (fields) => person(1, 'Ana', 'Martínez', fields);
export const bea = (fields) => person(2, 'Bea', 'Torres', fields);
export const ANA = digitsOf(1);
export const BEA = digitsOf(2);

/** What the server holds for a member: `{ left, visits }`, the visits' statuses newest first. */
export async function accountOf(api, { id }) {
  const { visitsRemaining } = await api.get(`/members/${id}`);
  const { visits } = await api.get(`/members/${id}/visits`);
  return { left: visitsRemaining, visits: visits.map(({ status }) => status) };
}

/** Members who are checked in, from names like "Ada Lee". */
export const present = (names) =>
  names.map((name, at) => person(20 + at, ...name.split(' '), { checkedIn: true }));

/** The first names of those who have signed out today, sorted. */
export async function whoHasLeft(api) {
  const { visits } = await api.get('/visits/today');
  return visits
    .filter(({ status }) => status === 'closed')
    .map(({ firstName }) => firstName)
    .sort();
}

/** This many members who are checked in: Ada Lee, Bda Lee and so on. */
export const crowd = (count) =>
  present([...'ABCDEFGHIJKL'.slice(0, count)].map((letter) => `${letter}da Lee`));
