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
  keys: '',
  wasSubmitted: false,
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

/** The number that the keys spell. A + counts as its first sign, whenever it was pressed. */
export const typedNumber = ({ keys }) => (keys.includes('+') ? `+${keys.replace('+', '')}` : keys);

function keysAfter(flow, key) {
  if (key === 'clear') return '';
  if (key === 'delete') return flow.keys.slice(0, -1);
  // A submitted number was whole, so another digit is the start of the next person's.
  const keys = flow.wasSubmitted ? '' : flow.keys;
  const isFull = keys.length >= LIMITS.phoneDigits;
  return isFull || (key === '+' && keys.includes('+')) ? keys : keys + key;
}

function answered(flow, reply) {
  if (reply.outcome === 'not_found')
    return { ...backToPad(flow, 'notFound'), misses: flow.misses + 1 };
  const screen = SCREEN_FOR[reply.outcome];
  if (!screen) return backToPad(flow, 'trouble');
  const { firstName, language } = reply;
  // Only a greeting straight from the pad can be taken back, and not one that follows a payment.
  const attemptId = flow.screen === 'pad' ? reply.attemptId : undefined;
  const member = screen === 'already' ? { firstName, language } : { ...reply, attemptId };
  return show(flow, screen, { member, misses: 0 });
}

const home = ({ screenKey, misses }, language) =>
  show({ ...INITIAL_FLOW, screenKey, misses, language }, 'welcome');

const holdsNumber = (flow) => ['pad', 'renewal'].includes(flow.screen);

/** An event that does not belong to the screen showing, such as a late reply, changes nothing. */
const EVENTS = {
  wentHome: (flow) => home(flow, null),
  wentBack: (flow) =>
    home(flow, ['pad', 'roster', 'pin'].includes(flow.screen) ? flow.language : null),
  opened: (flow, screen) => show(flow, screen),
  choseLanguage: (flow, language) => ({ ...flow, language }),
  pressedKey: (flow, key) =>
    flow.screen === 'pad' &&
    !flow.busy && { ...flow, keys: keysAfter(flow, key), wasSubmitted: false, notice: null },
  mistyped: (flow) => flow.screen === 'pad' && backToPad(flow, 'incomplete'),
  asked: (flow) => holdsNumber(flow) && { ...flow, busy: true, wasSubmitted: true, notice: null },
  answered: (flow, reply) => flow.busy && answered(flow, reply),
  failed: (flow, notice) => flow.busy && backToPad(flow, notice),
  leftNumber: (flow) => flow.busy && show(flow, 'thanks'),
  paid: (flow, reply) => flow.screen === 'renewal' && !flow.busy && answered(flow, reply),
  tookBack: (flow) => flow.screen === 'greeting' && backToPad(flow, null),
  memberLeft: (flow, member) => flow.screen === 'roster' && show(flow, 'goodbye', { member }),
  memberStayed: (flow) => flow.screen === 'goodbye' && show(flow, 'roster', { member: null }),
};

export const kioskReducer = (flow, [event, detail]) => EVENTS[event](flow, detail) || flow;

/** Guessing numbers is slowed, never stopped: the pad must work for whoever comes next. */
export const mustPause = (flow) => flow.misses >= FREE_MISSES;
