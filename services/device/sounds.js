import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { SOUND_FILES } from '../../constants/sounds';

const players = {};

export async function playSound(name) {
  if (!players[name]) {
    // The club's music plays on. A muted iPad stays quiet, but on Android the library would take
    // Do Not Disturb for muting too, so there the media volume alone decides.
    await setAudioModeAsync({
      playsInSilentMode: Platform.OS === 'android',
      interruptionMode: 'mixWithOthers',
    });
    players[name] = createAudioPlayer(SOUND_FILES[name]);
  }
  await players[name].seekTo(0);
  players[name].play();
}
