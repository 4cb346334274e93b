// Quick, shaky and impatient fingers, through the native touch events.
import { digitsOf } from '../../test-utils/kioskSteps';
import { button, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { FATE } from '../../test-utils/network';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { newStandIn } from '../../test-utils/standIn';
import { fingerOn, placeControl, touch } from '../../test-utils/touches';
import { SECOND } from '../../test-utils/virtualTime';

const HERE = { x: 400, y: 600 };
const beside = (points) => ({ ...HERE, x: HERE.x + points });
const PAD = 'Enter your mobile number';

let club, tablet, ana;
beforeEach(async () => {
  ({ club, tablet } = await launchKiosk(newStandIn()));
  ana = await club.addMember();
  for (const firstName of ['Bea', 'Cy']) await club.checkIn(await club.addMember({ firstName }));
});

async function tapAfter(ms, name, point = HERE) {
  await wait(ms);
  touch(button(name), point);
  await wait();
}

test('a key under the finger ignores an echo of Sign In at 200 ms, and counts at 250 ms', async () => {
  await tapAfter(0, 'Sign In');
  await tapAfter(200, '9');
  await tapAfter(50, '5');
  await typeOnPad('125');
  expectText('(512) 5');
});

test('a key elsewhere counts at once, and so does the same key twice', async () => {
  await tapAfter(0, 'Sign In');
  for (const digit of '77') await tapAfter(20, digit, beside(150));
  expectText('77');
});

test('a greeting outlasts taps in its first second, and Sign In under it is never swallowed', async () => {
  tablet.network.plan('POST /kiosk/checkin', FATE.slowReply(1500));
  await press('Sign In');
  await typeOnPad(digitsOf(ana));
  for (const ms of [0, 750]) await tapAfter(ms, 'Submit');
  for (const ms of [900, 750]) await tapAfter(ms, 'Tap anywhere to finish');
  expectText('Welcome, Ana');
  await tapAfter(100, 'Tap anywhere to finish');
  await tapAfter(50, 'Sign In');
  expectText(PAD);
});

test.each([
  [750, 0],
  [100, 55],
  [800, 160],
])('a name takes no tap %i ms after Sign Out and %i points from it', async (ms, points) => {
  await tapAfter(0, 'Sign Out');
  await tapAfter(ms, 'Bea M.', beside(points));
  expectNoText(/Goodbye/);
  await tapAfter(0, 'Cy M.', beside(161));
  expectText('Goodbye, Cy');
});

test('a double tap on a name does not press Undo', async () => {
  await press('Sign Out');
  await tapAfter(SECOND, 'Bea M.');
  await tapAfter(400, 'Undo');
  expectText('Goodbye, Bea');
});

test('a tap may slide 20 points, but not across the screen', async () => {
  fingerOn(button('Sign In'), HERE)(beside(200));
  expectWelcomeScreen();
  fingerOn(button('Sign In'), HERE)(beside(20));
  expectText(PAD);
});

test('of two fingers on two names the first counts, whichever lifts first', async () => {
  await press('Sign Out');
  placeControl('Cy M.', beside(300));
  const liftFirst = fingerOn(button('Bea M.'), HERE);
  touch(button('Cy M.'), beside(300));
  await wait();
  liftFirst();
  await wait();
  expectText('Goodbye, Bea');
  expect((await club.ask('GET', '/visits/open')).visits).toMatchObject([{ firstName: 'Cy' }]);
});
