let player;

export function ringChime() {
  player ??= new Audio(require('../../assets/sounds/chime.wav'));
  player.currentTime = 0;
  return player.play();
}
