import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let player;

export async function ringChime() {
  if (!player) {
    // A muted tablet stays quiet, and the club's music plays on.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    player = createAudioPlayer(require('../../assets/sounds/chime.wav'));
  }
  await player.seekTo(0);
  player.play();
}
