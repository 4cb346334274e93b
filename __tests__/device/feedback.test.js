import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { keyHaptic, outcomeHaptic, outcomeSound } from '../../services/device/feedback';
import { soundsPlayed } from '../../test-utils/fakeAudio';

test('a key and each outcome have their own feel', async () => {
  await keyHaptic();
  await outcomeHaptic('success');
  await outcomeHaptic('warning');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync.mock.calls).toEqual([['success'], ['warning']]);
});

test('a sound respects an iPad’s mute but not Android’s Do Not Disturb, and replays on one player', async () => {
  await outcomeSound('goal');
  await outcomeSound('goal');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: { ios: false, android: true }[Platform.OS] }),
  );
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  const player = createAudioPlayer.mock.results[0].value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(soundsPlayed()).toEqual(['goal', 'goal']);
});

test('a tablet with no motor or no speaker carries on', async () => {
  const broken = () => {
    throw new Error('Not available');
  };
  selectionAsync.mockImplementationOnce(broken);
  notificationAsync.mockRejectedValueOnce(new Error('Not available'));
  createAudioPlayer.mockImplementationOnce(broken);

  const results = await Promise.all([
    keyHaptic(),
    outcomeHaptic('success'),
    outcomeSound('refusal'),
  ]);
  expect(results).toEqual([false, false, false]);
});
