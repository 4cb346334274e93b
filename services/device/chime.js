import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

let player;

export async function ringChime() {
  if (!player) {
    // The club's music plays on. A muted iPad stays quiet, but on Android the library would take
    // Do Not Disturb for muting too, so there the media volume alone decides.
    await setAudioModeAsync({
      playsInSilentMode: Platform.OS === 'android',
      interruptionMode: 'mixWithOthers',
    });
    player = createAudioPlayer(require('../../assets/sounds/chime.wav'));
  }
  await player.seekTo(0);
  player.play();
}
