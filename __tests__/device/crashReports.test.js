// The real Bugsnag library, up to the request that it hands to `fetch`.
const API_KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE = /Zelda|Quimby|5550123|device-id/;

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));
jest.mock('expo-device', () => ({ modelName: 'Zelda’s tablet', modelId: 'device-id' }));
// Bugsnag's folder of reports to send later; what is put there is sent at once.
jest.mock(
  '@bugsnag/delivery-expo/queue',
  () =>
    class {
      init() {}
      peek = async () => null;
      enqueue = async ({ url, opts }) => global.fetch(url, opts);
    },
);

let requests;
let crashAsTheSystemDoes;

function load(bugsnag) {
  jest.resetModules();
  require('expo-constants').default.expoConfig.extra.bugsnag = bugsnag;
  return require('../../services/device/crashReports');
}

async function started() {
  const reports = load({ apiKey: API_KEY });
  reports.startCrashReports();
  reports.setCrashClub('club-7');
  await jest.advanceTimersByTimeAsync(0);
  return reports;
}

async function sentEvent() {
  await jest.advanceTimersByTimeAsync(0);
  expect(requests).toHaveLength(1);
  expect(JSON.stringify(requests)).not.toMatch(PRIVATE);
  return JSON.parse(requests[0].body).events[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  global.fetch = async (url, options) => {
    requests.push({ url, ...options });
    return { ok: true, text: async () => 'OK' };
  };
  global.ErrorUtils = {
    getGlobalHandler: () => undefined,
    setGlobalHandler: (handler) => (crashAsTheSystemDoes = handler),
  };
});

test('an unhandled error is sent as its class, its places in the code and the club id', async () => {
  await started();
  crashAsTheSystemDoes(new TypeError('Cannot greet Zelda Quimby on +12015550123'), true);

  const event = await sentEvent();
  expect(event).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: 'TypeError', errorMessage: '', message: '' }],
  });
  expect(event.exceptions[0].stacktrace[0].file).toMatch(/crashReports\.test\.js$/);
  const { metaData, user, device, breadcrumbs, request } = event;
  expect({ metaData, user, device, breadcrumbs, request }).toEqual({
    metaData: { club: { id: 'club-7' } },
    user: {},
    device: {},
    breadcrumbs: [],
    request: {},
  });
});

const failure = (fields) => Object.assign(new Error('Failed'), fields);

test.each([
  ['its cause', () => new Error('Failed', { cause: new Error('Zelda, 2015550123') })],
  ['a cause that is not an error', () => failure({ cause: { firstName: 'Zelda' } })],
  ['its name', () => failure({ name: 'Zelda Quimby' })],
  ['its fields', () => failure({ config: { data: '{"phoneE164":"+12015550123"}' } })],
  ['a line that looks like a frame', () => new Error('Failed\n    at Zelda (2015550123:1:2)')],
  ['a thrown text', () => 'Zelda 2015550123'],
  ['a thrown object', () => ({ firstName: 'Zelda', phoneE164: '+12015550123' })],
])('a name or number in %s stays on the tablet', async (where, make) => {
  const { reportCrash } = await started();
  reportCrash(make());

  expect((await sentEvent()).metaData).toEqual({ club: { id: 'club-7' } });
});

test('starting sends nothing, and leaves the console alone', async () => {
  const { log } = console;
  await started();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toEqual([]);
  expect(console.log).toBe(log);
});

test('without a key, Bugsnag is never started', async () => {
  const { reportCrash, startCrashReports } = load({});
  startCrashReports();
  reportCrash(new Error('Failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(require('@bugsnag/expo').isStarted()).toBe(false);
  expect(requests).toEqual([]);
});
