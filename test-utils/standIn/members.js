import { randomUUID } from 'node:crypto';
import { foldText } from '../../domain/names.js';
import { HttpError } from '../../server/http/http-error.js';
import { timestamp } from '../../server/time.js';
import { byId, pageOf, remove } from './records';

const DEFAULTS = { lastName: '', visitsRemaining: 0, expiresOn: null, weeklyGoal: null };

const nameOf = (member) => foldText(`${member.firstName} ${member.lastName}`);

const changes = (member, fields) => Object.entries(fields).some(([k, v]) => member[k] !== v);

function refuseTakenNumber({ members }, { phoneE164 }, owner) {
  if (members.some((other) => other !== owner && other.phoneE164 === phoneE164)) {
    throw new HttpError('phone_taken');
  }
}

export const memberRoutes = {
  'GET /members'({ members }, { query: { search = '', ...page } }) {
    const digits = /\p{L}/u.test(search) ? '' : search.replace(/\D/g, '');
    const found = members
      .filter((m) => (digits ? m.phoneE164.includes(digits) : nameOf(m).includes(foldText(search))))
      .sort((a, b) => (nameOf(a) < nameOf(b) ? -1 : 1));
    return pageOf('members', found, page);
  },

  'POST /members'(account, { data: { id = randomUUID(), ...fields } }) {
    if (!account.members.some((member) => member.id === id)) {
      refuseTakenNumber(account, fields);
      const times = { createdAt: timestamp(), updatedAt: timestamp() };
      account.members.push({ id, clubId: account.club.id, ...DEFAULTS, ...fields, ...times });
    }
    return byId(account.members, id);
  },

  'GET /members/:id': ({ members }, { id }) => byId(members, id),

  'GET /members/:id/visits': ({ visits }, { id, query }) =>
    pageOf('visits', visits.filter(({ memberId }) => memberId === id).reverse(), query),

  'PUT /members/:id'(account, { id, data: { expected = {}, ...fields } }) {
    const member = byId(account.members, id);
    if (!changes(member, fields)) return member;
    if (changes(member, expected)) throw new HttpError('balance_changed', undefined, { member });
    refuseTakenNumber(account, fields, member);
    return Object.assign(member, fields, { updatedAt: timestamp() });
  },

  'DELETE /members/:id'({ members, visits }, { id }) {
    members.filter((member) => member.id === id).forEach((member) => remove(members, member));
    const open = visits.find(({ memberId, status }) => memberId === id && status === 'open');
    if (open) remove(visits, open);
  },
};
