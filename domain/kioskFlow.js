import { LIMITS } from './limits.js';

const FREE_MISSES = 5;

/**
 * The kiosk between two members. Every way home starts again from here, so nothing of one member
 * is left for the next. `turn` counts screens shown, and `misses` unknown numbers in a row.
 */
export const AT_REST = {
  screen: 'welcome',
  turn: 0,
  misses: 0,
  language: null,
  typed: '',
  notice: null,
  busy: false,
  member: null,
};

const SCREEN_FOR = { ok: 'greeting', already_today: 'already', needs_renewal: 'renewal' };

const show = (flow, screen, changes) => ({
  ...flow,
  screen,
  turn: flow.turn + 1,
  notice: null,
  busy: false,
  ...changes,
});

/** The digits stay, so that one can be corrected. */
const backToPad = (flow, notice) =>
  flow.screen === 'pad'
    ? { ...flow, notice, busy: false }
    : show(flow, 'pad', { notice, member: null });

function withKey(typed, key) {
  if (key === 'delete') return typed.slice(0, -1);
  if (key === '+') return typed.startsWith('+') ? typed : `+${typed}`;
  return typed.length < LIMITS.phoneDigits ? typed + key : typed;
}

function answered(flow, reply) {
  if (reply.outcome === 'not_found')
    return { ...backToPad(flow, 'notFound'), misses: flow.misses + 1 };
  const screen = SCREEN_FOR[reply.outcome];
  if (!screen) return backToPad(flow, 'trouble');
  const member = screen === 'already' ? { firstName: reply.firstName } : reply;
  // Renewal keeps the number, to ask again when the member wants a new code.
  return show(flow, screen, { member, misses: 0, typed: screen === 'renewal' ? flow.typed : '' });
}

/** An event that does not belong to the screen showing, such as a late reply, changes nothing. */
const EVENTS = {
  wentHome: (flow) => show({ ...AT_REST, turn: flow.turn, misses: flow.misses }, 'welcome'),
  opened: (flow, screen) => show(flow, screen),
  choseLanguage: (flow, language) => ({ ...flow, language }),
  pressedKey: (flow, key) =>
    flow.screen === 'pad' &&
    !flow.busy && { ...flow, typed: withKey(flow.typed, key), notice: null },
  mistyped: (flow) => flow.screen === 'pad' && backToPad(flow, 'incomplete'),
  asked: (flow) =>
    ['pad', 'renewal'].includes(flow.screen) && { ...flow, busy: true, notice: null },
  answered: (flow, reply) => flow.busy && answered(flow, reply),
  failed: (flow, notice) => flow.busy && backToPad(flow, notice),
  paid: (flow, reply) => flow.screen === 'renewal' && !flow.busy && answered(flow, reply),
  signedOut: (flow, firstName) =>
    flow.screen === 'roster' && show(flow, 'goodbye', { member: { firstName } }),
};

export const advanceKiosk = (flow, [event, detail]) => EVENTS[event](flow, detail) || flow;

/** Guessing numbers is slowed, never stopped: the pad must work for whoever comes next. */
export const mustPause = (flow) => flow.misses >= FREE_MISSES;
