import { SOUND_FILES } from '../../constants/sounds';

const players = {};

export function playSound(name) {
  const player = (players[name] ??= new Audio(SOUND_FILES[name]));
  player.currentTime = 0;
  return player.play();
}
