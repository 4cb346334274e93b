// The whole app on a tablet, over the real server or the stand-in, on virtual time.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSampleClub } from './sampleClub';
import { kioskTablet, newTablet, operatorTablet } from './tablet';
import { touch } from './touches';
import { settle, startClock } from './virtualTime';

/** React catches up between steps, so a timer that an effect sets is at most this late. */
const STEP_MS = 250;

/** Lets time pass. With no time given, it waits only for the disk and the server. */
export async function wait(ms = 0) {
  const step = (length) =>
    act(async () => {
      jest.advanceTimersByTime(length);
      await settle();
    });
  await step(0);
  for (let left = ms; left > 0; left -= STEP_MS) await step(Math.min(left, STEP_MS));
  // Each round lets one more effect start a call, and one more zero timer show its result.
  for (let round = 0; round < 4; round += 1) await step(0);
}

/** A fresh launch from what the tablet has stored. Any earlier run ends as in a power cut. */
export async function launchApp(tablet) {
  tablet.switchOff();
  if (!screen.isDetached) screen.unmount();
  tablet.switchOn();
  const App = require('../App').default;
  render(<App />);
  await wait();
}

/** Starts the clock, and launches a fresh install. */
export async function launchNewTablet(server) {
  startClock();
  const tablet = newTablet(server);
  await launchApp(tablet);
  return { tablet };
}

const launcherOf = (prepareTablet) => async (server) => {
  startClock();
  const club = await openSampleClub(server);
  const { tablet } = await prepareTablet(club);
  await launchApp(tablet);
  return { club, tablet };
};

/** Starts the clock, and launches on the sample club's Operator home. */
export const launchOperatorSide = launcherOf(operatorTablet);

/** Starts the clock, and launches on the sample club's welcome screen. */
export const launchKiosk = launcherOf(kioskTablet);

export const button = (name) => screen.getByRole('button', { name });

export async function press(name) {
  fireEvent.press(button(name));
  await wait();
}

/** Types into the fields with these labels. */
export async function fillIn(texts) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await wait();
  }
}

/** Touches the keys of a number or PIN pad. */
export async function typeOnPad(keys) {
  for (const key of keys) touch(screen.getByLabelText(key));
  await wait();
}
