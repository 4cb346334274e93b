import { LIMITS } from './limits.js';

const FREE_MISSES = 5;

/**
 * The kiosk's state between two members. Returning to welcome resets to this, so nothing of one
 * member is left for the next. `screenKey` changes with each screen shown, and `misses` counts
 * unknown numbers in a row.
 */
export const INITIAL_FLOW = {
  screen: 'welcome',
  screenKey: 0,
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
  screenKey: flow.screenKey + 1,
  notice: null,
  busy: false,
  ...changes,
});

/** Shows a notice on the pad. The typed digits stay, so that the member can correct one. */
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
  wentHome: (flow) =>
    show({ ...INITIAL_FLOW, screenKey: flow.screenKey, misses: flow.misses }, 'welcome'),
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
  memberLeft: (flow, firstName) =>
    flow.screen === 'roster' && show(flow, 'goodbye', { member: { firstName } }),
};

export const kioskReducer = (flow, [event, detail]) => EVENTS[event](flow, detail) || flow;

/** Guessing numbers is slowed, never stopped: the pad must work for whoever comes next. */
export const mustPause = (flow) => flow.misses >= FREE_MISSES;
