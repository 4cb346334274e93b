import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, BackHandler, Platform } from 'react-native';
import { interceptBack } from '../../services/device/backGuard';
import { hideSystemBars } from '../../services/device/systemBars';
import { holdScreenAwake, wakeLockProblem } from '../../services/device/wakeLock';
import { listenersOf } from '../../test-utils/systemEvents';
import { settle } from '../../test-utils/virtualTime';

describe('the screen', () => {
  test('is held awake under each new activity, and let go on release', async () => {
    // Android's rule: the flag is set only when no tag is held, and tags outlive the activity.
    const tags = new Set();
    let isFlagSet = false;
    activateKeepAwakeAsync.mockImplementation(async (tag) => {
      isFlagSet ||= tags.size === 0;
      tags.add(tag);
    });
    deactivateKeepAwake.mockImplementation(async (tag) => {
      if (tags.delete(tag) && tags.size === 0) isFlagSet = false;
    });
    const listeners = listenersOf(AppState);
    let release;
    const start = () => (release = holdScreenAwake());
    const comeBack = () => listeners.forEach((listener) => listener('active'));
    const restart = () => (listeners.clear(), start());
    for (const step of [start, comeBack, restart]) {
      isFlagSet = false;
      step();
      await settle();
      expect(isFlagSet).toBe(true);
    }

    release();
    await settle();
    expect([isFlagSet, listeners.size]).toEqual([false, 0]);
  });

  test('needs no warning in the installed app', async () => {
    expect(await wakeLockProblem()).toBeNull();
  });
});

test('Back goes to the kiosk and not to the system, until released', () => {
  const listeners = listenersOf(BackHandler);
  const onBack = jest.fn();
  const release = interceptBack(onBack);

  expect([...listeners].map((listener) => listener())).toEqual([true]);
  expect(onBack).toHaveBeenCalledTimes(1);
  release();
  expect(listeners.size).toBe(0);
});

test('the navigation bar, which only Android has, is hidden and then restored', () => {
  hideSystemBars()();

  const expected = { android: [[true], [false]], ios: [] };
  expect(NavigationBar.setHidden.mock.calls).toEqual(expected[Platform.OS]);
});
