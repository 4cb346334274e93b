import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, BackHandler, Platform } from 'react-native';
import { interceptBack } from '../../services/device/backGuard';
import { hideSystemBars } from '../../services/device/systemBars';
import { holdScreenAwake, wakeLockProblem } from '../../services/device/wakeLock';
import { listenersOf } from '../../test-utils/systemEvents';

describe('the screen', () => {
  test('is held awake, again after the background, and let go on release', () => {
    const listeners = listenersOf(AppState);
    const release = holdScreenAwake();
    const [[tag]] = activateKeepAwakeAsync.mock.calls;

    listeners.forEach((listener) => listener('background'));
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    listeners.forEach((listener) => listener('active'));
    expect(activateKeepAwakeAsync.mock.calls).toEqual([[tag], [tag]]);

    release();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
    expect(listeners.size).toBe(0);
  });

  test('stays held for one holder when another lets go', () => {
    listenersOf(AppState);
    const releaseFirst = holdScreenAwake();
    holdScreenAwake();
    releaseFirst();

    const [[first], [second]] = activateKeepAwakeAsync.mock.calls;
    expect(first).not.toBe(second);
    expect(deactivateKeepAwake.mock.calls).toEqual([[first]]);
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
